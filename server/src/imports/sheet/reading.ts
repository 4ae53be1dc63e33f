import type { Entry, ImportPreview, Setup, Side } from '@club-scoreboard/core';
import { setImmediate } from 'node:timers/promises';

import { LeftOut } from './cells';
import type { RowDate } from './dating';
import type { Score } from './scores';

/** Someone in a sheet. */
export interface Named {
  written: string;
  /** The same wherever the sheet means the same person. */
  key: string;
  /** What our own export knows of them. */
  playerId?: string;
  guest?: boolean;
}

export interface Result {
  row: number;
  date: RowDate;
  sides: Record<Side, Named[]>;
  games: Score[];
  winner: Side;
  setup: Setup;
  entries: Entry[];
  marks: string[];
  /** In our own export. */
  matchId?: string;
}

export interface Reading extends Pick<ImportPreview, 'skipped' | 'notes' | 'columns' | 'rows'> {
  results: Result[];
}

const TURN_MS = 20;

/** Reads each row, or says why it is left out. Other requests get their turn meanwhile. */
export async function readEach<Source extends { row: number }>(
  sources: Source[],
  read: (source: Source, index: number) => Result | null,
): Promise<Pick<Reading, 'results' | 'skipped'>> {
  const results: Result[] = [];
  const skipped: Reading['skipped'] = [];
  let turnEndsAt = 0;
  for (const [index, source] of sources.entries()) {
    if (performance.now() > turnEndsAt) {
      await setImmediate();
      turnEndsAt = performance.now() + TURN_MS;
    }
    try {
      const result = read(source, index);
      if (result) results.push(result);
    } catch (error) {
      if (!(error instanceof LeftOut)) throw error;
      skipped.push({ row: source.row, reason: error.reason });
    }
  }
  return { results, skipped };
}

export function requireDate(date: RowDate | null | undefined, cell = ''): RowDate {
  if (date) return date;
  throw new LeftOut(cell ? `"${cell}" is not a date` : 'It has no date, and none stands above it');
}
