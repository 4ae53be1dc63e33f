import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

import { createSchema, TEST_DATABASE_URL } from './postgres';
import { startTestServer, type TestServer, type TestServerOptions } from './server';

export * from './client';
export * from './club';
export * from './server';
export * from './socket';

/** A server that closes when the running test ends. */
export async function testServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}

/** A folder that is removed when the running test ends. */
export function testFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'club-scoreboard-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The address of an empty PostgreSQL schema that is dropped when the running test ends. */
export async function testSchema(): Promise<string> {
  const { url, drop } = await createSchema(TEST_DATABASE_URL ?? '');
  onTestFinished(drop);
  return url;
}
