import { distinctName, isHere, type Person } from '@club-scoreboard/core';

import type { Database } from '../database/open';
import { Refusal } from '../Refusal';

/** Everyone who has checked in to a night, in order of arrival. */
export async function listPeople(db: Database, sessionId: string): Promise<Person[]> {
  const rows = await db
    .selectFrom('checkIns')
    .leftJoin('users', 'users.id', 'checkIns.userId')
    .leftJoin('seatUses', 'seatUses.checkInId', 'checkIns.id')
    .select(['checkIns.id as checkInId', 'userId', 'guestName', 'displayName', 'namesake'])
    .select(['avatarUrl', 'checkedInAt', 'checkedOutAt', 'matchId'])
    .where('sessionId', '=', sessionId)
    .orderBy('checkedInAt')
    .orderBy((eb) => eb.fn.coalesce('guestName', 'displayName'))
    .orderBy('namesake')
    .execute();
  return rows.map(({ guestName, displayName, namesake, ...person }) => ({
    ...person,
    name: distinctName(guestName ?? displayName ?? '', namesake),
  }));
}

/** The people that a request names. Each must be here now, in this night. */
export async function requirePresent(
  db: Database,
  sessionId: string,
  checkInIds: string[],
): Promise<Person[]> {
  const people = await listPeople(db, sessionId);
  return checkInIds.map((id) => {
    const person = people.find((candidate) => candidate.checkInId === id);
    if (!person) throw new Refusal('player_absent', 'One of those players is not here tonight');
    if (!isHere(person)) throw new Refusal('player_absent', `${person.name} has checked out`);
    return person;
  });
}
