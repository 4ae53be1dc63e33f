import { api } from '@club-scoreboard/core';
import { expect, test } from 'vitest';

import { SINGLES } from '../testing/evening';
import { localDate, type Night, openNight, WIN_FOR_A } from '../testing/night';

const reopen = ({ owner, params, sessionId }: Night) =>
  owner.call(api.reopenNight, { params: { ...params, sessionId } });

test('a night closed by mistake comes back with its people, queue and live matches', async () => {
  const night = await openNight();
  const live = await night.seat(0, ['Asha', 'Ben']);
  const freed = await night.seat(1, ['Chen', 'Dev']);
  await night.owner.call(api.freeStation, night.onMatch(freed));
  await night.queue(['Elif']);
  const before = await night.hall();
  night.server.clock.advance(1000);
  expect((await night.close()).reopenable?.id).toBe(night.sessionId);

  await reopen(night);
  expect(await reopen(night)).toMatchObject({ session: { id: night.sessionId }, reopenable: null });
  expect(await night.hall()).toEqual(before);
  expect((await night.read(freed)).status).toBe('abandoned');
  await night.score(live, WIN_FOR_A);
  expect((await night.hall()).stations).toBe('held free free free free');
});

test('a member removed meanwhile is not here, and their match is open to claim', async () => {
  const night = await openNight();
  const chen = night.members[2];
  const match = await night.seat(0, ['Asha', 'Ben'], { by: chen });
  await night.queue(['Chen']);
  await night.close();
  await night.owner.call(api.removeMember, { params: { ...night.params, userId: chen.id } });
  const { people, queue } = await reopen(night);
  expect(people.filter((person) => person.checkedOutAt)).toMatchObject([{ name: 'Chen' }]);
  expect(queue).toEqual([]);
  expect(await night.read(match)).toMatchObject({ status: 'live', scorer: null });
});

test('it is refused while another night is open, and after its 12 hours', async () => {
  const night = await openNight();
  await night.queue(['Elif']);
  await night.close();
  const next = await night.owner.call(api.checkIn, { params: night.params, body: { localDate } });
  expect(next.queue).toEqual([]);
  await expect(reopen(night)).rejects.toThrow('Another night is open');
  night.server.clock.advance(12 * 3_600_000);
  await expect(reopen(night)).rejects.toThrow('12 hours');
  expect((await night.tonight()).reopenable).toBeNull();
});

test("a new night's stations forget their last format where the club has a usual game", async () => {
  const night = await openNight();
  const { owner, params } = night;
  await owner.call(api.changeClub, { params, body: { usualGames: { tt: SINGLES } } });
  await night.seat(0, ['Asha', 'Ben']);
  await night.seat(3, ['Chen', 'Dev']);
  await night.close();
  const { stations } = await owner.call(api.checkIn, { params, body: { localDate } });
  expect(stations.flatMap(({ lastSetup }) => lastSetup?.sport ?? [])).toEqual(['carrom']);
});
