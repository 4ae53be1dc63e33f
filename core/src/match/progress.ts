import { gamesWon, leaderOf, scoreOf, type Game, type Scores } from './game';
import type { Rules } from './rules';
import { SIDES, type Side } from './seats';

export interface SetScore extends Scores {
  winner: Side | null;
}

/** Where a match stands once some of its games are counted, the last perhaps still in play. */
export interface Progress {
  games: number;
  gamesWon: Record<Side, number>;
  earlierSets: readonly SetScore[];
  /** The totals of the last game's set. Where boards do not add up, those of the whole match. */
  set: SetScore;
  boardsInSet: number;
  winner: Side | null;
}

const NEW_SET: SetScore = { scoreA: 0, scoreB: 0, winner: null };

export const NO_PROGRESS: Progress = {
  games: 0,
  gamesWon: { A: 0, B: 0 },
  earlierSets: [],
  set: NEW_SET,
  boardsInSet: 0,
  winner: null,
};

function addToSet(rules: Rules, before: Scores, board: Game, boardsInSet: number): SetScore {
  const scoreA = before.scoreA + board.scoreA;
  const scoreB = before.scoreB + board.scoreB;
  const leader = leaderOf({ scoreA, scoreB });
  if (!rules.addsUp || !leader) return { scoreA, scoreB, winner: null };
  if (board.ending?.kind === 'asWritten') return { scoreA, scoreB, winner: leader };

  const target = rules.target ?? Infinity;
  const atLimit = board.winner !== null && boardsInSet >= (rules.boardLimit ?? Infinity);
  const over =
    scoreOf({ scoreA, scoreB }, leader) >= target || atLimit || board.timeUp || board.wholeSet;
  const cap = rules.capsTotal ? target : Infinity;
  return {
    scoreA: Math.min(scoreA, cap),
    scoreB: Math.min(scoreB, cap),
    winner: over ? leader : null,
  };
}

/** Counts one more game. This alone decides when a set or a match is won. */
export function countGame(rules: Rules, before: Progress, game: Game): Progress {
  const opensSet = before.set.winner !== null;
  const earlierSets = opensSet ? [...before.earlierSets, before.set] : before.earlierSets;
  const boardsInSet = opensSet ? 1 : before.boardsInSet + 1;
  const set = addToSet(rules, opensSet ? NEW_SET : before.set, game, boardsInSet);
  const games = game.winner
    ? { ...before.gamesWon, [game.winner]: before.gamesWon[game.winner] + 1 }
    : before.gamesWon;
  const hasWon = (side: Side): boolean =>
    (rules.addsUp ? gamesWon([...earlierSets, set], side) : games[side]) > rules.bestOf / 2;
  return {
    games: before.games + 1,
    gamesWon: games,
    earlierSets,
    set,
    boardsInSet,
    winner: game.ending?.winner ?? SIDES.find(hasWon) ?? null,
  };
}

export function countGames(rules: Rules, games: readonly Game[]): Progress {
  return games.reduce((progress, game) => countGame(rules, progress, game), NO_PROGRESS);
}

export function setsSoFar(rules: Rules, { earlierSets, set }: Progress): SetScore[] {
  return rules.addsUp ? [...earlierSets, set] : [];
}
