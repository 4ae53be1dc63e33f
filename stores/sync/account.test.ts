import { api } from '@club-scoreboard/core';
import { expect, test } from 'vitest';

import { TestClient } from '@/server/src/testing';
import { DAY_MS } from '@/services/platform/clock';

import { Phone } from './testing/Phone';
import { setUp } from './testing/setUp';

const accountOf = (phone) => phone.device.account.store.getState();

test('an expired token stops no scoring, and the next sign-in sends it all', async () => {
  const { world, user, phone, wait, onServer } = await setUp();
  const id = phone.play('A');
  await wait();
  world.clock.advance(31 * DAY_MS);
  phone.tap(id, 'B');
  await wait();
  expect(accountOf(phone)).toMatchObject({ status: 'expired', user });
  (await phone.launch()).tap(id, 'B');
  expect(phone.match(id).sync).toBe('signInNeeded');

  await phone.signIn(user);
  await wait();
  expect(await onServer(id)).toBe('ABB');
});

test.each([0, -400, 400])('a token in use renews, on a clock %i days out', async (days) => {
  const { world, phone, wait, onServer } = await setUp();
  phone.clockError = days * DAY_MS;
  for (let week = 0; week < 10; week++) {
    world.clock.advance(7 * DAY_MS);
    await world.time.until(phone.device.resync());
  }
  const id = phone.play('A');
  await wait();
  expect(await onServer(id)).toBe('A');
});

test("unsent scores wait for their account's return, unseen by the next account", async () => {
  const { world, user, phone, wait, onServer } = await setUp();
  phone.fate = 'dropped';
  const id = phone.play('AB');
  expect(phone.device.countUnsent()).toBe(1);
  await world.time.until(phone.device.signOut());
  expect(phone.matches.size).toBe(0);

  phone.fate = 'delivered';
  phone.requests.length = 0;
  await phone.signIn(await world.newUser('Ben'));
  await wait();
  expect(phone.matches.size).toBe(0);
  expect(phone.requests.filter(({ path }) => path.includes(id))).toEqual([]);

  await (await phone.launch()).signIn(user);
  await wait();
  expect(await onServer(id)).toBe('AB');
});

test('a sign-out made offline revokes the token once the server answers', async () => {
  const { world, phone, wait } = await setUp();
  const { token } = accountOf(phone);
  phone.fate = 'dropped';
  await world.time.until(phone.device.signOut());
  void phone.device.connection.check();
  await wait();
  phone.fate = 'delivered';
  await wait();
  expect((await new TestClient(world.server.url, token).send(api.getMe)).status).toBe(401);
  expect(phone.files.get('account')).not.toContain(token);
});

test('a deleted account leaves no match on the device', async () => {
  const { world, phone, wait } = await setUp();
  phone.fate = 'dropped';
  phone.play('AB');
  await wait();
  await world.time.until(phone.device.signOut({ deleted: true }));
  expect([...phone.files.keys()]).toEqual(['account']);
});

test('a token is not sent to another server', async () => {
  const { world, phone, wait } = await setUp();
  await wait();
  phone.requests.length = 0;
  await world.time.until(phone.device.account.setServerAddress(' 192.168.1.20:3000/ '));
  phone.play('A');
  await world.time.until(phone.platform.client.call(api.getMe)).catch(() => {});
  await wait();
  expect(accountOf(phone)).toMatchObject({ serverUrl: 'http://192.168.1.20:3000', token: null });
  expect(phone.requests.map(({ headers }) => headers.Authorization)).toEqual([
    undefined,
    undefined,
  ]);
});

test('an address where no server answers is not taken', async () => {
  const { world, phone } = await setUp();
  phone.fate = 'loginPage';
  await expect(world.time.until(phone.device.account.setServerAddress('cafe.lan'))).rejects.toThrow(
    'No Club Scoreboard server answers at http://cafe.lan',
  );
  expect(accountOf(phone).status).toBe('signedIn');
});

test('games played signed out join the account if asked to, with the seat marked as me', async () => {
  const { world, user, wait } = await setUp();
  const phone = await new Phone(world).launch();
  const id = phone.play('AB');
  await phone.signIn(user);
  await wait();
  expect(phone.match(id).sync).toBe('deviceOnly');
  expect(phone.device.signedOutGamesToOffer()).toBe(1);

  await world.time.until(phone.device.answerSignedOutGames(true));
  await wait();
  expect((await world.serverCopy(user, id)).players).toMatchObject([
    { name: 'Asha', userId: user.id },
    { name: 'Ben', userId: null },
  ]);
  await world.time.until(phone.device.signOut());
  expect(phone.matches.size).toBe(0);
});

test('declined games stay on the device and are not offered again', async () => {
  const { world, user } = await setUp();
  const phone = await new Phone(world).launch();
  const id = phone.play('AB');
  await phone.signIn(user);
  await world.time.until(phone.device.answerSignedOutGames(false));
  await phone.launch();
  expect(phone.device.signedOutGamesToOffer()).toBe(0);
  expect(phone.match(id).sync).toBe('deviceOnly');
});

test('a declined game is hidden from the next account, and can still be added', async () => {
  const { world, user, wait, onServer } = await setUp();
  const phone = await new Phone(world).launch();
  const id = phone.play('AB');
  await phone.signIn(user);
  await world.time.until(phone.device.answerSignedOutGames(false));
  await world.time.until(phone.device.signOut());
  expect(phone.match(id).signedOut).toBe(true);
  await phone.signIn(await world.newUser('Ben'));
  expect([phone.matches.size, phone.device.signedOutGamesToOffer()]).toEqual([0, 0]);

  await phone.signIn(user);
  await world.time.until(phone.device.addToAccount([id]));
  await wait();
  expect(await onServer(id)).toBe('AB');
});

test('a game that cannot be added for lack of room stays one game, on the device', async () => {
  const { world, user, wait } = await setUp();
  const phone = await new Phone(world).launch();
  const id = phone.play('A');
  await phone.signIn(user);
  phone.capacity = 0;
  await expect(world.time.until(phone.device.answerSignedOutGames(true))).rejects.toThrow('full');
  phone.tap(id, 'B');
  phone.capacity = Infinity;
  await wait();
  await world.time.until(phone.device.signOut());
  expect(phone.match(id)).toMatchObject({ sync: 'deviceOnly', games: [{ scoreA: 1, scoreB: 1 }] });
});

test('a game whose move to the account was cut short ends up in the account alone', async () => {
  const { world, user, wait, onServer } = await setUp();
  const phone = await new Phone(world).launch();
  const id = phone.play('A');
  await phone.signIn(user);
  await wait();
  void phone.device.answerSignedOutGames(true);
  const copies = () => [...phone.files.keys()].filter((key) => key.endsWith(id));
  while (copies().length < 2) await wait(1);
  await phone.launch();
  await wait();
  expect(copies()).toEqual([`match:${user.id}:${id}`]);
  expect(phone.device.signedOutGamesToOffer()).toBe(0);
  expect(await onServer(id)).toBe('A');
});
