import { api } from '@club-scoreboard/core';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { copyFileSync, watch } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { copyToPostgres } from '../backup/copyRows';
import { restore } from '../backup/restore';
import { readSettings } from '../settings';
import { TestClient, TestClock, testFolder, testSchema, testServer } from '../testing';
import { pointsForA } from '../testing/evening';
import { TEST_DATABASE_URL } from '../testing/postgres';
import { runCommand } from '../testing/process';
import { migrate } from './migrate';
import { connect } from './open';
import { readFixture, RELEASED_FORMATS } from './testing/fixtures';

const ENGINES = TEST_DATABASE_URL ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

/** `answer` without the fields that were added since `released`. */
function releasedPart(answer, released) {
  if (!answer || !released || typeof released !== 'object') return answer;
  if (Array.isArray(answer)) return answer.map((item, i) => releasedPart(item, released[i]));
  return Object.fromEntries(
    Object.keys(released).map((key) => [key, releasedPart(answer[key], released[key])]),
  );
}

// The one value that is meant to differ: the first release exported an added result as corrected.
const csvRows = (text) =>
  Papa.parse(text.replaceAll(',added,', ',corrected,'), { header: true, skipEmptyLines: true })
    .data;

describe.each(RELEASED_FORMATS)('format %i', (format) => {
  const { backup, at, accounts, answers, clubId, liveId } = readFixture(format);
  const open = (env) => testServer({ env, clock: new TestClock(at) });

  /** The data as its release left it, not yet converted. */
  async function oldData(engine = 'SQLite') {
    const DATA_DIR = testFolder();
    const databaseFile = join(DATA_DIR, 'club-scoreboard.sqlite');
    copyFileSync(backup, databaseFile);
    if (engine === 'SQLite') return { DATA_DIR };
    const databaseUrl = await testSchema();
    const [sqlite, postgres] = [connect({ databaseFile }).db, connect({ databaseUrl }).db];
    await migrate(postgres, 'postgres', 'real', { format });
    await copyToPostgres(sqlite, postgres);
    await Promise.all([sqlite.destroy(), postgres.destroy()]);
    return { DATA_DIR, DATABASE_URL: databaseUrl };
  }

  async function expectReleasedAnswers({ url }) {
    for (const { who, path, answer } of answers) {
      const { token, deviceId } = accounts[who];
      const headers = { authorization: `Bearer ${token}`, 'x-device-id': deviceId };
      const text = await (await fetch(url + path, { headers })).text();
      const isCsv = typeof answer === 'string';
      const [now, then] = isCsv ? [text, answer].map(csvRows) : [JSON.parse(text), answer];
      expect.soft(releasedPart(now, then), `${who}: ${path}`).toEqual(then);
    }
  }

  describe.each(ENGINES)('on %s', (engine) => {
    test('every answer keeps its fields and values, and the night goes on', async () => {
      const server = await open(await oldData(engine));
      await expectReleasedAnswers(server);

      const olive = new TestClient(server.url, accounts.olive.token, accounts.olive.deviceId);
      const ashasWins = async () =>
        (await olive.call(api.getClubStats, { params: { clubId } })).tt.players.find(
          ({ userId }) => userId === accounts.asha.id,
        ).wins;
      const before = await ashasWins();
      await olive.call(api.postEvents, {
        params: { id: liveId },
        body: { events: pointsForA(8, 4) },
      });
      expect(await ashasWins()).toBe(before + 1);
    });

    test('its backup restores', async () => {
      const env = { DATA_DIR: testFolder() };
      if (engine === 'PostgreSQL') env.DATABASE_URL = await testSchema();
      await restore(readSettings(env, 'real'), backup);
      await expectReleasedAnswers(await open(env));
    });
  });

  test('ends up with the tables of a new database, so a released format is never edited', async () => {
    const tablesOf = async ({ context }) =>
      (await sql`select name, sql from sqlite_master order by name`.execute(context.db)).rows;
    const fresh = await testServer({ env: { DATA_DIR: testFolder() } });
    expect(await tablesOf(await open(await oldData()))).toEqual(await tablesOf(fresh));
  });

  // The folder changes as the copy is written, and then as the conversion is.
  test.each([12, 40, 120])(
    'a conversion killed at change %i to its folder leaves data that opens, and a copy',
    async (count) => {
      const env = await oldData();
      let changes = 0;
      const kill = () => first.child.kill('SIGKILL');
      const watcher = watch(env.DATA_DIR, () => ++changes === count && kill());
      const clock = `--import=data:text/javascript,Date.now=()=>${at}`;
      const first = runCommand(['serve'], { ...env, NODE_OPTIONS: clock });
      first.child.stdout.once('data', kill);
      await first.exitCode;
      watcher.close();
      expect(first.child.signalCode).toBe('SIGKILL');

      await expectReleasedAnswers(await open(env));
      const copy = new Sqlite(join(env.DATA_DIR, `club-scoreboard.sqlite.format-${format}`));
      expect(copy.prepare('select format from meta').pluck().get()).toBe(format);
      copy.close();
    },
  );
});
