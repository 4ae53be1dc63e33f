import { entriesPassedOver, isHere, type Seating } from '@club-scoreboard/core';

import type { Transaction } from '../../context';
import type { SeatingRow } from '../../database/tables';
import { Refusal } from '../../Refusal';
import { listPeople } from '../people';
import {
  insertEntry,
  insertPlaces,
  listPlacedEntries,
  type PlacedEntry,
  removeFromQueue,
} from './entries';

async function countPassedOver({ db }: Transaction, ids: string[], change: 1 | -1): Promise<void> {
  if (ids.length === 0) return;
  await db
    .updateTable('queueEntries')
    .set((eb) => ({ passedOver: eb('passedOver', '+', change) }))
    .where('id', 'in', ids)
    .execute();
}

/** Takes a seating's players out of its sport's queue, and gives what it takes to undo that. */
export async function takePlaces(
  tx: Transaction,
  sessionId: string,
  seating: Seating,
): Promise<Pick<SeatingRow, 'takenPlaces' | 'passedOver'>> {
  const { setup, players, queueEntryIds = [] } = seating;
  const queue = await listPlacedEntries(tx.db, sessionId);
  if (!queueEntryIds.every((id) => queue.some((entry) => entry.id === id))) {
    throw new Refusal('queue_changed', 'That team is no longer waiting. Choose again.');
  }
  const passedOver = entriesPassedOver(
    { people: await listPeople(tx.db, sessionId), queue },
    seating,
  );
  await countPassedOver(tx, passedOver, 1);

  const seated = players.map((player) => player.checkInId);
  await removeFromQueue(tx, seated, setup.sport);
  const taken = queue
    .map((entry) => ({
      ...entry,
      checkInIds: entry.checkInIds.filter((id) => seated.includes(id)),
    }))
    .filter((entry) => entry.sport === setup.sport && entry.checkInIds.length > 0);
  return { takenPlaces: JSON.stringify(taken), passedOver: JSON.stringify(passedOver) };
}

/** Whoever has queued again since gets the old place in exchange for the new. */
export async function giveBackPlaces(
  tx: Transaction,
  { sessionId, takenPlaces, passedOver }: SeatingRow,
): Promise<void> {
  const people = await listPeople(tx.db, sessionId);
  const here = people.filter(isHere).map((person) => person.checkInId);
  await countPassedOver(tx, JSON.parse(passedOver) as string[], -1);
  for (const entry of JSON.parse(takenPlaces) as PlacedEntry[]) {
    const checkInIds = entry.checkInIds.filter((id) => here.includes(id));
    if (checkInIds.length === 0) continue;
    await removeFromQueue(tx, checkInIds, entry.sport);
    // It is still there if a partner went on waiting in it.
    await insertEntry(tx, sessionId, entry);
    await insertPlaces(tx, { ...entry, checkInIds });
  }
}
