import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { testSchema } from '../testing';
import { TEST_DATABASE_URL } from '../testing/postgres';
import { withKeysCheckedLast } from './foreignKeys';
import { runStep } from './migrationStep';
import { connect } from './open';
import { rebuildTable } from './rebuildTable';
import { IN_MEMORY } from './sqlite';

async function withLogs() {
  const databaseUrl = TEST_DATABASE_URL && (await testSchema());
  const { db } = connect({ databaseUrl, databaseFile: IN_MEMORY });
  onTestFinished(() => db.destroy());
  const convert = (...steps) => {
    const work = async (tx) => {
      for (const step of steps) await runStep(tx, databaseUrl ? 'postgres' : 'sqlite', step);
    };
    return databaseUrl ? db.transaction().execute(work) : withKeysCheckedLast(db, work);
  };
  await convert(
    `create table "oldGames" (id text primary key, name text not null, after text references "oldGames")`,
    `create unique index "gamesByName" on "oldGames" (name)`,
    `create table logs ("gameId" text references "oldGames" on delete cascade)`,
    `insert into "oldGames" values ('a', 'First', 'b'), ('b', 'Second', null)`,
    `insert into logs values ('a'), ('b')`,
  );
  const rowsOf = (table) =>
    db
      .selectFrom(table)
      .selectAll()
      .orderBy(sql`1`)
      .execute();
  return { db, convert, rowsOf };
}

test('a rebuilt table keeps its rows, its indexes and the rows that refer to it', async () => {
  const { db, convert, rowsOf } = await withLogs();
  const step = rebuildTable(
    'oldGames',
    `(id text not null primary key, name text, after text references "oldGames", size integer not null) without rowid`,
    { size: 'length("oldGames".name)' },
  );
  await convert(step, step);
  expect(await rowsOf('oldGames')).toEqual([
    { id: 'a', name: 'First', after: 'b', size: 5 },
    { id: 'b', name: 'Second', after: null, size: 6 },
  ]);
  expect(await rowsOf('logs')).toHaveLength(2);

  const add = (row) =>
    db
      .insertInto('oldGames')
      .values({ id: 'c', size: 0, ...row })
      .execute();
  await expect(add({ name: 'First' })).rejects.toThrow(/unique/i);
  await expect(add({ after: 'missing' })).rejects.toThrow(/foreign key/i);
  await add({ name: null });
  await db.deleteFrom('oldGames').where('id', '=', 'a').execute();
  expect(await rowsOf('logs')).toEqual([{ gameId: 'b' }]);
});

test('a conversion that leaves a row without its parent is not committed', async () => {
  const { convert, rowsOf } = await withLogs();
  await expect(convert(`delete from logs`, `insert into logs values ('missing')`)).rejects.toThrow(
    /logs/,
  );
  expect(await rowsOf('logs')).toHaveLength(2);
});
