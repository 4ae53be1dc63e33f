import { useEffect, useRef, type ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { scoreType } from './text/scoreType';

export interface ScoreTextProps {
  testID: string;
  score: number;
  fontSize: number;
  style: TextStyle;
}

/** Swells when the score rises, and dips when it falls. Reanimated honours reduced motion. */
export function ScoreText({ testID, score, fontSize, style }: ScoreTextProps): ReactElement {
  const scale = useSharedValue(1);
  const shown = useRef(score);
  useEffect(() => {
    if (score === shown.current) return;
    const peak = score > shown.current ? 1.08 : 0.92;
    shown.current = score;
    scale.set(withSequence(withTiming(peak, { duration: 60 }), withTiming(1, { duration: 140 })));
  }, [scale, score]);
  const bump = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={bump}>
      <Text testID={testID} allowFontScaling={false} style={[style, scoreType(fontSize)]}>
        {score}
      </Text>
    </Animated.View>
  );
}
