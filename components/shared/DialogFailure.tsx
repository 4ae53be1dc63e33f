import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from './Banner';

/** For a dialog's footer, where it stays in view however long the list above it is. */
export function DialogFailure({ text }: { text: string | null }): ReactElement | null {
  if (!text) return null;
  return (
    <View className="w-full">
      <Banner tone="error" text={text} />
    </View>
  );
}
