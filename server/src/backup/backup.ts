import { existsSync, renameSync } from 'node:fs';

import { checkFormat, migrate } from '../database/migrate';
import { connect, type Place } from '../database/open';
import { blame, OperatorError } from '../OperatorError';
import { postgresBatches, replaceRows, tablesOf } from './copyRows';
import { seal, snapshot, withDraft } from './files';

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
        await migrate(target, 'sqlite', meta.mode, meta.format);
        await replaceRows(target, await tablesOf(target), (table) => postgresBatches(db, table));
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
  await withDraft(file, async (draft) => {
    if (place.databaseUrl) await snapshotPostgres(place, draft);
    else snapshot(place.databaseFile, draft);
    seal(draft);
    renameSync(draft, file);
  });
}
