import { sql } from 'kysely';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import { testFolder } from '../testing';
import { TEST_DATABASE_URL } from '../testing/postgres';
import { FORMAT } from './migrate';
import { connect, openStorage } from './open';

async function created(mode = 'real', change = undefined) {
  const place = { databaseFile: join(testFolder(), 'new/club.sqlite'), mode };
  const { db, meta } = await openStorage(place);
  if (change) await db.updateTable('meta').set(change).execute();
  await db.destroy();
  return { place, meta };
}

test('a reopened database is private, keeps its secret, and syncs every commit', async () => {
  const { place, meta } = await created();
  const reopened = await openStorage(place);
  const pragma = async (name) =>
    (await sql.raw(`pragma ${name}`).execute(reopened.db)).rows[0][name];
  expect(reopened.meta).toEqual(meta);
  expect([await pragma('journal_mode'), await pragma('synchronous')]).toEqual(['wal', 2]);
  expect(statSync(place.databaseFile).mode & 0o077).toBe(0);
  await reopened.db.destroy();
});

test.runIf(TEST_DATABASE_URL)('PostgreSQL compiles no query', async () => {
  const { db } = connect({ databaseUrl: TEST_DATABASE_URL, databaseFile: '' });
  expect((await sql`show jit`.execute(db)).rows).toEqual([{ jit: 'off' }]);
  await db.destroy();
});

test.each([
  ['a newer format', 'real', { format: FORMAT + 1 }, 'real', 'Use a newer version'],
  ['demo data', 'demo', undefined, 'real', 'This is demo data'],
  ['real data', 'real', undefined, 'demo', 'This is real data'],
])('%s is refused untouched', async (_name, madeIn, change, mode, message) => {
  const { place } = await created(madeIn, change);
  const before = readFileSync(place.databaseFile);
  await expect(openStorage({ ...place, mode })).rejects.toThrow(message);
  expect(readFileSync(place.databaseFile).equals(before)).toBe(true);
});

test('a migration that fails halfway leaves none of its steps behind', async () => {
  const place = { databaseFile: join(testFolder(), 'club.sqlite'), mode: 'real' };
  const { db } = connect(place);
  await sql`create table matches (id text)`.execute(db);
  await expect(openStorage(place)).rejects.toThrow('already exists');
  expect((await db.introspection.getTables()).map(({ name }) => name)).toEqual(['matches', 'meta']);
  expect(await db.selectFrom('meta').select('format').execute()).toEqual([{ format: 0 }]);
  await db.destroy();
});
