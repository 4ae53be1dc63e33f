import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { device } from '@/stores/device';
import type { DeviceMatch } from '@/stores/matches';

export function isUnsynced(match: DeviceMatch): boolean {
  return match.unsent || match.sync === 'deviceOnly';
}

function read(): DeviceMatch[] {
  return [...device.matches.getState().matches.values()]
    .filter(isUnsynced)
    .sort((first, second) => second.startedAt - first.startedAt);
}

/** Followed only while the screen is in front: a list behind a board must not draw at each point. */
export function useUnsyncedMatches(): DeviceMatch[] {
  const [matches, setMatches] = useState(read);
  useFocusEffect(
    useCallback(() => {
      const update = (): void => setMatches((held) => (shallow(held, read()) ? held : read()));
      update();
      return device.matches.subscribe(update);
    }, []),
  );
  return matches;
}
