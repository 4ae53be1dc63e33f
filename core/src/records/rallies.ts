import { pocketedBy, queenPoints } from '../match/carrom';
import type { ActionOf } from '../match/events';
import { addPoints } from '../match/game';
import { standingSteps, type Step } from '../match/replay';
import { sideOf, type Seat, type Side } from '../match/seats';
import { serveCorrection } from '../match/serve';
import type { Setup } from '../match/setup';
import { gameNumber, type MatchState } from '../match/state';

export interface Rally {
  /** Counted from 0. */
  game: number;
  side: Side;
  /** More than one where Advance mode added several at once. */
  points: number;
  /** Who served it, in table tennis. */
  server: Seat | null;
  /** Who pocketed it, in carrom. */
  scoredBy: Seat | null;
  /** The game's score once the point was won. */
  scoreA: number;
  scoreB: number;
}

const OWN_SEATS: Record<Seat, Seat> = { A1: 'A1', A2: 'A2', B1: 'B1', B2: 'B2' };

function pointsIn(setup: Setup, { action, before }: Step): ActionOf<'point'> | null {
  if (action.type === 'end') return queenPoints(setup, before, action.winner);
  return action.type === 'point' ? action : null;
}

/**
 * The points that stand, oldest first. A corrected serve says that the scoreboard had the wrong
 * player from the start of that game, so the game's earlier rallies follow it too.
 */
export function ralliesOf(setup: Setup, state: MatchState): Rally[] {
  const rallies: Rally[] = [];
  let game = -1;
  let rightSeats = OWN_SEATS;
  for (const step of standingSteps(state).reverse()) {
    const { action, before } = step;
    if (gameNumber(before) - 1 !== game) rightSeats = OWN_SEATS;
    game = gameNumber(before) - 1;
    if (action.type === 'serve') {
      const corrected = serveCorrection(setup, before, action);
      const right = (seat: Seat): Seat => rightSeats[corrected(seat)];
      rightSeats = { A1: right('A1'), A2: right('A2'), B1: right('B1'), B2: right('B2') };
    }
    const point = pointsIn(setup, step);
    if (!point) continue;
    const { side, count = 1 } = point;
    const { scoreA, scoreB } = addPoints(before.game, side, count);
    rallies.push({
      game,
      side,
      points: count,
      server: setup.sport === 'tt' ? rightSeats[before.server] : null,
      scoredBy: setup.sport === 'carrom' ? pocketedBy(setup, point) : null,
      scoreA,
      scoreB,
    });
  }
  return rallies.reverse();
}

/** The most points that a side won in a row; a run carries on into the next game. */
export function longestRun(rallies: readonly Rally[], side: Side): number {
  let run = 0;
  let longest = 0;
  for (const rally of rallies) {
    run = rally.side === side ? run + rally.points : 0;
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
