import { api } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { riverside } from './testing/riverside';
import { final, QUICK } from './testing/scoreNight';

describe('a past night', () => {
  it("takes results among any of the club's players, and leaves tonight alone", async () => {
    const { owner, params, members, leaderboard } = await riverside();
    const rita = randomUUID();
    await owner.call(api.savePlayer, {
      params: { ...params, playerId: rita },
      body: { name: 'Rita' },
    });
    const tonight = await owner.call(api.getTonight, { params });
    const add = () => owner.call(api.addPastNight, { params, body: { date: '2024-03-05' } });
    const { id: sessionId } = await add();
    const players = [
      { seat: 'A1', playerId: rita },
      { seat: 'B1', playerId: members[0].id },
    ];
    for (const loserScore of [3, 1, 2]) {
      await owner.call(api.addResult, {
        params: { ...params, sessionId, matchId: randomUUID() },
        body: { setup: QUICK, players, entries: [final(11, loserScore)] },
      });
    }

    const night = await add();
    expect([night.id, night.people.length]).toEqual([sessionId, 2]);
    expect(night.matches.map(({ games, nightDate }) => `${nightDate} ${games[0].scoreB}`)).toEqual([
      '2024-03-05 3',
      '2024-03-05 1',
      '2024-03-05 2',
    ]);
    expect(await leaderboard()).toEqual(['Rita 3-0', 'Asha 0-3']);
    expect(await owner.call(api.getTonight, { params })).toEqual(tonight);
  });

  it('moves in the history and the stats when its date is changed', async () => {
    const { night, owner, params } = await riverside();
    await night.play(QUICK, ['Asha', 'Ben'], [final(11, 2)]);
    await owner.call(api.addPastNight, { params, body: { date: '2024-03-05' } });
    await night.redate('2024-02-29');

    const dates = async (query) =>
      (await owner.call(api.listNights, { params, query })).items.map(({ date }) => date);
    const february = { from: '2024-02-01', to: '2024-02-29' };
    expect(await dates({})).toEqual(['2024-03-05', '2024-02-29']);
    expect(await dates(february)).toEqual(['2024-02-29']);
    const { tt } = await owner.call(api.getClubStats, { params, query: february });
    expect(tt.players).toHaveLength(2);
  });

  it('cannot lie in the future, and can be deleted only while it is empty', async () => {
    const { night, owner, params } = await riverside();
    const add = (date) => owner.call(api.addPastNight, { params, body: { date } });
    await expect(add('2999-01-01')).rejects.toThrow('still to come');
    await expect(night.redate('2999-01-01')).rejects.toThrow('still to come');

    const empty = { ...params, sessionId: (await add('2024-03-05')).id };
    await owner.call(api.deleteEmptyNight, { params: empty });
    await expect(owner.call(api.getNight, { params: empty })).rejects.toThrow('Night not found');
    await expect(owner.call(api.deleteEmptyNight, { params: night.params })).rejects.toThrow(
      'People came',
    );
  });
});
