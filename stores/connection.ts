import { useStore } from 'zustand';

import { device } from './device';
import type { ConnectionState } from './sync/connection';

export function useConnection<Part>(select: (connection: ConnectionState) => Part): Part {
  return useStore(device.connection.store, select);
}

export const OUTAGE_LABELS = {
  signInEnded: 'Sign-in ended',
  offline: 'Offline',
  updateNeeded: 'Update the app',
} as const;

/** Why reads from the server may fail now, or null. */
export function useOutage(): keyof typeof OUTAGE_LABELS | null {
  const signInEnded = useStore(device.account.store, ({ status }) => status === 'expired');
  const outage = useConnection(({ online, outdated }) =>
    online ? (outdated ? 'updateNeeded' : null) : 'offline',
  );
  return signInEnded ? 'signInEnded' : outage;
}

/** Whether the server is out of this account's reach. */
export function useIsCutOff(): boolean {
  const outage = useOutage();
  return outage === 'offline' || outage === 'signInEnded';
}
