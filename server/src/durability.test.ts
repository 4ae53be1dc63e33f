import { api } from '@club-scoreboard/core';
import { sql } from 'kysely';
import { execFileSync, spawnSync } from 'node:child_process';
import { watch } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import { expect, test } from 'vitest';

import { Refused, TestClient, testFolder, testServer } from './testing';
import { startCasualMatch } from './testing/evening';
import { eventually, runCommand, serveInProcess } from './testing/process';

const KILLS = Number(process.env.KILLS ?? 5);
const SCORERS = 8;
const NO_TIME_LIMIT = 0;

/** A point and its undo in turn, so that a match never ends. */
const eventAt = (seq) => ({
  seq,
  at: seq,
  ...(seq % 2 ? { type: 'point', side: 'A' } : { type: 'undo' }),
});
const logUpTo = (length) => Array.from({ length }, (_, index) => eventAt(index + 1));

/** A data folder with an account, and a way to be that account's device on any server of it. */
async function prepare() {
  const env = { DATA_DIR: testFolder(), REQUESTS_PER_MINUTE: '1000000', LOG_LEVEL: 'silent' };
  const server = await testServer({ env });
  const { token, deviceId } = await server.signIn('Asha');
  return { env, server, deviceOn: ({ url }) => new TestClient(url, token, deviceId) };
}

/** Posts one event after another until a request fails, and gives that failure. */
async function scoreUntilFailure(device, match) {
  for (;;) {
    const body = { events: [eventAt(match.acked + 1)] };
    try {
      match.acked = (
        await device.call(api.postEvents, { params: { id: match.id }, body })
      ).ackedSeq;
    } catch (error) {
      return error;
    }
  }
}

async function newMatches(device) {
  const start = async () => ({ id: await startCasualMatch(device), acked: 0 });
  return Promise.all(Array.from({ length: SCORERS }, start));
}

/** Every acknowledged event is there. One more may be, if only its answer was cut off. */
async function expectKept(device, matches) {
  for (const { id, acked } of matches) {
    const { events, games } = await device.call(api.getMatch, { params: { id } });
    expect([acked, acked + 1]).toContain(events.length);
    expect(events).toEqual(logUpTo(events.length));
    expect(games[0].scoreA).toBe(events.length % 2);
  }
}

async function expectSound({ context }) {
  const { rows } = await sql`pragma integrity_check`.execute(context.db);
  expect(rows).toEqual([{ integrity_check: 'ok' }]);
}

test(
  `every acknowledged point survives kill -9 under write load, ${KILLS} times`,
  async () => {
    const { env, server, deviceOn } = await prepare();
    await server.close();
    const rounds = [];
    for (let kill = 0; kill < KILLS; kill++) {
      const running = await serveInProcess(env);
      const device = deviceOn(running);
      await expectKept(device, rounds.at(-1) ?? []);
      const matches = await newMatches(device);
      rounds.push(matches);
      const failures = Promise.all(matches.map((match) => scoreUntilFailure(device, match)));
      await eventually(() => expect(matches.every(({ acked }) => acked > 5)).toBe(true));
      await pause((kill * 37) % 200);
      running.child.kill('SIGKILL');
      await running.exitCode;
      expect((await failures).filter((failure) => failure instanceof Refused)).toEqual([]);
    }
    const last = await testServer({ env });
    await expectKept(deviceOn(last), rounds.flat());
    await expectSound(last);
    const acknowledged = rounds.flat().reduce((sum, { acked }) => sum + acked, 0);
    if (process.env.KILLS) console.log(`${acknowledged} acknowledged events, all kept`);
  },
  NO_TIME_LIMIT,
);

// The folder changes as the file is made, the journal is set up and the tables are committed.
test.each([1, 4, 8, 12, 16])(
  'a first start killed at change %i to its folder starts again',
  async (count) => {
    const env = { DATA_DIR: testFolder() };
    let changes = 0;
    const watcher = watch(env.DATA_DIR, () => ++changes === count && first.child.kill('SIGKILL'));
    const first = runCommand(['serve'], env);
    first.child.stdout.once('data', () => first.child.kill('SIGKILL'));
    await first.exitCode;
    watcher.close();
    expect(first.child.signalCode).toBe('SIGKILL');

    const server = await testServer({ env });
    await startCasualMatch(await server.signIn('Asha'));
    await expectSound(server);
  },
);

/** Fills the disk under eight scorers, then makes room. Nothing refused was stored, or acknowledged. */
async function scoreThroughFullDisk(device, limit, lift) {
  const matches = await newMatches(device);
  await limit();
  const failures = await Promise.all(matches.map((match) => scoreUntilFailure(device, match)));
  expect(failures).toMatchObject(matches.map(() => ({ status: 500, code: 'server_error' })));
  expect((await device.send(api.health)).status).toBe(500);
  await lift();
  expect((await device.send(api.health)).status).toBe(200);
  for (const { id, acked } of matches) {
    const params = { id };
    expect((await device.call(api.getMatch, { params })).events).toEqual(logUpTo(acked));
    const body = { events: [eventAt(acked + 1)] };
    expect(await device.call(api.postEvents, { params, body })).toEqual({ ackedSeq: acked + 1 });
  }
}

test('a database with no room gives an error, never an acknowledgement', async () => {
  const { server, deviceOn } = await prepare();
  const allowPages = (count) =>
    sql.raw(`pragma max_page_count = ${count}`).execute(server.context.db);
  await scoreThroughFullDisk(
    deviceOn(server),
    () => allowPages(1),
    () => allowPages(1e9),
  );
  await expectSound(server);
});

// Here the operating system refuses the write, so it is the commit itself that fails.
test.skipIf(spawnSync('prlimit', ['--version']).error)(
  'a commit that the disk refuses gives an error, never an acknowledgement',
  async () => {
    const { env, server, deviceOn } = await prepare();
    await server.close();
    const running = await serveInProcess(env);
    const allowBytes = (size) =>
      execFileSync('prlimit', [`--pid=${running.child.pid}`, `--fsize=${size}:`]);
    await scoreThroughFullDisk(
      deviceOn(running),
      () => allowBytes(1_000_000),
      () => allowBytes('unlimited'),
    );
  },
);
