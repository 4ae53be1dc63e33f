import { api, LIMITS } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { testServer } from '../testing';

const setup = { sport: 'tt', format: 'tt10', mode: 'player', teamSize: 1 };
const players = [
  { seat: 'A1', name: 'Asha', isMe: true },
  { seat: 'B1', name: 'Chen' },
];

/** Each letter is an event: a point for that side, or U for an undo. */
const log = (letters, firstSeq = 1, at = 1) =>
  [...letters].map((letter, index) => ({
    seq: firstSeq + index,
    at,
    ...(letter === 'U' ? { type: 'undo' } : { type: 'point', side: letter }),
  }));

async function casualMatch() {
  const server = await testServer();
  const asha = await server.signIn('Asha');
  const params = { id: randomUUID() };
  const match = await asha.call(api.createCasualMatch, { params, body: { setup, players } });
  return {
    server,
    asha,
    params,
    match,
    post: (events, device = asha, scorerTurn = undefined) =>
      device.send(api.postEvents, { params, body: { events, scorerTurn } }),
    read: (device = asha) => device.call(api.getMatch, { params }),
  };
}

describe('creating a casual match', () => {
  test('a repeat returns the same match and never alters it', async () => {
    const { asha, params, match } = await casualMatch();
    const body = { setup: { ...setup, format: 'tt21' }, players };
    expect(await asha.call(api.createCasualMatch, { params, body })).toEqual(match);
    expect(match.players.map((player) => player.userId)).toEqual([asha.id, null]);
  });

  test('to any other account it does not exist', async () => {
    const { server, params, post } = await casualMatch();
    const ben = await server.signIn('Ben');
    const answers = [
      await ben.send(api.getMatch, { params }),
      await ben.send(api.createCasualMatch, { params, body: { setup, players } }),
      await ben.send(api.takeOverMatch, { params, body: { scorerTurn: 0 } }),
      await post(log('A'), ben),
    ];
    expect(answers.map((answer) => answer.status)).toEqual([404, 404, 404, 404]);
  });

  test('every seat is filled once', async () => {
    const { asha } = await casualMatch();
    const body = { setup, players: [players[1], players[1]] };
    await expect(
      asha.call(api.createCasualMatch, { params: { id: randomUUID() }, body }),
    ).rejects.toMatchObject({ code: 'invalid_request', message: 'Fill each seat once' });
  });
});

