import { api, type Setup } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import type { TestClient } from './client';
import { createTestClub, type TestClub } from './club';
import type { TestServer } from './server';

export const SINGLES: Setup = { sport: 'tt', format: 'tt10', mode: 'player', teamSize: 1 };

export function pointsForA(count: number, firstSeq = 1) {
  return Array.from({ length: count }, (_, index) => ({
    type: 'point' as const,
    side: 'A' as const,
    seq: firstSeq + index,
    at: 1_800_000_000_000 + index,
  }));
}

export async function startCasualMatch(user: TestClient): Promise<string> {
  const id = randomUUID();
  const players = [
    { seat: 'A1' as const, name: 'Me', isMe: true },
    { seat: 'B1' as const, name: 'Dev' },
  ];
  await user.call(api.createCasualMatch, { params: { id }, body: { setup: SINGLES, players } });
  return id;
}

export interface Evening extends TestClub<readonly ['Asha', 'Ben']> {
  /** Asha beat Ben 10–0. */
  finishedId: string;
  /** Asha leads Ben 3–0 on the second table. The owner scores both. */
  liveId: string;
}

/** A club in mid-evening, with something in nearly every table. */
export async function playEvening(server: TestServer): Promise<Evening> {
  const made = await createTestClub(server, ['Asha', 'Ben']);
  const { owner, params, members, club } = made;
  const localDate = new Date(server.clock.now()).toISOString().slice(0, 10);
  const userIds = members.map(({ id }) => id);
  const { people } = await owner.call(api.checkIn, { params, body: { localDate, userIds } });
  const players = (['A1', 'B1'] as const).map((seat, index) => ({
    seat,
    checkInId: people.find(({ userId }) => userId === userIds[index])!.checkInId,
  }));
  const play = async (station: number, points: number): Promise<string> => {
    const id = randomUUID();
    await owner.call(api.seatPlayers, {
      params: { ...params, matchId: id },
      body: { setup: SINGLES, players, stationId: club.stations[station]!.id },
    });
    await owner.call(api.postEvents, { params: { id }, body: { events: pointsForA(points) } });
    return id;
  };
  const finishedId = await play(0, 10);
  const liveId = await play(1, 3);
  const checkInId = randomUUID();
  await owner.call(api.checkInGuest, { params, body: { localDate, checkInId, name: 'சாம் 🎯' } });
  await owner.call(api.joinQueue, {
    params,
    body: { id: randomUUID(), sport: 'tt', checkInIds: [checkInId] },
  });
  await owner.call(api.postAnnouncement, {
    params,
    body: { id: randomUUID(), body: 'Finals on Friday', pinned: true },
  });
  return { ...made, finishedId, liveId };
}
