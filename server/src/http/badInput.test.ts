import { api, errorBodySchema, LIVE_PATH, watchSchema } from '@club-scoreboard/core';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { expect, test } from 'vitest';

import { testServer } from '../testing';
import { playEvening, pointsForA, SINGLES } from '../testing/evening';
import { junk, nearly, spoiled } from '../testing/junk';
import { eventually } from '../testing/process';

const RUNS = { seed: 7, numRuns: Number(process.env.BAD_INPUT_RUNS ?? 120), endOnFailure: true };

async function setUp() {
  const server = await testServer();
  const evening = await playEvening(server);
  const { owner, params, members, finishedId, liveId } = evening;
  const tonight = await owner.call(api.getTonight, { params });
  const people = tonight.people.map(({ checkInId }) => checkInId);
  const matches = [liveId, finishedId];
  const ids = {
    clubId: [params.clubId],
    id: matches,
    matchId: matches,
    userId: [owner, ...members].map(({ id }) => id),
    checkInId: people,
    sessionId: [tonight.session.id],
    stationId: tonight.stations.map(({ id }) => id),
    entryId: tonight.queue.map(({ id }) => id),
    announcementId: (await owner.call(api.listAnnouncements, { params })).map(({ id }) => id),
  };
  const seats = ['A1', 'B1'];
  // Bodies whose parts must agree with each other, which chance alone seldom manages.
  const validBodies = {
    postEvents: { events: pointsForA(2, 4), scorerTurn: 0 },
    createCasualMatch: {
      setup: SINGLES,
      startedAt: 1,
      players: seats.map((seat) => ({ seat, name: seat })),
    },
    seatPlayers: {
      setup: SINGLES,
      stationId: ids.stationId[2],
      players: seats.map((seat, index) => ({ seat, checkInId: people[index] })),
    },
  };
  return { server, ...evening, ids, validBodies };
}

function anyParams({ path }, ids) {
  const text = junk.map((value) => (JSON.stringify(value) ?? 'x').slice(0, 300));
  const fields = [...path.matchAll(/:(\w+)/g)].map(([, name]) => [
    name,
    fc.oneof(
      { weight: 8, arbitrary: fc.constantFrom(...(ids[name] ?? ids.userId)) },
      { weight: name === 'clubId' ? 1 : 4, arbitrary: fc.uuid() },
      text,
    ),
  ]);
  return fc.record(Object.fromEntries(fields));
}

const asQuery = (value) =>
  Object.fromEntries(
    Object.entries(value ?? {})
      .slice(0, 20)
      .map(([key, part]) => [
        key,
        typeof part === 'string' ? part.slice(0, 300) : JSON.stringify(part),
      ]),
  );

test.each(Object.entries(api))(
  '%s answers or refuses whatever it is sent',
  async (name, endpoint) => {
    const { owner, ids, validBodies, server } = await setUp();
    const allIds = Object.values(ids).flat();
    const bodies = [endpoint.body ? nearly(endpoint.body, allIds) : junk];
    if (validBodies[name]) bodies.push(spoiled(validBodies[name]));
    const anyRequest = fc.record({
      params: anyParams(endpoint, ids),
      query: (endpoint.query ? nearly(endpoint.query, allIds) : junk).map(asQuery),
      body: endpoint.method === 'GET' ? fc.constant(undefined) : fc.oneof(...bodies),
    });
    const property = fc.asyncProperty(anyRequest, async (request) => {
      // Or the limit on tries would soon refuse everything unread.
      await server.context.db.deleteFrom('allowances').execute();
      const { status, body } = await owner.send(endpoint, request);
      expect(status).toBeLessThan(500);
      (status === 200 ? endpoint.response : errorBodySchema).parse(body);
    });
    await fc.assert(property, RUNS);
    expect(server.logged).toEqual([]);
  },
);

test('a socket answers or refuses whatever it is sent', async () => {
  const { owner, clubId, server } = await setUp();
  const { socket, watch } = await owner.connect();
  const small = nearly(watchSchema, [clubId, randomUUID()]).filter(
    (message) => JSON.stringify([message]).length < 4000,
  );
  const property = fc.asyncProperty(small, fc.string(), async (message, name) => {
    socket.emit(`any ${name}`, message);
    socket.emit('club:watch', message, message);
    const answer = await socket.emitWithAck('club:watch', message);
    expect([undefined, 'invalid_request', 'forbidden', 'rate_limited']).toContain(answer.code);
  });
  await fc.assert(property, RUNS);
  server.clock.advance(60_000);
  expect(await watch(clubId)).toEqual({ ok: true });
  expect(server.logged).toEqual([]);
});

test('a handshake without a good token is refused', async () => {
  const { url } = await testServer();
  for (const token of [undefined, null, 7, [], { a: 1 }, 'a.b.c', 'x'.repeat(3000)]) {
    const socket = io(url, { path: LIVE_PATH, auth: { token }, forceNew: true });
    const { data } = await new Promise((resolve) => socket.on('connect_error', resolve));
    expect(data.code).toBe('unauthorized');
    socket.close();
  }
});

test('too many messages are refused, and a huge one ends only its own socket', async () => {
  const { owner, clubId } = await setUp();
  const [noisy, quiet] = [await owner.connect(), await owner.connect()];
  const answers = await Promise.all(Array.from({ length: 601 }, () => noisy.watch('')));
  expect(answers.at(-1)).toMatchObject({ code: 'rate_limited' });
  noisy.socket.emit('club:watch', 'x'.repeat(10_000));
  await eventually(() => expect(noisy.socket.connected).toBe(false));
  expect(await quiet.watch(clubId)).toEqual({ ok: true });
});
