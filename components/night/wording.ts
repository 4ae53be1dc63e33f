import {
  isHere,
  isolated,
  type Person,
  type Players,
  type SeatedPerson,
  type Tonight,
  type Turns,
} from '@club-scoreboard/core';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { clockTime } from '@/components/shared';
import type { Night } from '@/hooks/night/useNight';

export function attendanceLine({ session, people, heardAt }: Night): string {
  if (!session) return 'No night is open';
  const time = heardAt ? `as of ${clockTime(heardAt)}` : `closes ${clockTime(session.closesAt)}`;
  return `${people.filter(isHere).length} checked in · ${time}`;
}

/** Such as "Gita & Sam". */
export function teamName(people: readonly Person[], checkInIds: readonly string[]): string {
  const names = checkInIds.flatMap(
    (id) => people.find((person) => person.checkInId === id)?.name ?? [],
  );
  return (names.length > 1 ? names.map(isolated) : names).join(' & ');
}

export function withNames(people: readonly Person[], players: readonly SeatedPerson[]): Players {
  return players.map(({ seat, checkInId }) => ({ seat, name: teamName(people, [checkInId]) }));
}

export function waitingTime(joinedAt: number, now: number): string {
  const minutes = differenceInMinutes(now, joinedAt);
  if (minutes < 1) return 'Just now';
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** Such as "2 games · 6 min". */
export function turnsLine({ games, waitingSince }: Turns, now: number): string {
  return `${games} ${games === 1 ? 'game' : 'games'} · ${waitingTime(waitingSince, now).toLowerCase()}`;
}

/** Where a person is: "Free", or the station that they play at. */
export function whereabouts(person: Person, stations: Tonight['stations']): string {
  if (person.matchId === null) return 'Free';
  return stations.find((station) => station.matchId === person.matchId)?.label ?? 'Playing';
}
