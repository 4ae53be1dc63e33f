import { client } from '@/services/api';
import { systemClock } from '@/services/clock';
import { storage } from '@/services/deviceStorage';
import { newId } from '@/services/ids';
import { postLive } from '@/services/live';
import { DEFAULT_SERVER_URL, tabLocks } from '@/services/surroundings';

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
