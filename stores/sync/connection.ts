import { api } from '@club-scoreboard/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRetry } from '@/services/platform/clock';
import { inTurn } from '@/services/platform/inTurn';
import { createSignal, type Signal } from '@/services/platform/signal';

import type { Platform } from './platform';

/** A recovery repeats every read. If one of them keeps failing, that must not become a loop. */
const RECOVERY_PAUSE_MS = 2000;

export interface ConnectionState {
  /** Whether the API answered when last asked. */
  online: boolean;
  /** The server is newer than this app. */
  outdated: boolean;
  demo: boolean;
}

export interface Connection {
  store: StoreApi<ConnectionState>;
  /** Asks the server whether it is there. While it is not, this repeats by itself. */
  check: () => Promise<void>;
  /** For a silence that something other than a call has found. */
  markOffline: () => void;
  /** The API answers again after a silence. */
  recovered: Signal;
}

export function createConnection({ client, clock }: Platform): Connection {
  const store = createStore<ConnectionState>(() => ({
    online: true,
    outdated: false,
    demo: false,
  }));
  const check = inTurn(async () => {
    const health = await client.call(api.health).catch(() => null);
    if (health) store.setState({ demo: health.demo });
  });
  const retry = createRetry(clock, check);

  const recovered = createSignal();
  let recoveredAt = -Infinity;
  let wasOffline = false;

  function setOnline(online: boolean): void {
    if (online !== store.getState().online) store.setState({ online });
    wasOffline ||= !online;
    if (!wasOffline) return;
    if (!online || Math.abs(clock.now() - recoveredAt) < RECOVERY_PAUSE_MS) return retry.later();
    wasOffline = false;
    recoveredAt = clock.now();
    retry.reset();
    recovered.emit();
  }

  client.answered.listen(setOnline);
  client.outdated.listen(() => {
    if (!store.getState().outdated) store.setState({ outdated: true });
  });
  recovered.listen(check);
  return { store, check, recovered, markOffline: () => setOnline(false) };
}
