import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';

import { STORAGE_FORMAT } from '@/services/platform/storage';
import { DAY_MS } from '@/services/platform/clock';

import format1 from './fixtures/format-1.json';
import { Phone } from './testing/Phone';
import { setUp } from './testing/setUp';

const FINISH = 'A'.repeat(10);
const keyOf = (phone, id) => [...phone.files.keys()].find((key) => key.endsWith(id));
const problemOf = (phone) => phone.device.matches.getState().storageProblem;

test('a point that is not on disk is not posted, and the failure shows until it is', async () => {
  const { phone, wait, onServer } = await setUp();
  const id = phone.play('A');
  await wait();
  phone.capacity = 0;
  phone.tap(id, 'BB');
  await wait();
  expect(phone.match(id)).toMatchObject({ sync: 'storageFailed', games: [{ scoreB: 2 }] });
  expect(await onServer(id)).toBe('A');

  phone.capacity = Infinity;
  await wait();
  expect(phone.match(id).sync).toBe('synced');
  expect(await onServer(id)).toBe('ABB');
});

test('cached reads and synced results give way to a score', async () => {
  const { phone, wait } = await setUp();
  const finished = phone.play(FINISH);
  await wait();
  phone.capacity = [...phone.files.values()].join('').length;
  phone.files.set('cache:reads', 'x'.repeat(500));
  const id = phone.play('AB');
  await wait();
  expect(phone.match(id).sync).toBe('synced');
  expect([keyOf(phone, 'cache:reads'), keyOf(phone, finished)]).toEqual([undefined, undefined]);
});

test('a synced log goes a day after its finish; an unsynced or unfinished one never', async () => {
  const { world, phone, wait } = await setUp();
  const [synced, unfinished] = [phone.play(FINISH), phone.play('A')];
  await wait();
  phone.fate = 'dropped';
  const unsynced = phone.play(FINISH);
  const keptAfter = async (ms) => {
    world.clock.advance(ms);
    await world.time.until(phone.device.resync());
    return [synced, unfinished, unsynced].filter((id) => keyOf(phone, id));
  };
  expect(await keptAfter(DAY_MS * 0.9)).toEqual([synced, unfinished, unsynced]);
  expect(await keptAfter(DAY_MS * 0.2)).toEqual([unfinished, unsynced]);
  expect(await keptAfter(DAY_MS * 999)).toEqual([unfinished, unsynced]);
});

test('what cannot be read is set aside, and the other matches open', async () => {
  const { phone, wait } = await setUp();
  const [damaged, sound] = [phone.play('A'), phone.play('B')];
  await wait();
  const torn = phone.files.get(keyOf(phone, damaged)).slice(0, 200);
  phone.files.set(keyOf(phone, damaged), torn);
  await phone.launch();
  expect([...phone.matches.keys()]).toEqual([sound]);
  expect(problemOf(phone)).toBe('unreadable');
  expect([...phone.files].filter(([, text]) => text === torn)).toEqual([
    [expect.stringMatching(/^unreadable:/), torn],
  ]);
});

const filesOf = (fixture, changes = {}) =>
  new Map(
    Object.entries(fixture).map(([key, kept]) => [key, JSON.stringify({ ...kept, ...changes })]),
  );

// The fixture is what the first release stored. Never edit it: add one for each later format.
test('a device store of format 1 opens, and its outbox is sent', async () => {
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

test('with 500 stored matches, a tap writes one key and a resync reads and fetches none', async () => {
  const { world, phone, wait } = await setUp();
  const first = phone.play('AB');
  await wait();
  const key = keyOf(phone, first);
  for (let copy = 1; copy < 500; copy++) {
    phone.files.set(key.replace(first, randomUUID()), phone.files.get(key));
  }
  world.clock.advance(2 * DAY_MS);
  expect((await phone.launch()).matches.size).toBe(500);

  const [read, write] = [vi.spyOn(phone.files, 'get'), vi.spyOn(phone.files, 'set')];
  phone.requests.length = 0;
  await world.time.until(phone.device.resync());
  expect(read).not.toHaveBeenCalled();
  expect(phone.requests.filter(({ path }) => path.includes('matches'))).toEqual([]);

  write.mockClear();
  phone.tap(first, 'A');
  await wait();
  expect(new Set(write.mock.calls.map(([written]) => written))).toEqual(new Set([key]));
});
