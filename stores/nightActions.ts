import { api, localDateOf, type NewEntry, type Seating } from '@club-scoreboard/core';

import { call } from '@/services/client/api';

import { adoptMatch, forgetMatch, sendPending } from './matches';
import { receiveTonight } from './tonight';

/** Without `playerIds`, checks in the account itself. */
export async function checkIn(clubId: string, playerIds?: string[]): Promise<void> {
  const body = { localDate: localDateOf(Date.now()), playerIds };
  receiveTonight(await call(api.checkIn, { params: { clubId }, body }));
}

export async function checkInGuest(clubId: string, checkInId: string, name: string): Promise<void> {
  const body = { localDate: localDateOf(Date.now()), checkInId, name };
  receiveTonight(await call(api.checkInGuest, { params: { clubId }, body }));
}

export async function joinQueue(clubId: string, body: NewEntry): Promise<void> {
  receiveTonight(await call(api.joinQueue, { params: { clubId }, body }));
}

export async function leaveQueue(clubId: string, entryId: string): Promise<void> {
  receiveTonight(await call(api.leaveQueue, { params: { clubId, entryId } }));
}

export async function moveInQueue(
  clubId: string,
  entryId: string,
  position: number,
): Promise<void> {
  const request = { params: { clubId, entryId }, body: { position } };
  receiveTonight(await call(api.moveQueueEntry, request));
}

export async function reopenNight(clubId: string, sessionId: string): Promise<void> {
  receiveTonight(await call(api.reopenNight, { params: { clubId, sessionId } }));
}

// What follows depends on which matches are still live, so this device's scores go first.

export async function checkOut(clubId: string, checkInId: string): Promise<void> {
  await sendPending();
  receiveTonight(await call(api.checkOut, { params: { clubId, checkInId } }));
}

export async function closeNight(clubId: string, sessionId: string): Promise<void> {
  await sendPending();
  receiveTonight(await call(api.closeNight, { params: { clubId, sessionId } }));
}

export async function freeStation(clubId: string, matchId: string): Promise<void> {
  await sendPending();
  receiveTonight(await call(api.freeStation, { params: { clubId, matchId } }));
}

/** Checks out a team that was called after a match. */
export async function markGone(
  clubId: string,
  matchId: string,
  checkInIds: string[],
): Promise<void> {
  await sendPending();
  receiveTonight(await call(api.markGone, { params: { clubId, matchId }, body: { checkInIds } }));
}

export async function seatPlayers(clubId: string, matchId: string, body: Seating): Promise<void> {
  await sendPending();
  adoptMatch(await call(api.seatPlayers, { params: { clubId, matchId }, body }));
}

/** Resolves to the match that was played there before, if the seating followed one. */
export async function cancelSeating(clubId: string, matchId: string): Promise<string | null> {
  await sendPending();
  const { previousMatchId } = await call(api.cancelSeating, { params: { clubId, matchId } });
  forgetMatch(matchId);
  return previousMatchId;
}
