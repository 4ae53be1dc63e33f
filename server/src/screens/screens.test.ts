import { api, PAIRING_MINUTES } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { testServer, TestUser } from '../testing';
import { pointsForA } from '../testing/evening';
import { localDate, openNight, WIN_FOR_A } from '../testing/night';
import { eventually } from '../testing/process';
import { addScreen } from '../testing/screens';

const DAY_MS = 24 * 60 * 60_000;

async function setUp() {
  const server = await testServer();
  const night = await openNight(server);
  const screenId = randomUUID();
  const stationId = night.club.stations[0].id;
  return {
    ...night,
    server,
    stationId,
    onScreen: { params: { ...night.params, screenId } },
    add: (id = stationId) => addScreen(night.owner, night.clubId, id, screenId),
    list: () => night.owner.call(api.listScreens, { params: night.params }),
  };
}

test('adding a screen twice makes one, and both tokens work', async () => {
  const { add, list, params, clubId, stationId } = await setUp();
  const [first, second] = [await add(), await add()];
  expect(second.user).toEqual(first.user);
  expect(first.user.screen).toEqual({ clubId, stationId });
  expect(await list()).toMatchObject([{ name: 'Table 1 screen', stationId }]);
  expect(await first.send(api.getTonight, { params })).toMatchObject({ status: 200 });
});

test("a screen needs one of its own club's stations", async () => {
  const { add, list } = await setUp();
  await expect(add(randomUUID())).rejects.toMatchObject({ code: 'not_found' });
  expect(await list()).toEqual([]);
});

test('a screen is neither a member nor a player', async () => {
  const { add, owner, params } = await setUp();
  const read = () =>
    Promise.all([api.listMembers, api.listPlayers].map((route) => owner.call(route, { params })));
  const before = await read();
  await add();
  expect(await read()).toEqual(before);
});

test('a screen that renews its token outlasts the first one', async () => {
  const { add, server, params } = await setUp();
  const wall = await add(null);
  server.clock.advance(20 * DAY_MS);
  const renewed = new TestUser(server.url, await wall.call(api.renewToken));
  expect(renewed.user).toEqual(wall.user);
  server.clock.advance(20 * DAY_MS);
  expect(await wall.send(api.getTonight, { params })).toMatchObject({ status: 401 });
  expect(await renewed.send(api.getTonight, { params })).toMatchObject({ status: 200 });
});

test('a check-in at a screen opens the night', async () => {
  const { add, owner, params, sessionId, members } = await setUp();
  await owner.call(api.closeNight, { params: { ...params, sessionId } });
  const body = { localDate, playerIds: [members[0].id] };
  const { session, people } = await (await add()).call(api.checkIn, { params, body });
  expect(session.id).not.toBe(sessionId);
  expect(people).toMatchObject([{ name: 'Asha' }]);
});

test('a screen marks as gone the team that it calls', async () => {
  const { add, seat, score, queue, onMatch, checkInOf } = await setUp();
  const screen = await add();
  const match = await seat(0, ['Asha', 'Ben'], { by: screen });
  const entryId = await queue(['Chen']);
  await score(match, WIN_FOR_A, screen);
  const tonight = await screen.call(api.markGone, {
    ...onMatch(match),
    body: { checkInIds: [checkInOf('Chen')] },
  });
  expect(tonight.queue.map(({ id }) => id)).not.toContain(entryId);
});

