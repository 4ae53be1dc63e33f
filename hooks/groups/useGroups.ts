import { api, nextFixture, type Group, type NextFixture, type Sport } from '@club-scoreboard/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ApiError } from '@/services/client/ApiError';
import { useTonight } from '@/stores/tonight';

import { useApiQuery } from '../shared/useApiQuery';

/** With no night, nothing is asked for. */
export function useGroups(
  clubId: string,
  sessionId: string | undefined,
): UseQueryResult<Group[], ApiError> {
  const request = sessionId ? { params: { clubId }, query: { sessionId } } : null;
  return useApiQuery(api.listGroups, request);
}

function useGroupsTonight(clubId: string): UseQueryResult<Group[], ApiError> {
  const sessionId = useTonight((state) => state.feeds[clubId]?.tonight?.session?.id);
  return useGroups(clubId, sessionId);
}

/** The fixture that a free station of this sport offers. The caller must be following tonight. */
export function useNextFixture(clubId: string, sport: Sport): NextFixture | null {
  const people = useTonight((state) => state.feeds[clubId]?.tonight?.people);
  const played = useTonight((state) => state.feeds[clubId]?.tonight?.played);
  const query = useGroupsTonight(clubId);
  const groups = query.data;
  const next = useMemo(
    () => (groups && people && played ? nextFixture(groups, { people, played }, sport) : null),
    [groups, people, played, sport],
  );
  // The panel hears of a result first. Until the groups have too, its fixture still looks open.
  const justPlayed = next?.players.every(({ checkInId }) =>
    played?.[played.length - 1]?.players.some((player) => player.checkInId === checkInId),
  );
  return justPlayed && query.isFetching ? null : next;
}

/** Whether a finished match of tonight is a fixture of a round robin. */
export function useIsFixture(clubId: string, matchId: string): boolean {
  const groups = useGroupsTonight(clubId).data ?? [];
  return groups.some(({ fixtures }) => fixtures.some(({ result }) => result?.matchId === matchId));
}
