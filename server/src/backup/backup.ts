import { existsSync } from 'node:fs';

import { copyDatabase, saveCopy } from '../database/files';
import { checkFormat, migrate } from '../database/migrate';
import { connect, type Place } from '../database/open';
import { blame, OperatorError } from '../OperatorError';
import { copyToSqlite } from './copyRows';

async function snapshotPostgres(place: Place, file: string): Promise<void> {
  const { db: source } = connect(place);
  const { db: target } = connect({ databaseFile: file });
  try {
    await source
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (db) => {
        const meta = await db.selectFrom('meta').selectAll().executeTakeFirstOrThrow();
        checkFormat(meta.format);
        await migrate(target, 'sqlite', meta.mode, { format: meta.format });
        await copyToSqlite(db, target);
      });
  } catch (error) {
    throw blame('Cannot back up DATABASE_URL', error);
  } finally {
    await Promise.all([source.destroy(), target.destroy()]);
  }
}

/** Writes everything to one new SQLite file, whichever engine holds it. The server may be running. */
export async function backUp(place: Place, file: string): Promise<void> {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Name a new file.`);
  if (place.databaseUrl) await saveCopy(file, (draft) => snapshotPostgres(place, draft));
  else await copyDatabase(place.databaseFile, file);
}
