import { type Clock, createRetry } from '@/services/platform/clock';

import type { Connection } from './connection';

const LONGEST_WAIT_MS = 750;
/** About a minute's worth: enough for a restart, and no drain on a phone that is offline for days. */
const PROBES_PER_OUTAGE = 100;

/**
 * Nothing tells a device that its server is back. While scores wait, this asks more often than they
 * are retried, with the smallest request there is. Gives the way to start it.
 */
export function createProbe(
  clock: Clock,
  connection: Connection,
  hasUnsent: () => boolean,
): () => void {
  let probes = 0;
  connection.recovered.listen(() => (probes = 0));

  async function ask(): Promise<void> {
    if (connection.store.getState().online || probes >= PROBES_PER_OUTAGE || !hasUnsent()) return;
    probes += 1;
    await connection.check();
    retry.later();
  }

  const retry = createRetry(clock, ask, LONGEST_WAIT_MS);
  return retry.later;
}
