import {
  isStaff,
  type Person,
  type QueueEntry,
  type Sport,
  SPORT_LABELS,
  type Tonight,
} from '@club-scoreboard/core';

import type { Transaction } from '../../context';
import type { Membership } from '../../http/access';
import { requirePresent } from '../people';
import { lockNight, requireOpen } from '../sessions';
import { listStations } from '../stations';
import { publishTonight, readTonight, readVersion } from '../tonight';
import { Refusal } from '../../Refusal';
import { insertEntry, insertPlaces, listPlacedEntries, listQueue } from './entries';

function requireOwnTeam(actor: Membership, team: Person[]): void {
  if (isStaff(actor.role) || team.some((person) => person.userId === actor.userId)) return;
  throw new Refusal('forbidden', "Only club staff can add or remove someone else's team");
}

function requireNotWaiting(queue: QueueEntry[], sport: Sport, team: Person[]): void {
  const waiting = queue.flatMap((entry) => (entry.sport === sport ? entry.checkInIds : []));
  const person = team.find(({ checkInId }) => waiting.includes(checkInId));
  if (person) throw new Refusal('already_queued', `${person.name} is already in this queue`);
}

export async function joinQueue(
  tx: Transaction,
  actor: Membership,
  request: Omit<QueueEntry, 'joinedAt'>,
): Promise<Tonight> {
  const { clubId } = actor;
  const session = requireOpen(await lockNight(tx, clubId));
  const queue = await listQueue(tx.db, session.id);
  if (queue.some((entry) => entry.id === request.id)) return readTonight(tx, clubId);

  const team = await requirePresent(tx.db, session.id, request.checkInIds);
  requireOwnTeam(actor, team);
  requireNotWaiting(queue, request.sport, team);
  if (!(await listStations(tx, clubId)).some((station) => station.sport === request.sport)) {
    throw new Refusal('rule_broken', `${SPORT_LABELS[request.sport]} is not played at this club`);
  }
  // The club's version only rises, so it also puts the team behind any place yet to be given back.
  const entry = { ...request, position: (await readVersion(tx, clubId)) + 1, joinedAt: tx.now() };
  if (!(await insertEntry(tx, session.id, entry))) {
    throw new Refusal('not_found', 'Queue entry not found');
  }
  await insertPlaces(tx, entry);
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
