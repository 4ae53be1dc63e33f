import type { api, HistoryQuery, ResponseOf } from '@club-scoreboard/core';
import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';

import type { Database } from '../database/open';
import type { MatchRow } from '../database/tables';
import { presentSummaries } from '../matches/present';
import { requireKept } from '../players/find';
import { matchesOfPlayer } from '../players/seats';
import { inPeriod, passesFilter } from './filter';
import { olderThan, PAGE_LIMIT, pageOf } from './paging';

const NEWEST_FIRST = sql`matches."startedAt" desc, matches.id desc`;

type Page = ResponseOf<typeof api.listMyMatches>;

function readClubMatches(
  db: Database,
  ofPlayer: ReturnType<typeof matchesOfPlayer>,
  query: HistoryQuery,
): Promise<MatchRow[]> {
  const page = ofPlayer
    .select('matches.id')
    .where(passesFilter(query))
    .where(inPeriod(query, sql`(select date from sessions where id = matches."sessionId")`))
    .where(olderThan(query.cursor, 'matches.startedAt', 'matches.id'))
    .orderBy(NEWEST_FIRST)
    .limit(PAGE_LIMIT);
  return db.selectFrom('matches').selectAll().where('id', 'in', page).execute();
}

/** A casual match has no night, so its date is its start's in UTC. */
async function readCasualMatches(
  db: Database,
  userId: string,
  { playerId = userId, sport, from, to, cursor }: HistoryQuery,
): Promise<MatchRow[]> {
  if (playerId !== userId) return [];
  let page = db
    .selectFrom('matches')
    .selectAll()
    .where((eb) => eb.and({ ownerId: userId, sport }))
    .where(olderThan(cursor, 'startedAt', 'id'));
  if (from) page = page.where('startedAt', '>=', Date.parse(from));
  if (to) page = page.where('startedAt', '<', Date.parse(to) + millisecondsInDay);
  return page.orderBy(NEWEST_FIRST).limit(PAGE_LIMIT).execute();
}

async function presentPage(db: Database, matches: MatchRow[]): Promise<Page> {
  const found = matches
    .sort((first, second) => second.startedAt - first.startedAt || (first.id < second.id ? 1 : -1))
    .slice(0, PAGE_LIMIT);
  const { rows, nextCursor } = pageOf(found, (match) => match.startedAt);
  return { items: await presentSummaries(db, rows), nextCursor };
}

/** Leaves out the clubs that the account is no longer in, since it may not open their matches. */
export async function listMyMatches(
  db: Database,
  userId: string,
  query: HistoryQuery,
): Promise<Page> {
  const myClubs = db
    .selectFrom('memberships')
    .select('clubId')
    .where((eb) => eb.and({ userId, status: 'active' }));
  const mine = matchesOfPlayer(db, userId).where('players.clubId', 'in', myClubs);
  return presentPage(db, [
    ...(await readClubMatches(db, mine, query)),
    ...(await readCasualMatches(db, userId, query)),
  ]);
}

export async function listPlayerMatches(
  db: Database,
  { clubId, playerId }: { clubId: string; playerId: string },
  query: HistoryQuery,
): Promise<Page> {
  const { id } = await requireKept(db, clubId, playerId);
  return presentPage(db, await readClubMatches(db, matchesOfPlayer(db, id, clubId), query));
}