test("staff take over a screen's match, and it cannot take it back", async () => {
  const { add, seat, owner } = await setUp();
  const screen = await add();
  const { id, scorer } = await seat(0, ['Asha', 'Ben'], { by: screen });
  expect(scorer.name).toBe('Table 1 screen');
  const params = { id };
  await owner.call(api.takeOverMatch, { params, body: { scorerTurn: 0 } });
  await expect(
    screen.call(api.postEvents, { params, body: { events: pointsForA(1) } }),
  ).rejects.toMatchObject({ code: 'scored_elsewhere' });
  await expect(
    screen.call(api.takeOverMatch, { params, body: { scorerTurn: 1 } }),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

test('removal ends the token and the socket at once, and for good', async () => {
  const { add, list, owner, onScreen, params } = await setUp();
  const screen = await add();
  const { socket } = await screen.connect();
  await owner.call(api.removeScreen, onScreen);
  await owner.call(api.removeScreen, onScreen);
  expect(await list()).toEqual([]);
  await eventually(() => expect(socket.connected).toBe(false));
  await add();
  expect(await screen.send(api.getTonight, { params })).toMatchObject({ status: 401 });
  expect(await screen.send(api.renewToken)).toMatchObject({ status: 401 });
});

test("a deleted club's screen is signed out, and never passes for an account", async () => {
  const { add, owner, params } = await setUp();
  const screen = await add();
  await owner.call(api.deleteClub, { params });
  for (const route of [api.getTonight, api.renewToken, api.listMyClubs]) {
    expect(await screen.send(route, { params })).toMatchObject({ status: 401 });
  }
});

test('a screen is shown no address, invitation code or announcement', async () => {
  const { add, seat, owner, club, params, queue } = await setUp();
  const screen = await add();
  const listener = await screen.connect();
  const seen = [];
  listener.socket.onAny((...message) => seen.push(message));
  await listener.watch(club.id);
  const body = {
    id: randomUUID(),
    body: `Join with ${club.inviteCode}, or ask me@example.org`,
    pinned: true,
  };
  await owner.call(api.postAnnouncement, { params, body });
  await owner.call(api.changeClub, { params, body: { name: 'Renamed' } });
  await queue(['Chen']);
  seen.push(
    await seat(0, ['Asha', 'Ben'], { by: screen }),
    await screen.call(api.listPlayers, { params }),
    await screen.call(api.getTonight, { params }),
    await screen.call(api.renewToken),
  );
  expect(await listener.heard('club:tonight')).not.toEqual([]);
  expect(JSON.stringify(seen)).not.toMatch(new RegExp(`@|${club.inviteCode}`));
});

describe('pairing', () => {
  async function showCode() {
    const club = await setUp();
    const { server, owner, params, stationId } = club;
    const { code, secret } = await server.anonymous.call(api.startPairing);
    return {
      ...club,
      code,
      collect: (proof = secret) =>
        server.anonymous.call(api.collectPairing, { body: { secret: proof } }),
      enter: (typed = code, screenId = club.onScreen.params.screenId) =>
        owner.call(api.pairScreen, {
          params: { ...params, screenId },
          body: { code: typed, stationId },
        }),
    };
  }

  test('gives the token to the holder of the secret alone', async () => {
    const { code, collect, enter, server, params, stationId } = await showCode();
    expect(await collect()).toEqual({ signedIn: null });
    expect(await enter(` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase())).toEqual({
      ok: true,
    });
    await expect(collect(code)).rejects.toMatchObject({ code: 'not_found' });
    const screen = new TestUser(server.url, (await collect()).signedIn);
    expect(screen.user.screen).toMatchObject({ stationId });
    expect(await screen.send(api.getTonight, { params })).toMatchObject({ status: 200 });
  });

  test('takes a code once, though a retry succeeds', async () => {
    const { code, enter, list } = await showCode();
    await enter();
    await enter();
    await expect(enter(code, randomUUID())).rejects.toMatchObject({ code: 'code_not_found' });
    expect(await list()).toHaveLength(1);
  });

  test('gives no token for a screen that was removed meanwhile', async () => {
    const { enter, collect, owner, onScreen } = await showCode();
    await enter();
    await owner.call(api.removeScreen, onScreen);
    await expect(collect()).rejects.toMatchObject({ code: 'not_found' });
  });

  test('lets a code expire', async () => {
    const { server, enter, collect } = await showCode();
    server.clock.advance(PAIRING_MINUTES * 60_000);
    await expect(enter()).rejects.toMatchObject({ code: 'code_not_found' });
    await expect(collect()).rejects.toMatchObject({ code: 'not_found' });
  });

  test('allows 20 tries', async () => {
    const { enter } = await showCode();
    for (let guess = 0; guess < 20; guess++) {
      await expect(enter('000000')).rejects.toMatchObject({ code: 'code_not_found' });
    }
    await expect(enter()).rejects.toMatchObject({ code: 'rate_limited' });
  });
});
