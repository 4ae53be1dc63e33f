import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { HOUR_MS } from '@/services/clock';
import { watchClub } from '@/services/live';
import { useAccount } from '@/stores/account';
import { device } from '@/stores/device';
import { getMatch, type DeviceMatch } from '@/stores/matches';
import type { MatchesState } from '@/stores/sync/ledger';

export interface OpenMatch {
  phase: 'loading' | 'ready' | 'missing' | 'error';
  error: Error | null;
  retry: () => void;
}

/** A part of a match. The component draws again only when that part changes. */
export function useMatch<Part>(id: string, select: (match: DeviceMatch) => Part): Part | undefined {
  return useStore(
    device.matches,
    useShallow(({ matches }) => {
      const match = matches.get(id);
      return match && select(match);
    }),
  );
}

/** Longer than a point takes to be drawn and acknowledged, and too short to be noticed. */
const LATER_MS = 100;

/**
 * Like `useMatch`, but a moment behind: it takes nothing from a tap's frame, and skips a change
 * that is over at once. `select` must keep its identity.
 */
export function useMatchLater<Part>(
  id: string,
  select: (match: DeviceMatch) => Part,
): Part | undefined {
  const read = useCallback(() => {
    const match = getMatch(id);
    return match && select(match);
  }, [id, select]);
  const [part, setPart] = useState(read);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const follow = (): void => {
      timer ??= setTimeout(() => {
        timer = undefined;
        setPart(read());
      }, LATER_MS);
    };
    follow();
    const unsubscribe = device.matches.subscribe(follow);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [read]);
  return part;
}

/** Finds a match on the device or the server, and follows it. A board takes it for this tab. */
export function useOpenMatch(id: string, { board = false } = {}): OpenMatch {
  const userId = useAccount((account) => account.user?.id);
  const found = useMatch(id, (match) => ({ clubId: match.club?.id }));
  const error = useStore(device.matches, ({ failures }) => failures.get(id)) ?? null;
  const clubId = found?.clubId;
  const retry = useCallback(() => void device.refresh(id), [id]);

  useEffect(() => device.open(id, { board }), [id, board, userId]);
  useEffect(() => {
    if (clubId) watchClub(clubId);
  }, [clubId]);

  if (found) return { phase: 'ready', error: null, retry };
  if (!error) return { phase: 'loading', error, retry };
  return { phase: error.temporary ? 'error' : 'missing', error, retry };
}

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
