import { otherSide, type Side } from '@club-scoreboard/core';

import { play } from './play';
import { useScoreboardKeys } from './useScoreboardKeys';

/** Left scores for the side drawn first, and right for the other. */
export function useScoringKeys(matchId: string, first: Side, active: boolean): void {
  const pointFor = (side: Side) => () => play(matchId, { type: 'point', side });
  useScoreboardKeys(active ? { left: pointFor(first), right: pointFor(otherSide(first)) } : {});
}
