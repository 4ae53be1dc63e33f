import { closingTime, isWithinADay, SPORTS, type Tonight } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import { lockClub, tellClub } from '../live/changes';
import { readNightRules } from '../clubs/nightRules';
import { findOpenSession } from '../clubs/openSession';
import { type Context, type Transaction, write } from '../context';
import type { SessionRow } from '../database/tables';
import type { Membership } from '../http/access';
import { lockMatch } from '../matches/rows';
import { updateMatch } from '../matches/update';
import { Refusal } from '../Refusal';
import { publishTonight, readTonight } from './tonight';

/** Live matches become abandoned and keep their scorers, so a late finish still lands. */
async function clearStations(tx: Transaction, sessionId: string, closedAt: number): Promise<void> {
  const { db } = tx;
  const matches = db.selectFrom('matches').select('id').where('sessionId', '=', sessionId);
  for (const { id } of await matches.where('status', '=', 'live').execute()) {
    await updateMatch(tx, await lockMatch(tx, id), { releasedAt: closedAt, endedAt: closedAt });
  }
  await db.deleteFrom('stationUses').where('matchId', 'in', matches).execute();
  await db.deleteFrom('seatUses').where('matchId', 'in', matches).execute();
}

async function close(tx: Transaction, session: SessionRow, closedAt: number): Promise<Tonight> {
  const { db } = tx;
  await db.updateTable('sessions').set({ closedAt }).where('id', '=', session.id).execute();
  await clearStations(tx, session.id, closedAt);
  tellClub(tx, session.clubId, 'records');
  return publishTonight(tx, session.clubId);
}

/** Locks the club and gives its open night. A night past its time is closed first, as of then. */
export async function lockNight(tx: Transaction, clubId: string): Promise<SessionRow | undefined> {
  await lockClub(tx, clubId);
  const session = await findOpenSession(tx.db, clubId);
  if (!session || tx.now() < closingTime(session.openedAt)) return session;
  await close(tx, session, closingTime(session.openedAt));
  return undefined;
}

export function requireOpen(session: SessionRow | undefined): SessionRow {
  if (!session) throw new Refusal('session_closed', 'The night has closed. Check in to open one.');
  return session;
}

/** A closed night keeps its queue until the next opens, in case it is reopened. */
async function forgetLastNight({ db }: Transaction, clubId: string): Promise<void> {
  const nights = db.selectFrom('sessions').select('id').where('clubId', '=', clubId);
  await db.deleteFrom('queueEntries').where('sessionId', 'in', nights).execute();
  await db.deleteFrom('seatings').where('sessionId', 'in', nights).execute();
  const { usualGames } = await readNightRules(db, clubId);
  for (const sport of SPORTS.filter((candidate) => usualGames[candidate])) {
    await db
      .updateTable('stations')
      .set({ lastSetup: null })
      .where((eb) => eb.and({ clubId, sport }))
      .execute();
  }
}

export async function lockOrOpenNight(
  tx: Transaction,
  { clubId, userId }: Membership,
  date: string,
): Promise<SessionRow> {
  const open = await lockNight(tx, clubId);
  if (open) return open;
  if (!isWithinADay(date, tx.now())) {
    const advice = "Correct the device's clock and try again.";
    throw new Refusal(
      'invalid_request',
      `The date ${date} is over a day from the server's. ${advice}`,
    );
  }
  await forgetLastNight(tx, clubId);
  tellClub(tx, clubId, 'records');
  return tx.db
    .insertInto('sessions')
    .values({ id: randomUUID(), clubId, date, openedBy: userId, openedAt: tx.now() })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Naming the night keeps a delayed repeat from closing the next one. */
export async function closeNight(
  tx: Transaction,
  clubId: string,
  sessionId: string,
): Promise<Tonight> {
  const session = await lockNight(tx, clubId);
  return session?.id === sessionId ? close(tx, session, tx.now()) : readTonight(tx, clubId);
}

export async function currentTonight(context: Context, clubId: string): Promise<Tonight> {
  const tonight = await readTonight(context, clubId);
  if (!tonight.session || context.now() < tonight.session.closesAt) return tonight;
  return write(context, async (tx) => {
    await lockNight(tx, clubId);
    return readTonight(tx, clubId);
  });
}

export async function closeOverdueNights(context: Context): Promise<void> {
  const open = await context.db
    .selectFrom('sessions')
    .select(['clubId', 'openedAt'])
    .where('closedAt', 'is', null)
    .execute();
  for (const { clubId, openedAt } of open) {
    if (closingTime(openedAt) <= context.now()) await write(context, (tx) => lockNight(tx, clubId));
  }
}
