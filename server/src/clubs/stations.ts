import type { Station } from '@club-scoreboard/core';

import type { Transaction } from '../context';
import { Refusal } from '../Refusal';

/** Makes the club's stations match the list. One that is left out stays on record, as removed. */
export async function saveStations(
  tx: Transaction,
  clubId: string,
  stations: Station[],
): Promise<void> {
  const ids = stations.map((station) => station.id);
  if (new Set(ids).size < ids.length) {
    throw new Refusal('invalid_request', 'A station is listed twice');
  }
  const saved = await tx.db
    .insertInto('stations')
    .values(stations.map((station, position) => ({ ...station, clubId, position })))
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((eb) => ({
          label: eb.ref('excluded.label'),
          position: eb.ref('excluded.position'),
          removedAt: null,
        }))
        .where('stations.clubId', '=', clubId)
        .whereRef('stations.sport', '=', 'excluded.sport'),
    )
    .returning('id')
    .execute();
  if (saved.length < stations.length) {
    throw new Refusal('invalid_request', 'A station cannot change its club or its sport');
  }
  const removed = await tx.db
    .updateTable('stations')
    .set({ removedAt: tx.now() })
    .where('clubId', '=', clubId)
    .where('removedAt', 'is', null)
    .where('id', 'not in', ids)
    .returning('id')
    .execute();
  const removedIds = removed.map(({ id }) => id);
  await tx.reactions.stationsRemoved(tx, removedIds);
}
