import { exportFileName, type ExportQuery, type Seat, shownName } from '@club-scoreboard/core';
import { sql } from 'kysely';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { readClubName } from '../clubs/read';
import type { Database } from '../database/open';
import type { Download } from '../http/serve';
import { withKept } from '../players/find';
import { nameInClub } from '../players/names';
import {
  CSV_HEAD,
  csvWriter,
  EXPORTED_COLUMNS,
  type ExportedMatch,
  type ExportedPlayers,
} from './csv';
import { inPeriod, passesFilter } from './filter';
import { readSession } from './nights';

/** A SQLite query blocks the process, so a page is as long as a point may have to wait. */
const MATCHES_PER_PAGE = 500;
/** So that the next page is read while the last is being compressed. */
const READ_AHEAD_BYTES = 1024 * 1024;

/** `seats` is "seat playerId checkInId" for each seat, and null where the filter leaves it out. */
type PageRow = ExportedMatch & { seats: string | null };

/** A page is cut before the filter, so that one which few matches pass takes no longer. */
function readPage(
  db: Database,
  clubId: string,
  { sessionId, ...filter }: ExportQuery,
  last: PageRow | undefined,
): Promise<PageRow[]> {
  const night = sql<string>`(select date from sessions where id = matches."sessionId")`;
  const seats = sql<string | null>`case when ${inPeriod(filter, night)} and ${passesFilter(filter)}
    then (select string_agg(seat || ' ' || "playerId" || ' ' || "checkInId", ',')
      from "matchPlayers" where "matchId" = matches.id) end`;
  return db
    .selectFrom('matches')
    .select(EXPORTED_COLUMNS)
    .select([night.as('night'), seats.as('seats')])
    .select(nameInClub('matches.clubId', 'matches.scorerId').as('scorer'))
    .where((eb) => eb.and(sessionId ? { sessionId } : { clubId }))
    .where(sql<boolean>`("startedAt", id) > (${last?.startedAt ?? -1}, ${last?.id ?? ''})`)
    .orderBy('startedAt')
    .orderBy('id')
    .limit(MATCHES_PER_PAGE)
    .execute();
}

/** Reads the club's players once, since joining them to every seat takes most of an export's time. */
async function readPlayers(
  db: Database,
  clubId: string,
): Promise<(seats: string) => ExportedPlayers> {
  const players = await withKept(db, clubId)
    .select(['players.id', 'players.keptId', 'kept.shownName', 'kept.kind'])
    .execute();
  const visits = await db
    .selectFrom('sessions')
    .innerJoin('checkIns', 'checkIns.sessionId', 'sessions.id')
    .select(['checkIns.id', 'alias'])
    .where('clubId', '=', clubId)
    .where('alias', 'is not', null)
    .execute();
  const byId = new Map(
    players.map(({ id, keptId, kind, shownName: name }) => [
      id,
      { id: kind === 'guest' ? `guest:${keptId}` : keptId, name: shownName(name) },
    ]),
  );
  const aliases = new Map(visits.map(({ id, alias }) => [id, alias]));
  return (seats) => {
    const seated: ExportedPlayers = {};
    for (const entry of seats.split(',')) {
      const [seat, playerId, checkInId] = entry.split(' ') as [Seat, string, string];
      const player = byId.get(playerId) ?? { id: playerId, name: '' };
      const alias = aliases.size > 0 && aliases.get(checkInId);
      seated[seat] = alias ? { id: player.id, name: alias } : player;
    }
    return seated;
  };
}

async function* csvPages(db: Database, clubId: string, query: ExportQuery): AsyncGenerator<string> {
  yield CSV_HEAD;
  const playersIn = await readPlayers(db, clubId);
  const csvRows = csvWriter();
  let page = await readPage(db, clubId, query, undefined);
  while (page.length > 0) {
    yield page.map((match) => (match.seats ? csvRows(match, playersIn(match.seats)) : '')).join('');
    // SQLite answers without leaving the event loop's turn; this lets waiting requests in.
    await setImmediate();
    page = await readPage(db, clubId, query, page.at(-1));
  }
}

export async function exportResults(
  db: Database,
  clubId: string,
  query: ExportQuery,
): Promise<Download> {
  const night = query.sessionId ? await readSession(db, clubId, query.sessionId) : undefined;
  const period = night ? { from: night.date, to: night.date } : query;
  return {
    filename: exportFileName(await readClubName(db, clubId), period),
    content: Readable.from(csvPages(db, clubId, query), {
      objectMode: false,
      highWaterMark: READ_AHEAD_BYTES,
    }),
  };
}
