import {
  isHere,
  isStaff,
  SPORTS,
  type Club,
  type Person,
  type Tonight,
} from '@club-scoreboard/core';
import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useClub } from '@/hooks/club/useClubs';
import { useAccount } from '@/stores/account';
import { useClubScreen } from '@/stores/clubScreen';
import { followTonight, refreshTonight, useTonight } from '@/stores/tonight';

type Panel = Omit<Tonight, 'version' | 'serverTime' | 'matches'>;

/** Tonight without its scores, so that a point redraws only the row that shows it. */
export interface Night extends Panel {
  club: Pick<Club, 'id' | 'name' | 'sports'>;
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

function withoutScores({ version, serverTime, matches, ...panel }: Tonight): Panel {
  return panel;
}

function clubOf({ clubId, clubName, stations }: Panel): Night['club'] {
  const sports = SPORTS.filter((sport) => stations.some((station) => station.sport === sport));
  return { id: clubId, name: clubName, sports };
}

/** A club's night, kept live for as long as the caller is mounted. */
export function useNight(clubId: string | null): NightQuery {
  const userId = useAccount((account) => account.user?.id);
  const screen = useClubScreen();
  // A club screen has no role to ask for.
  const clubQuery = useClub(screen ? null : clubId);
  const role = screen ? 'member' : clubQuery.data?.myRole;
  const panel = useTonight(
    useShallow(({ feeds }) => {
      const tonight = feeds[clubId ?? '']?.tonight;
      return tonight && withoutScores(tonight);
    }),
  );
  const { heardAt, error, fetching } = useTonight(
    useShallow(({ feeds }) => ({ ...feeds[clubId ?? ''], tonight: undefined })),
  );

  useEffect(() => {
    if (clubId && userId) followTonight(clubId);
  }, [clubId, userId]);

  const atStation = Boolean(screen?.stationId);
  const data = useMemo(() => {
    if (!role || !panel) return undefined;
    const me = panel.people.find((person) => person.userId === userId && isHere(person));
    const staff = isStaff(role);
    const mayPlay = staff || atStation || me !== undefined;
    return { ...panel, club: clubOf(panel), heardAt, me, staff, mayPlay };
  }, [panel, role, atStation, heardAt, userId]);

  return {
    data,
    error: error ?? (role ? null : clubQuery.error),
    fetchStatus: fetching ? 'fetching' : 'idle',
    refetch: () => {
      if (!screen) void clubQuery.refetch();
      if (clubId) void refreshTonight(clubId);
    },
  };
}
