import {
  isHere,
  seatInOrder,
  seatsFor,
  type QueueEntry,
  type Setup,
  type Sport,
} from '@club-scoreboard/core';

import type { Night } from '@/hooks/night/useNight';
import { newId } from '@/services/platform/ids';
import { checkIn, joinQueue, leaveQueue, seatPlayers } from '@/stores/nightActions';
import { useTonight } from '@/stores/tonight';

/** Checks in those who are not here yet, and gives everyone's check-in, in order. */
async function checkInsOf(clubId: string, playerIds: readonly string[]): Promise<string[]> {
  const find = (id: string): string | undefined =>
    useTonight
      .getState()
      .feeds[clubId]?.tonight?.people.find((person) => person.playerId === id && isHere(person))
      ?.checkInId;
  const absent = playerIds.filter((id) => !find(id));
  if (absent.length > 0) await checkIn(clubId, absent);
  return playerIds.flatMap((id) => find(id) ?? []);
}

export async function queueTeam(
  clubId: string,
  entry: { id: string; sport: Sport },
  playerIds: readonly string[],
): Promise<void> {
  await joinQueue(clubId, { ...entry, checkInIds: await checkInsOf(clubId, playerIds) });
}

/** The players take the seats in order: side A's, then side B's. */
export async function seatAtStation(
  clubId: string,
  matchId: string,
  seating: { stationId: string; setup: Setup; queueEntryIds: string[] },
  playerIds: readonly string[],
): Promise<void> {
  const players = seatInOrder(
    seatsFor(seating.setup.teamSize),
    await checkInsOf(clubId, playerIds),
  );
  await seatPlayers(clubId, matchId, { ...seating, players });
}

/** Matches played offline take no place in Up Next. This moves it on as they would have. */
export async function catchUpQueue(live: Night, carriedOn: Night): Promise<void> {
  const clubId = live.club.id;
  const lackedBy =
    ({ queue }: Night) =>
    (entry: QueueEntry): boolean =>
      !queue.some(
        ({ id, checkInIds }) => id === entry.id && checkInIds.length === entry.checkInIds.length,
      );
  for (const { id } of live.queue.filter(lackedBy(carriedOn))) await leaveQueue(clubId, id);
  for (const { sport, checkInIds } of carriedOn.queue.filter(lackedBy(live))) {
    await queueTeam(clubId, { id: newId(), sport }, playerIdsOf(carriedOn, checkInIds));
  }
}

export function playerIdsOf({ people }: Night, checkInIds: readonly string[]): string[] {
  return checkInIds.flatMap(
    (id) => people.find(({ checkInId }) => checkInId === id)?.playerId ?? [],
  );
}
