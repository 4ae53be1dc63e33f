import { bestOf, currentGame, nameAt, sideOf, type Seat } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIDE_COLORS } from '@/components/setup';
import { Icon } from '@/components/ui';
import { colors, fonts } from '@/constants/theme';
import { play } from '@/hooks/scoreboard/play';
import type { MatchFacts } from '@/hooks/scoreboard/useMatchFacts';
import { useMatch } from '@/hooks/device/useMatch';

import { ScoreboardText } from '../text/ScoreboardText';
import { fitText, linesIn, type Box } from '../text/fitText';
import { PointButton } from '../touch/PointButton';

interface PlayerKeyProps {
  match: MatchFacts;
  seat: Seat;
  box: Box;
  largest: number;
  /** Whether points can be added now. */
  scores: boolean;
}

function OwnTotal({
  matchId,
  seat,
  size,
}: {
  matchId: string;
  seat: Seat;
  size: number;
}): ReactElement {
  const total = useMatch(matchId, ({ setup, state }) => {
    const counted = bestOf(setup) === null ? state.games : [currentGame(state)];
    return counted.reduce((sum, game) => sum + (game.seatPoints[seat] ?? 0), 0);
  });
  return (
    <ScoreboardText testID={`total-${seat}`} size={size} color={colors.ink} style={styles.total}>
      {total}
    </ScoreboardText>
  );
}

/** A player's plus button, with their running total. */
export function PlayerKey({ match, seat, box, largest, scores }: PlayerKeyProps): ReactElement {
  const name = nameAt(match.players, seat);
  const side = sideOf(seat);
  const mark = Math.round(Math.min(largest, box.width / 8));
  const room = { width: box.width - mark * 4.2, height: box.height - 2 };
  const size = fitText([name], room, largest);
  const style = [styles.key, box, { paddingHorizontal: mark * 0.35, gap: mark * 0.15 }];
  const content = (
    <>
      {scores && (
        <View style={[styles.plus, { backgroundColor: SIDE_COLORS[side], padding: mark * 0.15 }]}>
          <Icon name="add" size={mark} color={colors.surface} />
        </View>
      )}
      <ScoreboardText
        size={size}
        color={colors.ink}
        numberOfLines={linesIn(room.height, size)}
        style={styles.name}
      >
        {name}
      </ScoreboardText>
      <OwnTotal matchId={match.id} seat={seat} size={mark} />
    </>
  );
  // In singles the whole half is the button.
  return scores && match.setup.teamSize === 2 ? (
    <PointButton
      aria-label={`Point for ${name}`}
      testID={`plus-${seat}`}
      onPress={() => play(match.id, { type: 'point', side, seat })}
      className="bg-surface active:bg-chip"
      style={style}
    >
      {content}
    </PointButton>
  ) : (
    <View testID={`plus-${seat}`} className="bg-surface" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', alignItems: 'center', borderRadius: 12, userSelect: 'none' },
  plus: { borderRadius: 999 },
  name: { flex: 1, textAlign: 'center' },
  total: { fontFamily: fonts.score, fontWeight: 'normal', flexShrink: 0 },
});
