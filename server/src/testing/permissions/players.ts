import type { playerApi } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import type { Cast } from '../roles';
import { club, inClub, MEMBERS, type Permissions, STAFF } from './shared';

const regular = (cast: Cast) => inClub(cast, { playerId: cast.regularId });

export const playerPermissions: Permissions<typeof playerApi> = {
  listPlayers: [[MEMBERS, club]],
  addRegulars: [
    [
      STAFF,
      (cast) => ({ ...club(cast), body: { players: [{ playerId: randomUUID(), name: 'Sam' }] } }),
    ],
  ],
  savePlayer: [[STAFF, (cast) => ({ ...regular(cast), body: { name: 'Sam' } })]],
  setPlayerArchived: [[STAFF, (cast) => ({ ...regular(cast), body: { archived: true } })]],
  mergePlayer: [[STAFF, (cast) => ({ ...regular(cast), body: { into: cast.roles.member.id } })]],
  undoMerge: [[STAFF, regular]],
};
