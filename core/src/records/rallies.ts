import { standingSteps } from '../match/replay';
import { sideOf, type Seat, type Side } from '../match/seats';
import type { Setup } from '../match/setup';
import { addPoints, currentGame, type MatchState } from '../match/state';

export interface Rally {
  /** Counted from 0. */
  game: number;
  side: Side;
  /** Who served it, in table tennis. */
  server: Seat | null;
  /** Who pocketed it, in carrom. */
  scoredBy: Seat | null;
  /** The game's score once the point was won. */
  scoreA: number;
  scoreB: number;
}

/** The points that stand, oldest first. */
export function ralliesOf(setup: Setup, state: MatchState): Rally[] {
  return standingSteps(state).flatMap(({ action, before }) => {
    if (action.type !== 'point') return [];
    const { side } = action;
    const { scoreA, scoreB } = addPoints(currentGame(before), side, 1);
    const onlyPlayer = setup.teamSize === 1 ? (`${side}1` as const) : null;
    return {
      game: before.games.length - 1,
      side,
      server: setup.sport === 'tt' ? before.server : null,
      scoredBy: setup.sport === 'carrom' ? (action.seat ?? onlyPlayer) : null,
      scoreA,
      scoreB,
    };
  });
}

/** The most points that a side won in a row; a run carries on into the next game. */
export function longestRun(rallies: readonly Rally[], side: Side): number {
  let run = 0;
  let longest = 0;
  for (const rally of rallies) {
    run = rally.side === side ? run + 1 : 0;
    longest = Math.max(longest, run);
  }
  return longest;
}

export function pointsOnServe(
  rallies: readonly Rally[],
  side: Side,
): { won: number; served: number } {
  const served = rallies.filter(({ server }) => server && sideOf(server) === side);
  return { won: served.filter((rally) => rally.side === side).length, served: served.length };
}
