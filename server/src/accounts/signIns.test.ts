import { api } from '@club-scoreboard/core';
import { jwtDecode } from 'jwt-decode';
import { expect, test } from 'vitest';

import { connectSocket, TestClient, testServer, TestUser } from '../testing';
import { eventually } from '../testing/process';
import { openSignIn, TOKEN_LIFE_MS } from './signIns';

const SIGNED_OUT = { status: 401, code: 'unauthorized' };

test('a token ends at the expiry that it shows, and a renewed one goes on', async () => {
  const server = await testServer();
  const asha = await server.signIn('Asha');
  server.clock.advance(TOKEN_LIFE_MS / 2);
  const renewed = new TestUser(server.url, await asha.call(api.renewToken));
  server.clock.advance(jwtDecode(asha.token).exp * 1000 - server.clock.now() - 1);
  expect(await asha.call(api.getMe)).toEqual(asha.user);
  server.clock.advance(TOKEN_LIFE_MS / 4);
  await server.runJobs();
  await expect(asha.call(api.renewToken)).rejects.toMatchObject(SIGNED_OUT);
  expect(await renewed.call(api.getMe)).toEqual(asha.user);
});

test("signing out revokes that sign-in's tokens and sockets, and no other", async () => {
  const server = await testServer();
  const asha = await server.signIn('Asha');
  const tablet = new TestUser(server.url, await openSignIn(server.context, asha.user));
  const renewed = new TestUser(server.url, await asha.call(api.renewToken));
  const [feed, tabletFeed] = [await asha.connect(), await tablet.connect()];
  await renewed.call(api.signOut);
  for (const client of [asha, renewed]) {
    await expect(client.call(api.getMe)).rejects.toMatchObject(SIGNED_OUT);
  }
  await eventually(() => expect(feed.socket.connected).toBe(false));
  await expect(asha.connect()).rejects.toMatchObject({ data: { code: 'unauthorized' } });
  await tablet.call(api.renameMe, { body: { displayName: 'Asha R' } });
  expect(await tabletFeed.heard('account:changed')).toHaveLength(1);
});

test('a socket is dropped once its sign-in has expired', async () => {
  const server = await testServer();
  const { socket } = await (await server.signIn('Asha')).connect();
  server.clock.advance(TOKEN_LIFE_MS);
  await server.runJobs();
  await eventually(() => expect(socket.connected).toBe(false));
});

test("another server's token, an unsigned one and none at all are refused", async () => {
  const [server, other] = [await testServer(), await testServer()];
  const [, claims] = (await server.signIn('Asha')).token.split('.');
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${claims}.`;
  for (const token of [(await other.signIn('Ben')).token, unsigned, 'x', '']) {
    await expect(new TestClient(server.url, token).call(api.getMe)).rejects.toMatchObject(
      SIGNED_OUT,
    );
    await expect(connectSocket(server.url, token)).rejects.toThrow('Sign in');
  }
});
