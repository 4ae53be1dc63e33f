import { isHere, type Sport } from '@club-scoreboard/core';

import type { Transaction } from '../../context';
import { listPeople } from '../people';
import { Refusal } from '../../Refusal';
import {
  insertEntry,
  insertPlaces,
  listPlacedEntries,
  type PlacedEntry,
  removeFromQueue,
} from './entries';

/** Takes people out of a sport's queue to seat them, and gives the places that they had. */
export async function takePlaces(
  tx: Transaction,
  sessionId: string,
  sport: Sport,
  checkInIds: string[],
  expectedEntryIds: string[],
): Promise<PlacedEntry[]> {
  const entries = await listPlacedEntries(tx.db, sessionId);
  if (!expectedEntryIds.every((id) => entries.some((entry) => entry.id === id))) {
    throw new Refusal('queue_changed', 'That team is no longer waiting. Choose again.');
  }
  await removeFromQueue(tx, checkInIds, sport);
  return entries
    .map((entry) => ({
      ...entry,
      checkInIds: entry.checkInIds.filter((id) => checkInIds.includes(id)),
    }))
    .filter((entry) => entry.sport === sport && entry.checkInIds.length > 0);
}

/** Whoever has queued again since gets the old place in exchange for the new. */
export async function giveBackPlaces(
  tx: Transaction,
  sessionId: string,
  taken: PlacedEntry[],
): Promise<void> {
  const people = await listPeople(tx.db, sessionId);
  const here = people.filter(isHere).map((person) => person.checkInId);
  for (const entry of taken) {
    const checkInIds = entry.checkInIds.filter((id) => here.includes(id));
    if (checkInIds.length === 0) continue;
    await removeFromQueue(tx, checkInIds, entry.sport);
    // It is still there if a partner went on waiting in it.
    await insertEntry(tx, sessionId, entry);
    await insertPlaces(tx, { ...entry, checkInIds });
  }
}
