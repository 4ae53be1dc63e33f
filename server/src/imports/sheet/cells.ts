import { plainDigits } from '@club-scoreboard/core';

export interface Row {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
}

/** Thrown to leave a row out. It is no Error, whose stack costs more than reading the row. */
export class LeftOut {
  constructor(readonly reason: string) {}
}

/** Anything longer is no number, score or date, and is not worth the work of finding that out. */
export const LONGEST_VALUE = 100;

// Letter case matters, since Na and Nan are names.
const NO_VALUE =
  /^([\p{Pd}?.:_ ]+|#?[nN]\/[aA]|NA|NaN|nan|NaT|null|NULL|None|undefined|```\w*|\\N)$/u;

export function cellAt({ cells }: Row, column: number): string {
  const cell = cells[column] ?? '';
  return NO_VALUE.test(cell) ? '' : cell;
}

/** Lower case with no accents, and one kind each of digit, dash and space. */
export function plain(text: string): string {
  if (/^[!-~]*$/.test(text)) return text.toLowerCase();
  return plainDigits(text.normalize('NFKD'))
    .replace(/[\u0300-\u036f]|\p{Cf}/gu, '')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .toLowerCase();
}

/** Also "14.0", "14,0" and "1.4E+01". NaN for anything else. */
export function numberOf(cell: string): number {
  if (cell.length > LONGEST_VALUE) return NaN;
  const text = plain(cell).replace(/^'/, '');
  return /^[+-]?\d+([.,]\d*)?(e[+-]?\d+)?$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/** The part of `items` that passes, from 0 to 1. */
export function share<Item>(items: readonly Item[], test: (item: Item) => unknown): number {
  return items.length === 0 ? 0 : items.filter((item) => test(item)).length / items.length;
}

/** The first of those with the highest merit. */
export function best<Item>(
  items: readonly Item[],
  merit: (item: Item) => number,
): Item | undefined {
  const merits = items.map(merit);
  return items[merits.indexOf(merits.reduce((most, next) => Math.max(most, next), -Infinity))];
}
