import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { onResync } from '@/services/client/live';
import { HOUR_MS } from '@/services/platform/clock';
import { cacheLatestBuild, isBuildReplaced } from '@/services/platform/webBuild';
import { device } from '@/stores/device';

/** Screens that hold no work of the user's. */
const RESTING_SCREEN = /^\/(club|history|stats|screen|clubs\/[^/]+\/wall)?$/;
const RECHECK_MS = 2000;

let recheck: ReturnType<typeof setTimeout> | undefined;

function isAtRest(): boolean {
  const typed = [...document.querySelectorAll('input')].some(
    (field) => field.type !== 'checkbox' && field.value !== '' && field.offsetParent !== null,
  );
  const hasDialog = document.querySelector('[role=dialog], [role=alertdialog]') !== null;
  return RESTING_SCREEN.test(location.pathname) && !typed && !hasDialog;
}

async function reloadIfReplaced(mayReload: () => boolean): Promise<void> {
  if (__DEV__ || !(await isBuildReplaced())) return;
  clearTimeout(recheck);
  if (device.isIdle() && mayReload()) location.reload();
  else recheck = setTimeout(() => void reloadIfReplaced(isAtRest), RECHECK_MS);
}

/** For a screen that failed: its code may have left the server with the last build. */
export async function updateApp(): Promise<void> {
  await reloadIfReplaced(() => true);
}

async function lookForUpdate(): Promise<void> {
  await reloadIfReplaced(isAtRest);
  await cacheLatestBuild();
}

/** Keeps the app's files in the browser, to open with no network, and updates between matches. */
export function useOfflineApp(): void {
  useEffect(() => {
    if (__DEV__) return;
    void lookForUpdate();
    const hourly = setInterval(lookForUpdate, HOUR_MS);
    // An update restarts the server, and every device then resyncs.
    const stopListening = onResync(lookForUpdate);
    navigator.serviceWorker?.addEventListener('controllerchange', lookForUpdate);
    return () => {
      clearInterval(hourly);
      stopListening();
      navigator.serviceWorker?.removeEventListener('controllerchange', lookForUpdate);
    };
  }, []);

  const pathname = usePathname();
  useEffect(() => {
    if (RESTING_SCREEN.test(pathname)) void reloadIfReplaced(isAtRest);
  }, [pathname]);
}
