import { z } from 'zod';

import { LIMITS } from '../limits';
import { typedActionSchema, type TypedAction } from '../match/events';
import { scoreOf, type Game } from '../match/game';
import { playChecked, replay } from '../match/replay';
import { entrySetup } from '../match/rules';
import { otherSide } from '../match/seats';
import { setupSchema, type Setup } from '../match/setup';
import type { MatchState } from '../match/state';

export type Entry = TypedAction;

export const entriesSchema = z
  .array(typedActionSchema)
  .max(LIMITS.entriesPerResult, `A result has at most ${LIMITS.entriesPerResult} entries`)
  .describe('The whole match, as Quick or Simple mode would enter it.');

export const correctionSchema = z.object({ setup: setupSchema, entries: entriesSchema });
export type Correction = z.infer<typeof correctionSchema>;

export function correctedState({ setup, entries }: Correction): MatchState {
  return replay(entrySetup(setup), entries);
}

export const RESULT_UNFINISHED = 'Enter games until one side has won the match';

/** Why these entries cannot be the result of a match with this setup, or null if they can. */
export function checkEntries(setup: Setup, entries: readonly Entry[]): string | null {
  const end = playChecked(entrySetup(setup), entries);
  if (typeof end === 'string') return end;
  return end.finished ? null : RESULT_UNFINISHED;
}

/** A board that is typed again with the same score keeps each player's own points. */
export function keepingOwnPoints(games: readonly Game[], typed: readonly Entry[]): Entry[] {
  const boards = typed.filter(({ type }) => type === 'board');
  return typed.map((action) => {
    const game = games[boards.indexOf(action)];
    if (action.type !== 'board' || !game || Object.keys(game.seatPoints).length === 0)
      return action;
    const { winner, points, loserPoints = 0 } = action;
    const same =
      points === scoreOf(game, winner) && loserPoints === scoreOf(game, otherSide(winner));
    return same ? { ...action, seatPoints: action.seatPoints ?? game.seatPoints } : action;
  });
}
