import { randomBytes } from 'node:crypto';

import type { Database } from './open';

/** More than a point writes, so that the last scrap of a disk does not pass. */
const FILLER_BYTES = 32 * 1024;
/** Anyone may ask, so the disk is tried no more often than this. */
const HOLDS_FOR_MS = 1000;

const lastChecks = new WeakMap<Database, { at: number; done: Promise<unknown> }>();

/** Makes the next check try the disk again. */
export function noteFailedWrite(db: Database): void {
  lastChecks.delete(db);
}

/** Fails while the database cannot commit, as on a full disk, which a read does not notice. */
export async function checkWritable(db: Database): Promise<void> {
  let check = lastChecks.get(db);
  if (!check || performance.now() - check.at > HOLDS_FOR_MS) {
    // Random, since SQLite skips a write of the same bytes and PostgreSQL compresses a pattern.
    const filler = randomBytes(FILLER_BYTES).toString('base64');
    check = { at: performance.now(), done: db.updateTable('writeCheck').set({ filler }).execute() };
    lastChecks.set(db, check);
    check.done.catch(() => noteFailedWrite(db));
  }
  await check.done;
}
