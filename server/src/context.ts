import type { FastifyBaseLogger } from 'fastify';

import type { Signer } from './accounts/signer';
import type { Database } from './database/open';
import { inSharedCommit } from './database/sharedCommit';
import { noteFailedWrite } from './database/writable';
import type { Live } from './live/rooms';
import type { Reactions } from './reactions';
import { Refusal } from './Refusal';
import type { Settings } from './settings';

/** Everything that a feature may touch. */
export interface Context {
  db: Database;
  settings: Settings;
  /** The server's clock, in epoch ms. */
  now: () => number;
  live: Live;
  reactions: Reactions<Transaction>;
  log: FastifyBaseLogger;
  signer: Signer;
  /** Where people reach the server: `PUBLIC_URL`, or else the address that it listens on. */
  publicUrl: () => string;
  /** Writes to the operator's terminal, apart from the log. */
  print: (text: string) => void;
}

/** A context whose `db` is a transaction. Using the outer one inside it deadlocks SQLite. */
export interface Transaction extends Context {
  afterCommit: (effect: () => void) => void;
}

const POSTGRES_DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 4;

/** Runs `work` in one transaction. After a deadlock it runs again, so it must only use `tx`. */
export async function write<Result>(
  context: Context,
  work: (tx: Transaction) => Promise<Result>,
  retries = DEADLOCK_RETRIES,
): Promise<Result> {
  const effects: (() => void)[] = [];
  const afterCommit = (effect: () => void): void => void effects.push(effect);
  const run = (db: Database): Promise<Result> => work({ ...context, db, afterCommit });
  let result: Result;
  try {
    // PostgreSQL groups concurrent commits by itself.
    result = await (context.settings.databaseUrl
      ? context.db.transaction().execute(run)
      : inSharedCommit(context.db, run));
  } catch (error) {
    if (!(error instanceof Refusal)) noteFailedWrite(context.db);
    if (retries === 0 || (error as { code?: string }).code !== POSTGRES_DEADLOCK) throw error;
    return write(context, work, retries - 1);
  }
  for (const effect of effects) effect();
  return result;
}
