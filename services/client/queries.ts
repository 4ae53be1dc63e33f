import type { Endpoint, RequestOf, ResponseOf } from '@club-scoreboard/core';
import { QueryClient, type Updater } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Live messages and resyncs say when to fetch again; the browser's idea of online does not.
      networkMode: 'always',
      retry: false,
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
      gcTime: Infinity,
    },
  },
});

export type ApiKey = readonly [path: string, request: object, paged?: 'pages'];

export function apiKey<E extends Endpoint>(endpoint: E, request: RequestOf<E>): ApiKey {
  return [endpoint.path, { query: {}, ...request }];
}

export function clubIdOf(request: unknown): string | undefined {
  return (request as { params?: { clubId?: string } } | null)?.params?.clubId;
}

export function setApiData<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  update: Updater<ResponseOf<E> | undefined, ResponseOf<E> | undefined>,
): void {
  queryClient.setQueryData<unknown>(apiKey(endpoint, request), update);
}

/** Fetches again the reads on screen that pass the test; the others follow when next shown. */
export function refetchWhere(
  test: (path: string, clubId: string | undefined) => boolean,
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey: [path, request] }) => test(String(path), clubIdOf(request)),
  });
}

export function refetchApi(...endpoints: Endpoint[]): Promise<void> {
  return refetchWhere((path) => endpoints.some((endpoint) => endpoint.path === path));
}
