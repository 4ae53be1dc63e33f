import { type Kysely, sql } from 'kysely';

import { withKeysLifted } from './foreignKeys';
import { type Engine, type MigrationStep, runStep } from './migrationStep';

async function columnsOf(db: Kysely<unknown>, engine: Engine, table: string): Promise<string[]> {
  const query =
    engine === 'sqlite'
      ? sql<{ name: string }>`select name from pragma_table_info(${table})`
      : sql<{ name: string }>`
          select column_name as name from information_schema.columns
          where table_schema = current_schema() and table_name = ${table}`;
  return (await query.execute(db)).rows.map(({ name }) => name);
}

/** The statements that made a table's indexes, apart from those of its own keys. */
async function indexesOf(db: Kysely<unknown>, engine: Engine, table: string): Promise<string[]> {
  const query =
    engine === 'sqlite'
      ? sql<{ sql: string }>`
          select sql from sqlite_master
          where type = 'index' and tbl_name = ${table} and sql is not null`
      : sql<{ sql: string }>`
          select pg_get_indexdef(indexrelid) as sql from pg_index
          where indrelid = quote_ident(${table})::regclass and not exists (
            select from pg_constraint where conindid = indexrelid and contype in ('p', 'u')
          )`;
  return (await query.execute(db)).rows.map((row) => row.sql);
}

/**
 * Gives a table a new definition, for the changes that SQLite's `alter table` lacks. Its rows, its
 * indexes and the rows that refer to it are kept: https://sqlite.org/lang_altertable.html#otheralter
 *
 * `definition` is what follows the name in `create table`. A column keeps its values, or takes
 * them from its SQL expression in `values`, which may read the old row.
 */
export function rebuildTable(
  table: string,
  definition: string,
  values: Record<string, string> = {},
): MigrationStep {
  const draft = `${table}Rebuilt`;
  return async (db, engine) => {
    const run = (statement: string): Promise<void> => runStep(db, engine, statement);
    const indexes = await indexesOf(db, engine, table);
    const oldColumns = await columnsOf(db, engine, table);
    const copy = async (from: string, to: string): Promise<void> => {
      await run(`create table "${to}" ${definition}`);
      const columns = (await columnsOf(db, engine, to)).filter(
        (name) => name in values || oldColumns.includes(name),
      );
      await run(`insert into "${to}" (${columns.map((name) => `"${name}"`).join()})
        select ${columns.map((name) => values[name] ?? `"${name}"`).join()}
        from "${from}" as "${table}"`);
      await run(`drop table "${from}"`);
    };
    const rename = (from: string, to: string): Promise<void> =>
      run(`alter table "${from}" rename to "${to}"`);

    if (engine === 'sqlite') {
      await copy(table, draft);
      await rename(draft, table);
    } else {
      // Here the old table steps aside first, so that a key to itself finds the new one.
      const replace = (): Promise<void> => rename(table, draft).then(() => copy(draft, table));
      await withKeysLifted(db, replace, (key) => key.parent === table && key.child !== table);
    }
    for (const index of indexes) await run(index);
  };
}
