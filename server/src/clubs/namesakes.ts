import { distinctName, nextNamesake } from '@club-scoreboard/core';

import { readUser } from '../accounts/users';
import type { Context, Transaction } from '../context';
import { saveMemberPlayer } from '../players/members';
import { STANDINGS } from './read';

/** The name that each member, and each person who has asked to join, goes by in the club. */
export async function namesInClub({ db }: Context, clubId: string): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'displayName', 'namesake'])
    .where('clubId', '=', clubId)
    .where('status', 'in', STANDINGS)
    .execute();
  return new Map(rows.map((row) => [row.userId, distinctName(row.displayName, row.namesake)]));
}

/** Gives a newcomer, or someone with a new name, a number of their own. The club must be locked. */
export async function numberMember(tx: Transaction, clubId: string, userId: string): Promise<void> {
  await saveMemberPlayer(tx.db, clubId, userId);
  const others = await namesInClub(tx, clubId);
  others.delete(userId);
  const { displayName } = await readUser(tx, userId);
  await tx.db
    .updateTable('memberships')
    .set({ namesake: nextNamesake(displayName, [...others.values()]) })
    .where((eb) => eb.and({ clubId, userId }))
    .execute();
}
