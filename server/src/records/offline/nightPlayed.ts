import { closingTime, type OfflineMatch } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import type { Transaction } from '../../context';
import type { Database } from '../../database/open';
import type { SessionRow } from '../../database/tables';
import type { Membership } from '../../http/access';

type Played = Pick<OfflineMatch, 'sessionId' | 'startedAt' | 'localDate'>;

/** The night that the match was seated in, or else the one that was open when it started. */
export async function findNightPlayed(
  db: Database,
  clubId: string,
  { sessionId = '', startedAt }: Played,
): Promise<SessionRow | undefined> {
  const nights = db.selectFrom('sessions').selectAll().where('clubId', '=', clubId);
  const seatedIn = await nights.where('id', '=', sessionId).executeTakeFirst();
  if (seatedIn) return seatedIn;
  return nights
    .where('openedAt', '<=', startedAt)
    .where((eb) => eb('closedAt', 'is', null).or('closedAt', '>=', startedAt))
    .orderBy('openedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** As if a check-in had opened it then: it is still open, unless its time is up or another began. */
async function makeNight(
  { db, now }: Transaction,
  { clubId, userId }: Membership,
  { startedAt, localDate }: Played,
): Promise<SessionRow> {
  const next = await db
    .selectFrom('sessions')
    .select('openedAt')
    .where('clubId', '=', clubId)
    .where('openedAt', '>', startedAt)
    .orderBy('openedAt')
    .limit(1)
    .executeTakeFirst();
  const end = Math.min(closingTime(startedAt), next?.openedAt ?? Infinity);
  const hours = { openedAt: startedAt, closedAt: next || end <= now() ? end : null };
  return db
    .insertInto('sessions')
    .values({ id: randomUUID(), clubId, date: localDate, openedBy: userId, ...hours })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Where no night was open, the match joins another of its date, or makes one. */
export async function findOrMakeNight(
  tx: Transaction,
  staff: Membership,
  played: Played,
): Promise<SessionRow> {
  const ofItsDate = tx.db
    .selectFrom('sessions')
    .selectAll()
    .where((eb) => eb.and({ clubId: staff.clubId, date: played.localDate }))
    .orderBy('openedAt', 'desc');
  return (
    (await findNightPlayed(tx.db, staff.clubId, played)) ??
    (await ofItsDate.executeTakeFirst()) ??
    makeNight(tx, staff, played)
  );
}
