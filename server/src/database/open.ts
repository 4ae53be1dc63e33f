import { Kysely, PostgresDialect } from 'kysely';
import type { Pool } from 'pg';

import { blame } from '../OperatorError';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import { createPool } from './postgres';
import { sqliteDialect } from './sqlite';
import type { MetaRow, Tables } from './tables';

export type Database = Kysely<Tables>;

export interface Storage {
  db: Database;
  meta: MetaRow;
  /** Set on PostgreSQL. */
  pool?: Pool;
}

/** Opens the database that the settings name, and brings it to the current format. */
export async function openStorage(
  { databaseUrl, databaseFile, mode }: Pick<Settings, 'databaseUrl' | 'databaseFile' | 'mode'>,
  onError: (error: Error) => void = () => undefined,
): Promise<Storage> {
  let db: Database | undefined;
  try {
    const pool = databaseUrl ? createPool(databaseUrl, onError) : undefined;
    db = new Kysely({
      dialect: pool ? new PostgresDialect({ pool }) : sqliteDialect(databaseFile),
    });
    return { db, pool, meta: await migrate(db, pool ? 'postgres' : 'sqlite', mode) };
  } catch (error) {
    await db?.destroy();
    throw blame(
      `Cannot open ${databaseUrl ? 'DATABASE_URL' : `${databaseFile} (DATA_DIR)`}`,
      error,
    );
  }
}
