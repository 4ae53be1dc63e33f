import { describe, expect, test } from 'vitest';

import { TOKEN_LIFE_MS } from '../accounts/signIns';
import { connectSocket, testServer } from '../testing';
import { playEvening, pointsForA } from '../testing/evening';

async function setUp() {
  const server = await testServer();
  const { owner, members, clubId, liveId } = await playEvening(server);
  const params = { id: liveId };
  return {
    server,
    owner,
    members,
    clubId,
    score: ({ socket }, events = pointsForA(1, 4)) =>
      socket.emitWithAck('match:score', { params, body: { events } }),
    storedEvents: async () => {
      const { db } = server.context;
      const match = db.selectFrom('matches').select('lastSeq').where('id', '=', liveId);
      return (await match.executeTakeFirstOrThrow()).lastSeq;
    },
  };
}

describe('a point sent over the socket', () => {
  test('is stored once, acknowledged, and heard by the club', async () => {
    const { owner, members, clubId, score, storedEvents } = await setUp();
    const [scorer, watcher] = [await owner.connect(), await members[0].connect()];
    await watcher.watch(clubId);
    expect([await score(scorer), await score(scorer)]).toEqual([{ ackedSeq: 4 }, { ackedSeq: 4 }]);
    expect(await storedEvents()).toBe(4);
    expect(await watcher.heard('match:scored')).toMatchObject([{ events: pointsForA(1, 4) }]);
  });

  test('is refused as a request is', async () => {
    const { server, owner, members, score, storedEvents } = await setUp();
    const answers = [
      await score(await (await server.signIn('Outsider')).connect()),
      await score(await members[0].connect()),
      await score(await owner.otherDevice().connect()),
      await score(await connectSocket(server.url, owner.token)),
      await score(await owner.connect(), pointsForA(1, 9)),
    ];
    expect(answers.map(({ code }) => code)).toEqual([
      'forbidden',
      'scored_elsewhere',
      'scored_elsewhere',
      'invalid_request',
      'seq_gap',
    ]);
    expect(await storedEvents()).toBe(3);
  });

  test('is refused once the sign-in has run out, though the socket is still open', async () => {
    const { server, owner, score, storedEvents } = await setUp();
    const scorer = await owner.connect();
    server.clock.advance(TOKEN_LIFE_MS);
    expect(await score(scorer)).toMatchObject({ code: 'unauthorized' });
    expect(await storedEvents()).toBe(3);
  });

  test('in a malformed message is refused, and uses none of the allowance for watching', async () => {
    const { server, owner, clubId } = await setUp();
    const { socket, watch } = await owner.connect();
    const junk = [null, 7, 'x', [], {}, { params: { id: 7 } }];
    const answers = await Promise.all(
      Array.from({ length: 601 }, (_, index) =>
        socket.emitWithAck('match:score', junk[index % junk.length]),
      ),
    );
    expect(answers.map(({ code }) => code)).toEqual([
      ...Array(600).fill('invalid_request'),
      'rate_limited',
    ]);
    expect(await watch(clubId)).toEqual({ ok: true });
    expect(server.logged).toEqual([]);
  });
});
