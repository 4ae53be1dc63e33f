import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { device } from '@/stores/device';
import { getMatch, type DeviceMatch } from '@/stores/matches';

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

/** Calls the listener a moment from now, and a moment after each run of changes to the matches. */
export function subscribeLater(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const follow = (): void => {
    timer ??= setTimeout(() => {
      timer = undefined;
      listener();
    }, LATER_MS);
  };
  follow();
  const unsubscribe = device.matches.subscribe(follow);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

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
  useEffect(() => subscribeLater(() => setPart(read())), [read]);
  return part;
}
