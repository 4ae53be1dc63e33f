import {
  ALREADY_IMPORTED,
  IMPORT_LIMITS,
  type ImportAnswers,
  type ImportChanges,
  type ImportPreview,
  LEFT_OUT_BY_HAND,
} from '@club-scoreboard/core';
import { LRUCache } from 'lru-cache';

import type { Context } from '../context';
import { datesAt } from '../records/pastNights';
import { Refusal } from '../Refusal';
import { digestOf, type EarlierImports, type Fingerprint, readEarlierImports } from './earlier';
import { identify, type Identity } from './identify';
import { fileRefusal, KEEP_THE_LAST, lastRead, readCells } from './readCells';
import { findOwnMatches, findRepeats, fingerprintOf } from './repeats';
import { best } from './sheet/cells';
import { questionsOf } from './sheet/dating';
import type { Named, Reading, Result } from './sheet/reading';
import { readSheet } from './sheet/readSheet';

export interface ImportRequest {
  query: ImportAnswers;
  body: ImportChanges & { file: string };
}

interface FileReading extends Reading, Pick<ImportPreview, 'sheet' | 'sheets'> {
  results: (Result & { fingerprint: Fingerprint })[];
}

/** Its results are those that saving would add. */
export interface Plan extends FileReading, Pick<ImportPreview, 'questions' | 'answered'> {
  /** By the key of each name in the sheet. */
  identities: Map<string, Identity>;
  earlier: EarlierImports;
}

export function namedIn({ sides }: Result): Named[] {
  return [...sides.A, ...sides.B];
}

/** Reads the chosen sheet, or else the one with the most results. */
async function readFile({ query, body }: ImportRequest): Promise<FileReading> {
  const sheets = await readCells(body.file);
  const readings = [];
  for (const sheet of sheets.filter(({ name }) => name === (body.sheet ?? name))) {
    readings.push({
      sheet,
      asItCame: await readSheet(sheet.rows, query, { columns: body.columns }),
    });
  }
  const chosen = best(readings, ({ asItCame }) => asItCame.results.length);
  if (!chosen) throw new Refusal('not_found', `The file has no sheet "${body.sheet}"`);
  const { sheet, asItCame } = chosen;
  const isEdited = body.rows?.some(({ cells }) => cells);
  const reading = isEdited ? await readSheet(sheet.rows, query, body) : asItCame;
  if (reading.results.length + reading.skipped.length > IMPORT_LIMITS.rows)
    throw fileRefusal('rows');
  if (sheets.length > 1)
    reading.notes.unshift(`Only the sheet "${sheet.name}" is read. Import any other after it.`);
  // A row that staff mend is known again by what the sheet still says.
  const inSheet = new Map(asItCame.results.map((result) => [result.row, result]));
  const results = reading.results.map((result) =>
    Object.assign(result, { fingerprint: fingerprintOf(inSheet.get(result.row) ?? result) }),
  );
  return { ...reading, results, sheet: sheet.name, sheets: sheets.map(({ name }) => name) };
}

/** A file is saved just as it was last previewed. */
const lastReading = new LRUCache<string, FileReading>(KEEP_THE_LAST);

export function forgetLastFile(): void {
  lastRead.clear();
  lastReading.clear();
}

/** What importing this file would do to the club. */
export async function planImport(
  { db }: Context,
  clubId: string,
  request: ImportRequest,
): Promise<Plan> {
  const { body } = request;
  // A date for the rows that have none also gives a year to those that lack only that.
  const query = {
    ...request.query,
    year: request.query.year ?? (parseInt(request.query.undated ?? '') || undefined),
  };
  const digest = digestOf(JSON.stringify(request));
  const read = lastReading.get(digest) ?? (await readFile({ query, body }));
  lastReading.set(digest, read);
  const { results: all, ...reading } = read;
  const earlier = await readEarlierImports(db, clubId);
  const identities = await identify(db, clubId, all.flatMap(namedIn), earlier.names, body.names);

  const repeats = findRepeats(
    all.map(({ fingerprint }) => fingerprint),
    earlier.fingerprints,
  );
  const ownMatches = await findOwnMatches(db, clubId, all);
  const included = new Map(body.rows?.map(({ row, include }) => [row, include]));

  function reasonToLeaveOut(result: Plan['results'][number]): string | null {
    const include = included.get(result.row);
    if (include === false) return LEFT_OUT_BY_HAND;
    if (!include && (repeats.has(result.fingerprint) || ownMatches.has(result.matchId)))
      return ALREADY_IMPORTED;
    const ids = namedIn(result).map(({ key }) => identities.get(key)?.playerId);
    return new Set(ids).size < ids.length ? 'Two of its names are one player' : null;
  }

  const results: Plan['results'] = [];
  const skipped = [...reading.skipped];
  for (const result of all) {
    const reason = reasonToLeaveOut(result);
    if (reason) skipped.push({ row: result.row, reason });
    else results.push(result);
  }
  const asked = questionsOf(results);
  return {
    ...reading,
    results,
    skipped: skipped.sort((first, second) => first.row - second.row),
    questions: asked.filter(({ id }) => !query[id]),
    answered: asked.filter(({ id }) => query[id]),
    identities,
    earlier,
  };
}

export function previewOf(
  { results, identities, earlier: _, ...plan }: Plan,
  now: number,
): ImportPreview {
  const nameOf = ({ key, written }: Named): string => identities.get(key)?.name ?? written;
  const counts = new Map<string, number>();
  for (const { key } of results.flatMap(namedIn)) counts.set(key, (counts.get(key) ?? 0) + 1);
  const today = datesAt(now).last;
  return {
    results: results.map(({ row, date, sides, games, winner }) => ({
      row,
      date: date.iso,
      sideA: sides.A.map(nameOf),
      sideB: sides.B.map(nameOf),
      games,
      winner,
    })),
    ...plan,
    marks: results.flatMap(({ row, marks, date }) =>
      [...marks, ...((date.iso ?? '') > today ? ['Its date is still to come'] : [])].map(
        (text) => ({ row, text }),
      ),
    ),
    names: [...identities]
      .filter(([key]) => counts.has(key))
      .map(([key, { written, name, playerId, addAs }]) => ({
        key,
        written,
        name,
        playerId: addAs ? null : playerId,
        guest: addAs === 'guest',
        results: counts.get(key) ?? 0,
      })),
  };
}
