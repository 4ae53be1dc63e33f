import type { QueueEntry, Sport } from '@club-scoreboard/core';

import type { Transaction } from '../../context';
import type { Database } from '../../database/open';

/** Positions only order a queue. Gaps are left open, so that a place can be given back. */
export type PlacedEntry = QueueEntry & { position: number; afterMatchId?: string | null };

export async function listPlacedEntries(db: Database, sessionId: string): Promise<PlacedEntry[]> {
  const places = await db
    .selectFrom('queueEntries')
    .innerJoin('queuePlaces', 'queuePlaces.entryId', 'queueEntries.id')
    .select([
      'id',
      'queueEntries.sport',
      'position',
      'joinedAt',
      'passedOver',
      'afterMatchId',
      'checkInId',
    ])
    .where('sessionId', '=', sessionId)
    .orderBy('position')
    .orderBy('checkInId')
    .execute();
  const entries = new Map<string, PlacedEntry>();
  for (const { checkInId, ...entry } of places) {
    const checkInIds = [...(entries.get(entry.id)?.checkInIds ?? []), checkInId];
    entries.set(entry.id, { ...entry, checkInIds });
  }
  return [...entries.values()];
}

export async function listQueue(db: Database, sessionId: string): Promise<QueueEntry[]> {
  const entries = await listPlacedEntries(db, sessionId);
  return entries.map(({ position, afterMatchId, ...entry }) => entry);
}

/** False, with nothing stored, if the entry's id is taken. */
export async function insertEntry(
  { db }: Transaction,
  sessionId: string,
  { checkInIds, ...entry }: PlacedEntry,
): Promise<boolean> {
  const inserted = await db
    .insertInto('queueEntries')
    .values({ ...entry, sessionId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  return inserted.length > 0;
}

export async function insertPlaces(
  { db }: Transaction,
  { id: entryId, sport, checkInIds }: QueueEntry,
): Promise<void> {
  const places = checkInIds.map((checkInId) => ({ entryId, checkInId, sport }));
  await db.insertInto('queuePlaces').values(places).execute();
}

/** Takes people out of one sport's queue, or both. A partner left behind keeps the place, alone. */
export async function removeFromQueue(
  { db }: Transaction,
  checkInIds: string[],
  sport?: Sport,
): Promise<void> {
  const places = db.deleteFrom('queuePlaces').where('checkInId', 'in', checkInIds);
  const removed = await (sport ? places.where('sport', '=', sport) : places)
    .returning('entryId')
    .execute();
  if (removed.length === 0) return;
  const entryIds = removed.map((place) => place.entryId);
  const stillWaiting = db
    .selectFrom('queuePlaces')
    .select('entryId')
    .where('entryId', 'in', entryIds);
  await db
    .deleteFrom('queueEntries')
    .where('id', 'in', entryIds)
    .where('id', 'not in', stillWaiting)
    .execute();
}
