import { type ErrorCode, IMPORT_LIMITS } from '@club-scoreboard/core';
import { LRUCache } from 'lru-cache';
import { fork } from 'node:child_process';
import { hash } from 'node:crypto';

import { Refusal } from '../Refusal';
import { isWorkbook, openFile } from './fileCells.js';
import type { Row } from './sheet/cells';
import { ROWS_ABOVE_RESULTS } from './sheet/table';

/** Only the rows that hold something. */
export interface Sheet {
  name: string;
  rows: Row[];
}

export interface WorkerInput {
  bytes: Uint8Array;
  limits: Record<keyof typeof IMPORT_LIMITS, number>;
}

/** Too little text to need a cap on memory, and quicker to read than a process is to start. */
const SMALL_TEXT_BYTES = 1024 * 1024;
const WORKER_HEAP_MB = 128;
const WORKER_TIME_MS = 20_000;

const { rows, columns, cells, unpackedBytes } = IMPORT_LIMITS;
const count = new Intl.NumberFormat('en').format;

const PROBLEMS = {
  rows: ['too_large', `A sheet can have ${count(rows)} rows at most. Import it in parts.`],
  cells: ['too_large', `A file can have ${columns} columns and ${count(cells)} cells at most`],
  unpacked: ['too_large', `A workbook can be ${unpackedBytes / 2 ** 20} MB at most, unpacked`],
  effort: ['too_large', 'This file is too large to read. Save the results alone, as CSV.'],
  oldWorkbook: ['invalid_request', 'Save this workbook as .xlsx with no password, or as CSV'],
  quotes: ['invalid_request', 'A quotation mark is not closed, or is out of place'],
  unreadable: ['invalid_request', 'This file cannot be read. Save it as .xlsx or as CSV.'],
  empty: ['invalid_request', 'This file is empty'],
} satisfies Record<string, [ErrorCode, string]>;

type Problem = keyof typeof PROBLEMS;
export type Outcome = { sheets: Sheet[] } | { problem: Problem; row?: number };

export function fileRefusal(problem: Problem, row?: number): Refusal {
  const [code, message] = PROBLEMS[problem];
  return new Refusal(code, row ? `${message}, in row ${row}` : message);
}

/** A process, since a thread that passes its cap in one allocation takes the server down with it. */
function runWorker(file: WorkerInput): Promise<Outcome> {
  const worker = fork(new URL('./cellsWorker.js', import.meta.url), {
    execArgv: [`--max-old-space-size=${WORKER_HEAP_MB}`, '--max-semi-space-size=4'],
    env: { ...process.env, NODE_OPTIONS: '', NODE_EXTRA_CA_CERTS: '' },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    timeout: WORKER_TIME_MS,
  });
  return new Promise<Outcome>((resolve, reject) => {
    worker.once('message', resolve).on('error', reject);
    worker.once('close', (code) => {
      // 1 is an uncaught error. Running out of memory or time ends it by a signal.
      if (code === 1) reject(new Error('cellsWorker.js failed'));
      else resolve({ problem: 'effort' });
    });
    worker.send(file);
  }).finally(() => worker.kill());
}

export const KEEP_THE_LAST = { max: 1, ttl: 120_000, ttlAutopurge: true };

/** The same file comes again with each change to its preview. */
export const lastRead = new LRUCache<string, Sheet[]>(KEEP_THE_LAST);

export async function readCells(base64: string): Promise<Sheet[]> {
  const digest = hash('sha256', base64);
  const known = lastRead.get(digest);
  if (known) return known;
  lastRead.clear();
  const bytes = Buffer.from(base64, 'base64');
  const open = isWorkbook(bytes) || bytes.length > SMALL_TEXT_BYTES ? runWorker : openFile;
  const outcome = await open({
    bytes,
    limits: { ...IMPORT_LIMITS, rows: rows + ROWS_ABOVE_RESULTS },
  });
  if ('problem' in outcome) throw fileRefusal(outcome.problem, outcome.row);
  const sheets = outcome.sheets.filter((sheet) => sheet.rows.length > 0);
  if (sheets.length === 0) throw fileRefusal('empty');
  lastRead.set(digest, sheets);
  return sheets;
}
