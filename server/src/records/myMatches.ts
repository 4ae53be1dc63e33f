import type { api, HistoryQuery, ResponseOf } from '@club-scoreboard/core';

import type { Database } from '../database/open';
import { presentSummaries } from '../matches/present';
import { olderThan, PAGE_LIMIT, pageOf } from './paging';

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
  let page = db
    .selectFrom('appearances as mine')
    .select('mine.matchId')
    .where('mine.userId', '=', userId)
    .where(olderThan(cursor, 'mine.startedAt', 'mine.matchId'))
    .where((eb) => eb('mine.clubId', 'is', null).or('mine.clubId', 'in', myClubs))
    .orderBy('mine.startedAt', 'desc')
    .orderBy('mine.matchId', 'desc')
    .limit(PAGE_LIMIT);
  if (sport) page = page.where('mine.sport', '=', sport);
  if (playerId) {
    page = page.where((eb) =>
      eb.exists(
        eb
          .selectFrom('appearances as theirs')
          .select('theirs.matchId')
          .where('theirs.userId', '=', playerId)
          .whereRef('theirs.matchId', '=', 'mine.matchId'),
      ),
    );
  }
  const found = await db
    .selectFrom('matches')
    .selectAll()
    .where('id', 'in', page)
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  const { rows, nextCursor } = pageOf(found, (match) => match.startedAt);
  return { items: await presentSummaries(db, rows), nextCursor };
}
