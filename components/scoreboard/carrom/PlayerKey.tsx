import {
  isolated,
  liveScore,
  nameAt,
  ownPoints,
  rulesOf,
  sideOf,
  type Seat,
} from '@club-scoreboard/core';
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
    const boards = rulesOf(setup).addsUp ? liveScore(setup, state).gameNumber : 1;
    return ownPoints(state.games.slice(-boards), seat);
  });
  return (
    <ScoreboardText testID={`total-${seat}`} size={size} color={colors.ink} style={styles.total}>
      {total}
    </ScoreboardText>
  );
}

/** A player's plus button, with their running total, and whether they break. */
export function PlayerKey({ match, seat, box, largest, scores }: PlayerKeyProps): ReactElement {
  const name = nameAt(match.players, seat);
  const side = sideOf(seat);
  const mark = Math.round(Math.min(largest, box.width / 9));
  const room = { width: box.width - mark * 4.2, height: box.height - 2 };
  const breaks = useMatch(match.id, ({ state }) => state.server === seat);
  const breaking = `${isolated(name)} breaks`;
  const size = fitText([breaking], room, largest);
  const ground = breaks ? 'bg-hall-accent' : 'bg-surface';
  const style = [styles.key, box, { paddingHorizontal: mark * 0.35, gap: mark * 0.15 }];
  const content = (
    <>
      {scores && (
        <View style={[styles.plus, { backgroundColor: SIDE_COLORS[side], padding: mark * 0.15 }]}>
          <Icon name="add" size={mark} color={colors.surface} />
        </View>
      )}
      <ScoreboardText
        testID={breaks ? 'server' : undefined}
        size={size}
        color={colors.ink}
        numberOfLines={linesIn(room.height, size)}
        style={styles.name}
      >
        {breaks ? breaking : name}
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
      className={`${ground} active:bg-chip`}
      style={style}
    >
      {content}
    </PointButton>
  ) : (
    <View testID={`plus-${seat}`} className={ground} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', alignItems: 'center', borderRadius: 12, userSelect: 'none' },
  plus: { borderRadius: 999 },
  name: { flex: 1, textAlign: 'center' },
  total: { fontFamily: fonts.digits, fontWeight: 'normal', flexShrink: 0 },
});
