import { api, applyScored, mergeTonight, patchTonight, type Tonight } from '@club-scoreboard/core';
import type { KyselyPlugin } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { type Night, openNight, WIN_FOR_A } from '../testing/night';
import { readTonight } from './tonight';

test.each([
  { guests: 0, message: 'club:tonight' },
  { guests: 50, message: 'club:tonightChanged' },
] as const)('a watcher who applies each $message holds what a fetch would give', async (size) => {
  const night = await openNight();
  for (let guest = 0; guest < size.guests; guest++) {
    const body = { localDate: '2030-01-01', checkInId: randomUUID(), name: `Guest ${guest}` };
    await night.owner.call(api.checkInGuest, { params: { clubId: night.clubId }, body });
  }
  const watcher = await night.members[5].connect();
  await watcher.watch(night.clubId);
  let held = await night.tonight();
  watcher.socket.on(size.message, (pushed) => {
    held = mergeTonight(held, size.guests ? patchTonight(held, pushed) : pushed);
  });
  watcher.socket.on('match:scored', (message) => (held = applyScored(held, message)));
  const shown = (panel: Tonight) => ({
    ...panel,
    matches: panel.matches.map((match) => ({ ...match, games: [] })),
  });
  const check = async <Result>(change: Promise<Result>) => {
    const result = await change;
    await watcher.heard('club:tonight');
    expect(shown(held)).toEqual(shown(await night.tonight()));
    return result;
  };

  const entryId = await check(night.queue(['Chen']));
  const first = await check(night.seat(0, ['Asha', 'Ben']));
  await check(night.score(first, WIN_FOR_A.slice(0, 9)));
  await check(night.queue(['Dev']));
  await check(night.score(first, WIN_FOR_A.slice(9)));
  const next = { afterMatchId: first.id, queueEntryIds: [entryId] };
  const second = await check(night.seat(0, ['Asha', 'Chen'], next));
  await check(night.owner.call(api.cancelSeating, night.onMatch(second)));
  await check(night.score(first, [{ type: 'undo' }]));
  const takeOver = { params: { id: first.id }, body: { scorerTurn: 0 } };
  await check(night.owner.otherDevice().call(api.takeOverMatch, takeOver));
  await check(night.owner.call(api.freeStation, night.onMatch(first)));
  await check(night.checkOut('Chen'));
  await check(night.close());
});

test('a point sends no panel, and a refused change sends nothing', async () => {
  const night = await openNight();
  const match = await night.seat(0, ['Asha', 'Ben']);
  const watcher = await night.owner.connect();
  await watcher.watch(night.clubId);
  await night.score(match, WIN_FOR_A.slice(0, 1));
  await expect(night.seat(1, ['Asha', 'Chen'])).rejects.toMatchObject({ code: 'player_busy' });
  expect(await watcher.heard('match:scored')).toHaveLength(1);
  expect(await watcher.heard('club:tonight')).toEqual([]);
});

async function countQueries({ server: { context }, clubId }: Night) {
  let count = 0;
  const counter: KyselyPlugin = {
    transformQuery: ({ node }) => node,
    transformResult: async ({ result }) => ((count += 1), result),
  };
  await readTonight({ ...context, db: context.db.withPlugin(counter) }, clubId);
  return count;
}

test('a busier hall takes no more queries', async () => {
  const night = await openNight();
  await night.seat(0, ['Asha', 'Ben']);
  const quiet = await countQueries(night);
  await night.seat(1, ['Chen', 'Dev']);
  await night.seat(3, ['Elif', 'Farhan']);
  await night.queue(['Asha', 'Ben']);
  await night.queue(['Chen'], { sport: 'carrom' });
  expect(quiet).toBeGreaterThan(0);
  expect(await countQueries(night)).toBe(quiet);
});
