import {
  api,
  applyScored,
  mergeTonight,
  patchTonight,
  type MatchScored,
  type MatchSummary,
  type Tonight,
  type TonightChange,
} from '@club-scoreboard/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';

import { call } from '@/services/client/api';
import { ApiError, OFFLINE_MESSAGE } from '@/services/client/ApiError';
import { createRetry, systemClock } from '@/services/platform/clock';
import { onInterruption, onLive, onResync, watchClub } from '@/services/client/live';
import { dropSavedTonight, readSavedTonight, saveTonight } from '@/services/nights';

import { device } from './device';

export interface Feed {
  tonight?: Tonight;
  /** Why the panel is old or missing. Null while it is live. */
  error: ApiError | null;
  fetching: boolean;
  /** When an old panel was last known to be right, by the server's clock. */
  heardAt?: number;
}

type Update = (tonight: Tonight) => Tonight;

interface TonightState {
  feeds: Record<string, Feed | undefined>;
  /** The server's clock less this device's. */
  clockOffset: number;
}

export const useTonight = create<TonightState>(() => ({ feeds: {}, clockOffset: 0 }));

export function matchesTonight(state: TonightState, clubId: string): readonly MatchSummary[] {
  return state.feeds[clubId]?.tonight?.matches ?? [];
}

/** The latest fetch of each club, with the scores and changes that overtook it. */
const fetches = new Map<string, Update[]>();
const retry = createRetry(systemClock, refreshAll);

function feedOf(clubId: string): Feed | undefined {
  return useTonight.getState().feeds[clubId];
}

function updateFeed(clubId: string, change: Partial<Feed>): void {
  useTonight.setState(({ feeds }) => ({
    feeds: { ...feeds, [clubId]: { error: null, fetching: false, ...feeds[clubId], ...change } },
  }));
}

function serverNow(): number {
  return Date.now() + useTonight.getState().clockOffset;
}

function show(tonight: Tonight, serverTime: number): void {
  useTonight.setState({ clockOffset: serverTime - Date.now() });
  // Unchanged parts keep their identity, so only what changed is drawn again.
  updateFeed(tonight.clubId, {
    tonight: replaceEqualDeep(feedOf(tonight.clubId)?.tonight, tonight),
  });
  saveTonight({ ...tonight, serverTime });
}

/** Takes in a panel from a reply or from the live feed, in whatever order they come. */
export function receiveTonight(incoming: Tonight): void {
  const feed = feedOf(incoming.clubId);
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
  if (next) receiveTonight(next);
  else if (!overtaking) void refreshTonight(clubId);
}

export function receiveScore(message: MatchScored): void {
  if (!message.clubId) return;
  fetches.get(message.clubId)?.push((fetched) => applyScored(fetched, message));
  const tonight = feedOf(message.clubId)?.tonight;
  if (tonight) updateFeed(message.clubId, { tonight: applyScored(tonight, message) });
}

function markOld(clubId: string, error: ApiError): void {
  const feed = feedOf(clubId);
  if (!feed) return;
  if (error.outOfReach) {
    dropSavedTonight(clubId);
    return updateFeed(clubId, { tonight: undefined, error });
  }
  const heardAt = feed.heardAt ?? serverNow();
  if (feed.tonight && !feed.heardAt) saveTonight({ ...feed.tonight, serverTime: heardAt });
  updateFeed(clubId, { error, heardAt });
}

export async function refreshTonight(clubId: string): Promise<void> {
  const before = feedOf(clubId)?.tonight?.version;
  const overtaking: Update[] = [];
  fetches.set(clubId, overtaking);
  updateFeed(clubId, { fetching: true });
  const answer = await call(api.getTonight, { params: { clubId } }).catch(
    (error: ApiError) => error,
  );
  if (fetches.get(clubId) !== overtaking) return;
  fetches.delete(clubId);
  updateFeed(clubId, { fetching: false });

  if (answer instanceof Error) {
    if (answer.temporary && !answer.offline) retry.later();
    return markOld(clubId, answer);
  }
  // With no panel heard meanwhile the answer stands, even at a lower version: a restored backup.
  const held = feedOf(clubId)?.tonight;
  const fresh = overtaking.reduce((tonight, update) => update(tonight), answer);
  show(held?.version === before ? fresh : mergeTonight(held, fresh), answer.serverTime);
  updateFeed(clubId, { error: null, heardAt: undefined });
}

/** Shows what the device has kept of a club's night, then keeps it live until sign-out. */
export function followTonight(clubId: string): void {
  if (feedOf(clubId)) return;
  const saved = readSavedTonight(clubId);
  if (saved) {
    const { tonight, savedAt } = saved;
    useTonight.setState({ clockOffset: tonight.serverTime - savedAt });
    updateFeed(clubId, { tonight, heardAt: tonight.serverTime });
  }
  watchClub(clubId);
  void refreshTonight(clubId);
}

function followedClubs(): string[] {
  return Object.keys(useTonight.getState().feeds);
}

function refreshAll(): void {
  for (const clubId of followedClubs()) void refreshTonight(clubId);
}

function markAllOld(): void {
  const error = new ApiError('offline', OFFLINE_MESSAGE);
  for (const clubId of followedClubs()) markOld(clubId, error);
}

onLive('club:tonight', receiveTonight);
onLive('club:tonightChanged', receiveChange);
onLive('match:scored', receiveScore);
onResync(refreshAll);
onInterruption(markAllOld);
device.connection.store.subscribe(({ online }, before) => {
  if (before.online && !online) markAllOld();
});
device.account.store.subscribe(({ user }, before) => {
  if (user?.id === before.user?.id) return;
  fetches.clear();
  useTonight.setState({ feeds: {} });
});
