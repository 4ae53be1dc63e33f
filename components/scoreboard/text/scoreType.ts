import type { TextStyle } from 'react-native';

import { SCORE_LINE } from '../frame/scoreboardLayout';

/** Just over the font's own line height, in ems. */
const FULL_LINE = 1.4;

/** iOS draws text too high in a line that is lower than its font's, so margins trim a full one. */
export function scoreType(fontSize: number): TextStyle {
  const marginVertical = (fontSize * (SCORE_LINE - FULL_LINE)) / 2;
  return { fontSize, lineHeight: fontSize * FULL_LINE, marginVertical };
}
