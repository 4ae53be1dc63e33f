import { currentGame, QUEEN_NEEDED, winnerLabel, type Queen } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { QUEEN_LABEL, queenOptions } from '@/components/scoreForms';
import { useSpoken } from '@/components/shared';
import { colors } from '@/constants/theme';
import { play } from '@/hooks/scoreboard/play';
import type { MatchFacts } from '@/hooks/scoreboard/useMatchFacts';
import { useMatch } from '@/hooks/device/useMatch';

import { BarKey } from '../frame/BarKey';
import { BAR, QUEEN_PANEL } from '../frame/scoreboardLayout';
import { ScoreboardText } from '../text/ScoreboardText';
import { EndGameDialog } from './EndGameDialog';
import type { ScoreboardProps } from '../Half';
import { ScorerKey } from '../frame/ScorerKey';
import { useGuardOnClose } from '../touch/TapGuard';

interface QueenChipsProps {
  match: MatchFacts;
  queen: Queen | null;
  size: number;
  onAnswer: (queen: Queen) => void;
}

function QueenChips({ match, queen, size, onAnswer }: QueenChipsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={QUEEN_LABEL} style={styles.row}>
      {queenOptions(match.setup, match.players).map(({ value, label }) => {
        const checked = value === queen;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={checked}
            disabled={match.role !== 'scorer'}
            onPress={() => checked || onAnswer(value)}
            className={`h-[48px] flex-1 items-center justify-center rounded-[24px] px-[4px] active:opacity-70 ${checked ? 'bg-queen' : 'bg-chip'}`}
          >
            <ScoreboardText
              size={size}
              growth={1.15}
              numberOfLines={2}
              color={checked ? colors.surface : colors.chip.ink}
              style={styles.chipLabel}
            >
              {label}
            </ScoreboardText>
          </Pressable>
        );
      })}
    </View>
  );
}

/** Who covered the queen, and "End game", which waits for that answer. */
export function QueenPanel({ match, layout }: ScoreboardProps): ReactElement {
  const { id, setup, players, role } = match;
  const queen = useMatch(id, ({ state }) => currentGame(state).queen) ?? null;
  const winner = useMatch(id, ({ state }) => state.winner);
  const [asked, setAsked] = useState(false);
  const [ending, setEnding] = useState(false);
  useGuardOnClose(ending);

  const answer = (by: Queen): void => {
    setAsked(false);
    play(id, { type: 'queen', by });
  };
  const demand = winner
    ? `Who covered the queen? ${winnerLabel(setup, players, winner)}.`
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
      grow={!layout.sideBySide}
      disabled={Boolean(winner)}
      onPress={() => (queen ? setEnding(true) : setAsked(true))}
    />
  );

  return (
    <View style={layout.sideBySide ? styles.strip : styles.panel}>
      {prompt}
      <QueenChips
        match={match}
        queen={queen}
        size={layout.callSize > 40 ? 18 : 13}
        onAnswer={answer}
      />
      {layout.sideBySide ? (
        endKey
      ) : (
        <View style={styles.row}>
          <ScorerKey match={match} tone="light" grow />
          {endKey}
        </View>
      )}
      {ending && <EndGameDialog match={match} onClose={() => setEnding(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    height: QUEEN_PANEL,
    paddingHorizontal: 10,
    paddingBottom: 4,
    backgroundColor: colors.surface,
  },
  strip: {
    height: BAR,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    backgroundColor: colors.surface,
  },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  prompt: { height: 34, flexDirection: 'row', alignItems: 'center', gap: 6 },
  promptBeside: { height: BAR, width: 176 },
  coin: { width: 12, height: 12, borderRadius: 6, backgroundColor: colors.queen },
  chipLabel: { textAlign: 'center', maxWidth: '100%' },
});
