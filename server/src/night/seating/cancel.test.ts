import { api, type Match } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { type Night, openNight, WIN_FOR_A } from '../../testing/night';

const cancel = (night: Night, match: Match) =>
  night.owner.call(api.cancelSeating, night.onMatch(match));

async function afterWinnerStays() {
  const night = await openNight();
  const first = await night.seat(0, ['Asha', 'Ben']);
  const queueEntryIds = [await night.queue(['Chen'])];
  await night.queue(['Dev']);
  await night.score(first, WIN_FOR_A);
  const before = await night.tonight();
  const second = await night.seat(0, ['Asha', 'Chen'], { afterMatchId: first.id, queueEntryIds });
  return { night, first, second, before };
}

test('cancelling puts the hall back as it was, and a repeat gives the same answer', async () => {
  const { night, first, second, before } = await afterWinnerStays();
  expect(await cancel(night, second)).toEqual({ previousMatchId: first.id });
  expect(await cancel(night, second)).toEqual({ previousMatchId: first.id });
  expect({ ...(await night.tonight()), version: before.version }).toEqual(before);
  await expect(night.read(second)).rejects.toMatchObject({ code: 'not_found' });
});

test('a cancelled match is told apart from one that the server never had', async () => {
  const { night, second } = await afterWinnerStays();
  await cancel(night, second);
  const removed = (match) =>
    night.score(match, WIN_FOR_A).catch(({ body }) => [body.code, body.removed]);
  expect(await removed(second)).toEqual(['not_found', true]);
  expect(await removed({ id: randomUUID() })).toEqual(['not_found', undefined]);
});

test('a delayed repeat of the seating does not bring it back', async () => {
  const { night, second } = await afterWinnerStays();
  await cancel(night, second);
  await expect(night.seat(0, ['Asha', 'Chen'], { id: second.id })).rejects.toThrow(
    'This seating was cancelled',
  );
  expect(await night.hall()).toMatchObject({ busy: [], tt: ['Chen', 'Dev'] });
});

test('a match reopened by Undo gets its station and its winner back', async () => {
  const { night, first, second } = await afterWinnerStays();
  await night.score(first, [{ type: 'undo' }]);
  await cancel(night, second);
  expect((await night.tonight()).stations[0]).toMatchObject({ matchId: first.id, heldUntil: null });
  expect((await night.hall()).busy).toEqual(['Asha', 'Ben']);
});

test('places come back ahead of later arrivals, with a pair whole and nobody twice', async () => {
  const night = await openNight();
  await night.queue(['Asha', 'Chen']);
  await night.queue(['Ben']);
  const match = await night.seat(0, ['Asha', 'Ben']);
  await night.queue(['Dev']);
  await night.queue(['Ben', 'Elif']);
  expect(await cancel(night, match)).toEqual({ previousMatchId: null });
  expect((await night.hall()).tt).toEqual(['Asha+Chen', 'Ben', 'Dev', 'Elif']);
});

test('a point stops it until it is undone, and a serve correction does not', async () => {
  const night = await openNight();
  const match = await night.seat(0, ['Asha', 'Ben']);
  await night.score(match, [
    { type: 'serve', server: 'B1' },
    { type: 'point', side: 'A' },
  ]);
  await expect(cancel(night, match)).rejects.toMatchObject({ code: 'match_started' });
  await night.score(match, [{ type: 'undo' }]);
  await cancel(night, match);
  expect((await night.hall()).busy).toEqual([]);
});

test("cancelled from another device, a match still takes its scorer's offline points", async () => {
  const night = await openNight();
  const [asha] = night.members;
  await night.queue(['Ben']);
  const match = await night.seat(0, ['Asha', 'Ben'], { by: asha });
  await cancel(night, match);
  await cancel(night, match);
  const freed = { stations: 'free free free free free', busy: [], tt: ['Ben'] };
  expect(await night.hall()).toMatchObject(freed);
  expect((await night.read(match)).status).toBe('abandoned');

  await night.score(match, WIN_FOR_A, asha);
  expect((await night.read(match)).status).toBe('finished');
  expect(await night.hall()).toMatchObject(freed);
});
