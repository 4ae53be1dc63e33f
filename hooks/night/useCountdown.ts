import { useEffect, useEffectEvent, useState } from 'react';

/**
 * The seconds left, or null while it is not running. It starts from the top each time, so nobody
 * comes back to a screen that is about to act.
 */
export function useCountdown(seconds: number, running: boolean, onDone: () => void): number | null {
  const [elapsed, setElapsed] = useState(0);
  const finish = useEffectEvent(onDone);

  useEffect(() => {
    if (!running) return;
    let ticks = 0;
    const timer = setInterval(() => {
      ticks += 1;
      setElapsed(ticks);
      if (ticks < seconds) return;
      clearInterval(timer);
      finish();
    }, 1000);
    return () => {
      clearInterval(timer);
      setElapsed(0);
    };
  }, [running, seconds]);

  return running ? seconds - elapsed : null;
}
