import type { ReactElement, ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { noteLanding } from './gesture';

function onTouchStart({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): void {
  noteLanding({ x: pageX, y: pageY, at: timestamp });
}

/** Notes where each touch lands, so that controls can tell a double tap from two taps. */
export function TapWatcher({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={{ flex: 1 }} onTouchStart={onTouchStart}>
      {children}
    </View>
  );
}
