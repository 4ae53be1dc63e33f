import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useEffect } from 'react';

import { useFullScreen } from './useFullScreen';

/** Asks for landscape while `wanted`. A refusal is no fault: the scoreboard fits any window. */
export function useLandscapeLock(wanted: boolean): void {
  // A browser grants the lock only in full screen, so it is asked again there.
  const { on: fullScreen } = useFullScreen();
  useEffect(() => {
    if (!wanted) return;
    lockAsync(OrientationLock.LANDSCAPE).catch(() => {});
    return () => {
      unlockAsync().catch(() => {});
    };
  }, [wanted, fullScreen]);
}
