import { hasStarted, isStaff } from '@club-scoreboard/core';

import { tellClub } from '../../live/changes';
import type { Transaction } from '../../context';
import type { MatchRow, SeatingRow } from '../../database/tables';
import type { Membership } from '../../http/access';
import { noteRemoved } from '../../http/removedMatches';
import { announceChange } from '../../matches/announce';
import { readLogState } from '../../matches/log';
import { findMatch } from '../../matches/rows';
import { isScoredBy, type Scorer } from '../../matches/scorer';
import { updateMatch } from '../../matches/update';
import { lockNight, requireOpen } from '../sessions';
import { listStations } from '../stations';
import { publishTonight } from '../tonight';
import { giveBackPlaces } from '../queue/places';
import { Refusal } from '../../Refusal';
import { occupyStation, refillSeats } from './occupancy';

export function findSeating(
  { db }: Transaction,
  sessionId: string,
  matchId: string,
): Promise<SeatingRow | undefined> {
  return db
    .selectFrom('seatings')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where('matchId', '=', matchId)
    .executeTakeFirst();
}

async function requireCancellable(
  tx: Transaction,
  actor: Membership,
  match: MatchRow,
): Promise<void> {
  if (match.scorerId !== actor.userId && !isStaff(actor.role)) {
    throw new Refusal('forbidden', 'Only its scorer or club staff can cancel a seating');
  }
  if (match.status !== 'live' && match.status !== 'abandoned') {
    throw new Refusal('match_not_live', 'This match is over');
  }
  if (hasStarted(await readLogState(tx, match))) {
    throw new Refusal('match_started', 'This match has started. Undo its points, or abandon it.');
  }
}

/**
 * Only its scorer's device knows that a match has no points: they may be waiting there, offline. So
 * anyone else leaves it abandoned, where those points still land.
 */
async function withdraw(
  tx: Transaction,
  actor: Membership & Scorer,
  match: MatchRow,
): Promise<void> {
  if (match.scorerId !== null && !isScoredBy(match, actor)) {
    await updateMatch(tx, match, { releasedAt: tx.now() });
    return;
  }
  await tx.db.deleteFrom('matches').where('id', '=', match.id).execute();
  await noteRemoved(tx, match.id);
  announceChange(tx, { ...match, version: match.version + 1 });
  tellClub(tx, actor.clubId, 'records');
}

/** The match before has its station again: held for another choice, or to play on after an Undo. */
async function returnStation(tx: Transaction, clubId: string, matchId: string): Promise<void> {
  const match = await findMatch(tx.db, matchId);
  if (match?.status !== 'live' && match?.status !== 'finished') return;
  const station = (await listStations(tx, clubId)).find(({ id }) => id === match.stationId);
  if (station?.matchId === null) await occupyStation(tx, station.id, match);
}

/** Gives the id of the match that the seating followed. A repeat gives the same. */
export async function cancelSeating(
  tx: Transaction,
  actor: Membership & Scorer,
  matchId: string,
): Promise<string | null> {
  const { clubId } = actor;
  const session = requireOpen(await lockNight(tx, clubId));
  const seating = await findSeating(tx, session.id, matchId);
  if (!seating) throw new Refusal('not_found', 'That match was not seated tonight');
  const match = await findMatch(tx.db, matchId);
  if (match?.sessionId !== session.id) return seating.afterMatchId;

  await requireCancellable(tx, actor, match);
  if (match.status === 'abandoned') return seating.afterMatchId;
  await withdraw(tx, actor, match);
  await refillSeats(tx, session.id);
  await giveBackPlaces(tx, seating);
  if (seating.afterMatchId) await returnStation(tx, clubId, seating.afterMatchId);
  await publishTonight(tx, clubId);
  return seating.afterMatchId;
}
