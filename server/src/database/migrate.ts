import { type Kysely, sql } from 'kysely';
import { randomBytes } from 'node:crypto';

import { OperatorError } from '../OperatorError';
import type { Mode } from '../settings';
import { withKeysCheckedLast } from './foreignKeys';
import { FORMAT_1 } from './format1';
import { FORMAT_2 } from './format2';
import { type Engine, type MigrationStep, runStep } from './migrationStep';
import type { MetaRow, Tables } from './tables';

/** Entry n holds the steps that turn format n into format n + 1. */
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

async function readMeta(db: Kysely<Tables>, mode: Mode): Promise<MetaRow> {
  await sql`create table if not exists meta (
    format integer not null, mode text not null, secret text not null
  )`.execute(db);
  const stored = await db.selectFrom('meta').selectAll().executeTakeFirst();
  if (stored) {
    checkFormat(stored.format);
    if (stored.mode !== mode) throw new OperatorError(WRONG_MODE[mode]);
    return stored;
  }
  const fresh = { format: 0, mode, secret: randomBytes(32).toString('base64url') };
  await db.insertInto('meta').values(fresh).execute();
  return fresh;
}

interface MigrateOptions {
  /** The format to stop at. */
  format?: number;
  /** Runs once nobody else can write, and before any stored data changes. */
  beforeConverting?: (from: number) => Promise<void>;
}

/** One transaction, so a kill leaves the old format whole, and processes starting together queue. */
export async function migrate(
  database: Kysely<Tables>,
  engine: Engine,
  mode: Mode,
  { format = FORMAT, beforeConverting }: MigrateOptions = {},
): Promise<MetaRow> {
  async function convert(db: Kysely<Tables>): Promise<MetaRow> {
    const meta = await readMeta(db, mode);
    if (meta.format === format) return meta;
    if (meta.format > 0) await beforeConverting?.(meta.format);
    for (const step of MIGRATIONS.slice(meta.format, format).flat()) {
      await runStep(db as unknown as Kysely<unknown>, engine, step);
    }
    await db.updateTable('meta').set({ format }).execute();
    return { ...meta, format };
  }

  if (engine === 'postgres') {
    return database.transaction().execute(async (db) => {
      await sql`select pg_advisory_xact_lock(hashtext(current_schema()))`.execute(db);
      return convert(db);
    });
  }
  // Checking the keys reads every row, which an ordinary start must not wait for.
  const meta = await database.transaction().execute((db) => readMeta(db, mode));
  return meta.format === format ? meta : withKeysCheckedLast(database, convert);
}
