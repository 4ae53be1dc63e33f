import { CompiledQuery } from 'kysely';

import type { Database } from './open';

const SAVEPOINT = CompiledQuery.raw('savepoint work');
const ROLL_BACK = CompiledQuery.raw('rollback to work');
const RELEASE = CompiledQuery.raw('release work');

interface Writer {
  work: (db: Database) => Promise<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

const waiting = new WeakMap<Database, Writer[]>();

/** Gives the way to tell the writer its outcome, which holds only once the commit is done. */
async function attempt(db: Database, { work, resolve, reject }: Writer): Promise<() => void> {
  await db.executeQuery(SAVEPOINT);
  try {
    const result = await work(db);
    await db.executeQuery(RELEASE);
    return () => resolve(result);
  } catch (error) {
    // There is no savepoint left after an error that ends the transaction, such as a full disk.
    await db.executeQuery(ROLL_BACK).catch(() => Promise.reject(error));
    await db.executeQuery(RELEASE);
    return () => reject(error);
  }
}

async function commit(database: Database, writers: Writer[]): Promise<void> {
  waiting.delete(database);
  const answers: (() => void)[] = [];
  try {
    await database.transaction().execute(async (db) => {
      for (const writer of writers) answers.push(await attempt(db, writer));
    });
    for (const answer of answers) answer();
  } catch (error) {
    for (const { reject } of writers) reject(error);
  }
}

/**
 * SQLite has one writer, and syncing a commit to disk takes far longer than the work in it. So the
 * writes that arrive in one turn of the event loop run in order and share a commit. Each has its
 * own savepoint, so one that throws leaves no trace and does not touch the others.
 */
export function inSharedCommit<Result>(
  database: Database,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const writers = waiting.get(database) ?? [];
    if (writers.length === 0) {
      waiting.set(database, writers);
      setImmediate(commit, database, writers);
    }
    writers.push({ work, resolve: resolve as Writer['resolve'], reject });
  });
}
