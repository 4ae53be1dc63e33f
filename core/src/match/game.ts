import { z } from 'zod';

import { queenSchema } from './events';
import type { Seat, Side } from './seats';
import { seatSchema, sideSchema } from './setup';

export const endingSchema = z.enum(['retired', 'walkover', 'asWritten', 'noScore']);
/** How a match was won, where the rules of its format did not decide it. */
export type Ending = z.infer<typeof endingSchema>;

/** A table tennis game or a carrom board. A match's games and setup tell its whole result. */
export const gameSchema = z.object({
  scoreA: z.int(),
  scoreB: z.int(),
  winner: sideSchema.nullable(),
  queen: queenSchema.nullable().describe('Null while unanswered, and in table tennis.'),
  seatPoints: z.partialRecord(seatSchema, z.int()).describe("Each player's own, in Advance mode."),
  coins: z.int().optional().describe("The loser's coins left, where they gave the points."),
  timeUp: z.literal(true).optional().describe('Time ended the set with this board.'),
  wholeSet: z.literal(true).optional().describe("A set's final score, with its last queen."),
  ending: z
    .object({ kind: endingSchema, winner: sideSchema })
    .optional()
    .describe('Who won the match, if a side gave up in this game or it is kept as written.'),
});
export type Game = z.infer<typeof gameSchema>;

export type Scores = Pick<Game, 'scoreA' | 'scoreB'>;

export const NEW_GAME: Game = { scoreA: 0, scoreB: 0, winner: null, queen: null, seatPoints: {} };

export function currentGame({ games }: { games: readonly Game[] }): Game {
  return games[games.length - 1] ?? NEW_GAME;
}

export function scoreOf(scores: Scores, side: Side): number {
  return side === 'A' ? scores.scoreA : scores.scoreB;
}

export function bySide({ scoreA, scoreB }: Scores): Record<Side, number> {
  return { A: scoreA, B: scoreB };
}

/** Such as "11–9". */
export function scoresLabel({ scoreA, scoreB }: Scores): string {
  return `${scoreA}–${scoreB}`;
}

/** Adds to a side's score and, given a seat, to that player's own. */
export function addPoints(game: Game, side: Side, points: number, seat?: Seat | null): Game {
  const { seatPoints } = game;
  return {
    ...game,
    scoreA: game.scoreA + (side === 'A' ? points : 0),
    scoreB: game.scoreB + (side === 'B' ? points : 0),
    seatPoints: seat ? { ...seatPoints, [seat]: (seatPoints[seat] ?? 0) + points } : seatPoints,
  };
}

export function gamesWon(games: readonly Pick<Game, 'winner'>[], side: Side): number {
  return games.filter((game) => game.winner === side).length;
}

export function totalPoints(games: readonly Scores[], side: Side): number {
  return games.reduce((total, game) => total + scoreOf(game, side), 0);
}

/** What one player pocketed, in Advance mode. */
export function ownPoints(games: readonly Game[], seat: Seat): number {
  return games.reduce((total, game) => total + (game.seatPoints[seat] ?? 0), 0);
}

export function leaderOf({ scoreA, scoreB }: Scores): Side | null {
  if (scoreA === scoreB) return null;
  return scoreA > scoreB ? 'A' : 'B';
}
