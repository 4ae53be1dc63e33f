import { api, type Endpoint } from '@club-scoreboard/core';
import type { Query } from '@tanstack/react-query';
import { z } from 'zod';

import { storage } from '../platform/deviceStorage';
import { CACHE_PREFIX } from '../platform/storage';
import { ApiError } from './ApiError';
import { CACHE_UPGRADES } from './cacheUpgrades';
import { queryClient } from './queries';

/** A twelfth of what a browser allows. A score that needs the room takes even this. */
const MAX_CHARACTERS = 400_000;
const SAVE_DELAY_MS = 1000;

const cacheSchema = z.array(
  z.object({ key: z.array(z.unknown()), data: z.unknown(), updatedAt: z.number() }),
);
type CachedRead = z.infer<typeof cacheSchema>[number];

let cacheKey: string | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

function isDenied({ state }: Query): boolean {
  return state.error instanceof ApiError && state.error.outOfReach;
}

/** The latest reads that fit. */
function snapshot(): CachedRead[] {
  let room = MAX_CHARACTERS;
  return queryClient
    .getQueryCache()
    .getAll()
    .filter((query) => query.state.data !== undefined && !isDenied(query))
    .map(({ queryKey, state }) => ({
      key: [...queryKey],
      data: state.data,
      updatedAt: state.dataUpdatedAt,
    }))
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .filter((read) => {
      const size = room > 0 ? JSON.stringify(read).length : Infinity;
      if (size > room) return false;
      room -= size;
      return true;
    });
}

function saveSoon(): void {
  timer ??= setTimeout(() => {
    timer = undefined;
    // Without the cache the app only has less to show offline.
    if (cacheKey) storage.write(cacheKey, snapshot()).catch(() => {});
  }, SAVE_DELAY_MS);
}

/** An earlier version of the app may have kept an answer of another shape. */
function fitsContract({ key: [path, , paged], data }: CachedRead): boolean {
  const endpoints: Endpoint[] = Object.values(api);
  const answer = endpoints.find((known) => known.method === 'GET' && known.path === path)?.response;
  if (!answer) return false;
  return (paged ? z.object({ pages: z.array(answer) }) : answer).safeParse(data).success;
}

/** Drops the last account's reads, and brings back what this one had opened. */
export async function switchQueryCache(userId: string | null): Promise<void> {
  const wanted = userId && CACHE_PREFIX + userId;
  cacheKey = null;
  queryClient.clear();
  const reads = wanted ? await storage.read(wanted, cacheSchema, CACHE_UPGRADES) : null;
  for (const { key, data, updatedAt } of reads?.filter(fitsContract) ?? []) {
    if (queryClient.getQueryData(key) === undefined) {
      queryClient.setQueryData(key, data, { updatedAt });
    }
  }
  cacheKey = wanted;
  const others = (await storage.keys(CACHE_PREFIX)).filter((key) => key !== wanted);
  await Promise.all(others.map(storage.remove));
}

export function keepQueriesOnDevice(): void {
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && ['success', 'error'].includes(event.action.type)) saveSoon();
  });
}
