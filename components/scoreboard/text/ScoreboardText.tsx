import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors } from '@/constants/theme';

import { LINE_HEIGHT } from './fitText';

interface ScoreboardTextProps extends TextProps {
  size: number;
  color?: string;
  /** How far the system's text size may enlarge it. Fitted text fills its box already. */
  growth?: number;
}

/** Bold text in a box of fixed size, as everything on a scoreboard is. */
export function ScoreboardText({
  size,
  color = colors.surface,
  growth = 1,
  style,
  ...props
}: ScoreboardTextProps): ReactElement {
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={growth}
      style={[styles.text, { color, fontSize: size, lineHeight: size * LINE_HEIGHT }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontWeight: '700', flexShrink: 1, minWidth: 0, writingDirection: 'ltr' },
});
