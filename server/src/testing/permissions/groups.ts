import type { groupApi } from '@club-scoreboard/core';

import { SINGLES } from '../evening';
import type { Cast } from '../roles';
import { club, inClub, MEMBERS, STAFF, type Permissions } from './shared';

const group = (cast: Cast) => inClub(cast, { groupId: cast.groupId });
const entrants = (cast: Cast) =>
  (['Asha', 'Ben', 'Chen'] as const).map((name) => [cast.checkInOf(name)]);

export const groupPermissions: Permissions<typeof groupApi> = {
  listGroups: [[MEMBERS, (cast) => ({ ...club(cast), query: {} })]],
  startGroup: [
    [STAFF, (cast) => ({ ...group(cast), body: { setup: SINGLES, entrants: entrants(cast) } })],
  ],
  deleteGroup: [[STAFF, group]],
  addEntrant: [
    [STAFF, (cast) => ({ ...group(cast), body: { checkInIds: [cast.checkInOf('Dev')] } })],
  ],
  setWithdrawn: [
    [
      STAFF,
      (cast) => ({
        ...inClub(cast, { groupId: cast.groupId, checkInId: cast.checkInOf('Asha') }),
        body: { withdrawn: true },
      }),
    ],
  ],
};
