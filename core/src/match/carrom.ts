import { closeGame } from './closeGame';
import type { Queen } from './events';
import { matchWinner } from './formats';
import type { Seat, Side } from './seats';
import type { Setup } from './setup';
import { addPoints, currentGame, withCurrentGame, type MatchState } from './state';

/** An Advance-mode point. In the 29-point game it can win the match in the middle of a board. */
export function pocketPoint(setup: Setup, state: MatchState, side: Side, seat?: Seat): MatchState {
  const before = currentGame(state);
  const player = seat ?? (setup.teamSize === 1 ? (`${side}1` as const) : null);
  const seatPoints = player
    ? { ...before.seatPoints, [player]: (before.seatPoints[player] ?? 0) + 1 }
    : before.seatPoints;
  const game = { ...addPoints(before, side, 1), seatPoints };
  const games = withCurrentGame(state.games, game);
  return matchWinner(setup, games)
    ? closeGame(setup, state, { ...game, winner: side })
    : { ...state, games };
}

export function answerQueen(state: MatchState, queen: Queen): MatchState {
  return {
    ...state,
    games: withCurrentGame(state.games, { ...currentGame(state), queen }),
    finished: state.winner !== null,
  };
}

/** Saves a board. In Advance mode its points are there already, and `points` is 0. */
export function saveBoard(setup: Setup, state: MatchState, winner: Side, points = 0): MatchState {
  return closeGame(setup, state, { ...addPoints(currentGame(state), winner, points), winner });
}
