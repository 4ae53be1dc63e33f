import { type Kysely, sql } from 'kysely';

import { withKeysCheckedLast, withKeysLifted } from '../database/foreignKeys';
import type { Database } from '../database/open';
import type { Tables } from '../database/tables';

/** Keeps the widest table under both engines' limits on parameters. */
const BATCH = 500;

type Row = Record<string, unknown>;
/** The data may be in an older format, whose tables are not today's. */
type AnyFormat = Kysely<Record<string, Row>>;
type Batches = (db: AnyFormat, table: string) => AsyncGenerator<Row[]>;

async function tablesOf(sqlite: Database): Promise<string[]> {
  return (await sqlite.introspection.getTables()).map(({ name }) => name);
}

const sqliteBatches: Batches = async function* (db, table) {
  const batch: Row[] = [];
  for await (const row of db.selectFrom(table).selectAll().stream()) {
    if (batch.push(row) === BATCH) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
};

/** Needs a transaction, for its cursor. */
const postgresBatches: Batches = async function* (db, table) {
  await sql`declare copying cursor for select * from ${sql.table(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(BATCH)} from copying`.execute(db);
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
  from: Database,
  to: Database,
  tables: string[],
  read: Batches,
): Promise<void> {
  const [source, target] = [from, to] as unknown as [AnyFormat, AnyFormat];
  for (const table of tables) {
    await target.deleteFrom(table).execute();
    for await (const rows of read(source, table)) {
      await target.insertInto(table).values(rows).execute();
    }
  }
}

/** Replaces every row of `sqlite`, in one transaction. `postgres` must be a transaction too. */
export async function copyToSqlite(postgres: Database, sqlite: Database): Promise<void> {
  const tables = await tablesOf(sqlite);
  await withKeysCheckedLast(sqlite, (db) => replaceRows(postgres, db, tables, postgresBatches));
}

/** Replaces every row of `postgres`, in one transaction. */
export async function copyToPostgres(sqlite: Database, postgres: Database): Promise<void> {
  const tables = await tablesOf(sqlite);
  await postgres
    .transaction()
    .execute((db) =>
      withKeysLifted<Tables>(db, () => replaceRows(sqlite, db, tables, sqliteBatches)),
    );
}
