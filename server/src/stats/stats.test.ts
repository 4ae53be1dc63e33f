import { api } from '@club-scoreboard/core';
import { describe, expect, it } from 'vitest';

import { riverside } from '../records/testing/riverside';
import { board, final, QUICK, SIMPLE } from '../records/testing/scoreNight';
import { pointsForA, startCasualMatch } from '../testing/evening';

const pairLines = ({ pairs }) =>
  pairs.map(({ players, wins, losses }) => {
    const names = players.map(({ name }) => name).sort();
    return `${names.join('+')} ${wins}-${losses}`;
  });

describe('stats', () => {
  it('rank by wins, then win rate, and count a win over a guest but list no guest', async () => {
    const { night, leaderboard } = await riverside();
    await night.play(QUICK, ['Asha', 'Sam'], [final(11, 2)]);
    await night.play(QUICK, ['Asha', 'Ben'], [final(2, 11)]);
    await night.play(QUICK, ['Sam', 'Chen'], [final(11, 2)]);
    expect(await leaderboard()).toEqual(['Ben 1-0', 'Asha 1-1', 'Chen 0-1']);
    expect(await leaderboard('carrom')).toEqual([]);
  });

  it('show a pair from its third match, in either order, while both are members', async () => {
    const { night, owner, params, members } = await riverside();
    const pairs = async () => pairLines((await owner.call(api.getClubStats, { params })).tt);
    await night.play(QUICK, ['Asha', 'Ben', 'Chen', 'Dev'], [final(11, 2)]);
    await night.play(QUICK, ['Dev', 'Chen', 'Ben', 'Asha'], [final(11, 2)]);
    await night.play(SIMPLE, ['Asha', 'Ben', 'Chen', 'Dev'], board('A', 3));
    expect(await pairs()).toEqual([]);

    await night.play(QUICK, ['Ben', 'Asha', 'Chen', 'Dev'], [final(2, 11)]);
    expect(await pairs()).toEqual(['Chen+Dev 2-1', 'Asha+Ben 1-2']);
    expect(pairLines((await members[1].call(api.getMyStats)).tt)).toEqual(['Asha+Ben 1-2']);

    await owner.call(api.removeMember, { params: { ...params, userId: members[3].id } });
    expect(await pairs()).toEqual(['Asha+Ben 1-2']);
  });

  it('count a casual match under Me, and never for a club', async () => {
    const { night, members, leaderboard } = await riverside();
    const [asha] = members;
    await night.play(QUICK, ['Asha', 'Ben'], [final(2, 11)]);
    const ids = [await startCasualMatch(asha), await startCasualMatch(asha)];
    for (const id of ids)
      await asha.call(api.postEvents, { params: { id }, body: { events: pointsForA(10) } });

    expect((await asha.call(api.getMyStats)).tt.players).toMatchObject([{ wins: 2, losses: 1 }]);
    expect(await leaderboard()).toEqual(['Ben 1-0', 'Asha 0-1']);
    const { headToHead } = await asha.call(api.getMatchRecord, { params: { id: ids[0] } });
    expect(headToHead).toEqual({ wins: 2, losses: 0 });
  });
});
