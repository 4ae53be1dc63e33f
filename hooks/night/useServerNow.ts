import { useEffect, useState } from 'react';

import { useTonight } from '@/stores/tonight';

/** The time by the server's clock, renewed every `everyMs`; with null it stands still. */
export function useServerNow(everyMs: number | null): number {
  const clockOffset = useTonight((state) => state.clockOffset);
  const [deviceNow, setDeviceNow] = useState(Date.now);

  useEffect(() => {
    if (everyMs === null) return;
    const tick = (): void => setDeviceNow(Date.now());
    tick();
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);

  return deviceNow + clockOffset;
}
