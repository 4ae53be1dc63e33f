import { api, type Role } from '@club-scoreboard/core';

import { call } from './client/api';
import { refetchApi } from './client/queries';

async function refreshAfter(change: Promise<unknown>): Promise<void> {
  await change;
  await refetchApi(api.listMembers, api.getClub);
}

/** `playerId` is a regular whose record becomes theirs. */
export function approveMember(clubId: string, userId: string, playerId?: string): Promise<void> {
  return refreshAfter(call(api.approveMember, { params: { clubId, userId }, body: { playerId } }));
}

export function rejectMember(clubId: string, userId: string): Promise<void> {
  return refreshAfter(call(api.rejectMember, { params: { clubId, userId } }));
}

export function changeRole(clubId: string, userId: string, role: Role): Promise<void> {
  return refreshAfter(call(api.changeRole, { params: { clubId, userId }, body: { role } }));
}

export function removeMember(clubId: string, userId: string): Promise<void> {
  return refreshAfter(call(api.removeMember, { params: { clubId, userId } }));
}
