import {
  currentGame,
  gamesWon,
  ownPoints,
  scoresLabel,
  totalPoints,
  type Ending,
  type Game,
} from './game';
import { countGames, setsSoFar, type SetScore } from './progress';
import { rulesOf } from './rules';
import { sideOf, type Seat, type Side } from './seats';
import type { Setup } from './setup';

export const ENDING_LABELS: Record<Ending, string> = {
  retired: 'retired',
  walkover: 'walkover',
  asWritten: 'as written',
  noScore: 'no score',
};

export function matchWinner(setup: Setup, games: readonly Game[]): Side | null {
  return countGames(rulesOf(setup), games).winner;
}

export function setsOf(setup: Setup, games: readonly Game[]): SetScore[] {
  const rules = rulesOf(setup);
  return setsSoFar(rules, countGames(rules, games));
}

/** A game's set, and its number within that set, both counted from 1. */
export function placeOfGame(
  setup: Setup,
  games: readonly Game[],
  index: number,
): { set: number; board: number } {
  const rules = rulesOf(setup);
  const oneSet = !rules.addsUp || (rules.bestOf === 1 && endingOf(games) !== 'asWritten');
  if (oneSet) return { set: 1, board: index + 1 };
  const { earlierSets, boardsInSet } = countGames(rules, games.slice(0, index + 1));
  return { set: earlierSets.length + 1, board: boardsInSet };
}

export function endingOf(games: readonly Game[]): Ending | null {
  return currentGame({ games }).ending?.kind ?? null;
}

/** What the match is the best of: the sets of a carrom points game, and otherwise its games. */
export function decidingScores(setup: Setup, games: readonly Game[]): readonly SetScore[] {
  return rulesOf(setup).addsUp ? setsOf(setup, games) : games;
}

/** A side's points as they are written, so none past a set's target. */
export function matchPoints(setup: Setup, games: readonly Game[], side: Side): number {
  return totalPoints(decidingScores(setup, games), side);
}

/** Whether the games tell a pair's points apart, as Advance mode does. */
export function hasOwnPoints(setup: Setup, games: readonly Game[]): boolean {
  return setup.teamSize === 2 && games.some((game) => Object.keys(game.seatPoints).length > 0);
}

/** A player's own points where those were kept, and otherwise their side's. */
export function playerPoints(setup: Setup, games: readonly Game[], seat: Seat): number {
  return hasOwnPoints(setup, games)
    ? ownPoints(games, seat)
    : matchPoints(setup, games, sideOf(seat));
}

/** A match's score as one pair of numbers: games or sets won, or the points of its only one. */
export function headlineScore(setup: Setup, games: readonly Game[]): Record<Side, number> {
  const scores = decidingScores(setup, games);
  const length = endingOf(games) === 'asWritten' ? scores.length : rulesOf(setup).bestOf;
  const count = length > 1 ? gamesWon : totalPoints;
  return { A: count(scores, 'A'), B: count(scores, 'B') };
}

/** Such as "11–9, 7–11, 12–10", "25–9, 7–3 retired" or "Walkover". */
export function scoreLine(setup: Setup, games: readonly Game[]): string {
  const ending = endingOf(games);
  if (ending === 'walkover') return 'Walkover';
  if (ending === 'noScore') return 'No score';
  const line = decidingScores(setup, games)
    .filter(({ winner, scoreA, scoreB }, index) => index === 0 || winner || scoreA + scoreB > 0)
    .map(scoresLabel)
    .join(', ');
  return ending === 'retired' ? `${line} ${ENDING_LABELS.retired}` : line;
}
