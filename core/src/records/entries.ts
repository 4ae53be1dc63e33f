import { z } from 'zod';

import { checkAction } from '../match/checkAction';
import { queenSchema, scoreSchema } from '../match/events';
import { entrySetup } from '../match/formats';
import { applyAction, replay, startState } from '../match/replay';
import { sideSchema, type Setup } from '../match/setup';
import { scoreOf, type Game } from '../match/state';

/** One step of a result that staff type in: an action of Quick or Simple mode. */
export const entrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('final'), scoreA: scoreSchema, scoreB: scoreSchema }),
  z.object({ type: z.literal('queen'), by: queenSchema }),
  z.object({ type: z.literal('board'), winner: sideSchema, points: scoreSchema }),
]);
export type Entry = z.infer<typeof entrySchema>;

export const RESULT_UNFINISHED = 'Enter games until one side has won the match';

/** Why these entries cannot be the result of a match with this setup, or null if they can. */
export function checkEntries(matchSetup: Setup, entries: readonly Entry[]): string | null {
  const setup = entrySetup(matchSetup);
  let state = startState(setup);
  for (const entry of entries) {
    const problem = checkAction(setup, state, entry);
    if (problem) return problem;
    state = applyAction(setup, state, entry);
  }
  return state.finished ? null : RESULT_UNFINISHED;
}

/** Plays typed games in turn, up to the first that is missing or the one that ends the match. */
export function playEntries(
  matchSetup: Setup,
  games: readonly Entry[][],
): { entries: Entry[]; decided: Game[]; finished: boolean } {
  const setup = entrySetup(matchSetup);
  const entries: Entry[] = [];
  let state = startState(setup);
  for (const game of games) {
    if (state.finished || game.length === 0) break;
    entries.push(...game);
    state = replay(setup, entries);
  }
  return { entries, decided: state.games.filter((game) => game.winner), finished: state.finished };
}

/** A game as it would be typed in; nothing for one that is not decided. */
export function entriesOf(setup: Setup, game: Game): Entry[] {
  const { scoreA, scoreB, winner, queen } = game;
  if (!winner) return [];
  if (setup.sport === 'tt') return [{ type: 'final', scoreA, scoreB }];
  if (!queen) return [];
  return [
    { type: 'queen', by: queen },
    { type: 'board', winner, points: scoreOf(game, winner) },
  ];
}
