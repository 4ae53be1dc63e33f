import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { HOUR_MS } from '@/services/platform/clock';
import { device } from '@/stores/device';
import type { DeviceMatch } from '@/stores/matches';
import type { MatchesState } from '@/stores/sync/matchStore';

const LOST_SHOWN_MS = 12 * HOUR_MS;

const LISTS = {
  unfinished: ({ status, role }: DeviceMatch) =>
    status === 'live' && (role === 'scorer' || role === 'otherTab'),
  /** Taken over with points unsent, perhaps while nobody was looking at the board. */
  lost: ({ droppedAt }: DeviceMatch) =>
    droppedAt !== null && Date.now() - droppedAt < LOST_SHOWN_MS,
  unsynced: ({ unsent }: DeviceMatch) => unsent,
};

function idsIn({ matches }: MatchesState, list: keyof typeof LISTS): string[] {
  return [...matches.values()]
    .filter(LISTS[list])
    .sort((first, second) => second.startedAt - first.startedAt)
    .map((match) => match.id);
}

/** This device's matches, newest first. */
export function useDeviceMatchIds(list: keyof typeof LISTS): string[] {
  return useStore(
    device.matches,
    useShallow((state) => idsIn(state, list)),
  );
}

const STORAGE_NOTICES = {
  newer: 'Some saved data is from a newer version of the app. It is untouched: update to see it.',
  unreadable: 'Some saved data on this device could not be read. It has been kept, not erased.',
};

export function useStorageNotice(): string | null {
  return useStore(device.matches, ({ storageProblem }) =>
    storageProblem ? STORAGE_NOTICES[storageProblem] : null,
  );
}
