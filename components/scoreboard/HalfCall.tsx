import {
  decidingScores,
  gamesWon,
  otherSide,
  rulesOf,
  scoreOf,
  STAKE_LABELS,
  stakes,
  wonJustNow,
  type MatchState,
  type Setup,
  type Side,
} from '@club-scoreboard/core';
import { useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import { useMatch } from '@/hooks/device/useMatch';

import { ScoreboardText } from './text/ScoreboardText';
import type { SideProps } from './Half';
import { Zone } from './frame/Zone';

function callFor(setup: Setup, state: MatchState, side: Side): string | null {
  if (state.winner) return state.winner === side ? 'Winner' : null;
  const stake = stakes(setup, state)[side];
  if (stake) return STAKE_LABELS[stake];
  const won = wonJustNow(setup, state);
  if (won?.winner === side) {
    const score = `${scoreOf(won, side)}–${scoreOf(won, otherSide(side))}`;
    return won.noun === 'Set' ? `Won the set ${score}` : `Won ${score}`;
  }
  // A points game shows totals, so the board in play is told here.
  const carried = setup.mode === 'advance' && rulesOf(setup).addsUp && state.games.length > 1;
  return carried ? `${scoreOf(state.game, side)} this board` : null;
}

function GamesWon({ match, layout, side }: SideProps): ReactElement | null {
  const won =
    useMatch(match.id, ({ state }) => gamesWon(decidingScores(match.setup, state.games), side)) ??
    0;
  const needed = Math.ceil(rulesOf(match.setup).bestOf / 2);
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

/** Only the words, so that a point redraws no box around them. A slow device draws the score first. */
function Call({ match: { id, setup }, side }: SideProps): ReactNode {
  const state = useDeferredValue(useMatch(id, (match) => match.state));
  return useMemo(() => state && callFor(setup, state, side), [setup, state, side]);
}

/** In Player mode the pips have a row of their own, which leaves the net's side free for "Deuce". */
export function callRows({ mode }: Setup): 1 | 2 {
  return mode === 'player' ? 2 : 1;
}

/** Under the score: a pip for each game or set needed, and what the next point would win. */
export function HalfCall({ height, ...props }: SideProps & { height: number }): ReactElement {
  const { match, layout } = props;
  const size = Math.round(layout.callSize * 0.85);
  const direction = callRows(match.setup) === 2 ? styles.column : styles.row;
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
