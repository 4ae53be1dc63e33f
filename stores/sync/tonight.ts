import {
  api,
  applyScored,
  mergeTonight,
  patchTonight,
  type MatchScored,
  type Tonight,
  type TonightChange,
} from '@club-scoreboard/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, OFFLINE_MESSAGE } from '@/services/client/ApiError';
import { createRetry } from '@/services/platform/clock';

import type { Platform } from './platform';

export interface Feed {
  tonight?: Tonight;
  /** Why the panel is old or missing. Null while it is live. */
  error: ApiError | null;
  fetching: boolean;
  /** When an old panel was last known to be right, by the server's clock. */
  heardAt?: number;
}

export interface TonightState {
  feeds: Record<string, Feed | undefined>;
  /** The server's clock less this device's. */
  clockOffset: number;
}

/** Where the device keeps each club's last panel, to show offline. */
export interface SavedPanels {
  /** `savedAt` is the panel's `serverTime` by the device's clock. */
  read: (clubId: string) => { tonight: Tonight; savedAt: number } | undefined;
  save: (tonight: Tonight) => void;
  drop: (clubId: string) => void;
}

interface TonightPlatform extends Pick<Platform, 'clock'> {
  client: Pick<Platform['client'], 'call'>;
  saved: SavedPanels;
  watchClub: (clubId: string) => void;
}

export interface TonightFeeds {
  store: StoreApi<TonightState>;
  /** Shows what the device has kept of a club's night, then keeps it live until `clear`. */
  follow: (clubId: string) => void;
  refresh: (clubId: string) => Promise<void>;
  refreshAll: () => void;
  /** Takes in a panel from a reply or from the live feed, in whatever order they come. */
  receive: (tonight: Tonight) => void;
  receiveChange: (change: TonightChange) => void;
  receiveScore: (message: MatchScored) => void;
  markAllOld: () => void;
  clear: () => void;
}

type Update = (tonight: Tonight) => Tonight;

export function createTonight({ client, clock, saved, watchClub }: TonightPlatform): TonightFeeds {
  const store = createStore<TonightState>(() => ({ feeds: {}, clockOffset: 0 }));
  /** The latest fetch of each club, with the scores and changes that overtook it. */
  const fetches = new Map<string, Update[]>();
  const retry = createRetry(clock, refreshAll);
  const feedOf = (clubId: string): Feed | undefined => store.getState().feeds[clubId];
  const followedClubs = (): string[] => Object.keys(store.getState().feeds);

  function updateFeed(clubId: string, change: Partial<Feed>): void {
    store.setState(({ feeds }) => ({
      feeds: { ...feeds, [clubId]: { error: null, fetching: false, ...feeds[clubId], ...change } },
    }));
  }

  function show(tonight: Tonight, serverTime: number): void {
    store.setState({ clockOffset: serverTime - clock.now() });
    // Unchanged parts keep their identity, so only what changed is drawn again.
    updateFeed(tonight.clubId, {
      tonight: replaceEqualDeep(feedOf(tonight.clubId)?.tonight, tonight),
    });
    saved.save({ ...tonight, serverTime });
  }

  function receive(incoming: Tonight): void {
    const feed = feedOf(incoming.clubId);
    fetches.get(incoming.clubId)?.push((fetched) => mergeTonight(fetched, incoming));
    if (feed) show(mergeTonight(feed.tonight, incoming), incoming.serverTime);
  }

  function receiveChange(change: TonightChange): void {
    const { clubId, version } = change;
    const feed = feedOf(clubId);
    if (!feed) return;
    const overtaking = fetches.get(clubId);
    overtaking?.push((fetched) => patchTonight(fetched, change) ?? fetched);
    // An old panel may have missed scores, so nothing is built on it.
    const held = feed.heardAt ? undefined : feed.tonight;
    if (held && held.version >= version) return;
    const next = held && patchTonight(held, change);
    if (next) receive(next);
    else if (!overtaking) void refresh(clubId);
  }

  function receiveScore(message: MatchScored): void {
    if (!message.clubId) return;
    fetches.get(message.clubId)?.push((fetched) => applyScored(fetched, message));
    const tonight = feedOf(message.clubId)?.tonight;
    if (tonight) updateFeed(message.clubId, { tonight: applyScored(tonight, message) });
  }

  function markOld(clubId: string, error: ApiError): void {
    const feed = feedOf(clubId);
    if (!feed) return;
    if (error.outOfReach) {
      saved.drop(clubId);
      return updateFeed(clubId, { tonight: undefined, error });
    }
    const heardAt = feed.heardAt ?? clock.now() + store.getState().clockOffset;
    if (feed.tonight && !feed.heardAt) saved.save({ ...feed.tonight, serverTime: heardAt });
    updateFeed(clubId, { error, heardAt });
  }

  async function refresh(clubId: string): Promise<void> {
    const overtaking: Update[] = [];
    fetches.set(clubId, overtaking);
    updateFeed(clubId, { fetching: true });
    const answer = await client
      .call(api.getTonight, { params: { clubId } })
      .catch((error: ApiError) => error);
    if (fetches.get(clubId) !== overtaking) return;
    fetches.delete(clubId);
    updateFeed(clubId, { fetching: false });

    if (answer instanceof Error) {
      // A lost connection and an ended sign-in each bring a refresh of their own when they are over.
      if (answer.temporary && !answer.offline && answer.code !== 'unauthorized') retry.later();
      return markOld(clubId, answer);
    }
    // Nothing from before the fetch is kept: after a restore, that has the higher versions.
    const fresh = overtaking.reduce((tonight, update) => update(tonight), answer);
    show(fresh, answer.serverTime);
    updateFeed(clubId, { error: null, heardAt: undefined });
  }

  function follow(clubId: string): void {
    if (feedOf(clubId)) return;
    const kept = saved.read(clubId);
    if (kept) {
      const { tonight, savedAt } = kept;
      store.setState({ clockOffset: tonight.serverTime - savedAt });
      updateFeed(clubId, { tonight, heardAt: tonight.serverTime });
    }
    watchClub(clubId);
    void refresh(clubId);
  }

  function refreshAll(): void {
    for (const clubId of followedClubs()) void refresh(clubId);
  }

  function markAllOld(): void {
    const error = new ApiError('offline', OFFLINE_MESSAGE);
    for (const clubId of followedClubs()) markOld(clubId, error);
  }

  function clear(): void {
    fetches.clear();
    store.setState({ feeds: {} });
  }

  return {
    store,
    follow,
    refresh,
    refreshAll,
    receive,
    receiveChange,
    receiveScore,
    markAllOld,
    clear,
  };
}
