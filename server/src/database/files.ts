import Sqlite from 'better-sqlite3';
import { closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync, statSync } from 'node:fs';

import { blame, OperatorError } from '../OperatorError';
import { checkFormat } from './migrate';
import { createPrivateFile } from './sqlite';
import type { MetaRow } from './tables';

const PARTS = ['', '-wal', '-shm', '-journal'];
const MINUTE_MS = 60_000;

function using<Result>(file: string, work: (sqlite: Sqlite.Database) => Result): Result {
  const sqlite = new Sqlite(file, { fileMustExist: true, timeout: 1000 });
  try {
    return work(sqlite);
  } finally {
    sqlite.close();
  }
}

/** Copies one consistent state of a database, which may be in use, and checks the copy. */
export function snapshot(source: string, target: string): MetaRow {
  if (!existsSync(source)) throw new OperatorError(`There is nothing at ${source}.`);
  try {
    using(source, (sqlite) => sqlite.prepare('vacuum into ?').run(target));
    return using(target, (sqlite) => {
      const meta = sqlite.prepare('select * from meta').get() as MetaRow;
      checkFormat(meta.format);
      const verdict = sqlite.pragma('integrity_check', { simple: true });
      if (verdict !== 'ok') throw new Error(String(verdict));
      return meta;
    });
  } catch (error) {
    throw blame(`Cannot copy ${source} as Club Scoreboard data`, error);
  }
}

/** Only a connection that is alone gets this lock. A damaged or missing file has no server. */
export function checkNotInUse(file: string): void {
  try {
    using(file, (sqlite) =>
      sqlite.exec('pragma locking_mode = exclusive; begin exclusive; commit'),
    );
  } catch (error) {
    if ((error as { code?: string }).code !== 'SQLITE_BUSY') return;
    throw new OperatorError(`A server is using ${file}. Stop it first.`);
  }
}

export function moveDatabase(from: string, to: string): void {
  for (const part of PARTS) if (existsSync(from + part)) renameSync(from + part, to + part);
}

/**
 * Makes a copy one file that is on the disk, and that opens from read-only media too. Its time
 * goes in the 32 bits that SQLite's header keeps for programs, so it needs no table of any format.
 */
export function seal(file: string, takenAt = 0): void {
  using(file, (sqlite) => {
    sqlite.pragma('journal_mode = delete');
    sqlite.pragma(`user_version = ${Math.floor(takenAt / MINUTE_MS)}`);
  });
  const descriptor = openSync(file, 'r+');
  fsyncSync(descriptor);
  closeSync(descriptor);
}

/** When a copy was made. The first release did not write that down, so its files' dates serve. */
export function takenAt(file: string): Date {
  const minutes = using(file, (sqlite) => sqlite.pragma('user_version', { simple: true }));
  return minutes ? new Date(Number(minutes) * MINUTE_MS) : statSync(file).mtime;
}

/** An empty file beside `file`, so that a half-made copy never bears the final name. */
export async function withDraft<Result>(
  file: string,
  work: (draft: string) => Promise<Result>,
): Promise<Result> {
  const draft = `${file}.draft-${process.pid}`;
  const remove = (): void => PARTS.forEach((part) => rmSync(draft + part, { force: true }));
  try {
    // In a container, a process that was killed had the same id.
    remove();
    createPrivateFile(draft);
  } catch (error) {
    throw blame(`Cannot write ${file}`, error);
  }
  try {
    return await work(draft);
  } finally {
    remove();
  }
}

/** Puts a dated copy at `file`, whole or not at all. `fill` writes the data. */
export function saveCopy(file: string, fill: (draft: string) => unknown): Promise<void> {
  const startedAt = Date.now();
  return withDraft(file, async (draft) => {
    await fill(draft);
    seal(draft, startedAt);
    renameSync(draft, file);
  });
}

export function copyDatabase(source: string, file: string): Promise<void> {
  return saveCopy(file, (draft) => snapshot(source, draft));
}
