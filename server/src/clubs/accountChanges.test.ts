import { api } from '@club-scoreboard/core';
import { expect, test } from 'vitest';

import { createTestClub, testServer } from '../testing';
import { playEvening, pointsForA, startCasualMatch } from '../testing/evening';

test('a new name is tidied, and reaches the members and the tonight panel', async () => {
  const { owner, members, params } = await playEvening(await testServer());
  await members[0].call(api.renameMe, { body: { displayName: '  आशा \n 🏓 ' } });
  const names = (people) => people.map(({ name }) => name);
  expect(names(await owner.call(api.listMembers, { params }))).toContain('आशा 🏓');
  expect(names((await owner.call(api.getTonight, { params })).people)).toContain('आशा 🏓');
});

test('a deleted account loses its name, address and casual games; club matches stay', async () => {
  const server = await testServer();
  const { owner, members, params, finishedId } = await playEvening(server);
  const [asha] = members;
  const casualId = await startCasualMatch(asha);
  await asha.call(api.postEvents, { params: { id: casualId }, body: { events: pointsForA(10) } });
  await asha.call(api.deleteMe);

  await expect(asha.call(api.getMe)).rejects.toMatchObject({ status: 401 });
  const match = await owner.call(api.getMatch, { params: { id: finishedId } });
  expect(match).toMatchObject({ status: 'finished', games: [{ scoreA: 10, scoreB: 0 }] });
  const seen = [match, await owner.call(api.getTonight, { params })];
  expect(JSON.stringify(seen)).not.toContain('Asha');
  expect(await owner.call(api.listMembers, { params })).toHaveLength(2);
  const { db } = server.context;
  expect(
    await db.selectFrom('users').selectAll().where('id', '=', asha.id).execute(),
  ).toMatchObject([{ email: null, phone: null, displayName: '' }]);
  expect(await db.selectFrom('matches').selectAll().where('id', '=', casualId).execute()).toEqual(
    [],
  );
});

test('the last owner of a club with members cannot delete the account', async () => {
  const { owner } = await createTestClub(await testServer(), ['Asha']);
  await expect(owner.call(api.deleteMe)).rejects.toThrow('Riverside needs an owner');
  expect(await owner.call(api.getMe)).toMatchObject({ displayName: 'Olive' });
});

test('an owner who is alone can, and nobody gets into the club afterwards', async () => {
  const server = await testServer();
  const { owner, club } = await createTestClub(server, []);
  const asha = await server.signIn('Asha');
  const join = () => asha.call(api.joinClub, { body: { code: club.inviteCode } });
  await join();
  await owner.call(api.deleteMe);
  expect(await asha.call(api.listMyClubs)).toEqual([]);
  await expect(join()).rejects.toThrow('Code not found');
});
