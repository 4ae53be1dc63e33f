import { api } from '@club-scoreboard/core';
import { expect, test } from 'vitest';

import { Phone, SINGLES } from './testing/Phone';
import { FINISH, setUp } from './testing/setUp';

const CHANGES = {
  correction: {
    setup: SINGLES.setup,
    entries: [{ type: 'final' as const, scoreA: 7, scoreB: 10 }],
  },
  names: [{ seat: 'A1' as const, name: 'Chen' }],
  mySeat: 'B1' as const,
};

const amended = (userId) => ({
  status: 'corrected',
  games: [{ scoreA: 7, scoreB: 10 }],
  players: [
    { name: 'Chen', userId: null },
    { name: 'Ben', userId },
  ],
});

test('a game corrected and marked as mine offline shows so, and the server follows', async () => {
  const { world, user, phone, wait } = await setUp();
  const id = phone.play(FINISH);
  await wait();
  phone.fate = ({ method }) => (method === 'PUT' ? 'dropped' : 'delivered');
  await world.time.until(phone.device.amendGame(id, CHANGES));
  await phone.launch();
  await wait();
  expect(phone.match(id)).toMatchObject({ ...amended(user.id), unsent: true });

  phone.fate = 'delivered';
  await wait();
  expect(await world.serverCopy(user, id)).toMatchObject(amended(user.id));
  expect(phone.match(id)).toMatchObject({ ...amended(user.id), sync: 'synced' });
});

test('a game corrected while signed out joins an account as corrected', async () => {
  const { world, user, wait } = await setUp();
  const phone = await new Phone(world).launch();
  const [id, unwanted] = [phone.play(FINISH), phone.play('B')];
  await world.time.until(phone.device.amendGame(id, CHANGES));
  await world.time.until(phone.device.deleteGame(unwanted));
  await (await phone.launch()).signIn(user);
  expect([...phone.matches.values()]).toMatchObject([amended(null)]);
  await world.time.until(phone.device.answerSignedOutGames(true));
  await wait();
  expect(await world.serverCopy(user, id)).toMatchObject(amended(user.id));
});

test('a game deleted offline goes at once, and then from the server', async () => {
  const { world, user, phone, wait } = await setUp();
  const synced = phone.play(FINISH);
  await wait();
  phone.fate = 'replyLost';
  const unacknowledged = phone.play(FINISH);
  await wait();
  phone.fate = 'dropped';
  const neverSent = phone.play(FINISH);
  for (const id of [synced, unacknowledged, neverSent])
    await world.time.until(phone.device.deleteGame(id));
  expect((await phone.launch()).matches.size).toBe(0);

  phone.fate = 'delivered';
  await wait();
  expect((await (await world.as(user))(api.listMyMatches, {})).items).toEqual([]);
  expect([...phone.files.keys()]).toEqual(['account']);
});

test('a game deleted on another device is not sent again', async () => {
  const { world, user, phone, wait } = await setUp();
  const id = phone.play(FINISH);
  await wait();
  await (
    await world.as(user)
  )(api.deleteCasualMatch, { params: { id } });
  await phone.launch();
  await wait();
  expect(phone.hasOnDisk(id)).toBe(false);
  await expect(world.serverCopy(user, id)).rejects.toMatchObject({ code: 'not_found' });
});
