import { expect, test, vi } from 'vitest';

import { DAY_MS } from '@/services/platform/clock';

import { Phone } from './testing/Phone';
import { FINISH, setUp } from './testing/setUp';

const keyOf = (phone, id) => [...phone.files.keys()].find((key) => key.endsWith(id));
const problemOf = (phone) => phone.device.matches.getState().storageProblem;

test('with the storage full, points reach the server and are there after a restart', async () => {
  const { phone, wait, onServer } = await setUp();
  const id = phone.play('A');
  await wait();
  phone.capacity = 0;
  phone.tap(id, 'BB');
  const neverStored = phone.play('AB');
  await wait();
  expect(phone.match(id)).toMatchObject({ sync: 'storageFailed', unsent: false });
  expect([await onServer(id), await onServer(neverStored)]).toEqual(['ABB', 'AB']);

  await phone.launch();
  await wait();
  expect(phone.match(id).games).toMatchObject([{ scoreA: 1, scoreB: 2 }]);
  phone.capacity = Infinity;
  await wait();
  expect(phone.match(id).sync).toBe('synced');
});

test('with storage denied, a game runs, and says that it is not saved', async () => {
  const { world, wait } = await setUp();
  const phone = await Object.assign(new Phone(world), { storageDenied: true }).launch();
  const id = phone.play(FINISH);
  await wait();
  expect(phone.match(id)).toMatchObject({ sync: 'storageFailed', status: 'finished' });
  expect([problemOf(phone), phone.device.isIdle()]).toEqual(['denied', false]);
});

test('cached reads give way to a score, and then the oldest synced results', async () => {
  const { phone, wait } = await setUp();
  const finished = [];
  for (let game = 0; game < 12; game++) {
    finished.push(phone.play(FINISH));
    await wait(100);
  }
  phone.capacity = [...phone.files.values()].join('').length;
  phone.files.set('cache:reads', 'x'.repeat(500));
  const id = phone.play('AB');
  await wait(200);
  expect(phone.match(id).sync).toBe('synced');
  expect(keyOf(phone, 'cache:reads')).toBeUndefined();
  expect(finished.filter((old) => phone.hasOnDisk(old))).toEqual(finished.slice(5));
});

test('a log goes after 30 days, once the server confirms it; an unfinished one never', async () => {
  const { world, user, phone, wait } = await setUp();
  const [synced, unfinished] = [phone.play(FINISH), phone.play('A')];
  await wait();
  const keptAfter = async (days) => {
    world.clock.advance(days * DAY_MS);
    await phone.signIn(user);
    await world.time.until(phone.device.resync());
    return [synced, unfinished].filter((id) => phone.hasOnDisk(id));
  };
  await world.time.until(phone.device.signOut());
  expect(await keptAfter(29.9)).toEqual([synced, unfinished]);
  phone.fate = 'dropped';
  expect(await keptAfter(0.2)).toEqual([synced, unfinished]);
  phone.fate = 'delivered';
  expect(await keptAfter(0)).toEqual([unfinished]);
  expect(await keptAfter(999)).toEqual([unfinished]);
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

test('with 60 stored matches, a tap writes one key, and a resync asks once and reads none', async () => {
  const { world, phone, wait } = await setUp();
  const [first] = Array.from({ length: 60 }, () => phone.play('AB'));
  await wait();
  expect((await phone.launch()).matches.size).toBe(60);
  await wait();

  const [read, write] = [vi.spyOn(phone.files, 'get'), vi.spyOn(phone.files, 'set')];
  phone.requests.length = 0;
  await world.time.until(phone.device.resync());
  expect(read).not.toHaveBeenCalled();
  expect(phone.requests.map(({ path }) => path)).toEqual(['/api/matches/check']);

  phone.tap(first, 'A');
  await wait();
  expect(new Set(write.mock.calls.map(([key]) => key))).toEqual(new Set([keyOf(phone, first)]));
});
