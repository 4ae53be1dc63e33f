import {
  type api,
  COUNTED_STATUSES,
  type HistoryQuery,
  type NightRecord,
  type ResponseOf,
  type Sport,
} from '@club-scoreboard/core';
import { type RawBuilder, sql } from 'kysely';

import { readClubName } from '../clubs/read';
import type { Database } from '../database/open';
import type { SessionRow } from '../database/tables';
import { presentSummaries } from '../matches/present';
import { listPeople } from '../night/people';
import { Refusal } from '../Refusal';
import { olderThan, PAGE_LIMIT, pageOf } from './paging';

/** The `from` and `where` of the matches that pass a filter, in the night that `sessions` names. */
function matchesThatNight({ sport, playerId }: HistoryQuery): RawBuilder<unknown> {
  const inSport = sport ? sql`and sport = ${sport}` : sql``;
  return playerId
    ? sql`from appearances where "sessionId" = sessions.id and "userId" = ${playerId} ${inSport}`
    : sql`from matches where "sessionId" = sessions.id ${inSport}`;
}

function countFinished(sport: Sport, filter: HistoryQuery): RawBuilder<number> {
  if (filter.sport && filter.sport !== sport) return sql`0`;
  const among = filter.playerId
    ? sql`id in (select "matchId" ${matchesThatNight({ ...filter, sport })})`
    : sql`"sessionId" = sessions.id and sport = ${sport}`;
  return sql`(select count(*) from matches
    where ${among} and status in (${sql.join(COUNTED_STATUSES)}))`;
}

export async function listNights(
  db: Database,
  clubId: string,
  query: HistoryQuery,
): Promise<ResponseOf<typeof api.listNights>> {
  const page = db
    .selectFrom('sessions')
    .select(['id', 'date', 'openedAt', 'closedAt'])
    .where('clubId', '=', clubId)
    .where(olderThan(query.cursor, 'openedAt', 'id'))
    .$if(Boolean(query.sport ?? query.playerId), (nights) =>
      nights.where(sql<boolean>`exists (select 1 ${matchesThatNight(query)})`),
    )
    .orderBy('openedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_LIMIT);
  const found = await db
    .selectFrom(page.as('sessions'))
    .selectAll()
    .select([
      sql<number>`(select count(*) from "checkIns" where "sessionId" = sessions.id)`.as('people'),
      countFinished('tt', query).as('tt'),
      countFinished('carrom', query).as('carrom'),
    ])
    .orderBy('openedAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  const { rows, nextCursor } = pageOf(found, (night) => night.openedAt);
  const items = rows.map(({ tt, carrom, ...night }) => ({ ...night, matches: { tt, carrom } }));
  return { items, nextCursor };
}

export async function readSession(db: Database, clubId: string, id: string): Promise<SessionRow> {
  const session = await db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', id)
    .where('clubId', '=', clubId)
    .executeTakeFirst();
  if (!session) throw new Refusal('not_found', 'Night not found');
  return session;
}

export async function readNight(db: Database, clubId: string, id: string): Promise<NightRecord> {
  const { date, openedAt, closedAt } = await readSession(db, clubId, id);
  const people = await listPeople(db, id);
  const matches = await db
    .selectFrom('matches')
    .selectAll()
    .where('sessionId', '=', id)
    .orderBy('startedAt')
    .orderBy('id')
    .execute();
  return {
    id,
    date,
    openedAt,
    closedAt,
    clubId,
    clubName: await readClubName(db, clubId),
    people: people.map(({ checkInId, userId, name }) => ({ checkInId, userId, name })),
    matches: await presentSummaries(db, matches),
  };
}
