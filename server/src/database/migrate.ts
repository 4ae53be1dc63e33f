import { type Kysely, sql } from 'kysely';
import { randomBytes } from 'node:crypto';

import { OperatorError } from '../OperatorError';
import type { Mode } from '../settings';
import { FORMAT_1 } from './format1';
import { FORMAT_2 } from './format2';
import type { MigrationStep } from './migrationStep';
import type { Database } from './open';
import type { MetaRow } from './tables';

type Engine = 'sqlite' | 'postgres';

/** Entry n holds the statements, valid on both engines, that turn format n into format n + 1. */
const MIGRATIONS: MigrationStep[][] = [FORMAT_1, FORMAT_2];

export const FORMAT = MIGRATIONS.length;

const WRONG_MODE: Record<Mode, string> = {
  real: 'This is demo data, which anyone could sign in to. Choose another DATA_DIR or DATABASE_URL.',
  demo: 'This is real data, which the demo must not open. Choose another DATA_DIR or DATABASE_URL.',
};

export function checkFormat(format: number): void {
  if (format <= FORMAT) return;
  throw new OperatorError(
    `This data has format ${format}, and this version reads up to format ${FORMAT}. ` +
      'Nothing was changed. Use a newer version of Club Scoreboard.',
  );
}

async function readMeta(db: Database, mode: Mode): Promise<MetaRow> {
  await sql`create table if not exists meta (
    format integer not null, mode text not null, secret text not null
  )`.execute(db);
  const stored = await db.selectFrom('meta').selectAll().executeTakeFirst();
  if (stored) return stored;
  const fresh = { format: 0, mode, secret: randomBytes(32).toString('base64url') };
  await db.insertInto('meta').values(fresh).execute();
  return fresh;
}

/** One transaction, so a kill leaves the old format whole, and processes starting together queue. */
export function migrate(
  database: Database,
  engine: Engine,
  mode: Mode,
  format = FORMAT,
): Promise<MetaRow> {
  return database.transaction().execute(async (db) => {
    if (engine === 'postgres') {
      await sql`select pg_advisory_xact_lock(hashtext(current_schema()))`.execute(db);
    }
    const meta = await readMeta(db, mode);
    checkFormat(meta.format);
    if (meta.mode !== mode) throw new OperatorError(WRONG_MODE[mode]);
    if (meta.format === format) return meta;
    for (const statement of MIGRATIONS.slice(meta.format, format).flat()) {
      if (typeof statement !== 'string') {
        await statement(db as unknown as Kysely<unknown>);
        continue;
      }
      // PostgreSQL has no such clause, and SQLite writes one tree fewer with it.
      const text = engine === 'postgres' ? statement.replace(/ without rowid$/, '') : statement;
      await sql.raw(text).execute(db);
    }
    await db.updateTable('meta').set({ format }).execute();
    return { ...meta, format };
  });
}
