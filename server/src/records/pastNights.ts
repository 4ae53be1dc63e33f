import { randomUUID } from 'node:crypto';

import { lockClub, tellClub } from '../live/changes';
import type { Transaction } from '../context';
import { batches } from '../database/batches';
import type { SessionRow } from '../database/tables';
import type { Membership } from '../http/access';
import { redateResults } from '../players/results';
import { Refusal } from '../Refusal';
import { readSession } from './nights';

type Staff = Pick<Membership, 'clubId' | 'userId'>;

const HOUR_MS = 60 * 60_000;

/** The first and the last date that it is anywhere on Earth at this time. */
export function datesAt(time: number): { first: string; last: string } {
  const dateIn = (zone: number): string =>
    new Date(time + zone * HOUR_MS).toISOString().slice(0, 10);
  return { first: dateIn(-12), last: dateIn(14) };
}

function refuseFuture(tx: Transaction, date: string): void {
  if (date > datesAt(tx.now()).last) throw new Refusal('rule_broken', 'That date is still to come');
}

/** Nobody knows the hours of a night that was added afterwards, so it opens and closes at once. */
function unknownHours(tx: Transaction, date: string): { openedAt: number; closedAt: number } {
  const noon = Math.min(Math.max(Date.parse(date) + 12 * HOUR_MS, 0), tx.now());
  return { openedAt: noon, closedAt: noon };
}

/** A night for each date: the last that the club has, or else a new closed one. */
export async function nightsOn(
  tx: Transaction,
  { clubId, userId }: Staff,
  dates: readonly string[],
): Promise<Map<string, SessionRow>> {
  const nights = new Map<string, SessionRow>();
  for (const batch of batches([...new Set(dates)])) {
    const found = await tx.db
      .selectFrom('sessions')
      .selectAll()
      .where('clubId', '=', clubId)
      .where('date', 'in', batch)
      .orderBy('openedAt')
      .execute();
    for (const night of found) nights.set(night.date, night);
    const missing = batch
      .filter((date) => !nights.has(date))
      .map((date) => ({
        id: randomUUID(),
        clubId,
        date,
        openedBy: userId,
        ...unknownHours(tx, date),
      }));
    if (missing.length === 0) continue;
    const made = await tx.db.insertInto('sessions').values(missing).returningAll().execute();
    for (const night of made) nights.set(night.date, night);
  }
  return nights;
}

export async function addPastNight(tx: Transaction, staff: Staff, date: string): Promise<string> {
  refuseFuture(tx, date);
  await lockClub(tx, staff.clubId);
  const [night] = (await nightsOn(tx, staff, [date])).values();
  tellClub(tx, staff.clubId, 'records');
  return (night as SessionRow).id;
}

export async function changeNightDate(
  tx: Transaction,
  clubId: string,
  sessionId: string,
  date: string,
): Promise<void> {
  const { db } = tx;
  refuseFuture(tx, date);
  await lockClub(tx, clubId);
  const night = await readSession(db, clubId, sessionId);
  const hours = night.closedAt === night.openedAt ? unknownHours(tx, date) : undefined;
  await db
    .updateTable('sessions')
    .set({ date, ...hours })
    .where('id', '=', sessionId)
    .execute();
  if (hours) {
    const shift = hours.openedAt - night.openedAt;
    await db
      .updateTable('matches')
      .set((eb) => ({ startedAt: eb('startedAt', '+', shift), endedAt: eb('endedAt', '+', shift) }))
      .where('sessionId', '=', sessionId)
      .where('origin', 'in', ['added', 'imported'])
      .execute();
  }
  await redateResults(db, sessionId, date);
  tellClub(tx, clubId, 'records');
  if (night.closedAt === null) await tx.reactions.clubChanged(tx, clubId);
}

export async function deleteEmptyNight(tx: Transaction, clubId: string, id: string): Promise<void> {
  const { db } = tx;
  await lockClub(tx, clubId);
  // A night is opened by a check-in, and every match has some.
  if (await db.selectFrom('checkIns').select('id').where('sessionId', '=', id).executeTakeFirst()) {
    throw new Refusal('rule_broken', 'People came to this night, so it stays in the record');
  }
  await db.deleteFrom('sessions').where('id', '=', id).where('clubId', '=', clubId).execute();
  tellClub(tx, clubId, 'records');
}

/** Drops what unseated matches had made in these nights, and no match needs any more. */
export async function dropUnusedVisits({ db }: Transaction, sessionIds: string[]): Promise<void> {
  if (sessionIds.length === 0) return;
  await db
    .deleteFrom('checkIns')
    .where('sessionId', 'in', sessionIds)
    .whereRef('checkedOutAt', '=', 'checkedInAt')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(selectFrom('matchPlayers').select('seat').whereRef('checkInId', '=', 'checkIns.id')),
      ),
    )
    .execute();
  await db
    .deleteFrom('sessions')
    .where('id', 'in', sessionIds)
    .whereRef('closedAt', '=', 'openedAt')
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('checkIns').select('id').whereRef('sessionId', '=', 'sessions.id'))),
    )
    .execute();
}
