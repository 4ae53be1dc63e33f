import { z } from 'zod';

import { bySide, endingSchema, gamesWon } from './game';
import { ENDING_LABELS, headlineScore } from './outcome';
import { applyAction } from './replay';
import { isPointByPoint, rulesOf } from './rules';
import { SIDES, type Side } from './seats';
import { seatSchema, sideSchema, type Setup } from './setup';
import { gameNumber, progressAt, type MatchState } from './state';

const pairSchema = z.record(sideSchema, z.int());

/** The score in a few bytes, for screens that watch many matches and hold no log. */
export const liveScoreSchema = z.object({
  points: pairSchema.describe("In the game in play, or the totals of a points game's set."),
  games: pairSchema,
  sets: pairSchema.optional().describe('Those won, in a points game of several.'),
  gameNumber: z.int().describe('In a points game, of the board within its set.'),
  server: seatSchema.nullable().describe('Null where the serve is not followed.'),
  breaker: seatSchema.optional().describe('Who breaks, while carrom is in play.'),
  timeUp: z
    .literal(true)
    .optional()
    .describe('The next board that leaves a side ahead ends the set.'),
  deuce: z.boolean(),
  winner: sideSchema.nullable(),
  ending: endingSchema.optional(),
});
export type LiveScore = z.infer<typeof liveScoreSchema>;

export function liveScore(setup: Setup, state: MatchState): LiveScore {
  const { game, deuce, winner } = state;
  const { addsUp, bestOf } = rulesOf(setup);
  const progress = progressAt(setup, state);
  const ending = game.ending?.kind;
  // A set that waits for its last queen is still the one in play.
  const sets = winner ? state.sets : progress.earlierSets;
  return {
    points:
      ending === 'asWritten'
        ? headlineScore(setup, state.games)
        : bySide(addsUp ? progress.set : game),
    games: progress.gamesWon,
    ...(addsUp && bestOf > 1 && { sets: { A: gamesWon(sets, 'A'), B: gamesWon(sets, 'B') } }),
    gameNumber: progress.boardsInSet,
    server: setup.mode === 'player' && !winner ? state.server : null,
    ...(setup.sport === 'carrom' && !winner && { breaker: state.server }),
    ...(state.timeUp && !winner && { timeUp: true }),
    deuce,
    winner,
    ...(ending && { ending }),
  };
}

/** The pair of numbers to show large: points while they are followed, else games or sets won. */
export function shownScore(setup: Setup, score: LiveScore): Record<Side, number> {
  const { addsUp, bestOf } = rulesOf(setup);
  const pointsTell = !score.winner && (addsUp || isPointByPoint(setup));
  return bestOf === 1 || pointsTell || score.ending === 'asWritten'
    ? score.points
    : (score.sets ?? score.games);
}

/** Such as "Board 4", "Board 4 of 8", "Extra board" or "Set 2 · Board 1 of 8". */
export function boardLabel(setup: Setup, score: LiveScore): string {
  const { boardLimit } = rulesOf(setup);
  const number = `Board ${score.gameNumber}${boardLimit ? ` of ${boardLimit}` : ''}`;
  const extra = score.gameNumber > (boardLimit ?? Infinity) && 'Extra board';
  const board = extra || (score.timeUp ? 'Last board' : number);
  return score.sets ? `Set ${score.sets.A + score.sets.B + 1} · ${board}` : board;
}

/** What `shownScore` leaves untold, such as "Game 2 · 1–0" or "retired"; null if nothing. */
export function liveProgress(setup: Setup, score: LiveScore): string | null {
  const { addsUp, bestOf } = rulesOf(setup);
  if (score.winner) return score.ending ? ENDING_LABELS[score.ending] : null;
  const { A, B } = score.sets ?? score.games;
  if (addsUp) return `${boardLabel(setup, score)}${score.sets ? ` · ${A}–${B}` : ''}`;
  if (bestOf === 1) return null;
  return `Game ${score.gameNumber}${isPointByPoint(setup) ? ` · ${A}–${B}` : ` of ${bestOf}`}`;
}

export type Stake = 'game' | 'set' | 'match';

/** What each side would win with the next point. */
export function stakes(setup: Setup, state: MatchState): Partial<Record<Side, Stake>> {
  const found: Partial<Record<Side, Stake>> = {};
  for (const side of SIDES) {
    const next = applyAction(setup, state, { type: 'point', side });
    const decides = gameNumber(next) > gameNumber(state) || next.game.winner !== state.game.winner;
    if (next.winner !== state.winner) found[side] = 'match';
    else if (decides) found[side] = rulesOf(setup).addsUp ? 'set' : 'game';
  }
  return found;
}
