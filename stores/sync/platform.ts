import type { EventsAck, EventsPost } from '@club-scoreboard/core';

import type { Client } from '@/services/client/createClient';
import type { Clock } from '@/services/platform/clock';
import type { DeviceStorage } from '@/services/platform/storage';
import type { TabLocks } from '@/services/platform/tabLocks';

/** The network, disk and clock of a device. Tests pass their own, to run several in one process. */
export interface Platform {
  client: Client;
  /** Posts over the open socket. Null unless the server acknowledged. */
  postLive: (post: EventsPost) => Promise<EventsAck | null>;
  storage: DeviceStorage;
  clock: Clock;
  tabLocks: TabLocks;
  newId: () => string;
  defaultServerUrl: string | null;
}
