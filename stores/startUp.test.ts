import { api, localDateOf } from '@club-scoreboard/core';
import { QueryObserver } from '@tanstack/react-query';
import { randomFillSync } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createTestClub, startTestServer, testFolder } from '@/server/src/testing';
import { pointsForA, startCasualMatch } from '@/server/src/testing/evening';
import { eventually } from '@/server/src/testing/process';
import { soleTab } from '@/services/platform/tabLocks';

import format1Night from './sync/fixtures/format-1-night.json';
import { filesOf, SINGLES } from './sync/testing/Phone';

/** The whole app below the screens, freshly started, with its real socket and timers. */
async function launch(serverUrl, files = new Map(), upTo = 'finishStartUp', matchId?) {
  vi.resetModules();
  vi.doMock('expo-crypto', () => ({ getRandomValues: randomFillSync }));
  vi.doMock('@/services/platform/environment', () => ({
    DEFAULT_SERVER_URL: serverUrl,
    tabLocks: soleTab,
    onWake: () => {},
    onNetworkLost: () => {},
  }));
  vi.doMock('@react-native-async-storage/async-storage', () => ({
    default: {
      getItem: async (key) => files.get(key) ?? null,
      setItem: async (key, text) => void files.set(key, text),
      removeItem: async (key) => void files.delete(key),
      getAllKeys: async () => [...files.keys()],
    },
  }));
  const steps = await import('./startUp');
  await steps[upTo](matchId);
  const { device } = await import('./device');
  const { call } = await import('@/services/client/api');
  const live = await import('@/services/client/live');
  const { apiKey, queryClient } = await import('@/services/client/queries');
  onTestFinished(live.closeSocket);

  /** A read that is on screen. */
  function show(endpoint, request) {
    const queryKey = apiKey(endpoint, request);
    const observer = new QueryObserver(queryClient, {
      queryKey,
      queryFn: () => call(endpoint, request),
    });
    onTestFinished(observer.subscribe(() => {}));
    return () => observer.getCurrentResult().data;
  }
  const cached = (endpoint, request) => queryClient.getQueryData(apiKey(endpoint, request));
  return { ...steps, device, live, files, show, cached, queryClient, apiKey };
}

async function setUp() {
  const env = { DATA_DIR: testFolder() };
  let server = await startTestServer({ env });
  onTestFinished(() => server.close());
  const club = await createTestClub(server, ['Asha']);
  const app = await launch(server.url);
  await app.device.account.signIn(club.members[0]);
  const { port } = new URL(server.url);
  return {
    ...club,
    app,
    asha: club.members[0],
    url: server.url,
    stop: () => server.close(),
    start: async () => (server = await startTestServer({ env: { ...env, PORT: port } })),
  };
}

test('reads and watched matches stay live, also across a server restart', async () => {
  const { app, owner, asha, clubId, params, stop, start } = await setUp();
  const club = app.show(api.getClub, { params });
  app.live.watchClub(clubId);
  const id = await startCasualMatch(asha);
  app.device.open(id, { board: true });
  const rounds = [
    { name: 'Lakeside', seq: 1 },
    { name: 'Hillside', seq: 2 },
  ];
  for (const { name, seq } of rounds) {
    await eventually(() => expect(app.device.connection.store.getState().online).toBe(true));
    await owner.call(api.changeClub, { params, body: { name } });
    await asha.call(api.postEvents, { params: { id }, body: { events: pointsForA(seq) } });
    await eventually(() => expect(club().name).toBe(name));
    await eventually(() =>
      expect(app.device.matches.getState().matches.get(id).games[0].scoreA).toBe(seq),
    );
    await stop();
    await eventually(() => expect(app.device.connection.store.getState().online).toBe(false));
    await start();
  }
});

test('the list of nights follows check-ins', async () => {
  const { app, owner, asha, clubId, params } = await setUp();
  const joined = new Promise(app.live.onResync);
  app.live.watchClub(clubId);
  await joined;
  const nights = app.show(api.listNights, { params });
  await eventually(() => expect(nights().items).toEqual([]));
  for (const [before, member] of [owner, asha].entries()) {
    await member.call(api.checkIn, { params, body: { localDate: localDateOf(Date.now()) } });
    await eventually(() => expect(nights().items).toMatchObject([{ people: before + 1 }]));
  }
});

test('a token revoked elsewhere is noticed without a call', async () => {
  const { app, asha } = await setUp();
  await asha.call(api.signOut);
  await eventually(() => expect(app.device.account.store.getState().status).toBe('expired'));
});

