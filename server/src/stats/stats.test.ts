import { api } from '@club-scoreboard/core';
import { describe, expect, it } from 'vitest';

import { riverside } from '../records/testing/riverside';
import { board, final, PLAYER, QUICK, rallies, SIMPLE } from '../records/testing/scoreNight';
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

  it("take a period, in which a match belongs to its night's date", async () => {
    const { night, nextNight, server, owner, params } = await riverside();
    const doubles = ['Asha', 'Ben', 'Chen', 'Dev'];
    for (let round = 0; round < 3; round += 1)
      await night.play(SIMPLE, doubles, board('A', 3, 'A1'));
    await night.close();
    const first = (await night.read()).date;
    server.clock.advance(7 * 86_400_000);
    const next = await nextNight();
    const second = (await next.read()).date;
    await next.play(SIMPLE, doubles, board('B', 3, 'A1'));
    await night.add(SIMPLE, doubles, board('A', 3));

    const ashaIn = async (query) => {
      const { carrom } = await owner.call(api.getClubStats, { params, query });
      const { wins, losses, queens } = carrom.players.find(({ name }) => name === 'Asha');
      return [wins, losses, queens, pairLines(carrom)[0]];
    };
    expect(await ashaIn({})).toEqual([4, 1, 4, 'Asha+Ben 4-1']);
    expect(await ashaIn({ from: first, to: second })).toEqual(await ashaIn({}));
    expect(await ashaIn({ to: first })).toEqual([4, 0, 3, 'Asha+Ben 4-0']);
    expect(await ashaIn({ from: second })).toEqual([0, 1, 1, undefined]);
    for (const query of [{ from: second, to: first }, { from: '2027-02-30' }]) {
      await expect(ashaIn(query)).rejects.toMatchObject({ code: 'invalid_request' });
    }
  });

  const points = { ...SIMPLE, format: 'points', target: 25, boardLimit: 3 };
  const retire = { type: 'retire', side: 'A' };
  it.each([
    ['a retirement while ahead', PLAYER, [...rallies('AAAB'), retire], 0],
    ['a walkover', PLAYER, [retire], 0],
    ['a head start', { ...PLAYER, headStart: { side: 'B', points: 9 } }, rallies('AAABB'), 0],
    [
      'more points from fewer boards',
      points,
      [board('A', 1, 'A1'), board('A', 1, 'B1'), board('B', 9, 'B1')].flat(),
      2,
    ],
    ['the lead when time is up', points, [...board('B', 2, 'B1'), { type: 'time' }], 1],
    ['a final score alone', points, [{ type: 'queen', by: 'B1' }, final(16, 23)], 1],
  ])('count one win for %s, until it is undone', async (_, setup, actions, queens) => {
    const { night, owner, params, leaderboard } = await riverside();
    const id = await night.play(setup, ['Asha', 'Ben'], actions);
    expect((await owner.call(api.getClubStats, { params }))[setup.sport].players).toMatchObject([
      { name: 'Ben', wins: 1, losses: 0, queens },
      { name: 'Asha', wins: 0, losses: 1 },
    ]);
    await night.score(id, [{ type: 'undo' }]);
    expect(await leaderboard(setup.sport)).toEqual([]);
  });

  it("give a player's page their last ten results, newest first, and mark a guest", async () => {
    const { night, owner, params, members } = await riverside();
    for (const result of 'LLWLWWWWWWLW') {
      await night.play(QUICK, ['Asha', 'Sam'], [result === 'W' ? final(11, 2) : final(2, 11)]);
    }
    const page = await owner.call(api.getPlayer, {
      params: { ...params, playerId: members[0].id },
    });
    const { lastResults, ...tt } = page.sports.tt;
    expect(lastResults.map(({ won }) => (won ? 'W' : 'L')).join('')).toBe('WLWWWWWWLW');
    expect(tt).toMatchObject({ wins: 8, losses: 4, opponents: [{ name: 'Sam', guest: true }] });
    expect(page.sports.carrom).toMatchObject({ wins: 0, losses: 0, lastResults: [] });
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
