import { useEffect } from 'react';

/** Keeps the app's files in the browser, so that it opens with no network. */
export function useOfflineApp(): void {
  useEffect(() => {
    // Plain HTTP has no service workers, and a private window may refuse one. The app runs without.
    if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
  }, []);
}
