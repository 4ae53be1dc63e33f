import {
  bestOf,
  currentGame,
  gameNoun,
  gamesWon,
  otherSide,
  scoreOf,
  STAKE_LABELS,
  stakes,
  undoReach,
  type MatchState,
  type Setup,
  type Side,
} from '@club-scoreboard/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import { useMatch } from '@/hooks/device/useMatch';

import { ScoreboardText } from '../text/ScoreboardText';
import type { SideProps } from '../Half';
import { Zone } from '../frame/Zone';

function callFor(setup: Setup, state: MatchState, side: Side): string | null {
  if (state.winner) return state.winner === side ? 'Winner' : null;
  const stake = stakes(setup, state)[side];
  if (stake) return STAKE_LABELS[stake];
  const before = state.games.at(-2);
  if (before?.winner === side && undoReach(setup, state)) {
    return `Won ${scoreOf(before, side)}–${scoreOf(before, otherSide(side))}`;
  }
  // The 29-point game shows totals, so the board in play is told here.
  const carried = bestOf(setup) === null && state.games.length > 1;
  return carried
    ? `${scoreOf(currentGame(state), side)} this ${gameNoun(setup).toLowerCase()}`
    : null;
}

function GamesWon({ match, layout, side }: SideProps): ReactElement | null {
  const won = useMatch(match.id, ({ state }) => gamesWon(state.games, side)) ?? 0;
  const needed = Math.ceil((bestOf(match.setup) ?? 1) / 2);
  if (needed === 1) return null;
  const size = Math.round(layout.callSize * 0.5);
  return (
    <View aria-hidden style={[styles.row, { gap: size * 0.4 }]}>
      {Array.from({ length: needed }, (_, game) => (
        <View
          key={game}
          style={[styles.pip, game < won && styles.won, { width: size, height: size }]}
        />
      ))}
    </View>
  );
}

/** Only the words, so that a point redraws no box around them. */
function Call({ match, side }: SideProps): ReactNode {
  return useMatch(match.id, ({ setup, state }) => callFor(setup, state, side));
}

/** Under the score: a pip for each game needed, and what the next point would win. */
export function HalfCall({ height, ...props }: SideProps & { height: number }): ReactElement {
  const { match, layout } = props;
  const size = Math.round(layout.callSize * 0.85);
  // In table tennis the pips have a row of their own, which leaves the net's side free for "Deuce".
  const direction = match.setup.sport === 'tt' ? styles.column : styles.row;
  return (
    <Zone size={{ width: '100%', height }} style={[direction, { columnGap: size * 0.5 }]}>
      <View style={{ height: size * 1.4, justifyContent: 'center' }}>
        <ScoreboardText size={size} style={styles.call}>
          <Call {...props} />
        </ScoreboardText>
      </View>
      <GamesWon {...props} />
    </Zone>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  column: { alignItems: 'center' },
  pip: { borderRadius: 99, borderWidth: 2, borderColor: colors.surface },
  won: { backgroundColor: colors.surface },
  call: { textTransform: 'uppercase', letterSpacing: 1 },
});
