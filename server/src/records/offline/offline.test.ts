import { api, matchTitle, scoreLine, WAITING_MATCHES } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { riverside } from '../testing/riverside';
import { final, PLAYER, QUICK, rallies } from '../testing/scoreNight';

const HOUR = 3_600_000;

async function offlineClub() {
  const club = await riverside();
  const { server, owner, params, members } = club;
  const today = () => new Date(server.clock.now()).toISOString().slice(0, 10);
  const seated = ([first, second]) =>
    [first, second].map(({ id, user }, index) => ({
      seat: ['A1', 'B1'][index],
      playerId: id,
      name: user.displayName,
    }));
  return {
    ...club,
    today,
    /** Plays a match now. Sending it is left for later. */
    play({ among = members, actions = [final(11, 4)], ...rest } = {}) {
      const id = randomUUID();
      server.clock.advance(60_000);
      const at = server.clock.now();
      const events = actions.map((action, index) => ({ ...action, seq: index + 1, at }));
      const body = {
        setup: QUICK,
        players: seated(among),
        startedAt: at,
        localDate: today(),
        events,
        ...rest,
      };
      const request = { params: { ...params, matchId: id } };
      return {
        id,
        send: async (by, changes = {}) =>
          (await by.call(api.sendOfflineMatch, { ...request, body: { ...body, ...changes } }))
            .match,
        decide: (accepted) =>
          owner.call(api.decideWaitingMatch, { ...request, body: { accepted } }),
        changes: async () =>
          (await owner.call(api.getMatchRecord, { params: { id } })).changes.map(
            ({ kind, by }) => `${kind} by ${by}`,
          ),
      };
    },
    waiting: () => owner.call(api.listWaitingMatches, { params }),
    nights: async () => (await owner.call(api.listNights, { params, query: {} })).items,
  };
}

const newcomer = (displayName) => ({ id: randomUUID(), user: { displayName } });

describe('an offline match', () => {
  it('joins the night in which it was played, once, after that has closed', async () => {
    const { play, night, nextNight, members, leaderboard, server } = await offlineClub();
    const match = play();
    await night.close();
    server.clock.advance(20 * HOUR);
    await nextNight();

    const answers = await Promise.all([1, 2].map(() => match.send(members[2])));
    expect(answers[0]).toEqual(answers[1]);
    expect(answers[0]).toMatchObject({
      status: 'finished',
      origin: 'offline',
      scoredHere: true,
      club: { sessionId: night.params.sessionId, stationId: null },
    });
    expect(await leaderboard()).toEqual(['Asha 1-0', 'Ben 0-1']);
    expect(await match.changes()).toEqual(['sent by Chen']);
  });

  it('goes on as any other once it has joined unfinished', async () => {
    const { play, members, leaderboard } = await offlineClub();
    const { id, send } = play({ setup: PLAYER, actions: rallies('A'.repeat(10)) });
    expect(await send(members[0])).toMatchObject({ status: 'live', endedAt: null });
    const events = [{ type: 'point', side: 'A', seq: 11, at: 1 }];
    await members[0].call(api.postEvents, { params: { id }, body: { events } });
    expect(await leaderboard()).toEqual(['Asha 1-0', 'Ben 0-1']);
  });

  it("makes one night for staff's whole evening, past midnight, with a new name once", async () => {
    const { play, night, owner, members, server, nights, today } = await offlineClub();
    await night.close();
    server.clock.advance(7 * 24 * HOUR - (server.clock.now() % (24 * HOUR)) - HOUR);
    const [date, among] = [today(), [members[0], newcomer('Zed')]];
    const first = play({ among });
    server.clock.advance(2 * HOUR);
    const second = play({ among });
    server.clock.advance(11 * HOUR);
    await first.send(owner);
    expect(matchTitle((await second.send(owner)).players)).toBe('Asha vs Zed');
    expect(await nights()).toMatchObject([
      { date, people: 2, matches: { tt: 2 }, closedAt: expect.any(Number) },
      { matches: { tt: 0 } },
    ]);
  });

  it('opens tonight where the evening is still on', async () => {
    const { play, night, owner, params, server } = await offlineClub();
    await night.close();
    server.clock.advance(72 * HOUR);
    const { club } = await play().send(owner);
    expect((await owner.call(api.getTonight, { params })).session.id).toBe(club.sessionId);
  });

  it("is placed by the server's clock, where the device's is wrong", async () => {
    const { play, night, members, server } = await offlineClub();
    const { send } = play();
    const wrong = server.clock.now() - 400 * 24 * HOUR;
    const match = await send(members[0], {
      startedAt: wrong,
      sentAt: wrong,
      localDate: '2020-01-01',
    });
    expect(match).toMatchObject({
      startedAt: server.clock.now(),
      club: { sessionId: night.params.sessionId },
    });
  });

  it('is refused whole if it breaks the rules', async () => {
    const { play, owner, night } = await offlineClub();
    await expect(play({ actions: [final(11, 10)] }).send(owner)).rejects.toThrow('Win by two');
    expect((await night.read()).matches).toEqual([]);
  });

  it("seats a guest in place of an outsider's account", async () => {
    const { play, owner, members, server } = await offlineClub();
    const outsider = await server.signIn('Omar');
    const send = async () => (await play({ among: [outsider, members[0]] }).send(owner)).players[0];
    const guest = await send();
    expect(guest).toMatchObject({ name: 'Omar', guest: true, userId: null });
    expect(await send()).toEqual(guest);
    expect((await outsider.call(api.listMyMatches, { query: {} })).items).toEqual([]);
  });
});

