import { LIMITS, type Sport } from '@club-scoreboard/core';

import { best, numberOf, share } from './cells';
import { readDate } from './dates';
import { gameNumberIn, ownWords, sideIn, suggests } from './headings';
import { MOST_GAMES_WON, readScore, type Score, sumsUp } from './scores';
import type { Column } from './table';

const MOST_CANDIDATES = 32;
const USUAL_TARGETS = new Set([10, 11, 15, 20, 21, 25, 29]);
const CLOCK_TIME = /^([01]?\d|2[0-3]):[0-5]\d(:\d\d)?$/;

/** A column of whole scores, or two columns with a side's points each. */
export interface ScoreSource {
  columns: Column[];
  /** For each row of the sample. */
  games: Score[][];
  /** How much its scores look like finished games, from 0 to 1. */
  fit: number;
  /** Its fit, and what its headings add. */
  merit: number;
}

export interface ScoreColumns {
  /** In the order of play. */
  points: ScoreSource[];
  /** Beside the points, it tells only who won. */
  gamesWon?: ScoreSource;
}

export function isPoints(value: number): boolean {
  return Number.isInteger(value) && value >= 0 && value <= LIMITS.score;
}

const isHeadedAsScore = ({ heading }: Column): boolean => suggests(heading, 'score', 'game');

/** How much a score looks like the end of a game, from 0 to 1. */
function likelihood([a, b]: Score): number {
  if (!isPoints(a) || !isPoints(b) || a === b) return 0;
  const high = Math.max(a, b);
  if (USUAL_TARGETS.has(high) || (high > 10 && high < 40 && Math.abs(a - b) === 2)) return 1;
  return high <= MOST_GAMES_WON ? 0.75 : high < 100 ? 0.6 : 0.2;
}

function fitOf(games: Score[][]): number {
  const all = games.flat();
  return all.reduce((sum, game) => sum + likelihood(game), 0) / (all.length || 1);
}

function isLow({ games }: ScoreSource): boolean {
  return share(games.flat(), (game) => Math.max(...game) <= MOST_GAMES_WON) >= 0.9;
}

function holdsPoints(column: Column): boolean {
  const { heading, filled, index } = column;
  const numbers = filled.map(numberOf);
  if (suggests(heading, 'figure', 'date', 'time')) return false;
  if (suggests(heading, 'score')) return numbers.some(isPoints);
  if (suggests(heading, 'detail') && !/\d/.test(heading.text)) return false;
  const rises = numbers.every((number, row) => row === 0 || number > (numbers[row - 1] ?? 0));
  const countsRows = rises && (numbers.length > 7 || (index === 0 && (numbers[0] ?? 0) <= 1));
  return !countsRows && share(numbers, isPoints) >= 0.5;
}

function pairOf(first: Column, second: Column): ScoreSource {
  const games = first.cells.map((cell, row): Score[] => {
    const game: Score = [numberOf(cell), numberOf(second.cells[row] ?? '')];
    return game[0] || game[1] ? [game] : [];
  });
  const played = games.flat();
  const staysLow = (place: number): boolean =>
    !played.some((game) => (game[place] ?? 0) > MOST_GAMES_WON);
  // Such as a table's number beside a score.
  const isLopsided = played.length > 5 && staysLow(0) !== staysLow(1);
  const fit = fitOf(games) * (isLopsided ? 0.5 : 1);

  const [one, other] = [first.heading, second.heading];
  const [side, opposite] = [sideIn(ownWords(one, other)), sideIn(ownWords(other, one))];
  const isOneGame = gameNumberIn(one) === gameNumberIn(other);
  const signs = [
    isHeadedAsScore(first) && (isHeadedAsScore(second) || other.text === ''),
    suggests(one, 'score') && suggests(other, 'score'),
    isOneGame && (one.stem === other.stem || gameNumberIn(one)),
    isOneGame && (side !== opposite || suggests(one, 'winner') !== suggests(other, 'winner')),
  ];
  return { columns: [first, second], games, fit, merit: fit + 0.15 * signs.filter(Boolean).length };
}

