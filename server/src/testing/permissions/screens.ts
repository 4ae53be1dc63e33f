import type { screenApi } from '@club-scoreboard/core';

import { type Permissions } from './shared';

export const screenPermissions: Permissions<typeof screenApi> = {};
