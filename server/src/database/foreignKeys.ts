import { type Kysely, sql } from 'kysely';

/**
 * A SQLite transaction whose foreign keys are checked once, before the commit. Until then a table
 * can be dropped, or filled in any order, and nothing cascades.
 */
export function withKeysCheckedLast<Tables, Result>(
  database: Kysely<Tables>,
  work: (db: Kysely<Tables>) => Promise<Result>,
): Promise<Result> {
  return database.connection().execute(async (connection) => {
    // The pragma does nothing inside a transaction.
    await sql`pragma foreign_keys = off`.execute(connection);
    try {
      return await connection.transaction().execute(async (db) => {
        const result = await work(db);
        const { rows } = await sql<{ table: string; parent: string }>`
          select * from pragma_foreign_key_check limit 1
        `.execute(db);
        const [broken] = rows;
        if (broken) throw new Error(`A row of ${broken.table} refers to none of ${broken.parent}`);
        return result;
      });
    } finally {
      await sql`pragma foreign_keys = on`.execute(connection);
    }
  });
}

interface ForeignKey {
  child: string;
  parent: string;
  name: string;
  definition: string;
}

/**
 * Inside a PostgreSQL transaction, takes foreign keys away while `work` runs. Putting them back
 * checks every row.
 */
export async function withKeysLifted<Tables>(
  db: Kysely<Tables>,
  work: () => Promise<void>,
  only: (key: ForeignKey) => boolean = () => true,
): Promise<void> {
  const { rows } = await sql<ForeignKey>`
    select child.relname as child, parent.relname as parent,
      conname as name, pg_get_constraintdef(key.oid) as definition
    from pg_constraint key
    join pg_class child on child.oid = conrelid
    join pg_class parent on parent.oid = confrelid
    where parent.relnamespace = quote_ident(current_schema())::regnamespace
  `.execute(db);
  const keys = rows.filter(only);
  for (const { child, name } of keys) {
    await sql`alter table ${sql.id(child)} drop constraint ${sql.id(name)}`.execute(db);
  }
  await work();
  for (const { child, name, definition } of keys) {
    await sql`
      alter table ${sql.id(child)} add constraint ${sql.id(name)} ${sql.raw(definition)}
    `.execute(db);
  }
}
