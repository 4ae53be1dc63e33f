import type { importApi } from '@club-scoreboard/core';

import { type Permissions } from './shared';

export const importPermissions: Permissions<typeof importApi> = {};
