import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type SqliteDatabase,
  SqliteDialect,
  SqliteDriver,
  type SqliteStatement,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';

export const IN_MEMORY = ':memory:';

const BEGIN_IMMEDIATE = CompiledQuery.raw('begin immediate');

/** Takes the write lock at the start: an upgrade halfway fails at once if another process writes. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(BEGIN_IMMEDIATE);
  }
}

/** The file holds the signing secret and people's addresses, so only its owner may read it. */
export function createPrivateFile(file: string): void {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  closeSync(openSync(file, 'a', 0o600));
}

/** Builds rows from arrays, which takes a third less time than better-sqlite3's own objects. */
function withQuickRows(statement: Sqlite.Statement<unknown[], unknown[]>): SqliteStatement {
  // The columns of a `*` can change with a migration, while the statement stays cached.
  if (!statement.reader || /[ .]\*/.test(statement.source)) return statement;
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const toRow = (values: unknown[]): object => {
    const row: Record<string, unknown> = {};
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  };
  return {
    reader: true,
    run: (parameters) => statement.run(parameters),
    all: (parameters) => statement.all(parameters).map(toRow),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
}

function connect(file: string): SqliteDatabase & { inTransaction: boolean } {
  if (file !== IN_MEMORY) createPrivateFile(file);
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  // A reopened WAL database falls back to NORMAL, which can lose a commit in a power cut.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // 32 MB holds the leaderboard's indexes at 100,000 matches.
  sqlite.pragma('cache_size = -32000');
  // At the usual 1,000 pages, each batch of an import would be written twice.
  sqlite.pragma('wal_autocheckpoint = 4000');
  // Every write has a savepoint, whose journal would otherwise spill into a file.
  sqlite.pragma('temp_store = MEMORY');
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: (text) => withQuickRows(sqlite.prepare(text)),
  });
  return {
    prepare: (text) => statements.memo(text),
    close: () => void sqlite.close(),
    get inTransaction(): boolean {
      return sqlite.inTransaction;
    },
  };
}

export function sqliteDialect(file: string): Dialect {
  const config = { database: connect(file) };
  return new (class extends SqliteDialect {
    override createDriver(): Driver {
      return new ImmediateDriver(config);
    }
  })(config);
}
