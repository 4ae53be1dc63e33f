import type { Action } from './events';
import { NEW_GAME, type Game } from './game';
import { countGame, NO_PROGRESS, type Progress, type SetScore } from './progress';
import { rulesOf } from './rules';
import type { Seat, Side } from './seats';
import type { Setup } from './setup';

export interface ServePair {
  /** In carrom, who breaks. */
  server: Seat;
  /** In carrom, who breaks next. */
  receiver: Seat;
}

/** A game that is over. Each links to the one before, so that no action copies them all. */
interface SavedGame {
  game: Game;
  progress: Progress;
  previous: SavedGame | null;
}

/** A moment of a match. It is immutable, and its size does not grow with the log. */
export interface Position extends ServePair {
  /** The game in play, or the one that ended the match. */
  game: Game;
  saved: SavedGame | null;
  /** Who began the game in play, or in carrom the set; the next one's order follows from it. */
  opening: ServePair;
  /** Whether the rules have side A at the other end from where it began. */
  endsChanged: boolean;
  deuce: boolean;
  /** Time is up, and the first board that leaves a side ahead ends the set. */
  timeUp: boolean;
  winner: Side | null;
  /** There is a winner, and every queen is answered. */
  finished: boolean;
  abandoned: boolean;
  /** What Undo would take back, and the position that it would return to. */
  last: { action: Action; before: Position } | null;
}

/** Everything derived from a log. */
export interface MatchState extends Position {
  /** Never empty: the last is `game`. */
  games: readonly Game[];
  /** Of a carrom points game, up to the one in play. Any other match has none. */
  sets: readonly SetScore[];
}

export function newGame(setup: Setup): Game {
  const { headStart } = rulesOf(setup);
  return { ...NEW_GAME, scoreA: headStart.A, scoreB: headStart.B };
}

/** Of the game in play, counted from 1 over the whole match. */
export function gameNumber({ saved }: Position): number {
  return (saved?.progress.games ?? 0) + 1;
}

/** Where the match stands with the game in play, or would with `game` in its place. */
export function progressAt(setup: Setup, position: Position, game = position.game): Progress {
  return countGame(rulesOf(setup), position.saved?.progress ?? NO_PROGRESS, game);
}

/** Puts a decided game in place of the one in play, then ends the match or opens the next game. */
export function closeGame(setup: Setup, position: Position, game: Game): Position {
  const progress = progressAt(setup, position, game);
  const { winner } = progress;
  if (winner) return { ...position, game, deuce: false, winner, finished: true };
  const saved = { game, progress, previous: position.saved };
  return { ...position, game: newGame(setup), saved, deuce: false };
}

/** Whether a point has been played in the game. A head start is not play. */
export function gameHasBegun(setup: Setup, game: Game): boolean {
  const start = newGame(setup);
  return game.scoreA > start.scoreA || game.scoreB > start.scoreB;
}
