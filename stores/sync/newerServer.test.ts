import { API_VERSION } from '@club-scoreboard/core';
import { expect, test } from 'vitest';

import { setUp } from './testing/setUp';

const isOutdated = (phone) => phone.device.connection.store.getState().outdated;

function upgradeServer(world, rewrite = (body: string) => body) {
  const deliver = world.deliver.bind(world);
  world.deliver = async (request) => {
    const reply = await deliver(request);
    return { ...reply, body: rewrite(reply.body), apiVersion: String(API_VERSION + 1) };
  };
}

test('an app older than its server knows it, and goes on scoring', async () => {
  const { world, phone, wait, onServer } = await setUp();
  const id = phone.play('A');
  await wait();
  expect(isOutdated(phone)).toBe(false);
  upgradeServer(world);
  phone.tap(id, 'B');
  await wait();
  expect([isOutdated(phone), await onServer(id)]).toEqual([true, 'AB']);
});

test.each([
  ['setup', '"sport":', '"expedite":true,"sport":'],
  ['event', '"side":', '"worth":2,"side":'],
])('a match with an unknown %s field is not replayed', async (_, from, to) => {
  const { world, phone, signedInPhone, wait } = await setUp();
  const id = phone.play('A');
  const watcher = await signedInPhone();
  await wait();
  upgradeServer(world, (body) => body.replace(from, to));
  watcher.device.open(id, { board: true });
  await wait();
  expect(watcher.match(id)).toBeUndefined();
  expect(watcher.device.matches.getState().failures.get(id).message).toMatch(/^Update the app/);
  expect(watcher.device.connection.store.getState().online).toBe(true);

  await world.time.until(phone.device.refresh(id));
  phone.tap(id, 'B');
  await wait();
  expect(phone.match(id)).toMatchObject({ sync: 'synced', games: [{ scoreA: 1, scoreB: 1 }] });
});

test('scores are kept when even their acknowledgement cannot be read', async () => {
  const { world, phone, wait } = await setUp();
  upgradeServer(world, () => '{}');
  const id = phone.play('AB');
  await wait();
  (await phone.launch()).tap(id, 'B');
  expect(phone.match(id)).toMatchObject({ sync: 'updateNeeded', games: [{ scoreB: 2 }] });
});
