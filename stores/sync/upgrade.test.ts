import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';

import { TestClock, testFolder } from '@/server/src/testing';
import { HOUR_MS } from '@/services/platform/clock';
import { STORAGE_FORMAT } from '@/services/platform/storage';

import format1Night from './fixtures/format-1-night.json';
import format1 from './fixtures/format-1.json';
import { filesOf, Phone } from './testing/Phone';
import { setUp } from './testing/setUp';
import { World } from './testing/World';

// The fixtures are what the first release stored. Never edit them: add some for each later format.

const problemOf = (phone) => phone.device.matches.getState().storageProblem;

/** A browser and its server, both stopped in the middle of a night, and updated an hour later. */
async function upgradeMidNight() {
  const { user, grant } = format1Night.account.value;
  const folder = testFolder();
  const database = readFileSync(new URL('fixtures/format-1-night.sqlite.gz', import.meta.url));
  writeFileSync(join(folder, 'club-scoreboard.sqlite'), gunzipSync(database));
  const world = await new World(folder, new TestClock(user.createdAt + HOUR_MS)).start();
  onTestFinished(() => world.server.close());
  const adapt = (platform) => ({ ...platform, defaultServerUrl: grant.serverUrl });
  const phone = await new Phone(world, { files: filesOf(format1Night), adapt }).launch();
  await world.time.pass(10_000);
  return { world, user, phone };
}

test('a night in progress goes on after the device and its server are upgraded', async () => {
  const { world, user, phone } = await upgradeMidNight();
  const matches = [...phone.matches.values()];
  expect(matches).toMatchObject([
    { sync: 'synced', club: { stationLabel: 'Table 2' }, games: [{ scoreA: 3, scoreB: 1 }] },
    { sync: 'synced', status: 'corrected', games: [{ scoreA: 10, scoreB: 5 }] },
    { sync: 'synced', club: null, mySeat: 'A1', games: [{ scoreA: 1, scoreB: 2 }] },
    { sync: 'deviceOnly', status: 'finished', games: [{ scoreA: 9, queen: 'B1' }] },
  ]);
  expect([problemOf(phone), phone.device.signedOutGamesToOffer()]).toEqual([null, 0]);

  phone.tap(matches[0].id, 'A'.repeat(7));
  await world.time.pass(1000);
  expect(await world.serverCopy(user, matches[0].id)).toMatchObject({
    status: 'finished',
    games: [{ scoreA: 10, scoreB: 1 }],
    players: [{ name: 'Ben' }, { name: 'Sam (2)' }],
  });
});

test('a game that was declined in format 1 does not show to the next account', async () => {
  const { world, phone } = await upgradeMidNight();
  await world.time.until(phone.device.signOut());
  await (await phone.launch()).signIn(await world.newUser('Chen'));
  expect(phone.matches.size).toBe(0);
});

test('a device store of format 1 opens, and its outbox is sent after a new sign-in', async () => {
  const { world, wait, onServer } = await setUp();
  const phone = await new Phone(world, { files: filesOf(format1) }).launch();
  const { user, status } = phone.device.account.store.getState();
  expect([user.displayName, status, problemOf(phone)]).toEqual(['Asha', 'signedIn', null]);
  const matches = [...phone.matches.values()];
  expect(matches).toMatchObject([
    { role: 'scorer', unsent: true, club: null, games: [{ scoreA: 2, scoreB: 1 }] },
    {
      role: 'lost',
      club: { stationLabel: 'Table 1' },
      lostState: { games: [{ scoreA: 0, scoreB: 2 }] },
    },
    { sync: 'deviceOnly', status: 'finished', games: [{ scoreB: 7, queen: 'A1', winner: 'B' }] },
  ]);

  await world.server.context.db
    .insertInto('users')
    .values({ ...user, email: 'a@example.org' })
    .execute();
  await phone.signIn(user);
  await wait();
  expect(await onServer(matches[0].id, user)).toBe('ABBUA');
});

test('a device store of a newer format is refused untouched', async () => {
  const { world, user, wait } = await setUp();
  const newer = filesOf(format1, { format: STORAGE_FORMAT + 1 });
  const phone = await new Phone(world, { files: new Map(newer) }).launch();
  expect([problemOf(phone), phone.matches.size]).toEqual(['newer', 0]);

  await phone.signIn(user);
  const id = phone.play('A');
  await wait();
  expect(phone.match(id).sync).toBe('storageFailed');
  await world.time.until(phone.device.signOut());
  expect(phone.files).toEqual(newer);
});
