import { STATION_HOLD_MS } from '@club-scoreboard/core';

import type { Transaction } from '../../context';
import type { MatchRow } from '../../database/tables';
import { findOpenSession } from '../../clubs/openSession';
import { listStations } from '../stations';
import { publishTonight } from '../tonight';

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

async function followWithStation(tx: Transaction, clubId: string, match: MatchRow): Promise<void> {
  const station = (await listStations(tx, clubId)).find(({ id }) => id === match.stationId);
  const isOnIt = station?.matchId === match.id;
  const takesItBack = match.status === 'live' && station?.matchId === null;
  const keepsIt = isOnIt && (match.status === 'live' || match.status === 'finished');
  if (station && (keepsIt || takesItBack)) await occupyStation(tx, station.id, match);
  else await vacateStation(tx, match.id);
}

/** Brings stations and seats in line with a locked match's new status. It never refuses. */
export async function followMatch(
  tx: Transaction,
  before: MatchRow,
  after: MatchRow,
): Promise<void> {
  const { clubId, sessionId } = after;
  if (!clubId || !sessionId || before.status === after.status) return;
  if ((await findOpenSession(tx.db, clubId))?.id !== sessionId) return;
  await followWithStation(tx, clubId, after);
  await tx.db.deleteFrom('seatUses').where('matchId', '=', after.id).execute();
  await refillSeats(tx, sessionId);
  await publishTonight(tx, clubId);
}
