import type { TextStyle } from 'react-native';

import { SCORE_LINE } from '../frame/scoreboardLayout';

export function scoreType(fontSize: number): TextStyle {
  return { fontSize, lineHeight: fontSize * SCORE_LINE };
}
