import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { BumpProps } from './Bump';

/** The score dips under the finger. CSS does it off the thread that has the point to draw. */
export function Bump({ children }: BumpProps): ReactElement {
  return (
    <View className="transition-transform duration-100 will-change-transform motion-safe:group-active:scale-95">
      {children}
    </View>
  );
}
