import { closingTime, continueOffline } from '@club-scoreboard/core';

import { useDeviceMatches } from '@/hooks/device/useDeviceMatches';
import type { Night } from '@/hooks/night/useNight';

/**
 * Tonight, carried on through what a station's screen has played since it last seated a match. Up
 * Next does not follow those matches, even once the server has them.
 */
export function useCarriedOnNight(night: Night): Night {
  const newestFirst = useDeviceMatches(
    ({ role, status, startedAt }) =>
      role === 'scorer' && status !== 'live' && Date.now() < closingTime(startedAt),
  );
  const lastSeated = newestFirst.findIndex(({ origin, unsent }) => origin !== 'offline' && !unsent);
  const since = newestFirst.slice(0, lastSeated < 0 ? undefined : lastSeated).reverse();
  const played = night.played.filter((match) => !since.some(({ id }) => id === match.id));
  const carriedOn = continueOffline({ ...night, played }, since);
  // A live panel knows who is playing elsewhere.
  const current = night.heardAt ? [] : night.people;
  const people = carriedOn.people.map(
    (person) => current.find(({ checkInId }) => checkInId === person.checkInId) ?? person,
  );
  return { ...night, ...carriedOn, people };
}
