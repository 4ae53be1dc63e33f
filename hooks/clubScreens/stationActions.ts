import { isHere, seatInOrder, seatsFor, type Setup, type Sport } from '@club-scoreboard/core';

import { checkIn, joinQueue, seatPlayers } from '@/stores/nightActions';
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
