import type { statsApi } from '@club-scoreboard/core';

import { ACCOUNTS, MEMBERS, bare, club, inClub, type Permissions } from './shared';

export const statsPermissions: Permissions<typeof statsApi> = {
  getMyStats: [[ACCOUNTS, bare]],
  getClubStats: [[MEMBERS, (cast) => ({ ...club(cast), query: { from: '2027-01-01' } })]],
  getPlayer: [[MEMBERS, (cast) => inClub(cast, { playerId: cast.regularId })]],
};
