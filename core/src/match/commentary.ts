import { currentGame, scoreOf } from './game';
import { nameAt, sideName, type Players } from './labels';
import { headlineScore } from './outcome';
import { rulesOf } from './rules';
import { boardLabel, liveScore, shownScore, stakes } from './score';
import { otherSide, SIDES, type Side } from './seats';
import type { Setup } from './setup';
import { gameNumber, type MatchState } from './state';

export const STAKE_LABELS = { game: 'Game point', set: 'Set point', match: 'Match point' } as const;

/** What one game of the match is called: a points game counts boards. */
export function gameNoun(setup: Setup): 'Game' | 'Board' {
  return rulesOf(setup).addsUp ? 'Board' : 'Game';
}

/** A scoreboard's big numbers. */
export function boardScore(setup: Setup, state: MatchState): Record<Side, number> {
  return shownScore(setup, { ...liveScore(setup, state), winner: null });
}

/** Such as "Game 2 of 3 · 1–0" or "Board 4 · 21–18", with the score of `first` leading. */
export function progressLabel(setup: Setup, state: MatchState, first: Side = 'A'): string | null {
  const { addsUp, bestOf } = rulesOf(setup);
  if (!addsUp && bestOf === 1) return setup.sport === 'tt' ? null : 'Game 1 of 1';
  const score = headlineScore(setup, state.games);
  const game = addsUp
    ? boardLabel(setup, liveScore(setup, { ...state, winner: null }))
    : `Game ${gameNumber(state)} of ${bestOf}`;
  return `${game} · ${score[first]}–${score[otherSide(first)]}`;
}

/** Such as "into game 1", where Undo would reopen the game before. */
export function undoReach(setup: Setup, state: MatchState): string | null {
  const { last, saved } = state;
  return last && saved && gameNumber(last.before) < gameNumber(state)
    ? `into ${gameNoun(setup).toLowerCase()} ${saved.progress.boardsInSet}`
    : null;
}

/** Whether the last action sent the players to the other ends. */
export function endsJustChanged(state: MatchState): boolean {
  return state.last !== null && state.last.before.endsChanged !== state.endsChanged;
}

/** Such as "Asha wins" or "Asha & Ben win". */
export function winnerLabel(setup: Setup, players: Players, winner: Side): string {
  return `${sideName(players, winner)} ${setup.teamSize === 1 ? 'wins' : 'win'}`;
}

function callGameJustWon(setup: Setup, players: Players, state: MatchState): string | null {
  const game = state.games.at(-2);
  if (!game?.winner || !undoReach(setup, state)) return null;
  const score = `${scoreOf(game, game.winner)} to ${scoreOf(game, otherSide(game.winner))}`;
  return `${gameNoun(setup)} to ${sideName(players, game.winner)}, ${score}`;
}

function callServe(setup: Setup, players: Players, state: MatchState): string | null {
  if (setup.mode !== 'player') return null;
  const serve = `${nameAt(players, state.server)} to serve`;
  return setup.teamSize === 1 ? serve : `${serve} to ${nameAt(players, state.receiver)}`;
}

function callQueen(players: Players, state: MatchState): string | null {
  const { queen } = currentGame(state);
  if (!queen) return null;
  return queen === 'none' ? 'Queen not covered' : `Queen to ${nameAt(players, queen)}`;
}

/** The state of play as an umpire would call it, for a screen reader. */
export function callScore(setup: Setup, players: Players, state: MatchState): string {
  const headline = headlineScore(setup, state.games);
  const { winner } = state;
  if (winner) {
    const won = `${winnerLabel(setup, players, winner)}, ${headline[winner]} to ${headline[otherSide(winner)]}.`;
    return state.finished ? won : `${won} Who covered the queen?`;
  }
  const score = boardScore(setup, state);
  const atStake = stakes(setup, state);
  const calls = [
    state.abandoned && 'Abandoned',
    callGameJustWon(setup, players, state),
    SIDES.map((side) => `${sideName(players, side)} ${score[side]}`).join(', '),
    state.deuce && 'Deuce',
    ...SIDES.map((side) => {
      const stake = atStake[side];
      return stake && `${STAKE_LABELS[stake]}, ${sideName(players, side)}`;
    }),
    setup.mode === 'player' && endsJustChanged(state) && 'Change ends',
    callQueen(players, state),
    !state.abandoned && callServe(setup, players, state),
  ];
  return `${calls.filter(Boolean).join('. ')}.`;
}
