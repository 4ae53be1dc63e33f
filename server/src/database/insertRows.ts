import { CompiledQuery, type Insertable, PostgresAdapter } from 'kysely';
import { randomUUID } from 'node:crypto';

import type { Database } from './open';
import type { Tables } from './tables';

const ROWS_PER_ROUND_TRIP = 500;

/** For many rows with the same columns, where Kysely takes longer to build a query than it runs. */
export async function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const isPostgres = db.getExecutor().adapter instanceof PostgresAdapter;
  // For a statement of several rows, SQLite copies each page that it touches to a journal.
  const size = isPostgres ? ROWS_PER_ROUND_TRIP : 1;
  const tuples = rows.slice(0, size).map((_, row) => {
    const first = row * columns.length + 1;
    return `(${columns.map((_, column) => (isPostgres ? `$${first + column}` : '?')).join()})`;
  });
  const textFor = (count: number): string =>
    `insert into "${table}" ("${columns.join('","')}") values ${tuples.slice(0, count).join()}`;
  const fullText = textFor(size);
  for (let from = 0; from < rows.length; from += size) {
    const some = rows.slice(from, from + size) as Record<string, unknown>[];
    const values: unknown[] = [];
    for (const row of some) for (const column of columns) values.push(row[column]);
    await db.executeQuery(
      CompiledQuery.raw(some.length === size ? fullText : textFor(some.length), values),
    );
  }
}

/** Gives UUIDs that sort one after another, so that many new rows touch few pages of an index. */
export function adjacentIds(): () => string {
  const prefix = randomUUID().slice(0, -6);
  let count = 0;
  return () => prefix + (count++).toString(16).padStart(6, '0');
}
