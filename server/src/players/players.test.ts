import { api, localDateOf, PLAYER_LIMITS, seatsFor } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { final, QUICK, scoreNight } from '../records/testing/scoreNight';
import { createTestClub, testServer } from '../testing';

/** The members Olive and Asha, and the regulars Rita, Raj and Ro. Asha comes to every night. */
async function clubWithRegulars() {
  const server = await testServer();
  const made = await createTestClub(server, ['Asha']);
  const { owner, club, params, members } = made;
  const ids = {};
  const list = async () => {
    const players = await owner.call(api.listPlayers, { params });
    for (const { name, playerId } of players) ids[name] ??= playerId;
    return players;
  };
  const add = async (...names) => {
    const players = names.map((name) => ({ playerId: randomUUID(), name }));
    await owner.call(api.addRegulars, { params, body: { players } });
  };
  const on = (name, body) => ({ params: { ...params, playerId: ids[name] ?? name }, body });
  await add('Rita', 'Raj', 'Ro');
  await list();
  return {
    ...made,
    server,
    ids,
    list,
    add,
    on,
    names: async () => (await list()).map(({ name }) => name),
    merge: (name, into) => owner.call(api.mergePlayer, on(name, { into: ids[into] ?? into })),
    async open(names, guests = []) {
      server.clock.advance(86_400_000);
      const localDate = localDateOf(server.clock.now());
      const playerIds = ['Asha', ...names].map((name) => ids[name]);
      await owner.call(api.checkIn, { params, body: { localDate, playerIds } });
      const night = await scoreNight(owner, club, members, { guests, now: server.clock.now });
      await list();
      return { ...night, beat: (...players) => night.play(QUICK, players, [final(11, 5)]) };
    },
    async leaderboard() {
      const { players } = (await owner.call(api.getClubStats, { params })).tt;
      return players.map(({ name, wins, losses }) => `${name} ${wins}-${losses}`);
    },
  };
}

const refusal = (words) => ({ code: 'merge_refused', message: expect.stringContaining(words) });

describe('a regular', () => {
  it('counts from night to night under one name, until archived', async () => {
    const { owner, params, open, on, ids, leaderboard, list } = await clubWithRegulars();
    await (await open(['Rita', 'Raj'])).beat('Rita', 'Asha');
    const night = await open(['Rita']);
    const id = await night.beat('Rita', 'Asha');
    await owner.call(api.savePlayer, on('Rita', { name: 'Rita K' }));
    const { people } = await owner.call(api.getTonight, { params });
    expect(people.at(-1)).toMatchObject({ name: 'Rita K', playerId: ids.Rita, guest: false });
    await night.close();

    const { tt } = await owner.call(api.getClubStats, { params });
    expect(tt.players[0]).toMatchObject({ playerId: ids.Rita, userId: null, name: 'Rita K' });
    const { headToHead } = await owner.call(api.getMatchRecord, { params: { id } });
    expect(headToHead).toEqual({ wins: 2, losses: 0 });
    const { items } = await owner.call(api.listNights, { params, query: { playerId: ids.Rita } });
    expect(items).toHaveLength(2);
    expect((await list()).slice(2)).toMatchObject([
      { name: 'Raj', recentNights: 1, cameLastTime: false },
      { name: 'Rita K', recentNights: 2, cameLastTime: true },
      { name: 'Ro', recentNights: 0, cameLastTime: false },
    ]);

    await owner.call(api.setPlayerArchived, on('Rita', { archived: true }));
    expect(await leaderboard()).toEqual(['Asha 0-2']);
    await owner.call(api.setPlayerArchived, on('Rita', { archived: false }));
    expect(await leaderboard()).toEqual(['Rita K 2-0', 'Asha 0-2']);
  });

  it('is added once however often the request is sent, and apart from a namesake', async () => {
    const { owner, params, on, names } = await clubWithRegulars();
    const request = on(randomUUID(), { name: 'asha' });
    const body = { players: [{ playerId: randomUUID(), name: 'Ro' }] };
    const send = () => [
      owner.call(api.savePlayer, request),
      owner.call(api.addRegulars, { params, body }),
    ];
    await Promise.all([...send(), ...send()]);
    expect(await names()).toEqual(['Asha', 'asha (2)', 'Olive', 'Raj', 'Rita', 'Ro', 'Ro (2)']);
  });

  it('is not renamed by a form that was opened before another rename', async () => {
    const { owner, on, names } = await clubWithRegulars();
    const rename = (name) => owner.call(api.savePlayer, on('Rita', { name, lastSeenAs: 'Rita' }));
    await rename('Rita K');
    await rename('Rita K');
    await expect(rename('Reeta')).rejects.toMatchObject({ code: 'changed_elsewhere' });
    expect(await names()).toContain('Rita K');
  });

  it('can be made of an earlier guest, whose results come along', async () => {
    const { owner, open, on, leaderboard, list } = await clubWithRegulars();
    await (await open([], ['Sam'])).beat('Sam', 'Asha');
    const night = await open([], ['Sam']);
    await night.beat('Sam', 'Asha');
    expect(await leaderboard()).toEqual(['Asha 0-2']);

    await owner.call(api.savePlayer, on('Sam', { name: 'Sam' }));
    expect(await leaderboard()).toEqual(['Sam 1-0', 'Asha 0-2']);
    const guests = (await list()).filter(({ kind }) => kind === 'guest');
    expect(guests).toMatchObject([{ name: 'Sam', guestOn: (await night.read()).date }]);
  });

  it('is refused past the limit', async () => {
    const { add } = await clubWithRegulars();
    const { namesPerList, regularsPerClub } = PLAYER_LIMITS;
    const list = Array(namesPerList).fill('Sam');
    for (let count = namesPerList; count < regularsPerClub; count += namesPerList)
      await add(...list);
    await expect(add(...list)).rejects.toMatchObject({ code: 'limit_reached' });
  });
});

