import { api, LIMITS } from '@club-scoreboard/core';
import { expect, test } from 'vitest';

import { HOUR_MS } from '@/services/platform/clock';

import { FAULTS } from './testing/network';
import { Phone } from './testing/Phone';
import { FINISH, setUp, setUpClubMatch } from './testing/setUp';

const posts = (phone) => phone.requests.filter(({ path }) => path.endsWith('/events'));

test('a tap shows before anything is saved or sent, and then reaches the server', async () => {
  const { phone, wait, onServer } = await setUp();
  const id = phone.play('ABAU');
  expect(phone.match(id)).toMatchObject({ sync: 'sending', games: [{ scoreA: 1, scoreB: 1 }] });
  expect([...phone.files.keys()]).toEqual(['account']);

  await wait();
  expect(phone.match(id)).toMatchObject({ sync: 'synced', unsent: false });
  expect(await onServer(id)).toBe('ABAU');
});

test('what the rules forbid is refused in words and never logged', async () => {
  const { phone } = await setUp();
  const id = phone.play('A'.repeat(10));
  expect(phone.device.recordAction(id, { type: 'point', side: 'B' })).toBe('The match is over');
  expect(phone.match(id).events).toHaveLength(10);
});

test.each(FAULTS)('through a spell of "%s", each point arrives once', async (fault) => {
  const { phone, wait, onServer } = await setUp();
  const id = phone.play('A');
  await wait();
  phone.fate = fault;
  phone.tap(id, 'BB');
  await wait();
  phone.tap(id, 'UA');
  await wait();
  expect(phone.match(id).sync === 'synced').toBe(['slowReply', 'repeated'].includes(fault));

  phone.fate = 'delivered';
  await wait();
  expect(phone.match(id).sync).toBe('synced');
  expect(await onServer(id)).toBe('ABBUA');
});

test.each([
  ['loginPage', 'offline'],
  ['badGateway', 'offline'],
  ['serverError', 'sending'],
])('an answer of "%s" shows as %s', async (fault, sync) => {
  const { phone, wait } = await setUp();
  phone.fate = fault;
  const id = phone.play('A');
  await wait();
  expect(phone.match(id).sync).toBe(sync);
});

test('retries slow down, cost no more for many matches, and never stop', async () => {
  const { phone, wait, onServer } = await setUp();
  phone.fate = 'dropped';
  const ids = Array.from({ length: 30 }, () => phone.play('AB'));
  await wait(60_000);
  phone.requests.length = 0;
  await wait(600_000);
  expect(phone.requests.length).toBeGreaterThan(100);
  expect(phone.requests.length).toBeLessThan(1100);

  phone.fate = 'delivered';
  await wait();
  expect(phone.device.countUnsent()).toBe(0);
  expect(await onServer(ids[29])).toBe('AB');
});

test.each([3000, 8000, 21_000, 40_000])(
  'after an outage of %i ms, scores go within a second',
  async (ms) => {
    const { phone, wait } = await setUp();
    phone.fate = 'dropped';
    const id = phone.play('AB');
    await wait(ms);
    phone.fate = 'delivered';
    await wait(1000);
    expect(phone.match(id).sync).toBe('synced');
  },
);

test('a long log goes in batches, and stops at the limit with a message', async () => {
  const { phone, wait, onServer } = await setUp();
  const id = phone.play('AU'.repeat(LIMITS.eventsPerMatch / 2));
  expect(() => phone.tap(id, 'A')).toThrow('10000 events at most');
  await wait();
  expect(posts(phone)).toHaveLength(LIMITS.eventsPerMatch / LIMITS.eventsPerBatch);
  expect(await onServer(id)).toHaveLength(LIMITS.eventsPerMatch);
});

test('a match whose requests always fail holds up no other', async () => {
  const { phone, wait } = await setUp();
  phone.fate = 'dropped';
  const ids = Array.from({ length: 12 }, () => phone.play('A'));
  await wait();
  const stuck = ids.slice(4, 10);
  phone.fate = ({ path }) => (stuck.some((id) => path.includes(id)) ? 'dropped' : 'delivered');
  phone.requests.length = 0;
  await wait(30_000);
  expect(phone.requests.length).toBeLessThan(400);
  expect(ids.filter((id) => phone.match(id).unsent)).toEqual(stuck);
});

