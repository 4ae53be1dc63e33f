import { sql } from 'kysely';

import { withKeysCheckedLast, withKeysLifted } from '../database/foreignKeys';
import type { Database } from '../database/open';
import type { Tables } from '../database/tables';

/** Keeps the widest table under both engines' limits on parameters. */
const BATCH = 500;

type Table = keyof Tables;
type Batches = (db: Database, table: Table) => AsyncGenerator<unknown[]>;

async function tablesOf(sqlite: Database): Promise<Table[]> {
  return (await sqlite.introspection.getTables()).map(({ name }) => name as Table);
}

const sqliteBatches: Batches = async function* (db, table) {
  const batch: unknown[] = [];
  for await (const row of db.selectFrom(table).selectAll().stream()) {
    if (batch.push(row) === BATCH) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
};

/** Needs a transaction, for its cursor. */
const postgresBatches: Batches = async function* (db, table) {
  await sql`declare copying cursor for select * from ${sql.table(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(BATCH)} from copying`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copying`.execute(db);
};

/**
 * Its callers check the foreign keys once every row is in. No order of tables would do in place of
 * that, since a merged player refers to another row of the same table.
 */
async function replaceRows(
  target: Database,
  tables: Table[],
  read: (table: Table) => AsyncGenerator<unknown[]>,
): Promise<void> {
  for (const table of tables) {
    await target.deleteFrom(table).execute();
    for await (const rows of read(table)) {
      await target
        .insertInto(table)
        .values(rows as never)
        .execute();
    }
  }
}

/** Replaces every row of `sqlite`, in one transaction. `postgres` must be a transaction too. */
export async function copyToSqlite(postgres: Database, sqlite: Database): Promise<void> {
  const tables = await tablesOf(sqlite);
  await withKeysCheckedLast(sqlite, (db) =>
    replaceRows(db, tables, (table) => postgresBatches(postgres, table)),
  );
}

/** Replaces every row of `postgres`, in one transaction. */
export async function copyToPostgres(sqlite: Database, postgres: Database): Promise<void> {
  const tables = await tablesOf(sqlite);
  await postgres
    .transaction()
    .execute((db) =>
      withKeysLifted(db, () => replaceRows(db, tables, (table) => sqliteBatches(sqlite, table))),
    );
}
