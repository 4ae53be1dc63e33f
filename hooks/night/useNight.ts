import { isHere, isStaff, type Club, type Person, type Tonight } from '@club-scoreboard/core';
import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useClub } from '@/hooks/club/useClubs';
import { useAccount } from '@/stores/account';
import { followTonight, refreshTonight, useTonight } from '@/stores/tonight';

/** Tonight without its scores, so that a point redraws only the row that shows it. */
export interface Night extends Pick<Tonight, 'session' | 'people' | 'stations' | 'queue'> {
  club: Club;
  /** This account's check-in, while it is here. */
  me: Person | undefined;
  staff: boolean;
  /** Set on an old panel: when it was last known to be right. */
  heardAt: number | undefined;
  /** May seat players and use the queue. */
  mayPlay: boolean;
}

export interface NightQuery {
  data: Night | undefined;
  /** Set beside `data` when that is old. */
  error: Error | null;
  fetchStatus: 'fetching' | 'idle';
  refetch: () => void;
}

/** A club's night, kept live for as long as the caller is mounted. */
export function useNight(clubId: string | null): NightQuery {
  const userId = useAccount((account) => account.user?.id);
  const clubQuery = useClub(clubId);
  const { session, people, stations, queue, heardAt, error, fetching } = useTonight(
    useShallow((state) => {
      const { tonight, heardAt, error, fetching } = state.feeds[clubId ?? ''] ?? {};
      const { session, people, stations, queue } = tonight ?? {};
      return { session, people, stations, queue, heardAt, error, fetching };
    }),
  );

  useEffect(() => {
    if (clubId && userId) followTonight(clubId);
  }, [clubId, userId]);

  const club = clubQuery.data;
  const data = useMemo(() => {
    if (!club || !people || !stations || !queue) return undefined;
    const me = people.find((person) => person.userId === userId && isHere(person));
    const staff = isStaff(club.myRole);
    const mayPlay = staff || me !== undefined;
    return { session: session ?? null, people, stations, queue, heardAt, club, me, staff, mayPlay };
  }, [club, session, people, stations, queue, heardAt, userId]);

  return {
    data,
    error: error ?? (club ? null : clubQuery.error),
    fetchStatus: fetching ? 'fetching' : 'idle',
    refetch: () => {
      void clubQuery.refetch();
      if (clubId) void refreshTonight(clubId);
    },
  };
}
