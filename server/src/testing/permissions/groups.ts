import type { groupApi } from '@club-scoreboard/core';

import { type Permissions } from './shared';

export const groupPermissions: Permissions<typeof groupApi> = {};
