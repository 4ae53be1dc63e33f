import Sqlite from 'better-sqlite3';
import { closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';

import { checkFormat } from '../database/migrate';
import { createPrivateFile } from '../database/sqlite';
import type { MetaRow } from '../database/tables';
import { blame, OperatorError } from '../OperatorError';

const PARTS = ['', '-wal', '-shm'];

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

/** Makes a copy one file that is on the disk, and that opens from read-only media too. */
export function seal(file: string): void {
  using(file, (sqlite) => sqlite.pragma('journal_mode = delete'));
  const descriptor = openSync(file, 'r+');
  fsyncSync(descriptor);
  closeSync(descriptor);
}

/** An empty file beside `file`, so that a half-made copy never bears the final name. */
export async function withDraft<Result>(
  file: string,
  work: (draft: string) => Promise<Result>,
): Promise<Result> {
  const draft = `${file}.draft-${process.pid}`;
  try {
    createPrivateFile(draft);
  } catch (error) {
    throw blame(`Cannot write ${file}`, error);
  }
  try {
    return await work(draft);
  } finally {
    for (const part of PARTS) rmSync(draft + part, { force: true });
  }
}
