import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { matchesWhere } from '@/hooks/device/useDeviceMatches';
import { subscribeLater } from '@/hooks/device/useMatch';
import { device } from '@/stores/device';
import type { DeviceMatch } from '@/stores/matches';

export function isUnsynced({ unsent }: DeviceMatch): boolean {
  return unsent;
}

function read(): DeviceMatch[] {
  return matchesWhere(device.matches.getState(), isUnsynced);
}

/** Followed only while its screen is in front: a list under a scoreboard must not draw each point. */
export function useUnsyncedMatches(): DeviceMatch[] {
  const [matches, setMatches] = useState(read);
  useFocusEffect(
    useCallback(() => {
      const update = (): void => setMatches((held) => (shallow(held, read()) ? held : read()));
      update();
      return subscribeLater(update);
    }, []),
  );
  return matches;
}
