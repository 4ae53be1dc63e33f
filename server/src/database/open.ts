import { Kysely, PostgresDialect } from 'kysely';
import type { Pool } from 'pg';

import { blame } from '../OperatorError';
import type { Mode, Settings } from '../settings';
import { copyDatabase } from './files';
import { migrate } from './migrate';
import { createPool } from './postgres';
import { sqliteDialect } from './sqlite';
import type { MetaRow, Tables } from './tables';

export type Database = Kysely<Tables>;

/** Where the data is. */
export type Place = Pick<Settings, 'databaseUrl' | 'databaseFile'>;

interface Connection {
  db: Database;
  /** Set on PostgreSQL. */
  pool?: Pool;
}

export interface Storage extends Connection {
  meta: MetaRow;
}

type OnError = (error: Error) => void;

export function connect(place: Place, onError: OnError = () => undefined): Connection {
  const pool = place.databaseUrl ? createPool(place.databaseUrl, onError) : undefined;
  const dialect = pool ? new PostgresDialect({ pool }) : sqliteDialect(place.databaseFile);
  return { db: new Kysely({ dialect }), pool };
}

/** Connects, and brings the data to the current format. A SQLite file is copied before that. */
export async function openStorage(
  place: Place & { mode: Mode },
  onError?: OnError,
): Promise<Storage> {
  let connection: Connection | undefined;
  try {
    connection = connect(place, onError);
    const { databaseFile: file, mode } = place;
    const meta = connection.pool
      ? await migrate(connection.db, 'postgres', mode)
      : await migrate(connection.db, 'sqlite', mode, {
          beforeConverting: (format) => copyDatabase(file, `${file}.format-${format}`),
        });
    return { ...connection, meta };
  } catch (error) {
    await connection?.db.destroy();
    const name = place.databaseUrl ? 'DATABASE_URL' : `${place.databaseFile} (DATA_DIR)`;
    throw blame(`Cannot open ${name}`, error);
  }
}
