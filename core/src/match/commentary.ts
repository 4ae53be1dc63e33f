import type { Scores } from './game';
import { sideName, type Players } from './labels';
import { headlineScore } from './outcome';
import { rulesOf } from './rules';
import { boardLabel, liveScore, shownScore } from './score';
import { otherSide, type Side } from './seats';
import type { Setup } from './setup';
import { gameNumber, type MatchState, type Position } from './state';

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

/** In Simple mode a queen is saved with its board. Undoing the board leaves it standing, unseen. */
export function isLeftoverQueen(setup: Setup, { last }: Position): boolean {
  return setup.mode === 'simple' && last?.action.type === 'queen';
}

/** Such as "into game 1", where Undo would reopen the game before. */
export function undoReach(setup: Setup, state: Position): string | null {
  let position = state;
  while (position.last && isLeftoverQueen(setup, position)) position = position.last.before;
  const { last, saved } = position;
  return last && saved && gameNumber(last.before) < gameNumber(position)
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

/** The set, or else the game, that the last action decided, while the match goes on. */
export function wonJustNow(
  setup: Setup,
  { last, saved }: Position,
): (Scores & { noun: 'Set' | 'Game' | 'Board'; winner: Side }) | null {
  if (!saved?.game.winner || last?.before.saved === saved) return null;
  const { set } = saved.progress;
  return set.winner
    ? { ...set, noun: 'Set', winner: set.winner }
    : { ...saved.game, noun: gameNoun(setup), winner: saved.game.winner };
}
