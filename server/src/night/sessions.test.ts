import { api, localDateOf } from '@club-scoreboard/core';
import { expect, test } from 'vitest';

import { testFolder, testServer } from '../testing';
import { localDate, type Night, openNight, WIN_FOR_A } from '../testing/night';

const TWELVE_HOURS = 12 * 3_600_000;

test('closing abandons live matches, empties the hall, and stops seating and queueing', async () => {
  const night = await openNight();
  const finished = await night.seat(1, ['Chen', 'Dev']);
  await night.score(finished, WIN_FOR_A);
  const live = await night.seat(0, ['Asha', 'Ben']);
  await night.score(live, WIN_FOR_A.slice(0, 4));
  await night.queue(['Elif']);

  expect(await night.close()).toMatchObject({ session: null, people: [], matches: [], queue: [] });
  expect((await night.hall()).stations).toBe('free free free free free');
  expect(await night.read(live)).toMatchObject({ status: 'abandoned', games: [{ scoreA: 4 }] });
  expect((await night.read(finished)).status).toBe('finished');
  await expect(night.seat(0, ['Asha', 'Ben'])).rejects.toMatchObject({ code: 'session_closed' });
  await expect(night.queue(['Elif'])).rejects.toMatchObject({ code: 'session_closed' });
});

test("a finish that arrives days later counts, and leaves that day's night alone", async () => {
  const night = await openNight();
  const { owner, params, server } = night;
  const match = await night.seat(0, ['Asha', 'Ben']);
  await night.close();
  server.clock.advance(3 * 86_400_000);
  const next = await owner.call(api.checkIn, {
    params,
    body: { localDate: localDateOf(server.clock.now()) },
  });

  await night.score(match, WIN_FOR_A);
  expect((await night.read(match)).status).toBe('finished');
  await night.score(match, [{ type: 'undo' }]);
  expect((await night.read(match)).status).toBe('abandoned');
  expect(await night.tonight()).toEqual(next);
});

test('a delayed repeat of a close leaves the next night open', async () => {
  const night = await openNight();
  await night.close();
  const next = await night.owner.call(api.checkIn, { params: night.params, body: { localDate } });
  expect((await night.close()).session).toEqual(next.session);
});

test("a person from an earlier night cannot be seated in tonight's", async () => {
  const night = await openNight();
  await night.close();
  await night.owner.call(api.checkIn, { params: night.params, body: { localDate } });
  await expect(night.seat(0, ['Asha', 'Ben'])).rejects.toMatchObject({ code: 'player_absent' });
});

test.each<[string, (night: Night) => Promise<unknown>]>([
  ['the periodic job', ({ server }) => server.runJobs()],
  ['a look at the panel', (night) => night.tonight()],
  ['a check-in', ({ owner, params }) => owner.call(api.checkIn, { params, body: { localDate } })],
])('after 12 hours %s closes the night, as of its closing time', async (_, trigger) => {
  const night = await openNight();
  const { clock } = night.server;
  const closesAt = clock.now() + TWELVE_HOURS;
  const match = await night.seat(0, ['Asha', 'Ben']);
  clock.advance(TWELVE_HOURS - 1);
  await trigger(night);
  expect((await night.tonight()).session).toMatchObject({ id: night.sessionId, closesAt });

  const watcher = await night.owner.connect();
  await watcher.watch(night.clubId);
  clock.advance(3_600_000);
  await trigger(night);
  expect(await night.read(match)).toMatchObject({ status: 'abandoned', endedAt: closesAt });
  expect((await watcher.heard('club:tonight'))[0]?.session).toBeNull();
});

test('a night that ran out while the server was down is closed when it starts', async () => {
  const env = { DATA_DIR: testFolder() };
  const night = await openNight(await testServer({ env }));
  const { clock } = night.server;
  const closedAt = clock.now() + TWELVE_HOURS;
  await night.server.close();
  clock.advance(2 * TWELVE_HOURS);
  const { context } = await testServer({ env, clock });
  expect(await context.db.selectFrom('sessions').select('closedAt').execute()).toEqual([
    { closedAt },
  ]);
});
