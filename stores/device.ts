import { client } from '@/services/client/api';
import { systemClock } from '@/services/platform/clock';
import { storage } from '@/services/platform/deviceStorage';
import { newId } from '@/services/platform/ids';
import { postLive } from '@/services/client/live';
import { DEFAULT_SERVER_URL, tabLocks } from '@/services/platform/environment';

import { createDevice } from './sync/createDevice';

export const device = createDevice({
  client,
  postLive,
  storage,
  clock: systemClock,
  tabLocks,
  newId,
  defaultServerUrl: DEFAULT_SERVER_URL,
});
