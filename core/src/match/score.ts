import { z } from 'zod';

import { bestOf } from './formats';
import { applyAction } from './replay';
import { SIDES, type Side } from './seats';
import { seatSchema, sideSchema, type Setup } from './setup';
import { currentGame, gamesWon, totalPoints, type Game, type MatchState } from './state';

/** A match's score as one pair of numbers: games won, or points where there is one count to win. */
export function headlineScore(setup: Setup, games: readonly Game[]): Record<Side, number> {
  const count = (bestOf(setup) ?? 1) > 1 ? gamesWon : totalPoints;
  return { A: count(games, 'A'), B: count(games, 'B') };
}

/** The score in a few bytes, for screens that watch many matches and hold no log. */
export const liveScoreSchema = z.object({
  points: z
    .record(sideSchema, z.int())
    .describe('In the game in play, or the totals of the 29-point game.'),
  games: z.record(sideSchema, z.int()),
  gameNumber: z.int(),
  server: seatSchema.nullable().describe('Null where the serve is not followed.'),
  deuce: z.boolean(),
  winner: sideSchema.nullable(),
});
export type LiveScore = z.infer<typeof liveScoreSchema>;

export function liveScore(setup: Setup, state: MatchState): LiveScore {
  const { games, deuce, winner } = state;
  const counted = bestOf(setup) === null ? games : [currentGame(state)];
  return {
    points: { A: totalPoints(counted, 'A'), B: totalPoints(counted, 'B') },
    games: { A: gamesWon(games, 'A'), B: gamesWon(games, 'B') },
    gameNumber: games.length,
    server: setup.mode === 'player' && !winner ? state.server : null,
    deuce,
    winner,
  };
}

export type Stake = 'game' | 'match';

/** What each side would win with the next point. */
export function stakes(setup: Setup, state: MatchState): Partial<Record<Side, Stake>> {
  const found: Partial<Record<Side, Stake>> = {};
  for (const side of SIDES) {
    const next = applyAction(setup, state, { type: 'point', side });
    if (next.winner !== state.winner) found[side] = 'match';
    else if (next.games.length > state.games.length) found[side] = 'game';
  }
  return found;
}
