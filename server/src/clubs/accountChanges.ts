import type { User } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import { readUser } from '../accounts/users';
import type { Transaction } from '../context';
import type { MembershipRow } from '../database/tables';
import { lockClub, tellClub, tellUser } from '../live/changes';
import { checkNotLastOwner, endMembership, membershipsOf, otherRoles } from './members';
import { leaveNotice } from './notices';

export async function rename(tx: Transaction, userId: string, displayName: string): Promise<User> {
  await tx.db
    .updateTable('users')
    .set({ displayName })
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .execute();
  await tx.reactions.userRenamed(tx, userId);
  for (const { clubId } of await membershipsOf(tx, userId)) tellClub(tx, clubId, 'members');
  tellUser(tx, userId);
  return readUser(tx, userId);
}

/** Nobody can enter a club whose only member is gone: typed codes are never in lower case. */
async function shutClub(tx: Transaction, clubId: string): Promise<void> {
  const inviteCode = `shut-${randomUUID()}`;
  await tx.db.updateTable('clubs').set({ inviteCode }).where('id', '=', clubId).execute();
  const requests = await tx.db
    .selectFrom('memberships')
    .selectAll()
    .where('clubId', '=', clubId)
    .where('status', '=', 'pending')
    .execute();
  for (const request of requests) {
    await leaveNotice(tx, request, 'deleted');
    await endMembership(tx, request, 'removed');
  }
}

async function leaveForGood(tx: Transaction, member: MembershipRow): Promise<void> {
  const isAlone = (await otherRoles(tx, member)).length === 0;
  if (isAlone) await shutClub(tx, member.clubId);
  else await checkNotLastOwner(tx, member);
  await endMembership(tx, member, 'left');
}

/** The row stays, blank, so that club matches keep their players. */
export async function deleteAccount(tx: Transaction, userId: string): Promise<void> {
  await tx.db
    .updateTable('users')
    .set({ email: null, phone: null, displayName: '', avatarUrl: null, deletedAt: tx.now() })
    .where('id', '=', userId)
    .execute();
  const signIns = await tx.db
    .deleteFrom('signIns')
    .where('userId', '=', userId)
    .returning('id')
    .execute();
  tx.afterCommit(() => signIns.forEach(({ id }) => tx.live.dropSignIn(id)));
  await tx.db.deleteFrom('knownDevices').where('userId', '=', userId).execute();
  await tx.db.deleteFrom('clubNotices').where('userId', '=', userId).execute();
  for (const { clubId } of await membershipsOf(tx, userId)) await lockClub(tx, clubId);
  // Read again, as a role may have changed before its club was locked.
  for (const member of await membershipsOf(tx, userId)) await leaveForGood(tx, member);
  await tx.reactions.userRenamed(tx, userId);
}
