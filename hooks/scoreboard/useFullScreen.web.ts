import { useEffect, useSyncExternalStore } from 'react';

import type { FullScreen } from './useFullScreen';

let users = 0;

function isOn(): boolean {
  return Boolean(document.fullscreenElement);
}

function subscribe(onChange: () => void): () => void {
  document.addEventListener('fullscreenchange', onChange);
  return () => document.removeEventListener('fullscreenchange', onChange);
}

function toggle(): void {
  const change = isOn() ? document.exitFullscreen() : document.documentElement.requestFullscreen();
  // A browser may refuse, which leaves the page as it was.
  change.catch(() => {});
}

/** The browser's full screen. It lasts from one match to the next, and ends with the last user. */
export function useFullScreen(): FullScreen {
  useEffect(() => {
    users += 1;
    return () => {
      users -= 1;
      setTimeout(() => users === 0 && isOn() && toggle());
    };
  }, []);
  const on = useSyncExternalStore(subscribe, isOn);
  return { available: Boolean(document.fullscreenEnabled), on, toggle };
}
