import type { clubApi } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import type { Cast } from '../roles';
import {
  ACCOUNTS,
  ANYONE,
  MEMBERS,
  OWNER,
  STAFF,
  bare,
  club,
  inClub,
  type Permissions,
} from './shared';

const bystander = (cast: Cast) => inClub(cast, { userId: cast.bystander.id });
const pending = (cast: Cast) => inClub(cast, { userId: cast.roles.pending.id });
const coOwner = (cast: Cast) => inClub(cast, { userId: cast.members[5].id });

export const clubPermissions: Permissions<typeof clubApi> = {
  listMyClubs: [[ACCOUNTS, bare]],
  createClub: [[ACCOUNTS, () => ({ body: { name: 'New', sports: ['tt'], tableCount: 1 } })]],
  joinClub: [[ACCOUNTS, (cast) => ({ body: { code: cast.club.inviteCode! } })]],
  getInvitation: [[ANYONE, (cast) => ({ query: { code: cast.club.inviteCode! } })]],
  withdrawRequest: [[ACCOUNTS, () => ({ params: { clubId: randomUUID() } })]],
  listClubNotices: [[ACCOUNTS, bare]],
  dismissClubNotice: [[ACCOUNTS, () => ({ params: { noticeId: randomUUID() } })]],
  // The outsider owns that club, which has no match.
  deleteClub: [[['outsider'], (cast) => ({ params: { clubId: cast.otherClubId } })]],
  getClub: [[MEMBERS, club]],
  changeClub: [[STAFF, (cast) => ({ ...club(cast), body: { rulesText: 'Be kind' } })]],
  renewInviteCode: [[STAFF, club]],
  leaveClub: [[MEMBERS, club]],
  listMembers: [[MEMBERS, club]],
  approveMember: [[STAFF, (cast) => ({ ...pending(cast), body: {} })]],
  rejectMember: [[STAFF, pending]],
  changeRole: [
    [STAFF, (cast) => ({ ...bystander(cast), body: { role: 'staff' } }), 'making staff'],
    [OWNER, (cast) => ({ ...bystander(cast), body: { role: 'owner' } }), 'making an owner'],
    [OWNER, (cast) => ({ ...coOwner(cast), body: { role: 'staff' } }), 'demoting an owner'],
  ],
  removeMember: [
    [STAFF, bystander, 'a member'],
    [OWNER, coOwner, 'an owner'],
  ],
};
