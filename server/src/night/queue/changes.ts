import {
  type NewEntry,
  type Person,
  queuedIds,
  type QueueEntry,
  type Sport,
  SPORT_LABELS,
  type Tonight,
} from '@club-scoreboard/core';

import type { Transaction } from '../../context';
import type { SessionRow } from '../../database/tables';
import type { Membership } from '../../http/access';
import { Refusal } from '../../Refusal';
import { actsForAnyone, requirePresent } from '../people';
import { lockNight, requireOpen } from '../sessions';
import { listStations } from '../stations';
import { publishTonight, readTonight } from '../tonight';
import { insertEntry, insertPlaces, listPlacedEntries, listQueue } from './entries';

function requireOwnTeam(actor: Membership, team: Person[]): void {
  if (actsForAnyone(actor) || team.some((person) => person.userId === actor.userId)) return;
  throw new Refusal('forbidden', "Only club staff can add or remove someone else's team");
}

function requireNotWaiting(queue: QueueEntry[], sport: Sport, team: Person[]): void {
  const waiting = queuedIds({ queue }, sport);
  const person = team.find(({ checkInId }) => waiting.includes(checkInId));
  if (person) throw new Refusal('already_queued', `${person.name} is already in this queue`);
}

/** Whether the actor kept the score of the match that the whole team comes off. */
async function scoredFor({ db }: Transaction, actor: Membership, team: NewEntry): Promise<boolean> {
  if (!team.afterMatchId) return false;
  const seats = await db
    .selectFrom('matches')
    .innerJoin('matchPlayers', 'matchPlayers.matchId', 'matches.id')
    .select('seat')
    .where((eb) => eb.and({ id: team.afterMatchId, scorerId: actor.userId }))
    .where('checkInId', 'in', team.checkInIds)
    .execute();
  return seats.length === team.checkInIds.length;
}

/** Puts a team at the back. False, with nothing stored, if its id is taken. */
export async function appendEntry(
  tx: Transaction,
  { id: sessionId, clubId }: SessionRow,
  team: NewEntry,
): Promise<boolean> {
  const { last } = await tx.db
    .selectFrom('queueEntries')
    .select((eb) => eb.fn.max<number | null>('position').as('last'))
    .where('sessionId', '=', sessionId)
    .executeTakeFirstOrThrow();
  const club = tx.db.selectFrom('clubs').select('version').where('id', '=', clubId);
  const { version } = await club.executeTakeFirstOrThrow();
  // The club's version only rises, so it also puts the team behind any place yet to be given back.
  const position = Math.max(last ?? 0, version) + 1;
  const entry = { ...team, position, joinedAt: tx.now(), passedOver: 0 };
  if (!(await insertEntry(tx, sessionId, entry))) return false;
  await insertPlaces(tx, entry);
  return true;
}

export async function joinQueue(
  tx: Transaction,
  actor: Membership,
  request: NewEntry,
): Promise<Tonight> {
  const { clubId } = actor;
  const session = requireOpen(await lockNight(tx, clubId));
  const queue = await listQueue(tx.db, session.id);
  if (queue.some((entry) => entry.id === request.id)) return readTonight(tx, clubId);

  const team = await requirePresent(tx.db, session.id, request.checkInIds);
  if (!(await scoredFor(tx, actor, request))) requireOwnTeam(actor, team);
  requireNotWaiting(queue, request.sport, team);
  if (!(await listStations(tx, clubId)).some((station) => station.sport === request.sport)) {
    throw new Refusal('rule_broken', `${SPORT_LABELS[request.sport]} is not played at this club`);
  }
  if (!(await appendEntry(tx, session, request))) {
    throw new Refusal('not_found', 'Queue entry not found');
  }
  return publishTonight(tx, clubId);
}

export async function leaveQueue(
  tx: Transaction,
  actor: Membership,
  entryId: string,
): Promise<Tonight> {
  const session = await lockNight(tx, actor.clubId);
  const entry = session && (await listQueue(tx.db, session.id)).find(({ id }) => id === entryId);
  if (!entry) return readTonight(tx, actor.clubId);
  requireOwnTeam(actor, await requirePresent(tx.db, session.id, entry.checkInIds));
  await tx.db.deleteFrom('queueEntries').where('id', '=', entryId).execute();
  return publishTonight(tx, actor.clubId);
}

/** The teams trade the positions that they hold among themselves, so the gaps stay as they are. */
export async function moveQueueEntry(
  tx: Transaction,
  clubId: string,
  entryId: string,
  index: number,
): Promise<Tonight> {
  const session = requireOpen(await lockNight(tx, clubId));
  const entries = await listPlacedEntries(tx.db, session.id);
  const moved = entries.find(({ id }) => id === entryId);
  if (!moved) throw new Refusal('queue_changed', 'That team is no longer waiting');

  const before = entries.filter((entry) => entry.sport === moved.sport);
  const after = before.filter((entry) => entry !== moved);
  after.splice(index, 0, moved);
  for (const [place, { id, position }] of before.entries()) {
    const successor = after[place];
    if (!successor || successor.id === id) continue;
    await tx.db
      .updateTable('queueEntries')
      .set({ position })
      .where('id', '=', successor.id)
      .execute();
  }
  return publishTonight(tx, clubId);
}
