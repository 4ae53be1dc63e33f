import type { api, HistoryQuery, ResponseOf } from '@club-scoreboard/core';
import type { SelectQueryBuilder } from 'kysely';

import type { Database } from '../database/open';
import type { AppearanceRow, Tables } from '../database/tables';
import { presentSummaries } from '../matches/present';
import { olderThan, PAGE_LIMIT, pageOf } from './paging';

function appearancesBy(
  db: Database,
  userId: string,
  cursor: string | undefined,
): SelectQueryBuilder<Tables, 'appearances', Pick<AppearanceRow, 'startedAt' | 'matchId'>> {
  return db
    .selectFrom('appearances')
    .select(['startedAt', 'matchId'])
    .where('userId', '=', userId)
    .where(olderThan(cursor, 'startedAt', 'matchId'));
}

/** Leaves out the clubs that the account is no longer in, since it may not open their matches. */
export async function listMyMatches(
  db: Database,
  userId: string,
  { cursor, sport, playerId }: HistoryQuery,
): Promise<ResponseOf<typeof api.listMyMatches>> {
  const myClubs = db
    .selectFrom('memberships')
    .select('clubId')
    .where('userId', '=', userId)
    .where('status', '=', 'active');
  let mine = appearancesBy(db, userId, cursor).where((eb) =>
    eb('clubId', 'is', null).or('clubId', 'in', myClubs),
  );
  if (sport) mine = mine.where('sport', '=', sport);
  // Walks both players' indexes side by side, which stays quick for two who have never met.
  if (playerId) mine = mine.intersect(appearancesBy(db, playerId, cursor));
  const page = mine.orderBy('startedAt', 'desc').orderBy('matchId', 'desc').limit(PAGE_LIMIT);

  const found = await db
    .selectFrom('matches')
    .selectAll()
    .where('id', 'in', db.selectFrom(page.as('page')).select('matchId'))
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  const { rows, nextCursor } = pageOf(found, (match) => match.startedAt);
  return { items: await presentSummaries(db, rows), nextCursor };
}
