import type { Endpoint, RequestOf, ResponseOf } from '@club-scoreboard/core';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { call, type ApiError } from '@/services/client/api';
import type { CallArguments } from '@/services/client/createClient';
import { watchClub } from '@/services/client/live';
import { apiKey, clubIdOf, queryClient } from '@/services/client/queries';
import { useAccount } from '@/stores/account';

type QueryPart<E extends Endpoint> = RequestOf<E> extends { query?: infer Q } ? Partial<Q> : never;

function fetchAnswer<E extends Endpoint>(endpoint: E, request: unknown): Promise<ResponseOf<E>> {
  return call(endpoint, ...([request] as CallArguments<E>));
}

/** Whether the read can be made; its club, if it has one, is then followed live. */
function useEnabled(endpoint: Endpoint, request: object | null): boolean {
  const userId = useAccount((account) => account.user?.id);
  const clubId = clubIdOf(request);
  useEffect(() => {
    if (userId && clubId) watchClub(clubId);
  }, [userId, clubId]);
  return request !== null && (userId !== undefined || endpoint.access === 'public');
}

/** A read that stays fresh by itself and still shows offline. A null request waits. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E> | null,
): UseQueryResult<ResponseOf<E>, ApiError> {
  return useQuery<ResponseOf<E>, ApiError>(
    {
      queryKey: apiKey(endpoint, request as RequestOf<E>),
      queryFn: () => fetchAnswer(endpoint, request),
      enabled: useEnabled(endpoint, request),
    },
    queryClient,
  );
}

/** Fetches a read once, so that the device has it when the connection goes. */
export function usePrefetch<E extends Endpoint>(endpoint: E, request: RequestOf<E>): void {
  const [asked] = useState(request);
  useEffect(() => {
    const queryFn = (): Promise<unknown> => fetchAnswer(endpoint, asked);
    void queryClient.prefetchQuery({
      queryKey: apiKey(endpoint, asked),
      queryFn,
      staleTime: Infinity,
    });
  }, [endpoint, asked]);
}

/** Like `useApiQuery`, for a paged read. `nextPage` gives what to add to the query, or null at the end. */
export function useApiPages<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E> | null,
  nextPage: (lastPage: ResponseOf<E>) => QueryPart<E> | null,
): UseInfiniteQueryResult<InfiniteData<ResponseOf<E>>, ApiError> {
  const query = (request as { query?: object } | null)?.query;
  return useInfiniteQuery<ResponseOf<E>, ApiError, InfiniteData<ResponseOf<E>>, unknown[], object>(
    {
      queryKey: [...apiKey(endpoint, request as RequestOf<E>), 'pages'],
      queryFn: ({ pageParam }) =>
        fetchAnswer(endpoint, { ...request, query: { ...query, ...pageParam } }),
      initialPageParam: {},
      getNextPageParam: nextPage,
      enabled: useEnabled(endpoint, request),
    },
    queryClient,
  );
}
