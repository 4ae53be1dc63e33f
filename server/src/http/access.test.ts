import { api, type Endpoint } from '@club-scoreboard/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { connectSocket, type RawRequest, startTestServer, type TestServer } from '../testing';
import { WIN_FOR_A } from '../testing/night';
import {
  ACCOUNTS,
  ANYONE,
  MEMBERS,
  type Permission,
  PERMISSIONS,
  type RouteName,
} from '../testing/permissions';
import { SCREEN_REQUESTS, type ScreenKind } from '../testing/permissions/ofScreens';
import {
  type Cast,
  castRoles,
  castScreens,
  type RoleName,
  type ScreenCast,
} from '../testing/roles';

const REFUSALS = /^(403 forbidden|403 not_checked_in|404 not_found|409 scored_elsewhere)$/;
const FORBIDDEN = { status: 403, body: { code: 'forbidden' } };

let server: TestServer;
/** Only read, and refused: a request that may change something gets a club of its own. */
let shared: Cast;
let sharedScreens: ScreenCast;
const importId = crypto.randomUUID();

beforeAll(async () => {
  // The demo's fixed code lets a row sign in.
  server = await startTestServer({ mode: 'demo' });
  shared = await castRoles(server);
  sharedScreens = await castScreens(server);
  const sheet = PERMISSIONS.saveImport[0][1](shared);
  await shared.owner.call(api.saveImport, { ...sheet, params: { ...shared.params, importId } });
});
afterAll(() => server.close());

const rows = Object.entries(PERMISSIONS).flatMap(([name, permissions]) =>
  (permissions as Permission[]).map(([may, request, what]) => ({
    name: name as RouteName,
    title: what ? `${name} (${what})` : name,
    route: api[name as RouteName] as Endpoint,
    may,
    request: request as (cast: Cast) => RawRequest,
  })),
);

async function answer(cast: Cast, role: RoleName, route: Endpoint, request: RawRequest) {
  const { status, body } = await cast.roles[role].send(route, request);
  return status === 200 ? '200' : `${status} ${(body as { code: string }).code}`;
}

test('every route has a row', () => {
  const listed = Object.entries(PERMISSIONS).filter(([, permissions]) => permissions.length > 0);
  expect(listed.map(([name]) => name).sort()).toEqual(Object.keys(api).sort());
});

test.each(rows)('$title is for $may', async ({ route, may, request }) => {
  const before = await shared.tonight();
  for (const role of ANYONE.filter((name) => !may.includes(name))) {
    const told = await answer(shared, role, route, request(shared));
    expect(told, role).toMatch(role === 'nobody' ? /^401 unauthorized$/ : REFUSALS);
  }
  expect(await shared.tonight()).toEqual(before);

  // What an account does to itself does not get in the way of the next one.
  const isPersonal = ACCOUNTS.every((role) => may.includes(role));
  let cast = shared;
  for (const role of may) {
    if (route.method !== 'GET' && (cast === shared || !isPersonal)) cast = await castRoles(server);
    expect(await answer(cast, role, route, request(cast)), role).toBe('200');
  }
});

const namingIds = rows.filter(({ route }) => /:clubId\/.*:/.test(route.path));

test.each(namingIds)("$title cannot be reached through one's own club", async (row) => {
  const request = row.request(shared);
  const theirs = { matchId: shared.live.id, sessionId: shared.sessionId, importId };
  const params = { ...(request.params as object), ...theirs, clubId: shared.otherClubId };
  expect(await answer(shared, 'outsider', row.route, { ...request, params })).toBe('404 not_found');
});

describe.each<ScreenKind>(['station', 'wall'])('a %s screen', (kind) => {
  test('is refused every route that has no row for screens', async () => {
    const cast = sharedScreens;
    const closed = rows.filter(
      ({ name, route }) => route.access !== 'public' && !SCREEN_REQUESTS[name],
    );
    for (const { title, route, request } of closed) {
      expect(await cast.screens[kind].send(route, request(cast)), title).toMatchObject(FORBIDDEN);
    }
  });

  const requests = Object.entries(SCREEN_REQUESTS).flatMap(([name, list]) =>
    list.map(([may, request, what = '']) => ({ name, what, request, allowed: may.includes(kind) })),
  );

  test.each(requests)('$name $what: $allowed', async ({ name, request, allowed }) => {
    const cast = allowed ? await castScreens(server) : sharedScreens;
    const told = await cast.screens[kind].send(api[name], request(cast));
    expect(told).toMatchObject(allowed ? { status: 200 } : FORBIDDEN);
  });
});

test('the live feed needs an account', async () => {
  await expect(connectSocket(server.url, '')).rejects.toMatchObject({
    data: { code: 'unauthorized' },
  });
});

test("a club's room is for its members, and an account's for itself", async () => {
  const cast = await castRoles(server);
  const listeners = [];
  for (const role of ACCOUNTS) {
    const listener = await connectSocket(server.url, cast.roles[role].token);
    const heard = new Set<string>();
    listener.socket.onAny((name, { clubId } = {}) => heard.add(clubId ? name : `own ${name}`));
    expect(await listener.watch(cast.clubId), role).toMatchObject(
      MEMBERS.includes(role) ? { ok: true } : { code: 'forbidden' },
    );
    listeners.push({ role, listener, heard });
  }

  const { player, owner } = cast.roles;
  await cast.score(cast.live, WIN_FOR_A, player);
  await cast.score({ ...cast.live, id: cast.casualId }, WIN_FOR_A, player);
  await cast.seat(2, ['Asha', 'Ben']);
  await player.call(api.renameMe, { body: { displayName: 'Asha K' } });
  const post = { id: crypto.randomUUID(), body: 'Lights out at ten', pinned: false };
  await owner.call(api.postAnnouncement, { params: cast.params, body: post });

  const ofTheClub = [
    'club:announced',
    'club:changed',
    'club:tonight',
    'match:changed',
    'match:scored',
  ];
  for (const { role, listener, heard } of listeners) {
    await listener.heard('club:tonight');
    listener.socket.close();
    expect([...heard].sort(), role).toEqual([
      ...(MEMBERS.includes(role) ? ofTheClub : []),
      ...(role === 'player' ? ['own account:changed', 'own match:scored'] : []),
    ]);
  }
});
