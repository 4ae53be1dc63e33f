import { api, type MatchAction, STATION_HOLD_MS } from '@club-scoreboard/core';
import { expect, test } from 'vitest';

import { openNight, WIN_FOR_A } from '../../testing/night';

const UNDO: MatchAction[] = [{ type: 'undo' }];
const ALL_FREE = { stations: 'free free free free free', busy: [] };
const IN_PLAY = { stations: 'playing free free free free', busy: ['Asha', 'Ben'] };

async function afterAFinish() {
  const night = await openNight();
  const match = await night.seat(0, ['Asha', 'Ben']);
  await night.score(match, WIN_FOR_A);
  return { night, match };
}

test('abandoning frees everything, and its Undo takes it back', async () => {
  const night = await openNight();
  const match = await night.seat(0, ['Asha', 'Ben']);
  await night.score(match, [{ type: 'abandon' }]);
  expect(await night.hall()).toMatchObject(ALL_FREE);
  await night.score(match, UNDO);
  expect(await night.hall()).toMatchObject(IN_PLAY);
});

test.each([0, STATION_HOLD_MS])(
  'Undo %i ms after a finish takes the station back',
  async (wait) => {
    const { night, match } = await afterAFinish();
    night.server.clock.advance(wait);
    await night.score(match, UNDO);
    expect(await night.hall()).toMatchObject(IN_PLAY);
  },
);

test('"Free board" ends the hold, and a late repeat does not touch the next match', async () => {
  const night = await openNight();
  const [asha] = night.members;
  const match = await night.seat(0, ['Asha', 'Ben'], { by: asha });
  await night.score(match, WIN_FOR_A, asha);
  await asha.call(api.freeStation, night.onMatch(match));
  expect(await night.hall()).toMatchObject(ALL_FREE);
  await night.seat(0, ['Asha', 'Ben']);
  await asha.call(api.freeStation, night.onMatch(match));
  expect(await night.hall()).toMatchObject(IN_PLAY);
});

test('a reopened match goes on without a taken station, and gets its players as they come free', async () => {
  const { night, match } = await afterAFinish();
  const next = await night.seat(0, ['Asha', 'Chen'], { afterMatchId: match.id });
  await night.score(match, UNDO);
  const seats = async () => (await night.tonight()).people.slice(0, 3).map((p) => p.matchId);
  expect(await seats()).toEqual([next.id, match.id, next.id]);
  expect((await night.tonight()).matches).toHaveLength(2);

  await night.score(next, WIN_FOR_A);
  expect(await seats()).toEqual([match.id, match.id, null]);
  await night.score(match, WIN_FOR_A.slice(9));
  expect(await seats()).toEqual([null, null, null]);
  expect((await night.tonight()).stations[0]?.matchId).toBe(next.id);
});

test('Undo works after a player has left, and seats them again if they return', async () => {
  const { night, match } = await afterAFinish();
  await night.checkOut('Ben');
  await night.score(match, UNDO);
  expect((await night.hall()).busy).toEqual(['Asha']);
  const body = { localDate: '2027-01-06' };
  await night.members[1].call(api.checkIn, { params: night.params, body });
  expect(await night.hall()).toMatchObject(IN_PLAY);
});

test("a freed match keeps its scorer, whose late finish lands without taking the next one's place", async () => {
  const night = await openNight();
  const [asha] = night.members;
  const match = await night.seat(0, ['Asha', 'Ben'], { by: asha });
  await night.owner.call(api.freeStation, night.onMatch(match));
  expect((await night.read(match)).status).toBe('abandoned');
  expect(await night.hall()).toMatchObject(ALL_FREE);

  await night.seat(0, ['Asha', 'Ben']);
  await night.score(match, WIN_FOR_A, asha);
  expect((await night.read(match)).status).toBe('finished');
  expect(await night.hall()).toMatchObject(IN_PLAY);
});

test('a result that staff enter for a live match frees its station and players', async () => {
  const night = await openNight();
  const match = await night.seat(0, ['Asha', 'Ben']);
  const body = { entries: [{ type: 'final' as const, scoreA: 10, scoreB: 4 }] };
  await night.owner.call(api.correctResult, { ...night.onMatch(match), body });
  expect(await night.hall()).toMatchObject(ALL_FREE);
});