describe("a member's offline match", () => {
  it('waits for staff unless all were checked in and it comes within a day', async () => {
    const { play, night, nextNight, members, server, waiting, leaderboard } = await offlineClub();
    const [asha, ben, chen] = members;
    const late = play();
    await night.close();
    server.clock.advance(25 * HOUR);
    const noNight = play();
    server.clock.advance(HOUR);
    await nextNight([asha, ben]);

    expect(await late.send(asha)).toBeNull();
    expect(await noNight.send(asha)).toBeNull();
    expect(await play().send(chen)).toBeNull();
    expect(await play({ among: [asha, newcomer('Zed')] }).send(asha)).toBeNull();
    expect((await waiting()).map((match) => `${match.sender}: ${match.reason}`)).toEqual([
      'Asha: It came over a day after closing',
      'Asha: No night was open',
      'Chen: The sender was not checked in',
      'Asha: A player was not checked in',
    ]);
    expect(await leaderboard()).toEqual([]);
  });

  it('counts as last sent once staff accept it', async () => {
    const { play, members, waiting, leaderboard } = await offlineClub();
    const match = play({ among: [members[0], newcomer('Zed')] });
    await match.send(members[0], { events: [] });
    await match.send(members[0]);
    expect(
      (await waiting()).map(({ players, setup, games }) => [
        matchTitle(players),
        scoreLine(setup, games),
      ]),
    ).toEqual([['Asha vs Zed (new)', '11–4']]);

    await match.decide(true);
    await match.decide(true);
    await expect(match.decide(false)).rejects.toMatchObject({ code: 'changed_elsewhere' });
    expect(await match.send(members[0])).toMatchObject({ scoredHere: true });
    expect([await waiting(), await leaderboard()]).toEqual([[], ['Asha 1-0']]);
    expect(await match.changes()).toEqual(['sent by Asha', 'accepted by Olive']);
  });

  it('stays refused once staff decline it', async () => {
    const { play, members, waiting } = await offlineClub();
    const match = play({ among: [members[0], newcomer('Zed')] });
    await match.send(members[0]);
    await expect(match.send(members[1])).rejects.toMatchObject({ code: 'not_found' });
    await match.decide(false);
    await expect(match.send(members[0])).rejects.toThrow('Club staff declined this match');
    expect(await waiting()).toEqual([]);
  });

  it('is refused past the limit on waiting ones', async () => {
    const { play, members } = await offlineClub();
    const send = () => play({ among: [members[0], newcomer('Zed')] }).send(members[0]);
    for (let count = 0; count < WAITING_MATCHES; count++) await send();
    await expect(send()).rejects.toMatchObject({ code: 'limit_reached' });
  });
});

describe('a match that a restore lost', () => {
  const correction = { setup: QUICK, entries: [final(4, 11)] };

  it("comes back with its correction or void, under the sender's name alone", async () => {
    const { play, night, members, leaderboard } = await offlineClub();
    const lost = { sessionId: night.params.sessionId, stationLabel: 'Table 1' };
    const corrected = play({ ...lost, correction });
    expect(await corrected.send(members[1])).toMatchObject({
      status: 'corrected',
      origin: 'resent',
      correction,
      club: { stationLabel: 'Table 1' },
    });
    expect(await play({ ...lost, voided: true }).send(members[1])).toMatchObject({
      status: 'void',
    });
    expect(await leaderboard()).toEqual(['Ben 1-0', 'Asha 0-1']);
    expect(await corrected.changes()).toEqual(['sent by Ben']);
  });

  it('is no way to change a match that the server has', async () => {
    const { play, members, leaderboard } = await offlineClub();
    const match = play();
    await match.send(members[1]);
    await match.send(members[1], { correction, voided: true });
    expect(await leaderboard()).toEqual(['Asha 1-0', 'Ben 0-1']);
  });
});
