import { api } from '@club-scoreboard/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRetry } from '@/services/clock';
import { inTurn } from '@/services/inTurn';

import type { Platform } from './platform';

const STEADY_MS = 30_000;

export interface ConnectionState {
  /** Whether the API answered when last asked. */
  online: boolean;
  demo: boolean;
}

export interface Connection {
  store: StoreApi<ConnectionState>;
  /** Asks the server whether it is there. While it is not, this repeats by itself. */
  check: () => Promise<void>;
}

export function createConnection({ client, clock }: Platform): Connection {
  const store = createStore<ConnectionState>(() => ({ online: true, demo: false }));
  const check = inTurn(async () => {
    const health = await client.call(api.health).catch(() => null);
    if (health) store.setState({ demo: health.demo });
  });
  const retry = createRetry(clock, check);

  let failedAt = -Infinity;

  client.answered.listen((online) => {
    if (!online) {
      // Coming back online repeats every read. If one of them keeps failing, the waits still grow.
      if (Math.abs(clock.now() - failedAt) > STEADY_MS) retry.reset();
      failedAt = clock.now();
      retry.later();
    }
    if (online !== store.getState().online) store.setState({ online });
  });
  return { store, check };
}
