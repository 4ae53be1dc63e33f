import { useStore } from 'zustand';

import { device } from './device';
import type { ConnectionState } from './sync/connection';

export function useConnection<Part>(select: (connection: ConnectionState) => Part): Part {
  return useStore(device.connection.store, select);
}
