import {
  api,
  type MatchSummary,
  type Period,
  type PlayerRecord,
  type Sport,
  type Stats,
} from '@club-scoreboard/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { nextPage, type Pages } from '@/hooks/records/reads';
import { useApiPages, useApiQuery } from '@/hooks/shared/useApiQuery';
import type { ApiError } from '@/services/client/ApiError';

type Read<Data> = UseQueryResult<Data, ApiError>;
type PlayerIds = { clubId: string; playerId: string };

export function useMyStats(): Read<Stats> {
  return useApiQuery(api.getMyStats, {});
}

export function useClubStats(clubId: string, period: Period): Read<Stats> {
  return useApiQuery(api.getClubStats, { params: { clubId }, query: period });
}

export function usePlayerRecord(params: PlayerIds): Read<PlayerRecord> {
  return useApiQuery(api.getPlayer, { params });
}

export function usePlayerMatches(params: PlayerIds, sport?: Sport): Pages<MatchSummary> {
  return useApiPages(api.listPlayerMatches, { params, query: { sport } }, nextPage);
}
