import { useId, type ReactElement, type Ref } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type View,
} from 'react-native';

import { acceptPress } from './taps/gesture';

export interface PressableProps extends NativePressableProps {
  /** Every quick tap counts, as on a stepper. Otherwise a double tap is one press. */
  repeatable?: boolean;
  ref?: Ref<View>;
}

export function Pressable({ repeatable, onPress, ...props }: PressableProps): ReactElement {
  const id = useId();
  return (
    <NativePressable
      {...props}
      onPress={(event) => {
        if (acceptPress(repeatable ? id : undefined)) onPress?.(event);
      }}
    />
  );
}
