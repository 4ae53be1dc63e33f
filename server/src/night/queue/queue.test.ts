import { api } from '@club-scoreboard/core';
import { expect, test } from 'vitest';

import { openNight } from '../../testing/night';

test('a person waits once per sport, and a repeated request adds nothing', async () => {
  const night = await openNight();
  const id = await night.queue(['Asha', 'Ben']);
  await night.queue(['Asha', 'Ben'], { id });
  await night.queue(['Ben'], { sport: 'carrom' });
  await expect(night.queue(['Chen', 'Ben'])).rejects.toMatchObject({
    code: 'already_queued',
    message: 'Ben is already in this queue',
  });
  expect(await night.hall()).toMatchObject({ tt: ['Asha+Ben'], carrom: ['Ben'] });
});

test('either partner takes their team out, and a repeat is no error', async () => {
  const night = await openNight();
  const [asha, ben] = night.members;
  const entryId = await night.queue(['Asha', 'Ben'], { by: asha });
  const leave = () => ben.call(api.leaveQueue, { params: { ...night.params, entryId } });
  expect((await leave()).queue).toEqual([]);
  expect((await leave()).queue).toEqual([]);
});

test.each([
  [2, 0, ['Chen', 'Asha', 'Ben', 'Dev']],
  [0, 2, ['Ben', 'Chen', 'Asha', 'Dev']],
  [1, 1, ['Asha', 'Ben', 'Chen', 'Dev']],
  [0, 99, ['Ben', 'Chen', 'Dev', 'Asha']],
])(
  "moving team %i to place %i leaves the other sport's order alone",
  async (from, position, tt) => {
    const night = await openNight();
    const ids = [];
    for (const name of ['Asha', 'Ben', 'Chen', 'Dev'] as const) {
      ids.push(await night.queue([name]));
      await night.queue([name], { sport: 'carrom' });
    }
    const params = { ...night.params, entryId: ids[from]! };
    await night.owner.call(api.moveQueueEntry, { params, body: { position } });
    expect(await night.hall()).toMatchObject({ tt, carrom: ['Asha', 'Ben', 'Chen', 'Dev'] });
  },
);

test("being seated ends that sport's wait only, and a partner keeps the place", async () => {
  const night = await openNight();
  await night.queue(['Asha', 'Chen']);
  await night.queue(['Ben']);
  await night.queue(['Dev']);
  await night.queue(['Asha'], { sport: 'carrom' });
  await night.seat(0, ['Asha', 'Ben']);
  expect(await night.hall()).toMatchObject({ tt: ['Chen', 'Dev'], carrom: ['Asha'] });
});

test("another club's people and entry ids are refused", async () => {
  const night = await openNight();
  const other = await openNight(night.server);
  const id = await other.queue(['Asha']);
  await expect(night.queue(['Asha'], { id })).rejects.toMatchObject({ code: 'not_found' });
  const body = { id, sport: 'tt' as const, checkInIds: [other.checkInOf('Ben')] };
  await expect(
    night.owner.call(api.joinQueue, { params: night.params, body }),
  ).rejects.toMatchObject({ code: 'player_absent' });
  expect([(await night.hall()).tt, (await other.hall()).tt]).toEqual([[], ['Asha']]);
});
