import { QUEEN_NEEDED, winnerLabel, type Queen } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QUEEN_LABEL, queenOptions } from '@/components/scoreForms';
import { ChoiceKeys, useSpoken } from '@/components/shared';
import { colors } from '@/constants/theme';
import { useMatch } from '@/hooks/device/useMatch';
import { play } from '@/hooks/scoreboard/play';

import { BarKey } from '../frame/BarKey';
import { ScorerKey } from '../frame/ScorerKey';
import type { ScoreboardProps } from '../Half';
import { ScoreboardText } from '../text/ScoreboardText';
import { AddPointsKey } from './AddPointsKey';
import { EndGameDialog } from './EndGameDialog';

/** Who covered the queen, and "End game", which waits for that answer. */
export function QueenPanel({ match, layout }: ScoreboardProps): ReactElement {
  const { id, setup, players, role } = match;
  const { keySize } = layout;
  const queen = useMatch(id, ({ state }) => state.game.queen) ?? null;
  const winner = useMatch(id, ({ state }) => state.game.winner);
  const winsMatch = useMatch(id, ({ state }) => state.winner !== null);
  const [asked, setAsked] = useState(false);
  const [ending, setEnding] = useState(false);

  const answer = (by: Queen): void => {
    setAsked(false);
    if (by !== queen) play(id, { type: 'queen', by });
  };
  const demand = winner
    ? `Who covered the queen? ${winnerLabel(setup, players, winner)}${winsMatch ? '' : ' the set'}.`
    : asked && !queen && QUEEN_NEEDED;
  useSpoken(demand || null);
  const prompt = (
    <View style={[styles.prompt, layout.sideBySide && styles.promptBeside]}>
      <View style={styles.coin} />
      <ScoreboardText
        key={demand ? 'demand' : 'label'}
        role={demand ? 'alert' : undefined}
        size={demand ? 13 : 15}
        numberOfLines={layout.sideBySide ? 3 : 2}
        color={demand ? colors.danger.DEFAULT : colors.ink}
      >
        {demand || QUEEN_LABEL}
      </ScoreboardText>
    </View>
  );
  const endKey = role === 'scorer' && (
    <BarKey
      tone="primary"
      label="End game"
      height={keySize}
      grow={!layout.sideBySide}
      disabled={Boolean(winner)}
      onPress={() => (queen ? setEnding(true) : setAsked(true))}
    />
  );

  return (
    <View style={[layout.sideBySide ? styles.strip : styles.panel, { height: layout.panel.size }]}>
      {prompt}
      <View style={styles.queens}>
        <ChoiceKeys
          label={QUEEN_LABEL}
          color={colors.queen}
          textSize={13}
          keySize={keySize}
          disabled={role !== 'scorer'}
          options={queenOptions(setup, players)}
          value={queen}
          onChange={answer}
        />
      </View>
      {layout.sideBySide ? (
        endKey
      ) : (
        <View style={styles.row}>
          <ScorerKey match={match} tone="light" height={keySize} grow />
          <AddPointsKey match={match} tone="light" height={keySize} grow />
          {endKey}
        </View>
      )}
      {ending && <EndGameDialog match={match} onClose={() => setEnding(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: 10,
    paddingBottom: 4,
    backgroundColor: colors.surface,
  },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    backgroundColor: colors.surface,
  },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  prompt: { height: 34, flexDirection: 'row', alignItems: 'center', gap: 6 },
  promptBeside: { height: '100%', width: 176 },
  coin: { width: 12, height: 12, borderRadius: 6, backgroundColor: colors.queen },
  queens: { flex: 1, justifyContent: 'center' },
});
