import { best, cellAt, numberOf, type Row, share } from './cells';
import { readDate } from './dates';
import { type Heading, isHeadingWord, readHeading } from './headings';
import { BEAT, keyOf } from './names';
import { readScore } from './scores';

export const ROWS_ABOVE_RESULTS = 30;
const SAMPLE_ROWS = 100;
/** Enough to tell headings from results. */
const COMPARED_COLUMNS = 40;

export interface Column {
  index: number;
  heading: Heading;
  /** Its cell in each row of the sample. */
  cells: string[];
  filled: string[];
}

export interface Table {
  columns: Column[];
  /** Below the headings. */
  rows: Row[];
}

/** A number, a score or a date, and so no name or heading. */
export function isValue(cell: string): boolean {
  if (readScore(cell) || /^[\d:.]+ ?[ap]m$/i.test(cell)) return true;
  if (!/\p{Nd}/u.test(cell)) return false;
  return !/\p{L}/u.test(cell) || !Number.isNaN(numberOf(cell)) || readDate(cell) !== null;
}

/** A date that has a row to itself, above the results of its night. */
export function dateHeading({ cells }: Row): string | undefined {
  const last = cells.at(-1) ?? '';
  const isAlone = cells.findIndex(Boolean) === cells.length - 1;
  return isAlone && readDate(last) && !readScore(last) ? last : undefined;
}

function filledIn(row: Row): number[] {
  return [...row.cells.keys()].filter((column) => cellAt(row, column));
}

/** Rows from all over the sheet, and some for each column that few rows use, such as a fifth game. */
function sampleOf(rows: Row[]): Row[] {
  const step = Math.ceil(rows.length / SAMPLE_ROWS);
  const seen: number[] = [];
  return rows.filter(({ cells }, index) => {
    const wanted =
      index % step === 0 || cells.some((cell, column) => cell && (seen[column] ?? 0) < 2);
    if (wanted)
      cells.forEach((cell, column) => (seen[column] = (seen[column] ?? 0) + (cell ? 1 : 0)));
    return wanted;
  });
}

/** Leaves out titles, notes and dates that head a night, which fill few cells. */
function fullRows(rows: Row[]): Row[] {
  const widths = rows.map((row) => filledIn(row).length);
  const wide = widths.filter((width) => width > 1).sort((a, b) => a - b);
  const usual = wide.length > rows.length / 10 ? (wide[wide.length >> 1] ?? 1) : 1;
  return rows.filter((_, index) => (widths[index] ?? 0) >= Math.min(usual, 2));
}

interface Described extends Row {
  /** By column; undefined where it is empty. */
  areValues: (boolean | undefined)[];
  textColumns: number[];
}

function describe({ row: number, cells }: Row): Described {
  const row = { row: number, cells: cells.slice(0, COMPARED_COLUMNS) };
  const areValues = row.cells.map((_, column) =>
    cellAt(row, column) ? isValue(cellAt(row, column)) : undefined,
  );
  return { ...row, areValues, textColumns: filledIn(row).filter((column) => !areValues[column]) };
}

/** Tells a result from a title or a row of headings, by how it compares with the rows below. */
function isResult(row: Described, below: Described[]): boolean {
  const { textColumns } = row;
  const namesTwo = share(below, (other) => other.textColumns.length >= 2) > 0.5;
  if (textColumns.length < (namesTwo ? 2 : 1)) return false;

  const others = below.filter(({ cells }) => cells.join() !== row.cells.join());
  const recursBelow = (column: number): boolean =>
    !isHeadingWord(cellAt(row, column)) &&
    others.some(({ cells }) => cells[column] === row.cells[column]);
  if (textColumns.some(recursBelow) || row.cells.some((cell) => BEAT.test(cell))) return true;

  const later = others.flatMap((other) =>
    other.textColumns.map((column) => keyOf(cellAt(other, column))),
  );
  const laterKeys = new Set(later);
  const unique = textColumns
    .map((column) => cellAt(row, column))
    .filter((cell) => !laterKeys.has(keyOf(cell)));
  const worded = unique.filter(isHeadingWord).length;
  const valuesBelow = (column: number): boolean[] =>
    below.flatMap(({ areValues }) => areValues[column] ?? []);
  const values = filledIn(row).filter((column) => row.areValues[column]);
  const alike = values.filter((column) => share(valuesBelow(column), (is) => !is) <= 0.5);
  const overValues = textColumns.filter((column) => share(valuesBelow(column), Boolean) >= 0.5);
  const unlike = overValues.length + values.length - alike.length;
  // Games may be headed 1, 2, 3.
  const isCounting = alike.every((column, index) => numberOf(cellAt(row, column)) === index + 1);
  if (worded >= 2 && isCounting) return false;
  if (alike.length !== unlike) return alike.length > unlike;
  const standsOut = unique.length === textColumns.length && laterKeys.size < later.length / 2;
  return worded === 0 && !standsOut && !below[0]?.cells.every(isHeadingWord);
}

/** The fullest row above the first result, and then any row beside it that fills its gaps. */
function findHeadingRows(opening: Described[]): Row[] {
  const first = opening
    .slice(0, ROWS_ABOVE_RESULTS)
    .findIndex((row, index) => isResult(row, opening.slice(index + 1)));
  const top = opening
    .slice(0, first < 0 ? ROWS_ABOVE_RESULTS : first)
    .filter(({ textColumns }) => textColumns.length > 0);
  const main = best(
    top,
    ({ textColumns, cells }) => textColumns.length + cells.filter(isHeadingWord).length,
  );
  if (!main) return [];
  const fillsGap = (row: Described): boolean =>
    Math.abs(row.row - main.row) === 1 && row.textColumns.some((column) => !cellAt(main, column));
  return [main, ...top.filter(fillsGap)];
}

export function findTable(all: Row[]): Table {
  const opening = fullRows(all.slice(0, 2 * ROWS_ABOVE_RESULTS));
  const top = findHeadingRows(opening.map(describe)).flatMap((found) =>
    opening.filter(({ row }) => row === found.row),
  );
  const start = top[0]?.row ?? opening[0]?.row ?? 0;
  const isHeadings = ({ cells }: Row): boolean =>
    top.some((headings) => headings.cells.every((cell, column) => cell === cells[column]));
  // A date above the table may be that of its first night.
  const rows = all.filter((row) => (row.row < start ? dateHeading(row) : !isHeadings(row)));

  const sample = fullRows(sampleOf(rows));
  const width = [...top, ...rows].reduce((most, { cells }) => Math.max(most, cells.length), 0);
  const columns = Array.from({ length: width }, (_, index) => {
    const heading = readHeading(top.map((row) => cellAt(row, index)).find(Boolean) ?? '');
    const cells = sample.map((row) => cellAt(row, index));
    return { index, heading, cells, filled: cells.filter(Boolean) };
  });
  return { columns, rows };
}
