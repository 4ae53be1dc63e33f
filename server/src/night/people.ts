import { isHere, isStaff, type Person } from '@club-scoreboard/core';

import type { Database } from '../database/open';
import type { Membership } from '../http/access';
import { selectPeople } from '../players/people';
import { Refusal } from '../Refusal';

/** Staff and a station's screen may check in and queue anyone. */
export function actsForAnyone({ role, screen }: Membership): boolean {
  return isStaff(role) || screen !== undefined;
}

/** Everyone who has checked in to a night, in order of arrival. */
export async function listPeople(db: Database, sessionId: string): Promise<Person[]> {
  const rows = await selectPeople(db)
    .leftJoin('users', 'users.id', 'kept.userId')
    .leftJoin('seatUses', 'seatUses.checkInId', 'checkIns.id')
    .select(['avatarUrl', 'checkedInAt', 'checkedOutAt', 'matchId'])
    .where('checkIns.sessionId', '=', sessionId)
    .orderBy('checkedInAt')
    .orderBy('kept.name')
    .orderBy((eb) => eb.fn.coalesce('checkIns.alias', 'kept.shownName'))
    .execute();
  return rows.map(({ kind, ...person }) => Object.assign(person, { guest: kind === 'guest' }));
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
