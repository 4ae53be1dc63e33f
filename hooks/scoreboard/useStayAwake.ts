import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

/** Keeps the screen on where the device allows it; a browser on plain HTTP does not. */
export function useStayAwake(active = true): void {
  const tag = useId();
  useEffect(() => {
    if (!active) return;
    const hold = (): Promise<void> => activateKeepAwakeAsync(tag).catch(() => {});
    let held = hold();
    // A browser drops its wake lock whenever the page is hidden.
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') held = hold();
    });
    return () => {
      listener.remove();
      held.then(() => deactivateKeepAwake(tag)).catch(() => {});
    };
  }, [active, tag]);
}
