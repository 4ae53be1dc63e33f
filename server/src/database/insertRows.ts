import { type Insertable, PostgresAdapter, sql } from 'kysely';
import { randomUUID } from 'node:crypto';

import type { Database } from './open';
import type { Tables } from './tables';

/**
 * For many rows with the same columns. They go as one JSON value, since Kysely takes longer to
 * build a query of thousands of values than the engine takes to run it.
 */
export async function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  if (!rows[0]) return;
  const names = Object.keys(rows[0]);
  const columns = sql.join(names.map((name) => sql.id(name)));
  const valuesOf = (row: Record<string, unknown>): unknown[] => names.map((name) => row[name]);
  const source =
    db.getExecutor().adapter instanceof PostgresAdapter
      ? sql`${columns} from json_populate_recordset(null::${sql.id(table)}, ${JSON.stringify(rows)})`
      : sql`${sql.join(names.map((_, place) => sql`value ->> ${sql.lit(place)}`))}
          from jsonb_each(${JSON.stringify(rows.map(valuesOf))})`;
  await sql`insert into ${sql.id(table)} (${columns}) select ${source}`.execute(db);
}

/** Gives UUIDs that sort one after another, so that many new rows touch few pages of an index. */
export function adjacentIds(): () => string {
  const prefix = randomUUID().slice(0, -6);
  let count = 0;
  return () => prefix + (count++).toString(16).padStart(6, '0');
}
