import { api } from '@club-scoreboard/core';
import Sqlite from 'better-sqlite3';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { describe, expect, test } from 'vitest';

import { hasRunningServer } from '../live/cluster';
import { readSettings } from '../settings';
import { TestClient, testFolder, testSchema, testServer } from '../testing';
import { playEvening, pointsForA } from '../testing/evening';
import { TEST_DATABASE_URL } from '../testing/postgres';
import { eventually } from '../testing/process';
import { backUp } from './backup';
import { moveToPostgres, restore } from './restore';

async function emptyPlace(engine) {
  const env = { DATA_DIR: testFolder() };
  if (engine === 'PostgreSQL') env.DATABASE_URL = await testSchema();
  return { env, place: readSettings(env, 'real') };
}

async function runningClub(engine) {
  const { env, place } = await emptyPlace(engine);
  const server = await testServer({ env });
  return { env, place, server, file: join(testFolder(), 'backup'), ...(await playEvening(server)) };
}

/** The same phone, with its old token, goes on scoring from 3–0. */
async function expectEveningGoesOn(env, { owner, liveId }) {
  const { url } = await testServer({ env });
  const phone = new TestClient(url, owner.token, owner.deviceId);
  const params = { id: liveId };
  await phone.call(api.postEvents, { params, body: { events: pointsForA(1, 4) } });
  expect(await phone.call(api.getMatch, { params })).toMatchObject({ games: [{ scoreA: 4 }] });
}

function contentsOf(file) {
  const sqlite = new Sqlite(file);
  const tables = sqlite
    .prepare("select name from sqlite_master where type = 'table'")
    .pluck()
    .all();
  const rowsOf = (name) =>
    sqlite
      .prepare(`select * from "${name}"`)
      .all()
      .map((row) => JSON.stringify(row));
  const contents = Object.fromEntries(tables.map((name) => [name, rowsOf(name).sort()]));
  sqlite.close();
  return contents;
}

const ENGINES = TEST_DATABASE_URL ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

describe.each(ENGINES)('on %s', (engine) => {
  test.each(ENGINES)('a backup of a running server restores to %s, row for row', async (other) => {
    const club = await runningClub(engine);
    await backUp(club.place, club.file);
    expect(readdirSync(dirname(club.file))).toEqual(['backup']);
    const { env, place } = await emptyPlace(other);
    await restore(place, club.file);
    await backUp(place, `${club.file}2`);
    expect(contentsOf(`${club.file}2`)).toEqual(contentsOf(club.file));
    await expectEveningGoesOn(env, club);
  });

  test('data is replaced only when asked, with the server stopped, and is kept', async () => {
    const club = await runningClub(engine);
    const { place, file, server, owner, liveId } = club;
    await backUp(place, file);
    await expect(backUp(place, file)).rejects.toThrow('already exists');
    await owner.call(api.postEvents, {
      params: { id: liveId },
      body: { events: pointsForA(2, 4) },
    });
    if (place.databaseUrl) {
      await eventually(async () => expect(await hasRunningServer(server.context.db)).toBe(true));
    }
    await expect(restore(place, file, { force: true })).rejects.toThrow('Stop it first');
    await server.close();
    await expect(restore(place, file)).rejects.toThrow('Add --force');
    const replaced = await eventually(() => restore(place, file, { force: true }));
    expect(contentsOf(replaced).matchEvents).toHaveLength(15);
    await expectEveningGoesOn(club.env, club);
  });
});

test('a file that is no backup, is cut short or is too new is refused', async () => {
  const club = await runningClub('SQLite');
  const { place, file } = club;
  await backUp(place, file);
  await club.server.close();
  const whole = readFileSync(file);
  new Sqlite(file).exec('update meta set format = 99').close();
  await expect(restore(place, file, { force: true })).rejects.toThrow('format 99');
  for (const content of ['', 'name,score', whole.subarray(0, whole.length / 2)]) {
    writeFileSync(file, content);
    await expect(restore(place, file, { force: true })).rejects.toThrow('Cannot copy');
  }
  await expectEveningGoesOn(club.env, club);
});

test('a backup replaces a damaged database', async () => {
  const club = await runningClub('SQLite');
  await backUp(club.place, club.file);
  await club.server.close();
  writeFileSync(club.place.databaseFile, 'damaged'.repeat(1000));
  await restore(club.place, club.file, { force: true });
  await expectEveningGoesOn(club.env, club);
});

test.runIf(TEST_DATABASE_URL)('a stopped SQLite club moves to PostgreSQL', async () => {
  const club = await runningClub('SQLite');
  const env = { ...club.env, DATABASE_URL: await testSchema() };
  await expect(moveToPostgres(readSettings(env, 'real'))).rejects.toThrow('Stop it first');
  await club.server.close();
  await moveToPostgres(readSettings(env, 'real'));
  await expectEveningGoesOn(env, club);
  await expectEveningGoesOn(club.env, club);
});
