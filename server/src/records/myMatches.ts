import type { api, HistoryQuery, ResponseOf } from '@club-scoreboard/core';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/open';
import { presentSummaries } from '../matches/present';
import { olderThan, PAGE_LIMIT, pageOf } from './paging';

/**
 * A count, so that PostgreSQL stops at a full page and does not join two whole histories. The
 * `|| ''` makes both engines look up by time, where the rows of one page lie side by side.
 */
function alsoPlayed(playerId: string): RawBuilder<boolean> {
  return sql`(select count(*) from appearances as theirs
    where theirs."userId" = ${playerId} and theirs."startedAt" = mine."startedAt"
    and theirs."matchId" || '' = mine."matchId") > 0`;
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
  let page = db
    .selectFrom('appearances as mine')
    .select('matchId')
    .where('userId', '=', userId)
    .where(olderThan(cursor, 'startedAt', 'matchId'))
    .where((eb) => eb('clubId', 'is', null).or('clubId', 'in', myClubs))
    .orderBy('startedAt', 'desc')
    .orderBy('matchId', 'desc')
    .limit(PAGE_LIMIT);
  if (sport) page = page.where('sport', '=', sport);
  if (playerId) page = page.where(alsoPlayed(playerId));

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
