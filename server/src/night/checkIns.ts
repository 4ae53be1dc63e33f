import { isStaff, type Tonight } from '@club-scoreboard/core';

import type { Transaction } from '../context';
import type { SessionRow } from '../database/tables';
import { type Membership, requireStaff } from '../http/access';
import { addPlayers } from '../players/add';
import { ensureCheckIns } from '../players/checkIns';
import { findPlayers } from '../players/find';
import { Refusal } from '../Refusal';
import { actsForAnyone, listPeople } from './people';
import { removeFromQueue } from './queue/entries';
import { refillSeats } from './seating/occupancy';
import { lockNight, lockOrOpenNight } from './sessions';
import { publishTonight, readTonight } from './tonight';

/** Someone who has already been here tonight gets their check-in back. */
async function admit(
  tx: Transaction,
  { id: sessionId, clubId }: SessionRow,
  playerIds: string[],
): Promise<Tonight> {
  const visit = { sessionId, checkedInAt: tx.now(), checkedOutAt: null };
  const visits = playerIds.map((playerId) => ({ ...visit, playerId }));
  const checkInIds = (await ensureCheckIns(tx.db, clubId, visits)).map(({ id }) => id);
  await tx.db
    .updateTable('checkIns')
    .set({ checkedOutAt: null })
    .where('id', 'in', checkInIds)
    .execute();
  await refillSeats(tx, sessionId);
  return publishTonight(tx, clubId);
}

function notFromTonight(): Refusal {
  const advice = 'Keep them as a regular, or add them as a new guest.';
  return new Refusal('not_found', `That guest is not from tonight. ${advice}`);
}

/** Members and regulars. Staff may also bring back one of tonight's guests. */
async function requireWelcome(
  { db }: Transaction,
  actor: Membership,
  session: SessionRow,
  playerIds: string[],
): Promise<void> {
  const players = await findPlayers(db, session.clubId, playerIds);
  const cameTonight = new Set((await listPeople(db, session.id)).map(({ playerId }) => playerId));
  for (const player of playerIds.map((id) => players.get(id))) {
    if (!player || (player.kind === 'member' && player.archived)) {
      throw new Refusal('not_found', 'One of those people is not a member of this club');
    }
    if (player.kind !== 'guest') continue;
    requireStaff(actor);
    if (!cameTonight.has(player.id)) throw notFromTonight();
  }
}

export async function checkIn(
  tx: Transaction,
  actor: Membership,
  request: { localDate: string; userIds?: string[]; playerIds?: string[] },
): Promise<Tonight> {
  // A member's player has the id of their account.
  const named = [...(request.userIds ?? []), ...(request.playerIds ?? [])];
  const playerIds = named.length > 0 ? named : [actor.userId];
  if (playerIds.some((id) => id !== actor.userId) && !actsForAnyone(actor)) requireStaff(actor);
  const session = await lockOrOpenNight(tx, actor, request.localDate);
  await requireWelcome(tx, actor, session, playerIds);
  return admit(tx, session, playerIds);
}

export async function checkInGuest(
  tx: Transaction,
  actor: Membership,
  { localDate, checkInId, name }: { localDate: string; checkInId: string; name: string },
): Promise<Tonight> {
  const session = await lockOrOpenNight(tx, actor, localDate);
  const earlier = await tx.db
    .selectFrom('checkIns')
    .select(['sessionId', 'playerId'])
    .where('id', '=', checkInId)
    .executeTakeFirst();
  if (earlier?.sessionId === session.id) return admit(tx, session, [earlier.playerId]);
  if (earlier || (await findPlayers(tx.db, actor.clubId, [checkInId])).size > 0) {
    throw notFromTonight();
  }
  await addPlayers(tx.db, actor.clubId, 'guest', [{ playerId: checkInId, name }]);
  return admit(tx, session, [checkInId]);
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
