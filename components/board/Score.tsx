import { boardScore, type Side } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors, fonts } from '@/constants/theme';
import { useMatch } from '@/hooks/useMatch';

import { scoreSize } from './boardLayout';
import { Bump } from './Bump';
import type { Box } from './fitText';
import { scoreType } from './scoreType';

interface ScoreProps {
  matchId: string;
  side: Side;
  box: Box;
}

export function Score({ matchId, side, box }: ScoreProps): ReactElement {
  const score = useMatch(matchId, ({ setup, state }) => boardScore(setup, state)[side]) ?? 0;
  return <Digits side={side} box={box} score={score} />;
}

export function Digits({
  side,
  box,
  score,
}: Omit<ScoreProps, 'matchId'> & { score: number }): ReactElement {
  const fontSize = scoreSize(box, score);
  return (
    <View style={styles.box}>
      <Bump value={score}>
        <Text
          testID={`score-${side}`}
          allowFontScaling={false}
          style={[styles.digits, scoreType(fontSize)]}
        >
          {score}
        </Text>
      </Bump>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  digits: { color: colors.surface, fontFamily: fonts.score, textAlign: 'center' },
});
