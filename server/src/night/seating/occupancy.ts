import { STATION_HOLD_MS } from '@club-scoreboard/core';

import type { Transaction } from '../../context';
import type { MatchRow } from '../../database/tables';

/**
 * Gives every live match the seats of those of its players who are here and have none. A match
 * reopened by Undo may have had to go without some, and gets them as they come free.
 */
export async function refillSeats({ db }: Transaction, sessionId: string): Promise<void> {
  await db
    .insertInto('seatUses')
    .columns(['checkInId', 'matchId'])
    .expression(
      db
        .selectFrom('matches')
        .innerJoin('matchPlayers', 'matchPlayers.matchId', 'matches.id')
        .innerJoin('checkIns', 'checkIns.id', 'matchPlayers.checkInId')
        .select(['checkIns.id', 'matchPlayers.matchId'])
        .where('matches.sessionId', '=', sessionId)
        .where('status', '=', 'live')
        .where('checkedOutAt', 'is', null),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** A live match plays on the station; a finished one holds it for its scorer's choice. */
export async function occupyStation(
  { db, now }: Transaction,
  stationId: string,
  { id: matchId, status }: Pick<MatchRow, 'id' | 'status'>,
): Promise<void> {
  const use = { matchId, heldUntil: status === 'live' ? null : now() + STATION_HOLD_MS };
  await db
    .insertInto('stationUses')
    .values({ stationId, ...use })
    .onConflict((conflict) => conflict.column('stationId').doUpdateSet(use))
    .execute();
}

export async function vacateStation({ db }: Transaction, matchId: string): Promise<void> {
  await db.deleteFrom('stationUses').where('matchId', '=', matchId).execute();
}
