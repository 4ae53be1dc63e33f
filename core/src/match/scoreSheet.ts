import { breakAfter } from './breaks';
import type { Game, Scores } from './game';
import { countGame, NO_PROGRESS } from './progress';
import { standingSteps } from './replay';
import { rulesOf } from './rules';
import type { Seat } from './seats';
import { firstPair } from './serve';
import type { Setup } from './setup';
import { progressAt, type MatchState } from './state';

export interface SheetLine {
  /** Both counted from 1; `board` starts again with each set. */
  set: number;
  board: number;
  /** Null where the boards of a set were not entered one by one. */
  breaker: Seat | null;
  game: Game;
  /** The set's running total. */
  total: Scores;
}

/** Who opened each set, after any correction of the break during it. */
function openers(setup: Setup, state: MatchState): Seat[] {
  const seats = [firstPair(setup).server];
  for (const { after } of standingSteps(state)) {
    seats[progressAt(setup, after).earlierSets.length] = after.opening.server;
  }
  return seats;
}

/** A carrom match board by board, without an empty board in play. */
export function scoreSheet(setup: Setup, state: MatchState): SheetLine[] {
  const rules = rulesOf(setup);
  const openedBy = openers(setup, state);
  let progress = NO_PROGRESS;
  return state.games.flatMap((game) => {
    progress = countGame(rules, progress, game);
    if (!game.winner && game.scoreA + game.scoreB === 0) return [];
    const { earlierSets, boardsInSet, set } = progress;
    const opener = openedBy[earlierSets.length];
    const oneBoard = !game.wholeSet && game.ending?.kind !== 'asWritten';
    return {
      set: earlierSets.length + 1,
      board: boardsInSet,
      breaker: opener && oneBoard ? breakAfter(setup, opener, boardsInSet - 1).server : null,
      game,
      total: { scoreA: set.scoreA, scoreB: set.scoreB },
    };
  });
}
