import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { DAY_MS, HOUR_MS } from '@/services/platform/clock';
import { device } from '@/stores/device';
import type { DeviceMatch } from '@/stores/matches';
import { lastActiveAt } from '@/stores/sync/log';
import type { MatchesState } from '@/stores/sync/matchStore';

import { subscribeLater } from './useMatch';

const LOST_SHOWN_MS = 12 * HOUR_MS;
const RELEASED_SHOWN_MS = DAY_MS;

type MatchTest = (match: DeviceMatch) => boolean;

/** Staff freed its station or closed its night. Its scorer can still play it out. */
export function isReleased({ status, state }: DeviceMatch): boolean {
  return status === 'abandoned' && !state.abandoned;
}

function isUnfinished(match: DeviceMatch): boolean {
  if (match.role !== 'scorer' && match.role !== 'otherTab') return false;
  if (isReleased(match)) return Date.now() - lastActiveAt(match) < RELEASED_SHOWN_MS;
  return match.status === 'live';
}

const LISTS = {
  unfinished: isUnfinished,
  /** Taken over with points unsent, perhaps while nobody was looking at the scoreboard. */
  lost: ({ droppedAt }) => droppedAt !== null && Date.now() - droppedAt < LOST_SHOWN_MS,
  unsynced: ({ unsent, signedOut }) => unsent && !signedOut,
  signedOut: ({ signedOut }) => signedOut,
} satisfies Record<string, MatchTest>;

/** Newest first. */
export function matchesWhere({ matches }: MatchesState, test: MatchTest): DeviceMatch[] {
  return [...matches.values()]
    .filter(test)
    .sort((first, second) => second.startedAt - first.startedAt);
}

export function useDeviceMatches(test: MatchTest): DeviceMatch[] {
  return useStore(
    device.matches,
    useShallow((state) => matchesWhere(state, test)),
  );
}

/** A moment late, so that going through thousands of matches slows neither a tap nor a sync. */
export function useDeviceMatchIds(list: keyof typeof LISTS): string[] {
  const select = useShallow((state: MatchesState) =>
    matchesWhere(state, LISTS[list]).map(({ id }) => id),
  );
  return useSyncExternalStore(subscribeLater, () => select(device.matches.getState()));
}

const STORAGE_NOTICES = {
  newer: 'Some saved data is from a newer version. It is untouched. Update the app to see it.',
  unreadable: 'Some saved data on this device could not be read. It has been kept, not erased.',
  denied: 'This device does not let the app store anything. Games last until the app is closed.',
};

export function useStorageNotice(): string | null {
  return useStore(device.matches, ({ storageProblem }) =>
    storageProblem ? STORAGE_NOTICES[storageProblem] : null,
  );
}
