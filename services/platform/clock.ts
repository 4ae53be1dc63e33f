/** Time and chance, which a simulation replaces. */
export interface Clock {
  now: () => number;
  random: () => number;
  /** Runs `task` later, and returns a way to cancel it. */
  after: (ms: number, task: () => void) => () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  random: () => Math.random(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};

/** Lets the screen be drawn. */
export function pause(clock: Clock): Promise<void> {
  return new Promise((resume) => clock.after(0, resume));
}

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
export const FIRST_RETRY_MS = 250;
export const LONGEST_RETRY_MS = 4000;

export interface Retry {
  /** Plans one more try, unless one is planned already. */
  later: () => void;
  reset: () => void;
}

/** Retries with a jittered wait that doubles up to a cap, and never gives up. */
export function createRetry(
  clock: Clock,
  task: () => unknown,
  longestMs = LONGEST_RETRY_MS,
): Retry {
  let wait = FIRST_RETRY_MS;
  let cancel: (() => void) | null = null;
  return {
    later() {
      if (cancel) return;
      cancel = clock.after((wait * (1 + clock.random())) / 2, () => {
        cancel = null;
        task();
      });
      wait = Math.min(wait * 2, longestMs);
    },
    reset() {
      cancel?.();
      cancel = null;
      wait = FIRST_RETRY_MS;
    },
  };
}
