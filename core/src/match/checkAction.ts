import { LIMITS } from '../limits';
import { scoreSchema, type MatchAction } from './events';
import { seatsFor, seatsOfSide } from './seats';
import { checkServe } from './serve';
import type { Mode, Setup } from './setup';
import { currentGame, scoreOf, type MatchState } from './state';
import { checkFinalScore } from './tableTennis';

const ACTIONS_BY_MODE: Record<Mode, readonly MatchAction['type'][]> = {
  player: ['point', 'serve', 'abandon'],
  quick: ['final', 'abandon'],
  simple: ['queen', 'board', 'abandon'],
  advance: ['point', 'queen', 'end', 'abandon'],
};

export const QUEEN_NEEDED = 'Say who covered the queen, or choose "Not covered"';

function checkScores(...scores: number[]): string | null {
  for (const score of scores) {
    const problem = scoreSchema.safeParse(score).error?.issues[0]?.message;
    if (problem) return problem;
  }
  return null;
}

/** Why the rules forbid this action now, in words for the scorer, or null if they allow it. */
export function checkAction(setup: Setup, state: MatchState, action: MatchAction): string | null {
  if (action.type === 'undo') return state.last ? null : 'Nothing to undo';
  if (state.finished) return 'The match is over';
  if (state.abandoned) return 'The match was abandoned';
  if (!ACTIONS_BY_MODE[setup.mode].includes(action.type)) {
    return `A match in ${setup.mode} mode has no "${action.type}" event`;
  }
  if (state.winner && action.type !== 'queen' && action.type !== 'abandon') return QUEEN_NEEDED;

  const game = currentGame(state);
  switch (action.type) {
    case 'point':
      if (action.seat && !seatsOfSide(action.side, setup.teamSize).includes(action.seat)) {
        return 'That player is not on that side';
      }
      return scoreOf(game, action.side) < LIMITS.score ? null : `Scores stop at ${LIMITS.score}`;
    case 'serve':
      return checkServe(setup, action.server, action.receiver);
    case 'final':
      return (
        checkScores(action.scoreA, action.scoreB) ??
        checkFinalScore(setup.format, action.scoreA, action.scoreB)
      );
    case 'queen':
      return action.by === 'none' || seatsFor(setup.teamSize).includes(action.by)
        ? null
        : 'Nobody is in that seat';
    case 'board':
      return game.queen ? checkScores(action.points) : QUEEN_NEEDED;
    case 'end':
      return game.queen ? null : QUEEN_NEEDED;
    case 'abandon':
      return null;
  }
}
