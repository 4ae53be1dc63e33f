import { exportFileName, type ExportQuery } from '@club-scoreboard/core';
import { sql } from 'kysely';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { readClubName } from '../clubs/read';
import type { Database } from '../database/open';
import type { Download } from '../http/serve';
import { CSV_HEAD, csvWriter, EXPORTED_COLUMNS, type ExportedMatch } from './csv';
import { type ExportedIds, exportNamer, PACKED_SEATS } from './exportNames';
import { inPeriod, passesFilter } from './filter';
import { readSession } from './nights';

/** A SQLite query blocks the process, so a page is as long as a point may have to wait. */
const MATCHES_PER_PAGE = 500;
/** So that the next page is read while the last is being compressed. */
const READ_AHEAD_BYTES = 1024 * 1024;

/** Its `seats` are empty where the filter leaves it out. */
type PageRow = ExportedMatch & ExportedIds;

/** A page is cut before the filter, so that one which few matches pass takes no longer. */
function readPage(
  db: Database,
  clubId: string,
  { sessionId, ...filter }: ExportQuery,
  last: PageRow | undefined,
): Promise<PageRow[]> {
  const night = sql<string>`(select date from sessions where id = matches."sessionId")`;
  const seats = sql<string>`case when ${inPeriod(filter, night)} and ${passesFilter(filter)}
    then ${PACKED_SEATS} else '' end`;
  return db
    .selectFrom('matches')
    .select(EXPORTED_COLUMNS)
    .select(['sessionId', 'scorerId', seats.as('seats')])
    .where((eb) => eb.and(sessionId ? { sessionId } : { clubId }))
    .where(sql<boolean>`("startedAt", id) > (${last?.startedAt ?? -1}, ${last?.id ?? ''})`)
    .orderBy('startedAt')
    .orderBy('id')
    .limit(MATCHES_PER_PAGE)
    .$narrowType<{ sessionId: string }>()
    .execute();
}

async function* csvPages(db: Database, clubId: string, query: ExportQuery): AsyncGenerator<string> {
  yield CSV_HEAD;
  const namesOf = await exportNamer(db, clubId);
  const csvRows = csvWriter();
  let page = await readPage(db, clubId, query, undefined);
  while (page.length > 0) {
    const matches = page.filter(({ seats }) => seats);
    const names = await namesOf(matches);
    yield matches.map((match, index) => csvRows(match, names[index]!)).join('');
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
