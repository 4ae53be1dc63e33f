import {
  api,
  type HistoryFilter,
  type MatchSummary,
  type NightListing,
  type NightRecord,
  type WaitingMatch,
} from '@club-scoreboard/core';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { useApiPages, useApiQuery } from '@/hooks/shared/useApiQuery';
import type { ApiError } from '@/services/client/ApiError';

export type Pages<Item> = UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>, ApiError>;

export function nextPage({ nextCursor }: { nextCursor: string | null }): { cursor: string } | null {
  return nextCursor ? { cursor: nextCursor } : null;
}

export function useNights(clubId: string, query: HistoryFilter): Pages<NightListing> {
  return useApiPages(api.listNights, { params: { clubId }, query }, nextPage);
}

export function useMyMatches(query: HistoryFilter): Pages<MatchSummary> {
  return useApiPages(api.listMyMatches, { query }, nextPage);
}

export function useNightRecord(
  clubId: string | null,
  sessionId: string,
): UseQueryResult<NightRecord, ApiError> {
  return useApiQuery(api.getNight, clubId ? { params: { clubId, sessionId } } : null);
}

export function useWaitingMatches(clubId: string | null): UseQueryResult<WaitingMatch[], ApiError> {
  return useApiQuery(api.listWaitingMatches, clubId ? { params: { clubId } } : null);
}
