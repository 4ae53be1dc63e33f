import { expect, test } from 'vitest';

import { ensureUser } from './accounts/users';
import { write } from './context';
import { testServer } from './testing';

test('a failed write changes nothing and tells nobody', async () => {
  const { context } = await testServer();
  const told = [];
  const add = (email, after) =>
    write(context, async (tx) => {
      await ensureUser(tx, { email });
      tx.afterCommit(() => told.push(email));
      await after?.();
    });
  await expect(add('a@example.org', () => Promise.reject(new Error('No')))).rejects.toThrow('No');
  await add('b@example.org', () => expect(told).toEqual([]));
  expect(told).toEqual(['b@example.org']);
  expect(await context.db.selectFrom('users').select('email').execute()).toEqual([
    { email: told[0] },
  ]);
});

test.runIf(process.env.TEST_DATABASE_URL)('two writes that deadlock both land', async () => {
  const server = await testServer();
  const ids = [(await server.signIn('')).id, (await server.signIn('')).id];
  let holders = 0;
  const cross = ([first, second]) =>
    write(server.context, async ({ db }) => {
      const touch = (id) =>
        db.updateTable('users').set({ displayName: 'x' }).where('id', '=', id).execute();
      await touch(first);
      holders++;
      while (holders < 2) await new Promise(setImmediate);
      await touch(second);
    });
  await Promise.all([cross(ids), cross(ids.toReversed())]);
  expect(holders).toBeGreaterThan(2);
});
