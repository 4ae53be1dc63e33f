import { api, LIMITS, type Tonight } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { addMember, createTestClub, testServer } from '../testing';
import { localDate, type Night, openNight } from '../testing/night';

const names = ({ people }: Tonight) => people.map((person) => person.name);

function addGuest({ owner, params }: Night, name: string, checkInId: string = randomUUID()) {
  return owner.call(api.checkInGuest, { params, body: { localDate, checkInId, name } });
}

function checkInPlayers({ owner, params }: Night, ...playerIds: string[]) {
  return owner.call(api.checkIn, { params, body: { localDate, playerIds } });
}

test.each([
  [-2, false],
  [-1, true],
  [1, true],
  [2, false],
])("a date %i days from the server's opens a night: %s", async (days, opens) => {
  const server = await testServer();
  const { owner, params } = await createTestClub(server, []);
  const date = new Date(server.clock.now() + days * 86_400_000).toISOString().slice(0, 10);
  const opening = owner.call(api.checkIn, { params, body: { localDate: date } });
  if (opens) expect((await opening).session?.date).toBe(date);
  else await expect(opening).rejects.toThrow("Correct the device's clock");
});

test('regulars and members are checked in by their player ids, once', async () => {
  const night = await openNight();
  const { owner, params } = night;
  const playerId = randomUUID();
  await owner.call(api.savePlayer, { params: { ...params, playerId }, body: { name: 'Rita' } });
  night.server.clock.advance(1);
  await checkInPlayers(night, playerId);
  const { people } = await checkInPlayers(night, playerId, playerId, owner.id);
  expect(people.slice(6)).toMatchObject([
    { playerId: owner.id, userId: owner.id, guest: false },
    { playerId, userId: null, name: 'Rita', guest: false },
  ]);
});

test('a guest comes to a second night only once they are kept as a regular', async () => {
  const night = await openNight();
  const playerId = randomUUID();
  expect((await addGuest(night, 'Sam', playerId)).people.at(-1)).toMatchObject({
    playerId,
    guest: true,
  });
  await night.close();
  await expect(checkInPlayers(night, playerId)).rejects.toThrow('Keep them as a regular');
  const params = { ...night.params, playerId };
  await night.owner.call(api.savePlayer, { params, body: { name: 'Sam' } });
  expect((await checkInPlayers(night, playerId)).people).toMatchObject([
    { playerId, guest: false },
  ]);
});

test("the first check-in opens the night on the opener's date, and later ones join it", async () => {
  const server = await testServer();
  const { owner, members, params } = await createTestClub(server, ['Asha']);
  expect((await owner.call(api.getTonight, { params })).session).toBeNull();

  const { session } = await members[0].call(api.checkIn, { params, body: { localDate } });
  server.clock.advance(6 * 3_600_000);
  const later = await owner.call(api.checkIn, { params, body: { localDate: '2001-01-01' } });
  expect(later.session).toEqual({ ...session, date: localDate });
  expect(names(later)).toEqual(['Asha', 'Olive']);
});

test('checking out leaves both queues, and coming back reuses the check-in', async () => {
  const night = await openNight();
  const [asha] = night.members;
  await night.queue(['Asha']);
  await night.queue(['Asha', 'Ben'], { sport: 'carrom' });
  const left = await night.checkOut('Asha', asha);
  expect(left.people[0]?.checkedOutAt).toBe(night.server.clock.now());
  expect(await night.hall()).toMatchObject({ tt: [], carrom: ['Ben'] });
  await expect(night.seat(0, ['Asha', 'Ben'])).rejects.toThrow('Asha has checked out');

  const back = await asha.call(api.checkIn, { params: night.params, body: { localDate } });
  expect(back.people).toHaveLength(6);
  expect(back.people[0]).toMatchObject({ checkInId: night.checkInOf('Asha'), checkedOutAt: null });
});

test('someone seated cannot check out, and is told what to do first', async () => {
  const night = await openNight();
  await night.seat(0, ['Asha', 'Ben']);
  await expect(night.checkOut('Asha')).rejects.toMatchObject({
    code: 'player_busy',
    message: 'Asha is in a match. Finish or abandon it first.',
  });
});

test('naming a stranger checks in nobody and opens no night', async () => {
  const server = await testServer();
  const { owner, params } = await createTestClub(server, []);
  const userIds = [owner.id, (await server.signIn('Stranger')).id];
  await expect(
    owner.call(api.checkIn, { params, body: { localDate, userIds } }),
  ).rejects.toMatchObject({ code: 'not_found' });
  expect((await owner.call(api.getTonight, { params })).session).toBeNull();
});

test('a guest is added once however often it is sent, can return, and goes with the night', async () => {
  const night = await openNight();
  const checkInId = randomUUID();
  await addGuest(night, '  Sam ', checkInId);
  await night.owner.call(api.checkOut, { params: { ...night.params, checkInId } });
  const { people } = await addGuest(night, 'Sam', checkInId);
  expect(people.filter((person) => person.userId === null)).toMatchObject([
    { checkInId, name: 'Sam', checkedOutAt: null },
  ]);

  await night.close();
  await expect(addGuest(night, 'Sam', checkInId)).rejects.toMatchObject({ code: 'not_found' });
  expect(names(await addGuest(night, 'Sam'))).toEqual(['Sam']);
});

test('two people of one name can be told apart, in the panel and in a match', async () => {
  const night = await openNight();
  const { server, owner, club, params } = night;
  const guestId = randomUUID();
  await addGuest(night, 'asha', guestId);
  const third = await addMember(owner, club, await server.signIn('Asha'));
  const tonight = await third.call(api.checkIn, { params, body: { localDate } });
  expect(names(tonight)).toEqual(expect.arrayContaining(['Asha', 'asha (2)', 'Asha (3)']));

  const players = [
    { seat: 'A1' as const, checkInId: night.checkInOf('Asha') },
    { seat: 'B1' as const, checkInId: guestId },
  ];
  const match = await night.seat(0, ['Asha', 'Ben'], { players });
  expect(match.players.map((player) => player.name)).toEqual(['Asha', 'asha (2)']);
});

test('a night has a stated limit, which does not shut out someone coming back', async () => {
  const night = await openNight();
  const half = (LIMITS.checkInsPerNight - 6) / 2;
  for (const name of ['Ann', 'Bo']) {
    const players = Array.from({ length: half }, (_, index) => ({
      playerId: randomUUID(),
      name: `${name} ${index}`,
    }));
    await night.owner.call(api.addRegulars, { params: night.params, body: { players } });
    await checkInPlayers(night, ...players.map(({ playerId }) => playerId));
  }
  await expect(addGuest(night, 'Sam')).rejects.toMatchObject({ code: 'limit_reached' });
  await night.checkOut('Asha');
  const back = await night.members[0].call(api.checkIn, {
    params: night.params,
    body: { localDate },
  });
  expect(back.people.filter((person) => person.checkedOutAt !== null)).toEqual([]);
});
