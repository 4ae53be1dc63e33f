import { api, shownName } from '@club-scoreboard/core';
import { expect, test } from 'vitest';

import { type Night, openNight, WIN_FOR_A } from '../testing/night';

test.each<[string, (night: Night) => Promise<unknown>]>([
  [
    'is removed',
    ({ owner, params, members }) =>
      owner.call(api.removeMember, { params: { ...params, userId: members[0].id } }),
  ],
  ['leaves', ({ members, params }) => members[0].call(api.leaveClub, { params })],
  ['deletes the account', ({ members }) => members[0].call(api.deleteMe)],
])('a scorer who %s is checked out, and their match is open to claim', async (_, depart) => {
  const night = await openNight();
  const [asha, ben] = night.members;
  const match = await night.seat(0, ['Asha', 'Ben'], { by: asha });
  await night.score(match, WIN_FOR_A.slice(0, 3), asha);
  await night.queue(['Asha', 'Chen'], { sport: 'carrom' });
  await depart(night);

  const { people, matches } = await night.tonight();
  expect(people.find(({ userId }) => userId === asha.id)?.checkedOutAt).not.toBeNull();
  expect((await night.hall()).carrom).toEqual(['Chen']);
  expect(matches).toMatchObject([{ status: 'live', scorer: null, score: { points: { A: 3 } } }]);

  const body = { scorerTurn: matches[0]!.scorerTurn };
  const claimed = await ben.call(api.takeOverMatch, { params: { id: match.id }, body });
  await night.score(claimed, WIN_FOR_A.slice(3), ben);
  expect((await night.read(match)).status).toBe('finished');
  expect((await night.hall()).busy).toEqual([]);
});

test('a new name reaches the panel, and stays distinct in past nights too', async () => {
  const night = await openNight();
  const [, ben] = night.members;
  const rename = (displayName: string) => ben.call(api.renameMe, { body: { displayName } });
  const match = await night.seat(0, ['Asha', 'Ben']);
  const watcher = await night.owner.connect();
  await watcher.watch(night.clubId);

  await rename('Asha');
  const pushed = (await watcher.heard('club:tonight')).at(-1);
  expect(pushed?.matches[0]?.players.map(({ name }) => name)).toEqual(['Asha', 'Asha (2)']);
  await night.close();
  await rename('Benjamin');
  expect((await night.read(match)).players.map(({ name }) => name)).toEqual(['Asha', 'Benjamin']);
});

test('two deleted accounts lose their names and stay two people', async () => {
  const night = await openNight();
  const match = await night.seat(0, ['Asha', 'Ben']);
  await night.members[0].call(api.deleteMe);
  await night.members[1].call(api.deleteMe);
  const blank = shownName('');
  expect((await night.read(match)).players.map(({ name }) => name)).toEqual([
    blank,
    `${blank} (2)`,
  ]);
  expect(JSON.stringify(await night.tonight())).not.toMatch(/Asha|Ben/);
});

test('a held station can be removed, and an Undo then goes on without it', async () => {
  const night = await openNight();
  const { owner, params, club } = night;
  const match = await night.seat(0, ['Asha', 'Ben']);
  await night.score(match, WIN_FOR_A);
  await owner.call(api.changeClub, { params, body: { stations: club.stations.slice(1) } });
  await night.score(match, [{ type: 'undo' }]);
  expect(await night.hall()).toMatchObject({
    stations: 'free free free free',
    busy: ['Asha', 'Ben'],
  });
  await expect(night.seat(0, ['Chen', 'Dev'])).rejects.toMatchObject({ code: 'not_found' });
});

test("a sport's queue goes with its last station", async () => {
  const night = await openNight();
  const keep = (count: number) =>
    night.owner.call(api.changeClub, {
      params: night.params,
      body: { stations: night.club.stations.slice(0, count) },
    });
  await night.queue(['Asha']);
  await night.queue(['Ben'], { sport: 'carrom' });
  await keep(4);
  expect(await night.hall()).toMatchObject({ tt: ['Asha'], carrom: ['Ben'] });
  await keep(3);
  expect(await night.hall()).toMatchObject({ tt: ['Asha'], carrom: [] });
  await expect(night.queue(['Ben'], { sport: 'carrom' })).rejects.toThrow('Carrom is not played');
});
