import { findOpenSession } from '../clubs/openSession';
import type { Transaction } from '../context';
import type { MatchRow } from '../database/tables';
import { followWithQueue } from './queue/rejoin';
import { occupyStation, refillSeats, vacateStation } from './seating/occupancy';
import { listStations } from './stations';
import { publishTonight } from './tonight';

async function followWithStation(tx: Transaction, clubId: string, match: MatchRow): Promise<void> {
  const station = (await listStations(tx, clubId)).find(({ id }) => id === match.stationId);
  const isOnIt = station?.matchId === match.id;
  const takesItBack = match.status === 'live' && station?.matchId === null;
  const keepsIt = isOnIt && (match.status === 'live' || match.status === 'finished');
  if (station && (keepsIt || takesItBack)) await occupyStation(tx, station.id, match);
  else await vacateStation(tx, match.id);
}

/** Brings tonight in line with a change to a locked match. It never refuses. */
export async function followMatch(
  tx: Transaction,
  before: MatchRow | null,
  after: MatchRow,
): Promise<void> {
  const { clubId, sessionId } = after;
  const isBeingSeated = !before && after.stationId !== null;
  if (!clubId || !sessionId || isBeingSeated) return;
  const session = await findOpenSession(tx.db, clubId);
  if (session?.id !== sessionId) return;
  await tx.db.deleteFrom('seatUses').where('matchId', '=', after.id).execute();
  await refillSeats(tx, sessionId);
  if (before && before.status !== after.status) {
    await followWithStation(tx, clubId, after);
    await followWithQueue(tx, session, after);
  }
  await publishTonight(tx, clubId);
}
