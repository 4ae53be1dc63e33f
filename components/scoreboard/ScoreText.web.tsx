import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { ScoreTextProps } from './ScoreText';
import { scoreType } from './text/scoreType';

/**
 * The score dips under the finger. CSS does it off the thread that has the point to draw. Out of
 * the flow and at a fixed size, a new number lays out nothing else.
 */
export function ScoreText({ testID, score, fontSize, style }: ScoreTextProps): ReactElement {
  const type = scoreType(fontSize);
  return (
    <Text
      testID={testID}
      className="absolute inset-0 my-auto transition-transform duration-100 will-change-transform contain-layout contain-size motion-safe:group-active:scale-95"
      style={[style, type, { height: type.lineHeight }]}
    >
      {score}
    </Text>
  );
}
