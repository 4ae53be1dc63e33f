import { sql } from 'kysely';

import type { Database } from '../database/open';
import type { Tables } from '../database/tables';

/** Keeps the widest table under both engines' limits on parameters. */
const BATCH = 1000;

type Table = keyof Tables;
type Batches = (db: Database, table: Table) => AsyncGenerator<unknown[]>;

/** In order of creation, so each comes after those that it refers to. */
export async function tablesOf(sqlite: Database): Promise<Table[]> {
  const { rows } = await sql<{ name: Table }>`
    select name from sqlite_master where type = 'table' and name not like 'sqlite%' order by rowid
  `.execute(sqlite);
  return rows.map(({ name }) => name);
}

export const sqliteBatches: Batches = async function* (db, table) {
  const batch: unknown[] = [];
  for await (const row of db.selectFrom(table).selectAll().stream()) {
    if (batch.push(row) === BATCH) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
};

/** Needs a transaction, for its cursor. */
export const postgresBatches: Batches = async function* (db, table) {
  await sql`declare copying cursor for select * from ${sql.table(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(BATCH)} from copying`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copying`.execute(db);
};

/** Replaces every row of `target`, in one transaction. */
export function replaceRows(
  target: Database,
  tables: Table[],
  read: (table: Table) => AsyncGenerator<unknown[]>,
): Promise<void> {
  return target.transaction().execute(async (db) => {
    for (const table of [...tables].reverse()) await db.deleteFrom(table).execute();
    for (const table of tables) {
      for await (const rows of read(table)) {
        await db
          .insertInto(table)
          .values(rows as never)
          .execute();
      }
    }
  });
}