test('sendPending delivers a finish made a moment ago', async () => {
  const { world, phone, id, member, onServer } = await setUpClubMatch();
  phone.tap(id, FINISH);
  await world.time.until(phone.device.sendPending());
  expect(await onServer(id, member.user)).toBe(FINISH);
});

test('a pile of added games goes two at a time, and the live match goes first', async () => {
  const { world, user, wait } = await setUp();
  let [inFlight, most] = [0, 0];
  const counting = ({ client, ...platform }) => {
    const call = (endpoint, request) => {
      most = Math.max(most, ++inFlight);
      return client.call(endpoint, request).finally(() => (inFlight -= 1));
    };
    return { ...platform, client: { ...client, call } };
  };
  const phone = await new Phone(world, { adapt: counting as never }).launch();
  for (let game = 0; game < 200; game++) phone.play('AB');
  await phone.signIn(user);
  await wait();
  most = 0;
  await world.time.until(phone.device.answerSignedOutGames(true));
  const live = phone.play('B');
  await wait(60);
  expect(phone.match(live).sync).toBe('synced');
  expect(phone.device.countUnsent()).toBeGreaterThan(100);

  await wait();
  expect([phone.device.countUnsent(), most]).toEqual([0, 3]);
});

test('a network that hangs shows as offline within 5 s', async () => {
  const { phone, wait } = await setUp();
  const id = phone.play('A');
  await wait();
  phone.fate = 'hung';
  phone.tap(id, 'A');
  // Half a second is left for the wait on a socket.
  await wait(4500);
  expect(phone.match(id).sync).toBe('offline');
});

test('an Undo of a final result is refused, and the device keeps its score', async () => {
  const { world, phone, id, owner, params, sessionId, wait } = await setUpClubMatch();
  phone.tap(id, FINISH);
  await wait();
  await owner.call(api.closeNight, { params: { ...params, sessionId } });
  world.clock.advance(2 * HOUR_MS);
  phone.tap(id, 'UB');
  await wait();
  await phone.launch();
  await wait();
  expect(phone.match(id)).toMatchObject({
    refusalCode: 'result_final',
    refusal: expect.stringMatching(/staff/),
    games: [{ scoreA: 9, scoreB: 1 }],
  });
  expect((await world.serverCopy(owner.user, id)).status).toBe('finished');
});

test('a refusal keeps the events, says why, and offers the score on the server', async () => {
  const { world, phone, wait, onServer } = await setUp();
  const id = phone.play('A');
  await wait();
  const events = [{ seq: 2, at: 1, type: 'point', side: 'B' }];
  await world.time.until(
    phone.platform.client.call(api.postEvents, { params: { id }, body: { events } }),
  );
  phone.tap(id, 'AA');
  const other = phone.play('BB');
  await wait();
  expect(phone.match(id)).toMatchObject({
    sync: 'refused',
    refusal: 'Event 2 differs from the one that is saved',
    games: [{ scoreA: 3, scoreB: 0 }],
  });
  expect(await onServer(other)).toBe('BB');

  await world.time.until(phone.device.goOnFromServer(id));
  phone.tap(id, 'B');
  await wait();
  expect(phone.match(id)).toMatchObject({ sync: 'synced', games: [{ scoreA: 1, scoreB: 2 }] });
  expect(await onServer(id)).toBe('ABB');
});

test('a finish made offline lands after the night has closed', async () => {
  const { world, phone, id, owner, params, sessionId, wait } = await setUpClubMatch();
  phone.fate = 'dropped';
  phone.tap(id, 'A'.repeat(10));
  await owner.call(api.closeNight, { params: { ...params, sessionId } });
  await wait();
  phone.fate = 'delivered';
  await wait();
  expect((await world.serverCopy(owner.user, id)).status).toBe('finished');
  expect(phone.match(id)).toMatchObject({ status: 'finished', sync: 'synced' });
});

test("a removed member's unsent points stay on the device, with the reason", async () => {
  const { phone, id, owner, member, params, wait } = await setUpClubMatch();
  await owner.call(api.removeMember, { params: { ...params, userId: member.id } });
  phone.tap(id, 'AA');
  await wait();
  await phone.launch();
  void phone.device.resync();
  await wait();
  expect(phone.match(id)).toMatchObject({
    sync: 'refused',
    refusal: expect.any(String),
    games: [{ scoreA: 2 }],
  });
});
