import { closeGame } from './closeGame';
import { targetOf } from './formats';
import { partnerOf, type Side } from './seats';
import { isDeuce, nextOpening, pairAfterPoint, reachesHalfway } from './serve';
import type { Format, Setup } from './setup';
import {
  addPoints,
  currentGame,
  leaderOf,
  NEW_GAME,
  withCurrentGame,
  type Game,
  type MatchState,
} from './state';

/** Why `a`–`b` cannot be the final score of a table tennis game, or null if it can. */
export function checkFinalScore(format: Format, a: number, b: number): string | null {
  if (![a, b].every((score) => Number.isInteger(score) && score >= 0)) {
    return 'Scores are whole numbers, from 0';
  }
  const target = targetOf(format);
  const high = Math.max(a, b);
  const margin = Math.abs(a - b);
  if (margin < 2) return 'Win by two';
  if (high < target) return `The winner needs at least ${target} points`;
  if (high > target && margin > 2) return `Past ${target}, a game ends at a lead of exactly two`;
  return null;
}

function endGame(setup: Setup, state: MatchState, game: Game): MatchState {
  const closed = closeGame(setup, state, { ...game, winner: leaderOf(game) });
  if (closed.finished) return closed;
  const opening = nextOpening(state.opening);
  return { ...closed, ...opening, opening, endsChanged: !state.endsChanged };
}

export function scoreRally(setup: Setup, state: MatchState, side: Side): MatchState {
  const game = addPoints(currentGame(state), side, 1);
  if (checkFinalScore(setup.format, game.scoreA, game.scoreB) === null) {
    return endGame(setup, state, game);
  }
  const { server, receiver } = pairAfterPoint(setup, state, game);
  const halfway = reachesHalfway(setup, state.games.length, game, side);
  return {
    ...state,
    games: withCurrentGame(state.games, game),
    server,
    receiver: halfway ? partnerOf(receiver, setup.teamSize) : receiver,
    endsChanged: state.endsChanged !== halfway,
    deuce: isDeuce(setup, game),
  };
}

export function saveQuickGame(
  setup: Setup,
  state: MatchState,
  scoreA: number,
  scoreB: number,
): MatchState {
  return endGame(setup, state, { ...NEW_GAME, scoreA, scoreB });
}
