import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

export function useStayAwake(active = true): void {
  const tag = useId();
  useEffect(() => {
    if (!active) return;
    // Android refuses both calls while the app has no activity.
    const held = activateKeepAwakeAsync(tag).catch(() => {});
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }, [active, tag]);
}
