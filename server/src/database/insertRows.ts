import { CompiledQuery, type Insertable, PostgresAdapter } from 'kysely';
import { randomUUID } from 'node:crypto';

import type { Database } from './open';
import type { Tables } from './tables';

/** Few enough that the same statement comes again and again, and so is prepared once. */
const ROWS_PER_INSERT = 50;

/** For many rows with the same columns, where Kysely takes longer to build a query than it runs. */
export async function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const isNumbered = db.getExecutor().adapter instanceof PostgresAdapter;
  const tuples = rows.slice(0, ROWS_PER_INSERT).map((_, row) => {
    const first = row * columns.length + 1;
    return `(${columns.map((_, column) => (isNumbered ? `$${first + column}` : '?')).join()})`;
  });
  const start = `insert into "${table}" ("${columns.join('","')}") values `;
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    const some = rows.slice(from, from + ROWS_PER_INSERT) as Record<string, unknown>[];
    const values: unknown[] = [];
    for (const row of some) for (const column of columns) values.push(row[column]);
    await db.executeQuery(CompiledQuery.raw(start + tuples.slice(0, some.length).join(), values));
  }
}

/** Gives UUIDs that sort one after another, so that many new rows touch few pages of an index. */
export function adjacentIds(): () => string {
  const prefix = randomUUID().slice(0, -6);
  let count = 0;
  return () => prefix + (count++).toString(16).padStart(6, '0');
}