/** Beside the surest, a source counts if it looks like games, or is headed as the surest is. */
function believable(sources: ScoreSource[]): ScoreSource[] {
  const surest = best(sources, ({ merit }) => merit);
  const stemOf = (source?: ScoreSource): string | undefined => source?.columns[0]?.heading.stem;
  return sources.filter(
    (source) =>
      source === surest ||
      source.fit >= (isLow(source) ? 0.7 : 0.8) ||
      source.columns.every(({ heading }) => suggests(heading, 'score') || gameNumberIn(heading)) ||
      (stemOf(source) === stemOf(surest) &&
        (source.columns.length === 1 || source.columns[0]?.heading.text)),
  );
}

/** Pairs columns at each distance: side by side, or all of one side's games and then the other's. */
function pairUp(columns: Column[]): ScoreSource[] {
  const pairs = columns.map((first, index) =>
    columns.slice(index + 1).map((second) => pairOf(first, second)),
  );
  const arrangements: ScoreSource[][] = [];
  for (let distance = 1; distance < columns.length; distance += 1) {
    for (let start = 0; start + distance < columns.length; start += 1) {
      const chosen = new Map<number, ScoreSource>();
      for (let first = start; first < columns.length; first += 1) {
        const pair = pairs[first]?.[distance - 1];
        const isPlayed = pair?.games.some(({ length }) => length > 0);
        if (pair && isPlayed && pair.merit >= 0.45 && !chosen.has(first - distance))
          chosen.set(first, pair);
      }
      arrangements.push(believable([...chosen.values()]));
    }
  }
  // The fourth power keeps two poor pairs from outweighing the good one that they split.
  return (
    best(arrangements, (chosen) => chosen.reduce((sum, { merit }) => sum + merit ** 4, 0)) ?? []
  );
}

function wholeScores(column: Column): ScoreSource[] {
  const { heading, filled, cells } = column;
  if (!suggests(heading, 'score') && suggests(heading, 'time', 'date', 'figure', 'detail'))
    return [];
  const games = cells.map((cell) => readScore(cell)?.games ?? []);
  const hasScores = games.some(({ length }) => length > 0);
  const holdsThem = suggests(heading, 'score')
    ? hasScores || share(filled, readDate) >= 0.5
    : hasScores && share(filled, (cell) => readScore(cell) ?? readDate(cell)) >= 0.5;
  const fit = fitOf(games);
  return holdsThem ? [{ columns: [column], games, fit, merit: 1 + fit }] : [];
}

function addsUpTheRest(source: ScoreSource, all: ScoreSource[]): boolean {
  const rest = all.filter((other) => other !== source);
  const rows = [...source.games.entries()].filter(([, games]) => games.length > 0);
  const agreeing = share(rows, ([row, [total, second]]) => {
    const games = rest.flatMap((other) => other.games[row] ?? []);
    return total && !second && sumsUp(total, games);
  });
  return agreeing >= 0.7;
}

export function findScoreColumns(columns: Column[], sport: Sport): ScoreColumns {
  const whole = columns.flatMap(wholeScores);
  const unused = columns.filter((column) => !whole.some((source) => source.columns[0] === column));
  const found = [...whole, ...pairUp(unused.filter(holdsPoints).slice(0, MOST_CANDIDATES))];
  const mayBeTimes = ({ columns: [column] }: ScoreSource): boolean =>
    !!column && !isHeadedAsScore(column) && column.filled.every((cell) => CLOCK_TIME.test(cell));
  const sources = believable(
    found.every(mayBeTimes) ? found.slice(-1) : found.filter((one) => !mayBeTimes(one)),
  );

  const gamesWon = best(sources.filter(isLow), ({ merit }) => merit);
  const points = sources.filter((source) => !isLow(source));
  const areGames = sport === 'carrom' || points.length > 1 || points.some(({ fit }) => fit >= 0.7);
  if (gamesWon && (points.length === 0 || !areGames)) return { points: [gamesWon] };

  const isNumbered = ({ columns: [column] }: ScoreSource): boolean =>
    !!column && suggests(column.heading, 'game') && /\d/.test(column.heading.text);
  const total = points.findLast((source) => !isNumbered(source) && addsUpTheRest(source, points));
  const parts = points.filter((source) => source !== total);
  // Only one side scores on a carrom board, and it is their total that decides.
  const boards = share(
    parts.flatMap(({ games }) => games.flat()),
    (game) => game.includes(0),
  );
  return total && sport === 'carrom' && boards > 0.8
    ? { points: [total] }
    : { points: parts, gamesWon };
}