describe('posting events', () => {
  test('an identical repeat is acknowledged and counts once', async () => {
    const { post, read } = await casualMatch();
    await post(log('AAB'));
    const before = await read();
    expect((await post(log('AA'))).body).toEqual({ ackedSeq: 3 });
    expect(await read()).toEqual(before);
    expect((await post([...log('AABU'), ...log('U', 4)])).body).toEqual({ ackedSeq: 4 });
    expect((await read()).score.points).toEqual({ A: 2, B: 0 });
  });

  test('the same batch sent ten times at once counts once', async () => {
    const { post, read } = await casualMatch();
    const answers = await Promise.all(Array.from({ length: 10 }, () => post(log('ABA'))));
    expect(answers.map((answer) => answer.body)).toEqual(Array(10).fill({ ackedSeq: 3 }));
    expect((await read()).events).toEqual(log('ABA'));
  });

  test.each([
    ['an altered repeat', log('AB'), 409, 'event_altered', 2],
    ['a gap', log('B', 4), 409, 'seq_gap', 2],
    ['a gap after a valid start', [...log('B', 3), ...log('B', 5)], 409, 'seq_gap', 3],
    ['a point after the end', log('A'.repeat(9), 3), 422, 'rule_broken', 10],
    ['an undo of nothing', log('UUU', 3), 422, 'rule_broken', 4],
    [
      "the other sport's event",
      [{ seq: 3, at: 1, type: 'queen', by: 'A1' }],
      422,
      'rule_broken',
      2,
    ],
  ])('%s is refused, saying what the server has', async (_, events, status, code, ackedSeq) => {
    const { post, read } = await casualMatch();
    await post(log('AA'));
    expect(await post(events)).toMatchObject({ status, body: { code, ackedSeq } });
    expect((await read()).events).toHaveLength(ackedSeq);
  });

  test('a malformed batch changes nothing', async () => {
    const { post, read, match } = await casualMatch();
    expect(await post(log('AC'))).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
    expect(await read()).toEqual(match);
  });

  test('a log has a stated limit', async () => {
    const { post } = await casualMatch();
    for (let seq = 1; seq < LIMITS.eventsPerMatch; seq += LIMITS.eventsPerBatch) {
      expect((await post(log('AU'.repeat(LIMITS.eventsPerBatch / 2), seq))).status).toBe(200);
    }
    expect((await post(log('A', LIMITS.eventsPerMatch + 1))).body.code).toBe('limit_reached');
  }, 60_000);

  test('a finish is stored with its events, and an undo reopens the match', async () => {
    const { server, asha, post, read, match } = await casualMatch();
    const playedAt = match.startedAt + 60_000;
    server.clock.advance(3_600_000);
    await post(log('B'.repeat(10), 1, playedAt));
    expect(await read()).toMatchObject({ status: 'finished', endedAt: playedAt });
    expect(await asha.call(api.listLiveCasualMatches)).toEqual([]);
    await post(log('U', 11));
    expect(await read()).toMatchObject({ status: 'live', endedAt: null });
    expect(await asha.call(api.listLiveCasualMatches)).toMatchObject([{ id: match.id }]);
  });

  test.each([0, 4e12])('a device clock at %d does not date the finish', async (at) => {
    const { server, post, read, match } = await casualMatch();
    await post(log('B'.repeat(10), 1, at));
    const { endedAt } = await read();
    expect(endedAt).toBeGreaterThanOrEqual(match.startedAt);
    expect(endedAt).toBeLessThanOrEqual(server.context.now());
  });

  test("the account's other device hears only the new events, and nobody else does", async () => {
    const { server, asha, post } = await casualMatch();
    const second = await asha.otherDevice().connect();
    const stranger = await (await server.signIn('Ben')).connect();
    await post(log('A'));
    await post(log('AB'));
    expect(await second.heard('match:scored')).toMatchObject([
      { version: 2, events: log('A') },
      { version: 3, events: log('B', 2), score: { points: { A: 1, B: 1 }, server: 'B1' } },
    ]);
    expect(await stranger.heard('match:scored')).toEqual([]);
  });
});

describe('the scorer', () => {
  const elsewhere = { status: 409, body: { code: 'scored_elsewhere' } };

  test('is one device of the account, whose id is never sent back', async () => {
    const { asha, post, read } = await casualMatch();
    const tablet = asha.otherDevice();
    expect(await post(log('A'), tablet)).toMatchObject(elsewhere);
    const seen = await read(tablet);
    expect(seen).toMatchObject({ events: [], scoredHere: false });
    expect(JSON.stringify(seen)).not.toContain(asha.deviceId);
  });

  test('after a take-over, and after taking it back, the old turn is refused', async () => {
    const { asha, params, post } = await casualMatch();
    const tablet = asha.otherDevice();
    const take = (device, scorerTurn) =>
      device.send(api.takeOverMatch, { params, body: { scorerTurn } });
    await post(log('A'));
    expect((await take(tablet, 0)).body).toMatchObject({ scorerTurn: 1, events: log('A') });
    expect((await take(tablet, 0)).body).toMatchObject({ scorerTurn: 1, scoredHere: true });
    expect(await post(log('B', 2))).toMatchObject(elsewhere);
    expect(await take(asha, 0)).toMatchObject(elsewhere);
    await take(asha, 1);
    expect(await post(log('B', 2))).toMatchObject(elsewhere);
    expect((await post(log('B', 2), asha, 2)).body).toEqual({ ackedSeq: 2 });
  });

  test('a finished match cannot be taken over', async () => {
    const { asha, params, post } = await casualMatch();
    await post(log('A'.repeat(10)));
    await expect(
      asha.otherDevice().call(api.takeOverMatch, { params, body: { scorerTurn: 0 } }),
    ).rejects.toMatchObject({ code: 'match_not_live' });
  });
});
