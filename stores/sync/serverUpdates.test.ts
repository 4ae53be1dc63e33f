import { api } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { TestUser } from '@/server/src/testing';

import { setUp, setUpClubMatch } from './testing/setUp';

test('a watcher follows live messages without fetching, and fetches on a gap', async () => {
  const { world, user, phone, signedInPhone, wait } = await setUp();
  const id = phone.play('A');
  await wait();
  const watcher = await signedInPhone();
  watcher.device.open(id, { board: true });
  await wait();
  expect(watcher.match(id)).toMatchObject({ role: 'watcher', sync: 'elsewhere' });
  expect(() => watcher.tap(id, 'B')).toThrow('Scored elsewhere');

  const socket = await new TestUser(world.server.url, await world.signIn(user)).connect();
  const scoreAndHear = async (taps) => {
    phone.tap(id, taps);
    await wait();
    return (await socket.heard('match:scored')).at(-1);
  };
  watcher.requests.length = 0;
  const message = await scoreAndHear('B');
  watcher.device.hearScored(message);
  watcher.device.hearScored(message);
  await wait();
  expect(watcher.match(id).games).toMatchObject([{ scoreA: 1, scoreB: 1 }]);
  expect(watcher.requests).toEqual([]);

  await scoreAndHear('B');
  watcher.device.hearScored(await scoreAndHear('B'));
  await wait();
  expect(watcher.match(id).games).toMatchObject([{ scoreA: 1, scoreB: 3 }]);
});

test('a fetch never replaces unacknowledged events', async () => {
  const { world, phone, wait } = await setUp();
  const id = phone.play('A');
  await wait();
  phone.fate = ({ method }) => (method === 'GET' ? 'delivered' : 'serverError');
  phone.tap(id, 'BB');
  await world.time.until(phone.device.refresh(id));
  expect(phone.match(id)).toMatchObject({ unsent: true, games: [{ scoreA: 1, scoreB: 2 }] });
});

test('the device that lost a match drops its outbox and keeps its score, also after a restart', async () => {
  const { world, phone, signedInPhone, wait, onServer } = await setUp();
  const id = phone.play('AA');
  await wait();
  phone.fate = 'dropped';
  phone.tap(id, 'AAA');
  const spare = await signedInPhone();
  await world.time.until(spare.device.takeOver(id));
  spare.tap(id, 'B');
  await wait();
  phone.fate = 'delivered';
  await wait();

  const lost = {
    role: 'lost',
    unsent: false,
    droppedAt: expect.any(Number),
    lostState: { games: [{ scoreA: 5, scoreB: 0 }] },
  };
  expect(phone.match(id)).toMatchObject({ ...lost, games: [{ scoreA: 2, scoreB: 1 }] });
  expect(() => phone.tap(id, 'A')).toThrow('Scored elsewhere');
  expect((await phone.launch()).match(id)).toMatchObject(lost);
  expect(await onServer(id)).toBe('AAB');
});

test('a request from before two take-overs adds nothing to the scorer who has the match back', async () => {
  const { world, phone, signedInPhone, wait, onServer } = await setUp();
  const spare = await signedInPhone();
  const id = phone.play('A');
  await wait();
  phone.fate = 'delayed';
  phone.tap(id, 'B');
  await wait(20);
  phone.fate = ({ path }) => (path.endsWith('/events') ? 'dropped' : 'delivered');
  await world.time.until(spare.device.takeOver(id));
  await world.time.until(phone.device.refresh(id));
  await world.time.until(phone.device.takeOver(id));
  await wait();
  expect(phone.match(id)).toMatchObject({ role: 'scorer', lostState: null });
  expect(await onServer(id)).toBe('A');
});

test('a take-over whose answer is lost still arrives', async () => {
  const { world, phone, signedInPhone, wait } = await setUp();
  const id = phone.play('A');
  const spare = await signedInPhone();
  await wait();
  spare.device.open(id, { board: true });
  await wait();
  spare.fate = 'replyLost';
  await expect(world.time.until(spare.device.takeOver(id))).rejects.toThrow('No connection');
  spare.fate = 'delivered';
  await wait();
  expect(spare.match(id).role).toBe('scorer');
});

test('a seating that the server has removed leaves the device', async () => {
  const { world, phone, id, params, wait } = await setUpClubMatch();
  const cancel = { params: { ...params, matchId: id } };
  await world.time.until(phone.platform.client.call(api.cancelSeating, cancel));
  phone.device.hearChanged({ matchId: id });
  await wait();
  expect(phone.match(id)).toBeUndefined();
  expect([...phone.files.keys()]).toEqual(['account']);
  expect(phone.device.matches.getState().failures.get(id).message).toBe(
    'This match was cancelled.',
  );
});

test('a freed station shows as abandoned, and its scorer can still finish', async () => {
  const { phone, id, owner, params, wait } = await setUpClubMatch();
  await owner.call(api.freeStation, { params: { ...params, matchId: id } });
  phone.device.hearChanged({ matchId: id });
  await wait();
  expect(phone.match(id)).toMatchObject({ status: 'abandoned', role: 'scorer' });
  phone.tap(id, 'B'.repeat(10));
  expect(phone.match(id).status).toBe('finished');
});

test.each([
  ['an unknown id', randomUUID(), 'delivered', 'not_found'],
  ['a mangled link', '../me', 'delivered', 'not_found'],
  ['no connection', randomUUID(), 'dropped', 'offline'],
])('opening a match with %s says so', async (_, id, fate, code) => {
  const { phone, wait } = await setUp();
  phone.fate = fate;
  phone.device.open(id, { board: true });
  await wait();
  expect(phone.device.matches.getState().failures.get(id).code).toBe(code);
});

test("a seating's late answer does not bring back a match that was lost meanwhile", async () => {
  const { world, phone, id, owner, signedInPhone, wait } = await setUpClubMatch();
  const seated = await world.time.until(
    phone.platform.client.call(api.getMatch, { params: { id } }),
  );
  await world.time.until((await signedInPhone(owner.user)).device.takeOver(id));
  phone.tap(id, 'AA');
  await wait();
  phone.device.adoptMatch(seated);
  expect(phone.match(id)).toMatchObject({ role: 'lost', lostState: { games: [{ scoreA: 2 }] } });
});
