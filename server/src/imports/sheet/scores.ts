import type { Side } from '@club-scoreboard/core';

import { LONGEST_VALUE, plain } from './cells';

export type Score = [a: number, b: number];

export interface WrittenScore {
  games: Score[];
  /** A walkover or a retirement, whose score does not tell the winner. */
  unfinished?: boolean;
}

/** Nobody wins more games than this in a match, or as few points in a game. */
export const MOST_GAMES_WON = 4;

const GAME = /(?<![\d.])(\d{1,3}) ?(?:-+|[:/x_]|to|vs?\.?) ?(\d{1,3})(?::00)?(?!\d)/g;
const BETWEEN_GAMES = /^[ ,;|/&+()[\]{}'".]*$/;
const UNFINISHED = /\b(w[/.]?o|walk[ -]?over|forfeit(ed)?|ff|default|no[ -]?show|ret(ired|d)?)\b/;
const LOSERS_POINTS = /^\(?[+-]?\d\d?([,;] ?[+-]?\d\d?){2,6}\)?$/;

export function flipped(games: readonly Score[]): Score[] {
  return games.map(([a, b]) => [b, a]);
}

export function leader([a, b]: Score): Side | null {
  return a === b ? null : a > b ? 'A' : 'B';
}

export function gamesWon(games: readonly Score[]): Score {
  return [games.filter(([a, b]) => a > b).length, games.filter(([a, b]) => b > a).length];
}

export function pointsWon(games: readonly Score[]): Score {
  return games.reduce<Score>(([sumA, sumB], [a, b]) => [sumA + a, sumB + b], [0, 0]);
}

/** Whether `score` is the games or the points of `games` added up, for either side first. */
export function sumsUp([a, b]: Score, games: readonly Score[]): boolean {
  return [gamesWon(games), pointsWon(games)].some(
    ([first, second]) => (a === first && b === second) || (a === second && b === first),
  );
}

/** Table tennis shorthand: "7, -9, 10" is 11–7, 9–11, 12–10. */
function fromLosersPoints(text: string): Score[] {
  return (text.match(/-?\d+/g) ?? []).map((written) => {
    const low = Math.abs(Number(written));
    const high = Math.max(11, low + 2);
    return written.startsWith('-') ? [low, high] : [high, low];
  });
}

/** One game or several, such as "23:16" or "2-1 (11-7, 9-11, 11-5)". */
export function readScore(cell: string): WrittenScore | null {
  if (cell.length > LONGEST_VALUE) return null;
  const whole = plain(cell);
  if (LOSERS_POINTS.test(whole)) return { games: fromLosersPoints(whole) };
  const unfinished = UNFINISHED.test(whole);
  const text = whole
    .replace(UNFINISHED, '')
    .replace(/^[wl] |^(\d+) (?=\d+$)/, (_, a) => (a ? `${a}-` : ''));
  const games = [...text.matchAll(GAME)].map(([, a, b]): Score => [Number(a), Number(b)]);
  if (games.length === 0 && !unfinished) return null;
  if (!BETWEEN_GAMES.test(text.replace(GAME, ''))) return null;
  const summary = [0, games.length - 1].find((index) => {
    const [score = [0, 0], rest] = [games[index], games.toSpliced(index, 1)];
    const isLow = (game: Score): boolean => Math.max(...game) <= MOST_GAMES_WON;
    return isLow(score) && !rest.every(isLow) && sumsUp(score, rest);
  });
  return { games: games.filter((_, index) => index !== summary), unfinished };
}
