import type { Clock } from '../platform/clock';

/** With the socket's wait for an acknowledgement, these two come to less than 5 seconds. */
const SILENCE_MS = 1200;
export const PROBE_TIMEOUT_MS = 2800;

/** Watches one call until the returned function is called. */
export type HangWatch = (giveUp: () => void) => () => void;

/**
 * Tells a slow answer from a network that hangs. While a call waits, `probe` asks whether the
 * server can be reached at all, and the call is given up only if it cannot.
 */
export function createHangWatch(clock: Clock, probe: () => Promise<boolean>): HangWatch {
  let sharedProbe: Promise<boolean> | null = null;

  return (giveUp) => {
    let waiting = true;
    let cancel = clock.after(SILENCE_MS, () => void check());

    async function check(): Promise<void> {
      const reachable = await (sharedProbe ??= probe().finally(() => (sharedProbe = null)));
      if (!waiting) return;
      if (reachable) cancel = clock.after(SILENCE_MS, () => void check());
      else giveUp();
    }

    return () => {
      waiting = false;
      cancel();
    };
  };
}
