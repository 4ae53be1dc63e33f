import {
  closingTime,
  continueOffline,
  isHere,
  withoutCheckIn,
  type Person,
} from '@club-scoreboard/core';

import { useDeviceMatches } from '@/hooks/device/useDeviceMatches';
import { useNight, type Night, type NightQuery } from '@/hooks/night/useNight';
import { useServerNow } from '@/hooks/night/useServerNow';
import { usePlayers } from '@/hooks/players/usePlayers';

/** Tonight as this device last saw it, with the matches that it has scored since. */
export function useOfflineNight(clubId: string): NightQuery {
  const query = useNight(clubId);
  const now = useServerNow(60_000);
  const played = query.data?.played ?? [];
  const scoredHere = useDeviceMatches(
    ({ id, club, role, origin, unsent, startedAt }) =>
      club?.id === clubId &&
      role === 'scorer' &&
      (unsent || origin === 'offline' || played.some((match) => match.id === id)) &&
      Date.now() < closingTime(startedAt),
  );
  if (!query.data) return query;
  const isOpen = query.data.session !== null && now < query.data.session.closesAt;
  const lastKnown = isOpen ? query.data : { ...query.data, people: [], queue: [], played: [] };
  const data = { ...lastKnown, ...continueOffline(lastKnown, [...scoredHere].reverse()) };
  return { ...query, data };
}

/** Everyone else whom this device has seen in the club: they may have arrived since. */
export function useAbsentPeople(clubId: string, night: Night): Person[] {
  const now = useServerNow(60_000);
  const lastSeen = useNight(clubId).data?.people ?? [];
  const players = (usePlayers(clubId).data ?? [])
    .filter(({ kind, archived }) => kind !== 'guest' && !archived)
    .map((player) => ({ ...player, guest: false }));
  const byId = new Map([...lastSeen, ...players].map((person) => [person.playerId, person]));
  for (const { playerId } of night.people.filter(isHere)) byId.delete(playerId);
  return [...byId.values()].map((person) => withoutCheckIn(person, now));
}
