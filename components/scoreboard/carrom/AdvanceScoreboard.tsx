import { seatsOfSide } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFirstSide } from '@/hooks/scoreboard/useEnds';
import { useScoringKeys } from '@/hooks/scoreboard/useScoringKeys';
import { useMatch } from '@/hooks/device/useMatch';

import { ScoreboardFrame, type FrameProps } from '../frame/ScoreboardFrame';
import { halfZones } from '../frame/scoreboardLayout';
import { Half, Halves, type SideProps } from '../Half';
import { HalfCall } from '../HalfCall';
import { AddPointsKey } from './AddPointsKey';
import { PlayerKey } from './PlayerKey';
import { QueenPanel } from './QueenPanel';
import { Score } from '../Score';
import { ScorerKey } from '../frame/ScorerKey';

const KEY_GAP = 8;

function CarromHalf({ scores, ...props }: SideProps & { scores: boolean }): ReactElement {
  const { match, layout, side } = props;
  const { teamSize } = match.setup;
  const { names, score, foot } = halfZones(layout, true, 1);
  const box = { width: (names.width - KEY_GAP * (teamSize - 1)) / teamSize, height: names.height };
  return (
    <Half {...props} scores={scores && teamSize === 1}>
      <Score matchId={match.id} side={side} box={{ ...score, height: score.height - KEY_GAP }} />
      <HalfCall {...props} height={foot} />
      <View style={{ flexDirection: 'row', gap: KEY_GAP, marginBottom: KEY_GAP }}>
        {seatsOfSide(side, teamSize).map((seat) => (
          <PlayerKey
            key={seat}
            match={match}
            seat={seat}
            box={box}
            largest={layout.callSize}
            scores={scores}
          />
        ))}
      </View>
    </Half>
  );
}

/** Carrom point by point: a plus button for each player, and the queen. */
export function AdvanceScoreboard(frame: FrameProps): ReactElement {
  const { match, layout, focused } = frame;
  const { sideBySide } = layout;
  const first = useFirstSide(match.id);
  const decided = useMatch(match.id, ({ state }) => state.game.winner !== null);
  const scores = match.role === 'scorer' && !decided;
  useScoringKeys(match.id, first, focused && scores);

  return (
    <ScoreboardFrame
      {...frame}
      first={first}
      keys={
        sideBySide
          ? [<ScorerKey key="scorer" match={match} />, <AddPointsKey key="add" match={match} />]
          : undefined
      }
    >
      <Halves sideBySide={sideBySide} first={first}>
        <CarromHalf match={match} layout={layout} side="A" scores={scores} />
        <CarromHalf match={match} layout={layout} side="B" scores={scores} />
      </Halves>
      <QueenPanel match={match} layout={layout} />
    </ScoreboardFrame>
  );
}
