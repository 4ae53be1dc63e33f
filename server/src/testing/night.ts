import {
  api,
  localDateOf,
  type Match,
  type MatchAction,
  type Seating,
  seatsFor,
  type Setup,
  type Sport,
  stationState,
  type Tonight,
} from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import { createTestClub } from './club';
import { SINGLES } from './evening';
import { testServer } from './index';
import type { TestServer, TestUser } from './server';

export const localDate = localDateOf(Date.now());
export const CARROM: Setup = { sport: 'carrom', format: 'bo1', mode: 'simple', teamSize: 1 };
export const WIN_FOR_A: MatchAction[] = Array(10).fill({ type: 'point', side: 'A' });

export const NAMES = ['Asha', 'Ben', 'Chen', 'Dev', 'Elif', 'Farhan'] as const;
export type Name = (typeof NAMES)[number];

type SeatOptions = Partial<Seating> & { by?: TestUser; id?: string };

/** The panel in words: who plays where, who is busy, and who waits. */
function describeHall({ stations, people, queue, serverTime }: Tonight) {
  const nameOf = (id: string) => people.find(({ checkInId }) => checkInId === id)?.name;
  const waiting = (sport: Sport) =>
    queue.filter((e) => e.sport === sport).map((e) => e.checkInIds.map(nameOf).sort().join('+'));
  return {
    stations: stations.map((station) => stationState(station, serverTime)).join(' '),
    busy: people.filter((person) => person.matchId).map((person) => person.name),
    tt: waiting('tt'),
    carrom: waiting('carrom'),
  };
}

/** A night with six members checked in. The owner is not, and acts unless `by` says otherwise. */
export async function openNight(given?: TestServer) {
  const server = given ?? (await testServer());
  const made = await createTestClub(server, NAMES);
  const { owner, params, members, club } = made;
  const userIds = members.map(({ id }) => id);
  const opened = await owner.call(api.checkIn, { params, body: { localDate, userIds } });
  const checkInOf = (name: Name) => opened.people.find((p) => p.name === name)!.checkInId;
  const tonight = () => owner.call(api.getTonight, { params });
  const read = (match: { id: string }) => owner.call(api.getMatch, { params: { id: match.id } });
  const onMatch = (match: { id: string }) => ({ params: { ...params, matchId: match.id } });
  const sent = new Map<string, number>();

  return {
    ...made,
    server,
    sessionId: opened.session!.id,
    checkInOf,
    tonight,
    read,
    onMatch,
    hall: async () => describeHall(await tonight()),
    /** Stations 0 to 2 are tables, 3 and 4 boards. */
    seat(station: number, names: Name[], { by = owner, id, ...rest }: SeatOptions = {}) {
      const teamSize = names.length === 4 ? 2 : 1;
      const setup: Setup = { ...(station < 3 ? SINGLES : CARROM), teamSize };
      const players = seatsFor(teamSize).map((seat, i) => ({
        seat,
        checkInId: checkInOf(names[i]!),
      }));
      const body = { setup, players, stationId: club.stations[station]!.id, ...rest };
      return by.call(api.seatPlayers, { ...onMatch({ id: id ?? randomUUID() }), body });
    },
    /** Sends actions as a device would, numbered on from the last that were acknowledged. */
    async score(match: Match, actions: MatchAction[], by = owner) {
      const from = (sent.get(match.id) ?? 0) + 1;
      const events = actions.map((action, i) => ({
        ...action,
        seq: from + i,
        at: server.clock.now(),
      }));
      const body = { events, scorerTurn: match.scorerTurn };
      const { ackedSeq } = await by.call(api.postEvents, { params: { id: match.id }, body });
      sent.set(match.id, ackedSeq);
    },
    async queue(
      names: Name[],
      { by = owner, sport = 'tt' as Sport, id = randomUUID() as string } = {},
    ) {
      await by.call(api.joinQueue, {
        params,
        body: { id, sport, checkInIds: names.map(checkInOf) },
      });
      return id;
    },
    checkOut: (name: Name, by = owner) =>
      by.call(api.checkOut, { params: { ...params, checkInId: checkInOf(name) } }),
    close: () =>
      owner.call(api.closeNight, { params: { ...params, sessionId: opened.session!.id } }),
  };
}

export type Night = Awaited<ReturnType<typeof openNight>>;
