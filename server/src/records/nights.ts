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
import { inPeriod, passesFilter } from './filter';
import { olderThan, PAGE_LIMIT, pageOf } from './paging';

function countFinished(sport: Sport, filter: HistoryQuery): RawBuilder<number> {
  if (filter.sport && filter.sport !== sport) return sql`0`;
  return sql`(select count(*) from matches where "sessionId" = sessions.id
    and status in (${sql.join(COUNTED_STATUSES)}) and ${passesFilter({ ...filter, sport })})`;
}

/** A player has a check-in wherever they have a seat, so other nights' matches need no look. */
function hasMatchPassing(filter: HistoryQuery): RawBuilder<boolean> {
  const came = sql`exists (select 1 from players as asked
    cross join players as merged cross join "checkIns" as visit
    where asked."clubId" = sessions."clubId" and asked.id = ${filter.playerId}
    and merged."keptId" = asked."keptId" and merged."clubId" = asked."clubId"
    and visit."playerId" = merged.id and visit."sessionId" = sessions.id)`;
  return sql`${filter.playerId ? came : sql`true`}
    and exists (select 1 from matches where "sessionId" = sessions.id and ${passesFilter(filter)})`;
}

/** Nights are in the order of their dates, which staff can change. */
function beforeCursor(cursor: string | undefined): RawBuilder<boolean> {
  if (!cursor) return sql`true`;
  const date = sql`(select date from sessions as last where last.id = ${cursor.split('_')[1]})`;
  return sql`date <= ${date} and (date < ${date} or ${olderThan(cursor, 'openedAt', 'id')})`;
}

const NEWEST_FIRST = sql`date desc, "openedAt" desc, id desc`;

export async function listNights(
  db: Database,
  clubId: string,
  query: HistoryQuery,
): Promise<ResponseOf<typeof api.listNights>> {
  const page = db
    .selectFrom('sessions')
    .select(['id', 'date', 'openedAt', 'closedAt'])
    .where('clubId', '=', clubId)
    .where(inPeriod(query, sql`date`))
    .where(beforeCursor(query.cursor))
    .$if(Boolean(query.sport ?? query.playerId), (nights) => nights.where(hasMatchPassing(query)))
    .orderBy(NEWEST_FIRST)
    .limit(PAGE_LIMIT);
  const found = await db
    .selectFrom(page.as('sessions'))
    .selectAll()
    .select([
      sql<number>`(select count(*) from "checkIns" where "sessionId" = sessions.id)`.as('people'),
      countFinished('tt', query).as('tt'),
      countFinished('carrom', query).as('carrom'),
    ])
    .orderBy(NEWEST_FIRST)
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
    people: people.map(({ checkInId, playerId, userId, name }) => ({
      checkInId,
      playerId,
      userId,
      name,
    })),
    matches: await presentSummaries(db, matches),
  };
}
