import { endsJustChanged } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import { useMatch } from '@/hooks/device/useMatch';

import { ScoreboardText } from '../text/ScoreboardText';

/** What concerns both sides: deuce, or a change of ends. */
export function NetCall({ matchId, size }: { matchId: string; size: number }): ReactElement | null {
  const call = useMatch(matchId, ({ state }) => {
    if (state.deuce) return 'Deuce';
    return endsJustChanged(state) ? 'Change ends' : null;
  });
  if (!call) return null;
  const deuce = call === 'Deuce';
  return (
    <View
      testID={deuce ? 'deuce' : 'change-ends'}
      style={[styles.pill, { height: size * 1.8, paddingHorizontal: size * 0.5 }]}
    >
      <ScoreboardText
        size={deuce ? size : Math.round(size * 0.65)}
        color={colors.hall.DEFAULT}
        style={deuce && styles.deuce}
      >
        {call}
      </ScoreboardText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    justifyContent: 'center',
    borderRadius: 999,
    backgroundColor: colors.hall.accent,
  },
  deuce: { textTransform: 'uppercase', letterSpacing: 1 },
});
