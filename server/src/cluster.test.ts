import { api } from '@club-scoreboard/core';
import { exec } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';

import { connectSocket, TestClient, testSchema, testServer } from './testing';
import { playEvening, pointsForA } from './testing/evening';
import { TEST_DATABASE_URL } from './testing/postgres';
import { eventually, serveInProcess } from './testing/process';

const RESTART = process.env.TEST_DATABASE_RESTART;

/** The owner scores through one process, and the members watch through another. */
async function twoProcesses() {
  const env = { DATABASE_URL: await testSchema() };
  // Started together, so that they also race to create the tables.
  const [first, second] = await Promise.all([serveInProcess(env), serveInProcess(env)]);
  const setUp = await testServer({ env });
  const evening = await playEvening(setUp);
  await setUp.close();
  const { owner, members, clubId, liveId } = evening;
  const scorer = new TestClient(first.url, owner.token, owner.deviceId);
  const feeds = await Promise.all(members.map(({ token }) => connectSocket(second.url, token)));
  for (const feed of feeds) await feed.watch(clubId);
  const { params } = evening;
  return {
    ...{ params, members, first, second, scorer, feeds },
    score: (seq) =>
      scorer.call(api.postEvents, { params: { id: liveId }, body: { events: pointsForA(1, seq) } }),
    /** Waits until a message from the first process reaches the second. */
    linked: async () => {
      const text = randomUUID();
      await eventually(async () => {
        const body = { id: randomUUID(), body: text, pinned: false };
        await scorer.call(api.postAnnouncement, { params, body });
        expect(JSON.stringify(await feeds[1].heard('club:announced'))).toContain(text);
      });
    },
  };
}

const seqsHeard = async (feed) =>
  (await feed.heard('match:scored')).map(({ events }) => events[0].seq);

describe.runIf(TEST_DATABASE_URL)('two processes on PostgreSQL', { timeout: 120_000 }, () => {
  test('pass on a live score, a removal and a sign-out', async () => {
    const { params, members, first, second, scorer, feeds, score, linked } = await twoProcesses();
    const [asha, ben] = members;
    await linked();
    await score(4);
    for (const feed of feeds)
      await eventually(async () => expect(await seqsHeard(feed)).toEqual([4]));

    await scorer.call(api.removeMember, { params: { ...params, userId: asha.id } });
    const there = ({ token }) => new TestClient(second.url, token);
    await expect(there(asha).call(api.getClub, { params })).rejects.toMatchObject({ status: 403 });
    await linked();
    await score(5);
    await eventually(async () => expect(await seqsHeard(feeds[1])).toEqual([4, 5]));
    expect(await seqsHeard(feeds[0])).toEqual([4]);

    await new TestClient(first.url, ben.token).call(api.signOut);
    await expect(there(ben).call(api.getMe)).rejects.toMatchObject({ status: 401 });
    await eventually(() => expect(feeds[1].socket.connected).toBe(false));
  });

  test("pass on a message of every size around NOTIFY's limit of 8,000 bytes", async () => {
    const env = { DATABASE_URL: await testSchema() };
    const [first, second] = [await testServer({ env }), await testServer({ env })];
    const asha = await second.signIn('Asha');
    const feed = await asha.connect();
    const send = (text) => first.context.live.toUser(asha.id).emit('club:announced', { text });
    const lengthsHeard = async () =>
      (await feed.heard('club:announced')).map(({ text }) => text.length);
    await eventually(async () => {
      send('');
      expect(await lengthsHeard()).toContain(0);
    });
    const lengths = Array.from({ length: 300 }, (_, index) => 7700 + index);
    for (const length of lengths) send('x'.repeat(length));
    await eventually(async () =>
      expect((await lengthsHeard()).filter(Boolean).sort()).toEqual(lengths),
    );
  });

  test.runIf(RESTART)('survive a database restart', async () => {
    const { first, second, feeds, score, linked } = await twoProcesses();
    await score(4);
    await promisify(exec)(RESTART);
    await linked();
    expect(await score(5)).toEqual({ ackedSeq: 5 });
    await eventually(async () => expect(await seqsHeard(feeds[1])).toContain(5));
    for (const { child, exitCode } of [first, second]) {
      child.kill('SIGTERM');
      expect(await exitCode).toBe(0);
    }
  });
});
