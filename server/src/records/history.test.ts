import { api, scoreLine, HISTORY_PAGE_SIZE, matchTitle } from '@club-scoreboard/core';
import { describe, expect, it } from 'vitest';

import { startCasualMatch } from '../testing/evening';
import { riverside } from './testing/riverside';
import { board, final, PLAYER, QUICK, rallies, SIMPLE } from './testing/scoreNight';

describe('history', () => {
  it('lists nights newest first, by sport and by player', async () => {
    const { night, nextNight, members, params } = await riverside();
    const [asha, ben, chen] = members;
    await night.play(QUICK, ['Asha', 'Ben'], [final(11, 2)]);
    await night.play(QUICK, ['Chen', 'Ben'], [final(11, 2)]);
    await night.play(PLAYER, ['Asha', 'Ben'], rallies('AB'));
    await night.close();
    const later = await nextNight([ben, chen], '2025-01-12');
    await later.play(SIMPLE, ['Ben', 'Sam'], board('A', 4));

    const list = async (query) =>
      (await asha.call(api.listNights, { params, query })).items.map(
        ({ date, people, matches }) => `${date} ${people} ${matches.tt}+${matches.carrom}`,
      );
    expect(await list({})).toEqual(['2025-01-12 3 0+1', '2025-01-05 5 2+0']);
    expect(await list({ sport: 'carrom' })).toEqual(['2025-01-12 3 0+1']);
    expect(await list({ playerId: asha.id })).toEqual(['2025-01-05 5 1+0']);
    expect(await list({ playerId: ben.id, sport: 'tt' })).toEqual(['2025-01-05 5 2+0']);
    expect(await list({ playerId: chen.id, sport: 'carrom' })).toEqual([]);
  });

  it('follows a merge in the filter, the seats and the lists of matches', async () => {
    const { night, owner, params, members } = await riverside();
    const id = await night.play(QUICK, ['Sam', 'Ben'], [final(11, 2)]);
    await night.close();
    const sam = (await night.read()).matches[0].players[0].playerId;
    const ofOwner = async () => [
      (await owner.call(api.listNights, { params, query: { playerId: owner.id } })).items,
      (await owner.call(api.listMyMatches, { query: {} })).items,
      (
        await members[0].call(api.listPlayerMatches, {
          params: { ...params, playerId: owner.id },
          query: {},
        })
      ).items,
    ];
    expect(await ofOwner()).toEqual([[], [], []]);

    await owner.call(api.mergePlayer, {
      params: { ...params, playerId: sam },
      body: { into: owner.id },
    });
    const match = {
      id,
      players: [{ playerId: owner.id, name: 'Olive', guest: false }, { name: 'Ben' }],
    };
    expect(await ofOwner()).toMatchObject([[{ matches: { tt: 1 } }], [match], [match]]);
  });

  it('pages nights that opened in the same instant without losing one', async () => {
    const { night, nextNight, owner, params } = await riverside([]);
    await night.close();
    for (let count = 0; count < HISTORY_PAGE_SIZE; count++) await (await nextNight()).close();
    const first = await owner.call(api.listNights, { params, query: {} });
    const second = await owner.call(api.listNights, {
      params,
      query: { cursor: first.nextCursor },
    });
    const ids = new Set([...first.items, ...second.items].map(({ id }) => id));
    expect([ids.size, second.nextCursor]).toEqual([HISTORY_PAGE_SIZE + 1, null]);
  });

  it('pages my matches without a gap or a repeat while new ones arrive', async () => {
    const { night, members } = await riverside();
    const played: string[] = [];
    for (let count = 0; count < HISTORY_PAGE_SIZE + 2; count++) {
      played.unshift(await night.play(QUICK, ['Asha', 'Ben'], [final(11, 2)]));
    }
    const first = await members[0].call(api.listMyMatches, { query: {} });
    await night.play(QUICK, ['Asha', 'Ben'], [final(11, 2)]);
    const second = await members[0].call(api.listMyMatches, {
      query: { cursor: first.nextCursor },
    });
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(played);
    expect(second.nextCursor).toBeNull();
  });

  it('gives me my casual matches and those of my clubs, and nobody else', async () => {
    const { night, members, owner, params } = await riverside();
    const [asha, ben] = members;
    const withBen = await night.play(QUICK, ['Asha', 'Ben'], [final(11, 2)]);
    const carrom = await night.play(SIMPLE, ['Asha', 'Chen'], board('A', 4));
    const casual = await startCasualMatch(asha);
    const list = async (user, query = {}) =>
      (await user.call(api.listMyMatches, { query })).items.map(({ id }) => id);

    expect(await list(asha)).toEqual([casual, carrom, withBen]);
    expect(await list(asha, { sport: 'carrom' })).toEqual([carrom]);
    expect(await list(asha, { playerId: ben.id })).toEqual([withBen]);
    expect(await list(ben, { playerId: asha.id })).toEqual([withBen]);
    await owner.call(api.removeMember, { params: { ...params, userId: asha.id } });
    expect(await list(asha)).toEqual([casual]);
  });

  it('stays whole after a rename, a removal, a deleted account and a removed station', async () => {
    const { night, members, owner, params, leaderboard } = await riverside();
    const [asha, ben, chen] = members;
    await night.play(SIMPLE, ['Asha', 'Ben', 'Chen', 'Sam'], board('A', 9, 'B2'));
    await night.close();
    await asha.call(api.renameMe, { body: { displayName: 'Aisha' } });
    await owner.call(api.removeMember, { params: { ...params, userId: ben.id } });
    await chen.call(api.deleteMe);
    const { stations } = await owner.call(api.getClub, { params });
    const tables = stations.filter(({ sport }) => sport === 'tt');
    await owner.call(api.changeClub, { params, body: { stations: tables } });

    const [match] = (await night.read()).matches;
    expect(matchTitle(match.players)).toBe('Aisha & Ben vs Unnamed player & Sam');
    expect([match.club.stationLabel, scoreLine(match.setup, match.games)]).toEqual([
      'Board 1',
      '9–0',
    ]);
    expect(await leaderboard('carrom')).toEqual(['Aisha 1-0']);
  });
});
