import { exportFileName } from '@club-scoreboard/core';
import { sql } from 'kysely';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { readClubName } from '../clubs/read';
import type { Database } from '../database/open';
import type { MatchRow } from '../database/tables';
import type { Download } from '../http/serve';
import { presentSummaries } from '../matches/present';
import { CSV_HEAD, toCsv } from './csv';
import { readSession } from './nights';

/** A SQLite query blocks the process, so a page is as long as a point may have to wait. */
const MATCHES_PER_PAGE = 50;

type Range = { clubId: string } | { sessionId: string };

function readPage(
  db: Database,
  range: Range,
  last: MatchRow | undefined,
): Promise<(MatchRow & { night: string })[]> {
  return db
    .selectFrom('matches')
    .selectAll()
    .select(sql<string>`(select date from sessions where id = "sessionId")`.as('night'))
    .where((eb) => eb.and(range))
    .where(sql<boolean>`("startedAt", id) > (${last?.startedAt ?? -1}, ${last?.id ?? ''})`)
    .orderBy('startedAt')
    .orderBy('id')
    .limit(MATCHES_PER_PAGE)
    .execute();
}

async function* csvPages(db: Database, range: Range): AsyncGenerator<string> {
  yield CSV_HEAD;
  let page = await readPage(db, range, undefined);
  while (page.length > 0) {
    const nights = new Map(page.map(({ id, night }) => [id, night]));
    yield toCsv(await presentSummaries(db, page), ({ id }) => nights.get(id) ?? '');
    // SQLite answers without leaving the event loop's turn; this lets waiting requests in.
    await setImmediate();
    page = await readPage(db, range, page.at(-1));
  }
}

export async function exportResults(
  db: Database,
  clubId: string,
  sessionId?: string,
): Promise<Download> {
  const night = sessionId ? await readSession(db, clubId, sessionId) : undefined;
  return {
    filename: exportFileName(await readClubName(db, clubId), night?.date),
    content: Readable.from(csvPages(db, sessionId ? { sessionId } : { clubId }), {
      objectMode: false,
    }),
  };
}
