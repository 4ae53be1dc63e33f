import { z } from 'zod';

import { queenSchema, type MatchAction } from './events';
import type { Seat, Side } from './seats';
import { seatSchema, sideSchema } from './setup';

export const gameSchema = z.object({
  scoreA: z.int(),
  scoreB: z.int(),
  winner: sideSchema.nullable(),
  queen: queenSchema.nullable().describe('Null while unanswered, and in table tennis.'),
  seatPoints: z.partialRecord(seatSchema, z.int()).describe("Each player's own, in Advance mode."),
});
export type Game = z.infer<typeof gameSchema>;

export interface ServePair {
  server: Seat;
  receiver: Seat;
}

/** Everything derived from a log. It is immutable: each event makes a new one. */
export interface MatchState extends ServePair {
  /** Never empty. The last is the game in play, or the one that ended the match. */
  games: readonly Game[];
  /** Who served and received first in the game in play; the next game's order follows from it. */
  opening: ServePair;
  /** Whether the rules have side A at the other end from where it began. */
  endsChanged: boolean;
  deuce: boolean;
  winner: Side | null;
  /** There is a winner, and every queen is answered. */
  finished: boolean;
  abandoned: boolean;
  /** What Undo would take back, and the state that it would return to. */
  last: { action: MatchAction; before: MatchState } | null;
}

export const NEW_GAME: Game = { scoreA: 0, scoreB: 0, winner: null, queen: null, seatPoints: {} };

export function currentGame({ games }: { games: readonly Game[] }): Game {
  return games[games.length - 1] ?? NEW_GAME;
}

export function withCurrentGame(games: readonly Game[], game: Game): Game[] {
  return [...games.slice(0, -1), game];
}

export function scoreOf(game: Pick<Game, 'scoreA' | 'scoreB'>, side: Side): number {
  return side === 'A' ? game.scoreA : game.scoreB;
}

export function addPoints(game: Game, side: Side, points: number): Game {
  return side === 'A'
    ? { ...game, scoreA: game.scoreA + points }
    : { ...game, scoreB: game.scoreB + points };
}

export function gamesWon(games: readonly Game[], side: Side): number {
  return games.filter((game) => game.winner === side).length;
}

export function totalPoints(games: readonly Game[], side: Side): number {
  return games.reduce((total, game) => total + scoreOf(game, side), 0);
}

export function leaderOf(game: Pick<Game, 'scoreA' | 'scoreB'>): Side | null {
  if (game.scoreA === game.scoreB) return null;
  return game.scoreA > game.scoreB ? 'A' : 'B';
}
