import { distinctName, isStaff, LIMITS, nextNamesake, type Tonight } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import { namesInClub } from '../clubs/namesakes';
import type { Transaction } from '../context';
import type { CheckInRow } from '../database/tables';
import { type Membership, requireStaff } from '../http/access';
import { removeFromQueue } from './queue/entries';
import { Refusal } from '../Refusal';
import { refillSeats } from './seating/occupancy';
import { listPeople } from './people';
import { lockNight, lockOrOpenNight } from './sessions';
import { publishTonight, readTonight } from './tonight';

interface Arrival {
  id: string;
  userId: string | null;
  name: string;
  /** Their number in the club, or the first that no member has. */
  namesake: number;
}

/** Someone who has already been here tonight gets their check-in back. */
async function admit(tx: Transaction, sessionId: string, arrivals: Arrival[]): Promise<void> {
  const people = await listPeople(tx.db, sessionId);
  const known = new Map(people.map((person) => [person.userId ?? person.checkInId, person]));
  const shownNames = people.map((person) => person.name);
  const returning = arrivals.flatMap(({ id, userId }) => known.get(userId ?? id)?.checkInId ?? []);
  const newcomers = arrivals.filter(({ id, userId }) => !known.has(userId ?? id));
  if (people.length + newcomers.length > LIMITS.checkInsPerNight) {
    throw new Refusal('limit_reached', `A night takes ${LIMITS.checkInsPerNight} people at most`);
  }
  const rows = newcomers.map(({ id, userId, name, namesake: usual }): CheckInRow => {
    const namesake = nextNamesake(name, shownNames, usual);
    shownNames.push(distinctName(name, namesake));
    const guestName = userId ? null : name;
    return {
      id,
      sessionId,
      userId,
      guestName,
      namesake,
      checkedInAt: tx.now(),
      checkedOutAt: null,
    };
  });
  if (rows.length > 0) await insertCheckIns(tx, rows);
  if (returning.length === 0) return;
  await tx.db
    .updateTable('checkIns')
    .set({ checkedOutAt: null })
    .where('id', 'in', returning)
    .execute();
  await refillSeats(tx, sessionId);
}

async function insertCheckIns({ db }: Transaction, rows: CheckInRow[]): Promise<void> {
  const inserted = await db
    .insertInto('checkIns')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  // Only a guest's id comes from the device, and it may be one from another night.
  if (inserted.length < rows.length) {
    throw new Refusal('not_found', 'That guest is not from tonight. Add them as a new guest.');
  }
}

export async function checkIn(
  tx: Transaction,
  actor: Membership,
  { localDate, userIds = [actor.userId] }: { localDate: string; userIds?: string[] },
): Promise<Tonight> {
  if (userIds.some((userId) => userId !== actor.userId)) requireStaff(actor);
  const session = await lockOrOpenNight(tx, actor, localDate);
  const members = await tx.db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'displayName as name', 'namesake'])
    .where('clubId', '=', actor.clubId)
    .where('userId', 'in', userIds)
    .where('status', '=', 'active')
    .orderBy('joinedAt')
    .execute();
  if (members.length < new Set(userIds).size) {
    throw new Refusal('not_found', 'One of those people is not a member of this club');
  }
  const arrivals = members.map((member) => ({ ...member, id: randomUUID() }));
  await admit(tx, session.id, arrivals);
  return publishTonight(tx, actor.clubId);
}

export async function checkInGuest(
  tx: Transaction,
  actor: Membership,
  { localDate, checkInId, name }: { localDate: string; checkInId: string; name: string },
): Promise<Tonight> {
  const session = await lockOrOpenNight(tx, actor, localDate);
  const namesake = nextNamesake(name, [...(await namesInClub(tx, actor.clubId)).values()]);
  await admit(tx, session.id, [{ id: checkInId, userId: null, name, namesake }]);
  return publishTonight(tx, actor.clubId);
}

export async function sendHome(tx: Transaction, checkInId: string): Promise<void> {
  await tx.db
    .updateTable('checkIns')
    .set({ checkedOutAt: tx.now() })
    .where('id', '=', checkInId)
    .where('checkedOutAt', 'is', null)
    .execute();
  await removeFromQueue(tx, [checkInId]);
}

export async function checkOut(
  tx: Transaction,
  actor: Membership,
  checkInId: string,
): Promise<Tonight> {
  const session = await lockNight(tx, actor.clubId);
  const people = session ? await listPeople(tx.db, session.id) : [];
  const person = people.find((candidate) => candidate.checkInId === checkInId);
  // The check-in went with its night.
  if (!person) return readTonight(tx, actor.clubId);
  if (person.userId !== actor.userId && !isStaff(actor.role)) {
    throw new Refusal('forbidden', 'Only club staff can check out someone else');
  }
  if (person.matchId) {
    throw new Refusal('player_busy', `${person.name} is in a match. Finish or abandon it first.`);
  }
  await sendHome(tx, checkInId);
  return publishTonight(tx, actor.clubId);
}
