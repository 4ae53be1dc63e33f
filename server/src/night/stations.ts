import { type Setup, stationState, type TonightStation } from '@club-scoreboard/core';

import type { Context } from '../context';

/** A club's stations as they stand now: one whose hold has run out is free. */
export async function listStations(
  { db, now }: Context,
  clubId: string,
): Promise<TonightStation[]> {
  const rows = await db
    .selectFrom('stations')
    .leftJoin('stationUses', 'stationUses.stationId', 'stations.id')
    .select(['id', 'sport', 'label', 'lastSetup', 'matchId', 'heldUntil'])
    .where('clubId', '=', clubId)
    .where('removedAt', 'is', null)
    .orderBy('position')
    .execute();
  return rows.map((row) => ({
    ...row,
    lastSetup: row.lastSetup ? (JSON.parse(row.lastSetup) as Setup) : null,
    ...(stationState(row, now()) === 'free' && { matchId: null, heldUntil: null }),
  }));
}
