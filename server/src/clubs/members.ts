import { LIMITS, type MyClub, type Role } from '@club-scoreboard/core';

import type { Context, Transaction } from '../context';
import type { MembershipRow } from '../database/tables';
import { type Membership, requireMembership, requireStaff } from '../http/access';
import { lockClub, tellClub, tellUser } from '../live/changes';
import { saveMemberPlayer } from '../players/members';
import { mergePlayers } from '../players/merge';
import { Refusal } from '../Refusal';
import { clearNotice, leaveNotice } from './notices';
import { findInvitingClub, listMyClubs, readClubName, STANDINGS } from './read';

function findMember(
  { db }: Context,
  clubId: string,
  userId: string,
): Promise<MembershipRow | undefined> {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where('clubId', '=', clubId)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export function membershipsOf({ db }: Context, userId: string): Promise<MembershipRow[]> {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where('userId', '=', userId)
    .where('status', 'in', STANDINGS)
    .orderBy('clubId')
    .execute();
}

export async function checkRoomForClub(context: Context, userId: string): Promise<void> {
  if ((await membershipsOf(context, userId)).length < LIMITS.clubsPerAccount) return;
  throw new Refusal(
    'limit_reached',
    `An account can be in ${LIMITS.clubsPerAccount} clubs at most`,
  );
}

async function saveMember(tx: Transaction, member: MembershipRow): Promise<void> {
  await tx.db
    .insertInto('memberships')
    .values(member)
    .onConflict((conflict) => conflict.columns(['clubId', 'userId']).doUpdateSet(member))
    .execute();
  tellUser(tx, member.userId);
  tellClub(tx, member.clubId, 'members');
}

export async function joinClub(tx: Transaction, userId: string, code: string): Promise<MyClub> {
  const club = await findInvitingClub(tx, code);
  await lockClub(tx, club.id);
  const before = await findMember(tx, club.id, userId);
  if (before?.status !== 'active' && before?.status !== 'pending') {
    await checkRoomForClub(tx, userId);
    const needsApproval = before?.needsApproval ?? 0;
    const status = club.autoApprove && !needsApproval ? 'active' : 'pending';
    const joined = { clubId: club.id, userId, joinedAt: tx.now() };
    await saveMember(tx, { ...joined, role: 'member', status, needsApproval });
    await clearNotice(tx, joined);
    await saveMemberPlayer(tx.db, club.id, userId);
  }
  return (await listMyClubs(tx, userId)).find(({ id }) => id === club.id) as MyClub;
}

export async function withdraw(tx: Transaction, clubId: string, userId: string): Promise<void> {
  await lockClub(tx, clubId);
  const request = await findMember(tx, clubId, userId);
  if (request?.status === 'active') {
    throw new Refusal('changed_elsewhere', 'You have been approved. You can leave in Profile.');
  }
  if (request?.status === 'pending') await endMembership(tx, request, 'left');
}

/** Locks the club, and reads both people afresh, as either may have changed since the check. */
async function lockPair(
  tx: Transaction,
  { clubId, userId: actorId }: Membership,
  userId: string,
): Promise<{ actor: Membership; target: MembershipRow }> {
  await lockClub(tx, clubId);
  const actor = await requireMembership(tx.db, clubId, actorId);
  requireStaff(actor);
  const target = await findMember(tx, clubId, userId);
  if (!target) throw new Refusal('not_found', 'Member not found');
  return { actor, target };
}

export function requireOwner({ role }: Membership): void {
  if (role !== 'owner') throw new Refusal('forbidden', 'Only an owner can do that');
}

/** The roles held by the club's other active members. */
export async function otherRoles({ db }: Context, member: Membership): Promise<Role[]> {
  const others = await db
    .selectFrom('memberships')
    .select('role')
    .distinct()
    .where('clubId', '=', member.clubId)
    .where('userId', '!=', member.userId)
    .where('status', '=', 'active')
    .execute();
  return others.map(({ role }) => role);
}

export async function checkNotLastOwner(context: Context, member: Membership): Promise<void> {
  if (member.role !== 'owner' || (await otherRoles(context, member)).includes('owner')) return;
  const name = await readClubName(context.db, member.clubId);
  throw new Refusal('last_owner', `${name} needs an owner. Make someone else an owner first.`);
}

/** With `playerId`, that regular's record becomes theirs. If it cannot, nobody is approved. */
export async function approve(
  tx: Transaction,
  staff: Membership,
  userId: string,
  playerId?: string,
): Promise<void> {
  const { target } = await lockPair(tx, staff, userId);
  if (target.status === 'pending') {
    await saveMember(tx, { ...target, status: 'active', joinedAt: tx.now(), needsApproval: 0 });
  } else if (target.status !== 'active') {
    throw new Refusal('not_found', 'That request is no longer open');
  }
  if (!playerId) return;
  await mergePlayers(tx.db, staff.clubId, playerId, userId);
  await tx.reactions.clubChanged(tx, staff.clubId);
  tellClub(tx, staff.clubId, 'records');
}

export async function changeRole(
  tx: Transaction,
  staff: Membership,
  userId: string,
  role: Role,
): Promise<void> {
  const { actor, target } = await lockPair(tx, staff, userId);
  if (target.status !== 'active') throw new Refusal('not_found', 'Member not found');
  if (role === 'owner' || target.role === 'owner') requireOwner(actor);
  if (role !== 'owner') await checkNotLastOwner(tx, target);
  await saveMember(tx, { ...target, role });
}

/** The club must be locked. */
export async function endMembership(
  tx: Transaction,
  member: MembershipRow,
  status: 'left' | 'removed',
): Promise<void> {
  // First, so that they hear nothing of what follows.
  tx.afterCommit(() => tx.live.dropMember(member.clubId, member.userId));
  await saveMember(tx, { ...member, role: 'member', status });
  if (member.status === 'active') await tx.reactions.memberLeft(tx, member.clubId, member.userId);
}

async function turnAway(tx: Transaction, target: MembershipRow): Promise<void> {
  if (target.status === 'active') await leaveNotice(tx, target, 'removed');
  if (target.status === 'pending') await leaveNotice(tx, target, 'rejected');
  await endMembership(tx, { ...target, needsApproval: 1 }, 'removed');
}

export async function reject(tx: Transaction, staff: Membership, userId: string): Promise<void> {
  const { target } = await lockPair(tx, staff, userId);
  if (target.status === 'active') {
    throw new Refusal('changed_elsewhere', 'Someone has approved this request meanwhile.');
  }
  if (target.status === 'pending') await turnAway(tx, target);
}

export async function remove(tx: Transaction, staff: Membership, userId: string): Promise<void> {
  const { actor, target } = await lockPair(tx, staff, userId);
  if (target.role === 'owner') requireOwner(actor);
  await checkNotLastOwner(tx, target);
  await turnAway(tx, target);
}

export async function leave(tx: Transaction, { clubId, userId }: Membership): Promise<void> {
  await lockClub(tx, clubId);
  const member = await findMember(tx, clubId, userId);
  if (member?.status !== 'active') return;
  await checkNotLastOwner(tx, member);
  await endMembership(tx, member, 'left');
}
