import { HISTORY_PAGE_SIZE } from '@club-scoreboard/core';
import { type RawBuilder, sql } from 'kysely';

/** One more row than a page is read, to tell whether another page follows. */
export const PAGE_LIMIT = HISTORY_PAGE_SIZE + 1;

/** A cursor names a row by its time and id, so that new rows never shift the pages. */
export function olderThan(
  cursor: string | undefined,
  time: string,
  id: string,
): RawBuilder<boolean> {
  if (!cursor) return sql`true`;
  const [lastTime, lastId] = cursor.split('_');
  return sql`(${sql.ref(time)}, ${sql.ref(id)}) < (${Number(lastTime)}, ${lastId})`;
}

export function pageOf<Row extends { id: string }>(
  rows: Row[],
  timeOf: (row: Row) => number,
): { rows: Row[]; nextCursor: string | null } {
  const last = rows.length === PAGE_LIMIT ? rows.at(-2) : undefined;
  return {
    rows: rows.slice(0, HISTORY_PAGE_SIZE),
    nextCursor: last ? `${timeOf(last)}_${last.id}` : null,
  };
}
