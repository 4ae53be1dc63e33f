import type { SignedIn, User } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import { openSignIn } from '../accounts/signIns';
import { ensureUser } from '../accounts/users';
import type { Context } from '../context';
import { IN_MEMORY } from '../database/sqlite';
import { startServer } from '../server';
import { type Mode, readSettings } from '../settings';
import { TestClient } from './client';
import { createSchema, TEST_DATABASE_URL } from './postgres';
import { connectSocket, type TestSocket } from './socket';

/** Stands still until it is moved. */
export class TestClock {
  constructor(private time = Date.now()) {}

  now = (): number => this.time;

  advance(ms: number): void {
    this.time += ms;
  }
}

export class TestUser extends TestClient {
  readonly user: User;
  readonly id: string;

  constructor(url: string, { token, user }: SignedIn) {
    super(url, token);
    this.user = user;
    this.id = user.id;
  }

  /** The same sign-in under another device id. */
  otherDevice(): TestUser {
    return new TestUser(this.url, this);
  }

  connect(): Promise<TestSocket> {
    return connectSocket(this.url, this.token, this.deviceId);
  }
}

export interface TestServerOptions {
  /** With `DATA_DIR` or `DATABASE_URL` the data is kept, so a second server can reopen it. */
  env?: Record<string, string>;
  mode?: Mode;
  clock?: TestClock;
}

export interface TestServer {
  url: string;
  context: Context;
  clock: TestClock;
  anonymous: TestClient;
  printed: string[];
  logged: string[];
  /** A new account with that name. */
  signIn: (name: string) => Promise<TestUser>;
  /** Runs every periodic job once. */
  runJobs: () => Promise<void>;
  close: () => Promise<void>;
}

/** The real server on a free port: in memory, or on PostgreSQL if `TEST_DATABASE_URL` is set. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { env = {}, mode = 'real', clock = new TestClock() } = options;
  const isThrowaway = !env.DATA_DIR && !env.DATABASE_URL;
  const schema = isThrowaway && TEST_DATABASE_URL ? await createSchema(TEST_DATABASE_URL) : null;
  const settings = readSettings({ PORT: '0', DATABASE_URL: schema?.url, ...env }, mode);
  const printed: string[] = [];
  const logged: string[] = [];
  const log = (line: string): void => {
    logged.push(line);
    if (!env.LOG_LEVEL) console.error(line);
  };
  const { context, addresses, jobs, close } = await startServer(
    isThrowaway ? { ...settings, databaseFile: IN_MEMORY } : settings,
    { now: clock.now, print: (text) => printed.push(text), logStream: { write: log } },
  );
  const url = addresses.local;
  let closed: Promise<void> | undefined;
  return {
    url,
    context,
    clock,
    printed,
    logged,
    anonymous: new TestClient(url),
    signIn: async (name) => {
      const user = await ensureUser(context, { email: `${randomUUID()}@example.org` }, name);
      return new TestUser(url, await openSignIn(context, user));
    },
    runJobs: async () => {
      for (const job of jobs) await job.run(context);
    },
    close: () => (closed ??= close().then(schema?.drop)),
  };
}
