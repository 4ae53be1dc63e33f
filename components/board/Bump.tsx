import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

export interface BumpProps {
  value: number;
  children: ReactNode;
}

/** Swells when the value rises, and dips when it falls. Reanimated honours reduced motion. */
export function Bump({ value, children }: BumpProps): ReactElement {
  const scale = useSharedValue(1);
  const shown = useRef(value);
  useEffect(() => {
    if (value === shown.current) return;
    const peak = value > shown.current ? 1.08 : 0.92;
    shown.current = value;
    scale.set(withSequence(withTiming(peak, { duration: 60 }), withTiming(1, { duration: 140 })));
  }, [scale, value]);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
