import { api, type Club, type MatchAction, seatsFor, type Setup } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import type { TestClient } from '../../testing/client';

export const QUICK: Setup = { sport: 'tt', format: 'tt11', mode: 'quick', teamSize: 1 };
export const PLAYER: Setup = { ...QUICK, mode: 'player' };
export const SIMPLE: Setup = { sport: 'carrom', format: 'bo1', mode: 'simple', teamSize: 1 };

export const final = (scoreA: number, scoreB: number) =>
  ({ type: 'final', scoreA, scoreB }) as const;

export const board = (winner: string, points: number, by = 'none') => [
  { type: 'queen', by },
  { type: 'board', winner, points },
];

export const rallies = (sides: string) => [...sides].map((side) => ({ type: 'point', side }));

interface Guests {
  guests?: string[];
  /** The night's date, where it is not today's. */
  date?: string;
  now?: () => number;
}

/** Opens a night that one member of staff scores, over HTTP. Names go A1, A2, B1, B2. */
export async function scoreNight(
  staff: TestClient,
  club: Club,
  members: readonly { id: string }[],
  { guests = [], date, now = Date.now }: Guests = {},
) {
  const clubId = club.id;
  const localDate = new Date(now()).toISOString().slice(0, 10);
  const userIds = members.map(({ id }) => id);
  let tonight = await staff.call(api.checkIn, { params: { clubId }, body: { localDate, userIds } });
  for (const name of guests) {
    const body = { localDate, name, checkInId: randomUUID() };
    tonight = await staff.call(api.checkInGuest, { params: { clubId }, body });
  }
  const params = { clubId, sessionId: tonight.session!.id };
  const redate = (to: string) => staff.call(api.changeNightDate, { params, body: { date: to } });
  if (date) await redate(date);
  const lastSeq = new Map<string, number>();

  function lineUp(setup: Setup, names: readonly string[]) {
    const teamSize = names.length === 4 ? 2 : 1;
    const players = seatsFor(teamSize)
      .toSorted()
      .map((seat, index) => ({
        seat,
        checkInId: tonight.people.find(({ name }) => name === names[index])!.checkInId,
      }));
    return { setup: { ...setup, teamSize } as Setup, players };
  }

  async function score(id: string, actions: readonly object[]) {
    const from = (lastSeq.get(id) ?? 0) + 1;
    const events = (actions as MatchAction[]).map((action, index) => ({
      ...action,
      seq: from + index,
      at: now(),
    }));
    lastSeq.set(
      id,
      (await staff.call(api.postEvents, { params: { id }, body: { events } })).ackedSeq,
    );
  }

  async function seat(setup: Setup, names: readonly string[]) {
    const matchId = randomUUID();
    const stationId = club.stations.find(({ sport }) => sport === setup.sport)!.id;
    const body = { ...lineUp(setup, names), stationId };
    await staff.call(api.seatPlayers, { params: { clubId, matchId }, body });
    return matchId;
  }

  const free = (matchId: string) => staff.call(api.freeStation, { params: { clubId, matchId } });

  return {
    params,
    lineUp,
    seat,
    score,
    free,
    redate,
    /** Frees the station afterwards, which abandons a match that the actions did not finish. */
    async play(setup: Setup, names: readonly string[], actions: readonly object[]) {
      const matchId = await seat(setup, names);
      await score(matchId, actions);
      await free(matchId);
      return matchId;
    },
    correct: (matchId: string, entries: readonly object[], rest = {}) =>
      staff.call(api.correctResult, {
        params: { clubId, matchId },
        body: { entries, ...rest } as never,
      }),
    setVoided: (matchId: string, voided: boolean) =>
      staff.call(api.setVoided, { params: { clubId, matchId }, body: { voided } }),
    add: (setup: Setup, names: readonly string[], entries: readonly object[], id = randomUUID()) =>
      staff.call(api.addResult, {
        params: { ...params, matchId: id },
        body: { ...lineUp(setup, names), entries } as never,
      }),
    read: () => staff.call(api.getNight, { params }),
    close: () => staff.call(api.closeNight, { params }),
  };
}
