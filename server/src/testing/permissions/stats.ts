import type { statsApi } from '@club-scoreboard/core';

import { ACCOUNTS, MEMBERS, bare, club, type Permissions } from './shared';

export const statsPermissions: Permissions<typeof statsApi> = {
  getMyStats: [[ACCOUNTS, bare]],
  getClubStats: [[MEMBERS, club]],
};
