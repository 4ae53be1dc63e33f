import { LINE_HEIGHT, linesOf, type Box } from '@/components/scoreboard/text/fitText';

export interface WallRow {
  place: number;
  /** Never cut: it takes as many lines as it needs. */
  name: string;
  /** Such as "3–1". */
  figure?: string;
  /** Its line of the grid, below its name. */
  cells?: string[];
}

export interface WallList {
  title: string;
  /** What the rows' figures are. */
  legend?: string;
  /** The heads of a grid's columns. */
  columns?: string[];
  rows: WallRow[];
  /** A last line, such as "and 4 more". */
  note?: string;
}

/** In ems. */
export const LIST = { rowGap: 0.3, columnGap: 0.5, digit: 0.7 } as const;

/** The width of the column of places, in ems. */
export function placeWidth(rows: readonly WallRow[]): number {
  return String(rows.at(-1)?.place ?? 0).length * LIST.digit;
}

export function listHeight(list: WallList, width: number, size: number): number {
  const { title, legend = '', columns, rows, note } = list;
  const beside = (text: string): number => text.length && text.length * LIST.digit + LIST.columnGap;
  const nameWidth = width - (placeWidth(rows) + LIST.columnGap) * size;
  const lines = [
    linesOf(title, width - beside(legend) * size, size),
    ...rows.map(
      ({ name, figure = '' }) =>
        linesOf(name, nameWidth - beside(figure) * size, size) + (columns ? 1 : 0),
    ),
    ...[columns, note].filter(Boolean).map(() => 1),
  ];
  return lines.reduce((sum, count) => sum + (count * LINE_HEIGHT + LIST.rowGap) * size, 0);
}

/** As many of its first rows as fit, and at least one. */
export function topOf(list: WallList, box: Box, size: number): WallList {
  const first = (count: number): WallList => ({ ...list, rows: list.rows.slice(0, count) });
  let count = 1;
  while (count < list.rows.length && listHeight(first(count + 1), box.width, size) <= box.height) {
    count += 1;
  }
  return first(count);
}

export function pagesOf(list: WallList, box: Box, size: number): WallList[] {
  const page = topOf(list, box, size);
  const rows = list.rows.slice(page.rows.length);
  return rows.length > 0 ? [page, ...pagesOf({ ...list, rows }, box, size)] : [page];
}

export function totalHeight(lists: readonly WallList[], width: number, size: number): number {
  return lists.reduce((sum, list) => sum + listHeight(list, width, size), 0);
}

/** Lists that share a box. Each shows its head, and counts the rows that do not fit. */
export function headsOf(
  lists: readonly WallList[],
  { width, height }: Box,
  size: number,
): WallList[] {
  const spare = height - totalHeight(lists, width, size);
  return lists.map((list) => {
    const needed = listHeight(list, width, size);
    const room = Math.max(height / lists.length, needed + spare);
    if (needed <= room) return list;
    const { rows } = topOf({ ...list, note: 'and more' }, { width, height: room }, size);
    const rest = list.rows.length - rows.length;
    return rest > 0 ? { ...list, rows, note: `and ${rest} more` } : list;
  });
}
