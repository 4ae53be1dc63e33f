import { COUNTED_STATUSES } from '@club-scoreboard/core';
import { sql } from 'kysely';

import type { Transaction } from '../context';
import type { Tables } from '../database/tables';
import { type Membership, requireMembership } from '../http/access';
import { noteRemoved } from '../http/removedMatches';
import { lockClub, tellUser } from '../live/changes';
import { Refusal } from '../Refusal';
import { requireOwner } from './members';
import { leaveNotice } from './notices';
import { STANDINGS } from './read';

/**
 * How each table's rows belong to a club, with a table ahead of those that it refers to. A new
 * table does not compile until it is listed. `cascade` rows go with the row that they refer to.
 */
const OWNERSHIP: Record<keyof Tables, 'clubId' | 'sessionId' | 'id' | 'cascade' | 'none'> = {
  matches: 'clubId',
  seatings: 'sessionId',
  queueEntries: 'sessionId',
  checkIns: 'sessionId',
  sessions: 'clubId',
  players: 'clubId',
  stations: 'clubId',
  announcements: 'clubId',
  memberships: 'clubId',
  clubs: 'id',

  groups: 'cascade',
  imports: 'cascade',
  matchChanges: 'cascade',
  matchEvents: 'cascade',
  matchPlayers: 'cascade',
  queuePlaces: 'cascade',
  results: 'cascade',
  seatUses: 'cascade',
  stationUses: 'cascade',
  waitingMatches: 'cascade',

  allowances: 'none',
  casualUsage: 'none',
  clubNotices: 'none',
  knownDevices: 'none',
  meta: 'none',
  removedMatches: 'none',
  screenPairings: 'none',
  screens: 'none',
  signInCodes: 'none',
  signIns: 'none',
  users: 'none',
  writeCheck: 'none',
};

async function deleteRows({ db }: Transaction, clubId: string): Promise<void> {
  const nights = db.selectFrom('sessions').select('id').where('clubId', '=', clubId);
  for (const [table, column] of Object.entries(OWNERSHIP)) {
    if (column === 'cascade' || column === 'none') continue;
    const owners = column === 'sessionId' ? nights : sql`(${clubId})`;
    await sql`delete from ${sql.id(table)} where ${sql.id(column)} in ${owners}`.execute(db);
  }
}

async function tellMembers(tx: Transaction, owner: Membership): Promise<void> {
  const members = await tx.db
    .selectFrom('memberships')
    .select(['clubId', 'userId'])
    .where('clubId', '=', owner.clubId)
    .where('status', 'in', STANDINGS)
    .execute();
  for (const member of members) {
    tx.afterCommit(() => tx.live.dropMember(member.clubId, member.userId));
    if (member.userId === owner.userId) tellUser(tx, owner.userId);
    else await leaveNotice(tx, member, 'deleted');
  }
}

export async function deleteClub(tx: Transaction, owner: Membership): Promise<void> {
  const { clubId } = owner;
  await lockClub(tx, clubId);
  requireOwner(await requireMembership(tx.db, clubId, owner.userId));
  const matches = tx.db.selectFrom('matches').select('id').where('clubId', '=', clubId);
  if (await matches.where('status', 'in', COUNTED_STATUSES).limit(1).executeTakeFirst()) {
    throw new Refusal('rule_broken', 'This club has results on record, so it cannot be deleted.');
  }
  for (const { id } of await matches.execute()) await noteRemoved(tx, id);
  await tellMembers(tx, owner);
  await deleteRows(tx, clubId);
}
