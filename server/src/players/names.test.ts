import { api } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { createTestClub, testServer } from '../testing';
import { localDate, openNight, WIN_FOR_A } from '../testing/night';

const names = (people) => people.map(({ name }) => name).sort();

it('gives a second Sam one number, whoever arrives first, and a guest another', async () => {
  const server = await testServer();
  const { owner, params, club, members } = await createTestClub(server, ['Sam', 'Sam']);
  const third = await server.signIn('Sam');
  await third.call(api.joinClub, { body: { code: club.inviteCode! } });
  const listed = await owner.call(api.listMembers, { params });
  expect(names(listed)).toEqual(['Olive', 'Sam', 'Sam (2)', 'Sam (3)']);

  const guest = { localDate, checkInId: randomUUID(), name: 'Sam' };
  await owner.call(api.checkInGuest, { params, body: guest });
  await members[1].call(api.checkIn, { params, body: { localDate } });
  const { people } = await members[0].call(api.checkIn, { params, body: { localDate } });
  const nameOf = (id) => people.find(({ userId }) => userId === id)?.name;
  expect([members[0].id, members[1].id, null].map(nameOf)).toEqual(['Sam', 'Sam (2)', 'Sam (4)']);
});

it('tells namesakes apart in the stats and as a scorer, until one takes another name', async () => {
  const night = await openNight();
  const { owner, params } = night;
  const [asha, ben] = night.members;
  await ben.call(api.renameMe, { body: { displayName: 'Asha' } });
  for (let round = 0; round < 3; round += 1) {
    const match = await night.seat(round, ['Asha', 'Ben', 'Chen', 'Dev'], { by: ben });
    expect(match.scorer?.name).toBe('Asha (2)');
    await night.score(match, WIN_FOR_A, ben);
  }
  const leaders = async () => (await owner.call(api.getClubStats, { params })).tt;
  expect(names((await leaders()).players)).toEqual(['Asha', 'Asha (2)', 'Chen', 'Dev']);
  expect(names((await leaders()).pairs[0]!.players)).toEqual(['Asha', 'Asha (2)']);
  expect(names((await asha.call(api.getMyStats)).tt.pairs[0]!.players)).toEqual([
    'Asha',
    'Asha (2)',
  ]);

  await ben.call(api.renameMe, { body: { displayName: 'Asha K' } });
  expect(names((await leaders()).players)).toEqual(['Asha', 'Asha K', 'Chen', 'Dev']);
});
