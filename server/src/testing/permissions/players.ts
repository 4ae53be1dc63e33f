import type { playerApi } from '@club-scoreboard/core';

import { type Permissions } from './shared';

export const playerPermissions: Permissions<typeof playerApi> = {};
