import type { Entry, MatchOrigin, Seat } from '@club-scoreboard/core';

import { tellClub } from '../live/changes';
import type { Transaction } from '../context';
import { batches } from '../database/batches';
import { insertRows } from '../database/insertRows';
import type { MatchRow, SessionRow } from '../database/tables';
import { type Log, type NewMatch, newMatchRow } from '../matches/insert';
import { appendToLog } from '../matches/log';
import { ensureCheckIns, type PlayerCheckIn } from '../players/checkIns';
import { addResults, dropResults } from '../players/results';
import { dropUnusedVisits } from './pastNights';

/** A match that names its players and its night, and was never seated here. */
export interface UnseatedMatch extends Omit<NewMatch, 'players' | 'startedAt'> {
  night: SessionRow;
  players: { seat: Seat; playerId: string }[];
  /** Where nobody knows it, the match goes after the others of its night. */
  startedAt?: number;
  /** A typed result. The caller has checked it, as it has the log. */
  entries?: readonly Entry[];
  log?: Log;
}

export interface Arrival {
  clubId: string;
  origin: MatchOrigin;
  importId?: string;
}

/** Gives the next start in a night each time that it is called. */
async function startsAfterTheOthers(
  { db, now }: Transaction,
  nights: SessionRow[],
): Promise<(night: SessionRow) => number> {
  const latest = new Map<string | null, number>();
  for (const ids of batches([...new Set(nights.map(({ id }) => id))])) {
    const rows = await db
      .selectFrom('matches')
      .select((eb) => ['sessionId', eb.fn.max('startedAt').as('startedAt')])
      .where('sessionId', 'in', ids)
      .groupBy('sessionId')
      .execute();
    for (const { sessionId, startedAt } of rows) latest.set(sessionId, startedAt);
  }
  return ({ id, openedAt, closedAt }) => {
    const start = Math.max(closedAt === null ? now() : openedAt, (latest.get(id) ?? 0) + 1);
    latest.set(id, start);
    return start;
  };
}

/** Someone who had no check-in gets one that has ended, so that tonight's panel is not disturbed. */
export function checkInsFor(
  { db }: Transaction,
  clubId: string,
  visits: { night: SessionRow; playerId: string }[],
): Promise<PlayerCheckIn[]> {
  return ensureCheckIns(
    db,
    clubId,
    visits.map(({ night: { id, openedAt }, playerId }) => ({
      sessionId: id,
      playerId,
      checkedInAt: openedAt,
      checkedOutAt: openedAt,
    })),
  );
}

/**
 * The one way in for a match played offline, one that a restore lost, a typed result and an
 * imported row. The club must be locked, the ids unused and the players the club's.
 */
export async function addUnseatedMatches(
  tx: Transaction,
  { clubId, origin, importId }: Arrival,
  matches: readonly UnseatedMatch[],
): Promise<MatchRow[]> {
  const nights = matches.map(({ night }) => night);
  const nextStart = await startsAfterTheOthers(tx, nights);
  const rows = matches.map(({ night, players: _, entries, log, ...given }) => {
    const { startedAt = nextStart(night), endedAt = startedAt } = given;
    const home = { clubId, sessionId: night.id, origin, importId: importId ?? null };
    const correction = entries ? JSON.stringify(entries) : (given.correction ?? null);
    return newMatchRow(Object.assign(given, home, { startedAt, endedAt, correction }), log);
  });
  await insertRows(tx.db, 'matches', rows);
  for (const [index, row] of rows.entries()) {
    const log = matches[index]?.log;
    if (log) await appendToLog(tx, { ...row, lastSeq: 0 }, log.events, log.state);
  }

  const seats = matches.flatMap(({ id, night, players }) =>
    players.map(({ seat, playerId }) => ({ matchId: id, night, seat, playerId })),
  );
  const checkIns = await checkInsFor(tx, clubId, seats);
  await insertRows(
    tx.db,
    'matchPlayers',
    seats.map(({ matchId, seat, playerId }, index) => ({
      matchId,
      seat,
      playerId,
      checkInId: checkIns[index]!.id,
    })),
  );
  const kept = new Map(seats.map(({ playerId }, index) => [playerId, checkIns[index]!.player]));
  await addResults(
    tx.db,
    matches.map(({ night, players }, index) => ({
      match: rows[index]!,
      date: night.date,
      seats: players.map(({ seat, playerId }) => ({ seat, key: kept.get(playerId)!.resultKey })),
    })),
  );
  tellClub(tx, clubId, 'records');
  if (nights.some(({ closedAt }) => closedAt === null)) await tx.reactions.clubChanged(tx, clubId);
  return rows;
}

/** Takes unseated matches back, with the check-ins and nights that only they had made. */
export async function removeMatches(
  tx: Transaction,
  clubId: string,
  matchIds: readonly string[],
): Promise<void> {
  for (const ids of batches(matchIds)) {
    await dropResults(tx.db, ids);
    const removed = await tx.db
      .deleteFrom('matches')
      .where('id', 'in', ids)
      .returning('sessionId')
      .execute();
    await dropUnusedVisits(tx, [...new Set(removed.flatMap(({ sessionId }) => sessionId ?? []))]);
  }
  tellClub(tx, clubId, 'records');
  await tx.reactions.clubChanged(tx, clubId);
}
