import { api, CASUAL_QUOTA, matchTitle } from '@club-scoreboard/core';
import { describe, expect, it } from 'vitest';

import { testServer } from '../testing';
import { pointsForA, SINGLES, startCasualMatch } from '../testing/evening';

async function casualWin() {
  const server = await testServer();
  const asha = await server.signIn('Asha');
  const params = { id: await startCasualMatch(asha) };
  await asha.call(api.postEvents, { params, body: { events: pointsForA(10) } });
  const { db } = server.context;
  return {
    server,
    db,
    asha,
    params,
    myRecord: async () =>
      (await asha.call(api.getMyStats, { query: {} })).tt.players.map(
        ({ wins, losses }) => `${wins}-${losses}`,
      ),
    usage: () => db.selectFrom('casualUsage').select(['matches', 'events']).execute(),
  };
}

describe('a casual result', () => {
  it('can be corrected, with its format and names', async () => {
    const { asha, params, myRecord } = await casualWin();
    const body = {
      setup: { ...SINGLES, format: 'tt21' },
      entries: [{ type: 'final', scoreA: 10, scoreB: 21 }],
      names: [{ seat: 'B1', name: 'Devi' }],
    };
    const { match } = await asha.call(api.correctCasualMatch, { params, body });
    expect(match).toMatchObject({ status: 'corrected', setup: body.setup, logSetup: SINGLES });
    expect([matchTitle(match.players), await myRecord()]).toEqual(['Me vs Devi', ['0-1']]);
  });

  it('counts for the seat that is marked as mine', async () => {
    const { asha, params, myRecord } = await casualWin();
    await asha.call(api.markMySeat, { params, body: { seat: 'B1' } });
    expect(await myRecord()).toEqual(['0-1']);
    await asha.call(api.markMySeat, { params, body: { seat: null } });
    expect(await myRecord()).toEqual([]);
  });

  it('stays deleted, and says so to a device that still has it', async () => {
    const { asha, params, myRecord, usage } = await casualWin();
    const { players } = await asha.call(api.getMatch, { params });
    await asha.call(api.deleteCasualMatch, { params });
    await asha.call(api.deleteCasualMatch, { params });
    expect([await myRecord(), await usage()]).toEqual([[], [{ matches: 0, events: 0 }]]);
    const removed = { body: { code: 'not_found', removed: true } };
    await expect(asha.call(api.getMatch, { params })).rejects.toMatchObject(removed);
    const body = { setup: SINGLES, players };
    await expect(asha.call(api.createCasualMatch, { params, body })).rejects.toMatchObject(removed);
  });
});

describe("an account's casual matches", () => {
  it('stop at the quota, in number and in size, until one is deleted', async () => {
    const { asha, params, db } = await casualWin();
    const { matches, events } = CASUAL_QUOTA;
    await db
      .updateTable('casualUsage')
      .set({ matches: matches - 1, events: events - 1 })
      .execute();
    const id = await startCasualMatch(asha);
    const score = (count) =>
      asha.call(api.postEvents, { params: { id }, body: { events: pointsForA(count) } });
    await score(1);
    await expect(score(2)).rejects.toMatchObject({ code: 'limit_reached' });
    await expect(startCasualMatch(asha)).rejects.toMatchObject({ code: 'limit_reached' });

    await asha.call(api.deleteCasualMatch, { params });
    await startCasualMatch(asha);
    expect(await score(2)).toEqual({ ackedSeq: 2 });
  });

  it('all go with the account, also if a restart came between', async () => {
    const { asha, db, server, usage } = await casualWin();
    const kept = await startCasualMatch(await server.signIn('Ben'));
    const id = await startCasualMatch(asha);
    for (let seq = 1; seq < 3000; seq += 1000) {
      const events = pointsForA(1000, seq).map((point) =>
        point.seq % 2 ? point : { type: 'undo', seq: point.seq, at: 1 },
      );
      await asha.call(api.postEvents, { params: { id }, body: { events } });
    }
    await db.updateTable('users').set({ deletedAt: 1 }).where('id', '=', asha.id).execute();

    await server.runJobs();
    expect(await db.selectFrom('matches').select('id').execute()).toEqual([{ id: kept }]);
    expect(await db.selectFrom('matchEvents').select('seq').execute()).toEqual([]);
    expect(await usage()).toEqual([{ matches: 1, events: 0 }]);
  });
});
