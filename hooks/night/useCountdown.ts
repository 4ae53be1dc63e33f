import { useEffect, useRef, useState } from 'react';

/**
 * The seconds left until `onDone`, or null while there is no `subject` to count down to. It starts
 * from the top after a pause or a change of subject, so nobody is surprised by what it does.
 */
export function useCountdown(
  seconds: number,
  subject: string | null,
  onDone: () => void,
): number | null {
  const [elapsed, setElapsed] = useState(0);
  const finish = useRef(onDone);
  useEffect(() => {
    finish.current = onDone;
  });

  useEffect(() => {
    if (subject === null) return;
    let ticks = 0;
    const timer = setInterval(() => {
      ticks += 1;
      setElapsed(ticks);
      if (ticks < seconds) return;
      clearInterval(timer);
      finish.current();
    }, 1000);
    return () => {
      clearInterval(timer);
      setElapsed(0);
    };
  }, [subject, seconds]);

  return subject === null ? null : seconds - elapsed;
}
