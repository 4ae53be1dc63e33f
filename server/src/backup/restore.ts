import { existsSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkNotInUse, moveDatabase, seal, snapshot, withDraft } from '../database/files';
import { openStorage, type Place, type Storage } from '../database/open';
import { hasRunningServer } from '../live/cluster';
import { OperatorError } from '../OperatorError';
import { backUp } from './backup';
import { copyToPostgres } from './copyRows';

export interface RestoreOptions {
  force?: boolean;
}

function checkAsked(place: string, { force }: RestoreOptions): void {
  if (force) return;
  throw new OperatorError(`${place} already holds data. Add --force to replace it.`);
}

function asideName({ databaseFile }: Place): string {
  return `${databaseFile}.replaced-${new Date().toISOString().replaceAll(':', '')}`;
}

function restoreSqlite(
  place: Place,
  file: string,
  options: RestoreOptions,
): Promise<string | null> {
  const { databaseFile } = place;
  return withDraft(databaseFile, async (draft) => {
    snapshot(file, draft);
    seal(draft);
    const hasData = existsSync(databaseFile);
    if (hasData) {
      checkAsked(databaseFile, options);
      checkNotInUse(databaseFile);
    }
    // Also with no database: a write-ahead log left behind would be played into the new one.
    const aside = asideName(place);
    moveDatabase(databaseFile, aside);
    renameSync(draft, databaseFile);
    return hasData ? aside : null;
  });
}

async function restorePostgres(
  place: Place,
  file: string,
  options: RestoreOptions,
): Promise<string | null> {
  const folder = mkdtempSync(join(tmpdir(), 'club-scoreboard-'));
  let source: Storage | undefined;
  let target: Storage | undefined;
  try {
    // A copy, since opening it brings it to the current format.
    const copy = join(folder, 'copy.sqlite');
    const { mode } = snapshot(file, copy);
    source = await openStorage({ databaseFile: copy, mode });
    target = await openStorage({ ...place, mode });
    const hasData = await target.db.selectFrom('users').select('id').limit(1).executeTakeFirst();
    if (hasData) checkAsked('DATABASE_URL', options);
    if (await hasRunningServer(target.db)) {
      throw new OperatorError('A server is using DATABASE_URL. Stop it first.');
    }
    const aside = hasData ? asideName(place) : null;
    if (aside) await backUp(place, aside);
    await copyToPostgres(source.db, target.db);
    return aside;
  } finally {
    await Promise.all([source?.db.destroy(), target?.db.destroy()]);
    rmSync(folder, { recursive: true });
  }
}

/** Returns the file that now holds whatever was replaced. */
export function restore(
  place: Place,
  file: string,
  options: RestoreOptions = {},
): Promise<string | null> {
  return (place.databaseUrl ? restorePostgres : restoreSqlite)(place, file, options);
}

/** Copies `DATA_DIR` to `DATABASE_URL`, and leaves it as it was. */
export async function moveToPostgres(
  place: Place,
  options: RestoreOptions = {},
): Promise<string | null> {
  if (!place.databaseUrl) {
    throw new OperatorError('Set DATABASE_URL to the PostgreSQL database to move to.');
  }
  // A point scored after the copy would stay behind.
  checkNotInUse(place.databaseFile);
  return restorePostgres(place, place.databaseFile, options);
}