describe('a merge', () => {
  it('adds results up, leaves the logs alone, and is undone one link at a time', async () => {
    const { owner, open, merge, on, leaderboard, names } = await clubWithRegulars();
    const matchIds = [];
    for (const name of ['Rita', 'Raj', 'Ro'])
      matchIds.push(await (await open([name])).beat(name, 'Asha'));
    const firstMatch = () => owner.call(api.getMatch, { params: { id: matchIds[0] } });
    const before = await firstMatch();

    await merge('Rita', 'Raj');
    expect(await merge('Raj', 'Ro')).toMatchObject({ name: 'Ro', merged: [{ name: 'Raj' }] });
    expect(await leaderboard()).toEqual(['Ro 3-0', 'Asha 0-3']);
    expect(await names()).toEqual(['Asha', 'Olive', 'Ro']);
    expect(await firstMatch()).toMatchObject({
      events: before.events,
      players: [{ name: 'Ro' }, {}],
    });

    await owner.call(api.undoMerge, on('Raj'));
    expect(await leaderboard()).toEqual(['Raj 2-0', 'Ro 1-0', 'Asha 0-3']);
    await owner.call(api.undoMerge, on('Rita'));
    await owner.call(api.undoMerge, on('Rita'));
    expect(await firstMatch()).toEqual(before);
  });

  it('is refused, with the reason, for two who must be two people', async () => {
    const { open, merge, add, list } = await clubWithRegulars();
    await add('Remy');
    await list();
    const night = await open(['Rita', 'Raj', 'Ro']);
    await night.play(QUICK, ['Rita', 'Raj'], []);
    await expect(merge('Asha', 'Olive')).rejects.toMatchObject(refusal('both have accounts'));
    await expect(merge('Rita', 'Ro')).rejects.toMatchObject(refusal('both here tonight'));
    await merge('Rita', 'Remy');
    await expect(merge('Ro', 'Remy')).rejects.toMatchObject(refusal('both here tonight'));
    await night.close();
    await expect(merge('Raj', 'Remy')).rejects.toMatchObject(refusal('same match'));
    await expect(merge('Rita', 'Ro')).rejects.toMatchObject(refusal('already merged into Remy'));
    await expect(merge('Ro', 'Ro')).rejects.toMatchObject(refusal('two different'));
  });

  it('makes a late match between the two count for neither, until it is undone', async () => {
    const { server, owner, params, open, merge, on, ids, leaderboard } = await clubWithRegulars();
    await open([]);
    await merge('Rita', 'Raj');
    const at = server.clock.now();
    const seated = { A1: 'Rita', A2: 'Asha', B1: 'Raj', B2: 'Ro' };
    for (const teamSize of [1, 2]) {
      const players = seatsFor(teamSize).map((seat) => ({
        seat,
        name: seated[seat],
        playerId: ids[seated[seat]],
      }));
      await owner.call(api.sendOfflineMatch, {
        params: { ...params, matchId: randomUUID() },
        body: {
          setup: { ...QUICK, teamSize },
          players,
          events: [{ ...final(11, 5), seq: 1, at }],
          startedAt: at,
          sentAt: at,
          localDate: localDateOf(at),
        },
      });
    }
    expect(await leaderboard()).toEqual(['Asha 1-0', 'Ro 0-1']);
    expect((await owner.call(api.listPlayerMatches, on('Raj'))).items).toHaveLength(2);
    await owner.call(api.undoMerge, on('Rita'));
    expect(await leaderboard()).toEqual(['Rita 2-0', 'Asha 1-0', 'Raj 0-2', 'Ro 0-1']);
  });

  it('keeps one player when two staff merge a pair in opposite directions', async () => {
    const { merge, names } = await clubWithRegulars();
    await Promise.all([merge('Rita', 'Raj'), merge('Raj', 'Rita')]);
    expect((await names()).filter((name) => ['Rita', 'Raj'].includes(name))).toHaveLength(1);
  });
});

