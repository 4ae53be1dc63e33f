import { api } from '@club-scoreboard/core';
import { expect, test } from 'vitest';

import { createTestClub, testServer } from '../testing';

test('a token names its user', async () => {
  const server = await testServer();
  const asha = await server.signIn('Asha');
  expect(await asha.call(api.getMe)).toMatchObject({ displayName: 'Asha' });
  await createTestClub(server, ['Ben']);
  const s = await asha.connect();
  expect(await s.watch(asha.id)).toMatchObject({ code: 'forbidden' });
  expect((await fetch(`${server.url}/api/openapi.json`)).status).toBe(200);
});