test('what was opened reads offline after a restart, within a bound, until sign-out', async () => {
  const { app, params, url, stop } = await setUp();
  app.queryClient.setQueryData(app.apiKey(api.listMembers, { params }), 'x'.repeat(500_000));
  app.show(api.getClub, { params });
  const stored = () => [...app.files].filter(([key]) => key.startsWith('cache:')).join();
  await eventually(() => expect(stored()).toContain('Riverside'));
  expect(stored().length).toBeLessThan(400_000);
  await stop();

  const again = await launch(url, new Map(app.files));
  expect(again.cached(api.getClub, { params }).name).toBe('Riverside');
  await again.device.signOut();
  expect(again.cached(api.getClub, { params })).toBeUndefined();
  await eventually(() => expect([...again.files.values()].join()).not.toContain('Riverside'));
});

test("a new scorer's point shows, though it came while the take-over was being fetched", async () => {
  const { app, asha } = await setUp();
  const id = app.device.startCasualMatch(SINGLES);
  const shown = () => app.device.matches.getState().matches.get(id);
  app.device.open(id, { board: true });
  await eventually(() => expect(shown().sync).toBe('synced'));
  app.live.closeSocket();
  await app.device.resync();
  await asha.call(api.takeOverMatch, { params: { id }, body: { scorerTurn: 0 } });

  const { client } = await import('@/services/client/api');
  const { call } = client;
  vi.spyOn(client, 'call').mockImplementationOnce(async (...request) => {
    const answer = await call(...request);
    const body = { events: pointsForA(1), scorerTurn: 1 };
    await asha.call(api.postEvents, { params: { id }, body });
    app.device.hearScored({ matchId: id, ...(await asha.call(api.getMatch, { params: { id } })) });
    return answer;
  });
  app.device.hearChanged({ matchId: id });
  await eventually(() => expect(shown().games[0].scoreA).toBe(1));
});

test('a launch leaves stored matches until the first screen is up, and then sends them', async () => {
  const { app, asha, url, stop, start } = await setUp();
  await stop();
  const id = app.device.startCasualMatch(SINGLES);
  app.device.recordAction(id, { type: 'point', side: 'A' });
  await app.device.sendPending();
  const files = new Map(app.files);
  app.device.forgetMatch(id);
  await start();

  const reads = vi.spyOn(files, 'get');
  const again = await launch(url, files, 'startUp');
  expect(again.device.account.store.getState()).toMatchObject({ ready: true, status: 'signedIn' });
  expect(reads.mock.calls.join()).not.toContain(id);

  await again.finishStartUp();
  await eventually(() =>
    expect(again.device.matches.getState().matches.get(id).sync).toBe('synced'),
  );
  expect((await asha.call(api.getMatch, { params: { id } })).events).toHaveLength(1);
});

test('a launch to a scoreboard has its match before the first screen', async () => {
  const { app, url, stop } = await setUp();
  await stop();
  const id = app.device.startCasualMatch(SINGLES);
  app.device.recordAction(id, { type: 'point', side: 'A' });
  await app.device.sendPending();

  const again = await launch(url, new Map(app.files), 'startUp', id);
  expect(again.device.matches.getState().matches.get(id).games[0].scoreA).toBe(1);
});

test('the cached reads and preferences of format 1 open offline', async () => {
  const { url, stop } = await setUp();
  await stop();
  const app = await launch(url, filesOf(format1Night), 'startUp');
  const [, { value: reads }] = Object.entries(format1Night).find(([key]) => /^cache:/.test(key));
  expect(app.queryClient.getQueryCache().getAll()).toHaveLength(reads.length);

  const params = { clubId: app.cached(api.listMyClubs, {})[0].id };
  const { clubName, people, queue } = app.cached(api.getTonight, { params });
  expect([clubName, queue.length]).toEqual(['Riverside Club', 1]);
  const [ben, sam] = ['Ben', 'Sam (2)'].map((name) => people.find((one) => one.name === name));
  expect(ben).toMatchObject({ playerId: ben.userId, guest: false });
  expect(sam).toMatchObject({ playerId: sam.checkInId, guest: true });

  const { lastCasualForm } = await import('@/components/casual/casualForm');
  await eventually(() =>
    expect(lastCasualForm.get()).toMatchObject({ names: { B1: 'Esi' }, me: 'A1' }),
  );
  expect(app.device.matches.getState().storageProblem).toBeNull();
});