describe('an account', () => {
  async function ritaJoins() {
    const made = await clubWithRegulars();
    const matchId = await (await made.open(['Rita'])).beat('Rita', 'Asha');
    const rita = await made.server.signIn('Rita');
    await rita.call(api.joinClub, { body: { code: made.club.inviteCode } });
    const approve = (body) =>
      made.owner.call(api.approveMember, { params: { ...made.params, userId: rita.id }, body });
    return { ...made, rita, matchId, approve };
  }

  it("has a regular's results and check-in once staff attach it", async () => {
    const { rita, approve, ids, matchId, leaderboard } = await ritaJoins();
    await approve({ playerId: ids.Rita });
    expect(await leaderboard()).toEqual(['Rita 1-0', 'Asha 0-1']);
    expect((await rita.call(api.getMyStats)).tt.players).toMatchObject([{ wins: 1, losses: 0 }]);
    expect((await rita.call(api.listMyMatches, {})).items).toMatchObject([{ id: matchId }]);
    expect(await rita.call(api.listMyClubs)).toMatchObject([{ checkedIn: true }]);
  });

  it('takes no record by its name alone, and is the one kept either way round', async () => {
    const { rita, approve, merge, names } = await ritaJoins();
    await approve({});
    expect((await rita.call(api.getMyStats)).tt.players).toEqual([]);
    expect(await names()).toContain('Rita (2)');
    expect(await merge(rita.id, 'Rita')).toMatchObject({ playerId: rita.id, name: 'Rita' });
  });

  it('blanks every name merged into it when it is deleted', async () => {
    const { server, owner, rita, approve, merge, on, ids } = await ritaJoins();
    await merge('Raj', 'Rita');
    await approve({ playerId: ids.Rita });
    await rita.call(api.deleteMe);
    const stored = await server.context.db.selectFrom('players').selectAll().execute();
    expect(JSON.stringify(stored)).not.toMatch(/Rita|Raj/);
    expect((await owner.call(api.undoMerge, on('Rita'))).name).toMatch(/^Unnamed player/);
  });

  it('becomes no player of a club that has not let it in', async () => {
    const { server, owner, params, rita, merge, on, list } = await ritaJoins();
    const before = await list();
    const localDate = localDateOf(server.clock.now());
    for (const { id } of [rita, await server.signIn('Outsider')]) {
      const attempts = [
        () => owner.call(api.savePlayer, on(id, { name: 'Mine' })),
        () =>
          owner.call(api.addRegulars, {
            params,
            body: { players: [{ playerId: id, name: 'Mine' }] },
          }),
        () =>
          owner.call(api.checkInGuest, {
            params,
            body: { localDate, checkInId: id, name: 'Mine' },
          }),
        () => owner.call(api.checkIn, { params, body: { localDate, playerIds: [id] } }),
        () => owner.call(api.getPlayer, on(id)),
        () => merge('Rita', id),
      ];
      for (const attempt of attempts)
        await expect(attempt()).rejects.toMatchObject({ code: 'not_found' });
    }
    expect(await list()).toEqual(before);
    expect(before).toHaveLength(5);
  });
});
