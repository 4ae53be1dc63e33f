import { isHere, type Person } from '@club-scoreboard/core';
import { useMemo } from 'react';

import type { Night } from '@/hooks/night/useNight';
import { usePlayers } from '@/hooks/players/usePlayers';

export interface WalkUp extends Pick<Person, 'playerId' | 'userId' | 'guest' | 'name' | 'matchId'> {
  /** Null until they are checked in. */
  checkInId: string | null;
}

/** Whoever may walk up to a station's screen: those here first, then those who come most often. */
export function useWalkUps({ club, people }: Night): WalkUp[] {
  const players = usePlayers(club.id).data;
  return useMemo(() => {
    const here = people.filter(isHere);
    const hereIds = new Set(here.map(({ playerId }) => playerId));
    const others = (players ?? [])
      .filter(
        ({ playerId, kind, archived }) => kind !== 'guest' && !archived && !hereIds.has(playerId),
      )
      .sort((first, second) => second.recentNights - first.recentNights)
      .map(({ playerId, userId, name }) => ({
        playerId,
        userId,
        name,
        guest: false,
        checkInId: null,
        matchId: null,
      }));
    return [...here, ...others];
  }, [people, players]);
}
