import type { screenApi } from '@club-scoreboard/core';

import type { Cast } from '../roles';
import { ANYONE, bare, club, inClub, type Permissions, STAFF } from './shared';

const spareScreen = (cast: Cast) => inClub(cast, { screenId: cast.spareScreenId });

export const screenPermissions: Permissions<typeof screenApi> = {
  listScreens: [[STAFF, club]],
  addScreen: [[STAFF, (cast) => ({ ...spareScreen(cast), body: { stationId: null } })]],
  pairScreen: [
    [
      STAFF,
      (cast) => ({ ...spareScreen(cast), body: { stationId: null, code: cast.pairing.code } }),
    ],
  ],
  removeScreen: [[STAFF, spareScreen]],
  startPairing: [[ANYONE, bare]],
  collectPairing: [[ANYONE, (cast) => ({ body: { secret: cast.pairing.secret } })]],
};
