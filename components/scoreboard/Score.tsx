import { boardScore, type Side } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fonts } from '@/constants/theme';
import { useMatch } from '@/hooks/device/useMatch';

import { scoreSize } from './frame/scoreboardLayout';
import type { Box } from './text/fitText';
import { ScoreText } from './ScoreText';

interface ScoreProps {
  matchId: string;
  side: Side;
  box: Box;
  /** A number that is being entered, shown in place of the match's. */
  draft?: number;
}

function Digits({ matchId, side, box, draft }: ScoreProps): ReactElement {
  const score = useMatch(matchId, ({ setup, state }) => draft ?? boardScore(setup, state)[side]);
  return (
    <ScoreText
      testID={`score-${side}`}
      score={score ?? 0}
      fontSize={scoreSize(box, score ?? 0)}
      style={styles.digits}
    />
  );
}

export function Score(props: ScoreProps): ReactElement {
  return (
    <View style={styles.box}>
      <Digits {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  digits: { color: colors.surface, fontFamily: fonts.digits, textAlign: 'center' },
});
