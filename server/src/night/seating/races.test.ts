import { api, winnerStaysLineUp } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { createTestClub, type Refused, testServer } from '../../testing';
import { localDate, openNight, WIN_FOR_A } from '../../testing/night';

/** What each request was told, with the winners first. */
async function outcomes(...requests: Promise<unknown>[]) {
  const told = await Promise.all(
    requests.map((request) =>
      request.then(
        () => '200',
        ({ status, message }: Refused) => `${status} ${message}`,
      ),
    ),
  );
  return told.sort();
}

// Requests overlap differently each time, and only PostgreSQL runs their transactions side by side.
describe('at the same instant', { repeats: 2 }, () => {
  test('two first check-ins open one night', async () => {
    const { members, owner, params } = await createTestClub(await testServer(), ['Asha', 'Asha']);
    const answers = await Promise.all(
      [...members, ...members].map((user) =>
        user.call(api.checkIn, { params, body: { localDate } }),
      ),
    );
    expect(new Set(answers.map(({ session }) => session?.id)).size).toBe(1);
    const { people } = await owner.call(api.getTonight, { params });
    expect(people.map(({ name }) => name)).toEqual(['Asha', 'Asha (2)']);
  });

  test('two seatings of one person seat them once', async () => {
    const night = await openNight();
    expect(await outcomes(night.seat(0, ['Asha', 'Ben']), night.seat(3, ['Chen', 'Asha']))).toEqual(
      ['200', '409 Asha is already in a match'],
    );
    expect((await night.tonight()).matches).toHaveLength(1);
  });

  test('two seatings on one station give it one match', async () => {
    const night = await openNight();
    expect(await outcomes(night.seat(0, ['Asha', 'Ben']), night.seat(0, ['Chen', 'Dev']))).toEqual([
      '200',
      '409 Table 1 is in use',
    ]);
    expect((await night.hall()).busy).toHaveLength(2);
  });

  test('two Winner Stays for one queue head seat it once', async () => {
    const night = await openNight();
    const matches = [await night.seat(0, ['Asha', 'Ben']), await night.seat(1, ['Chen', 'Dev'])];
    await night.queue(['Elif']);
    await night.queue(['Farhan']);
    for (const match of matches) await night.score(match, WIN_FOR_A);
    const seen = await night.tonight();
    const requests = matches.map((match, station) =>
      night.seat(station, ['Asha', 'Ben'], {
        ...winnerStaysLineUp(seen, match, 'A'),
        afterMatchId: match.id,
      }),
    );
    expect(await outcomes(...requests)).toEqual([
      '200',
      '409 That team is no longer waiting. Choose again.',
    ]);
    expect((await night.hall()).tt).toEqual(['Farhan']);
  });

  test('a seating and its retry get the same match, and a later one never alters it', async () => {
    const night = await openNight();
    const request = { id: randomUUID(), queueEntryIds: [await night.queue(['Ben'])] };
    const seat = () => night.seat(0, ['Asha', 'Ben'], request);
    const [first, retry] = await Promise.all([seat(), seat()]);
    expect(retry).toEqual(first);
    expect(await night.seat(1, ['Chen', 'Dev'], request)).toEqual(first);
    expect((await night.hall()).stations).toBe('playing free free free free');
  });

  test('a seating and a check-out do not both happen', async () => {
    const night = await openNight();
    const told = await outcomes(night.seat(0, ['Asha', 'Ben']), night.checkOut('Asha'));
    expect(told).toEqual([
      '200',
      expect.stringMatching(/^409 Asha (has checked out|is in a match)/),
    ]);
  });

  test('a first point and a cancel do not both happen', async () => {
    const night = await openNight();
    const match = await night.seat(0, ['Asha', 'Ben']);
    const cancel = night.owner.call(api.cancelSeating, night.onMatch(match));
    const told = await outcomes(night.score(match, WIN_FOR_A.slice(0, 1)), cancel);
    expect(told).toEqual([
      '200',
      expect.stringMatching(/^(404 (Match not found|This match was cancelled)|409 This match has)/),
    ]);
  });

  test('a finish and a close leave the match finished and its station free', async () => {
    const night = await openNight();
    const match = await night.seat(0, ['Asha', 'Ben']);
    await Promise.all([night.score(match, WIN_FOR_A), night.close()]);
    expect((await night.read(match)).status).toBe('finished');
    expect((await night.hall()).stations).toBe('free free free free free');
  });

  test('a seating and a close leave no live match', async () => {
    const night = await openNight();
    const [seated] = await Promise.allSettled([night.seat(0, ['Asha', 'Ben']), night.close()]);
    const end = seated.status === 'fulfilled' ? await night.read(seated.value) : seated.reason;
    expect(end.code ?? end.status).toMatch(/^(abandoned|session_closed)$/);
    expect((await night.hall()).stations).toBe('free free free free free');
  });
});
