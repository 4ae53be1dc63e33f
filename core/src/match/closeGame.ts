import { matchWinner } from './formats';
import type { Setup } from './setup';
import { NEW_GAME, withCurrentGame, type Game, type MatchState } from './state';

/** Puts a decided game in place of the one in play, then ends the match or opens the next game. */
export function closeGame(setup: Setup, state: MatchState, decided: Game): MatchState {
  const games = withCurrentGame(state.games, decided);
  const winner = matchWinner(setup, games);
  return {
    ...state,
    games: winner ? games : [...games, NEW_GAME],
    deuce: false,
    winner,
    finished: winner !== null && (setup.sport === 'tt' || decided.queen !== null),
  };
}
