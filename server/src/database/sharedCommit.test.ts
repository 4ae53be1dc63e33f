import { Kysely, sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { inSharedCommit } from './sharedCommit';
import { IN_MEMORY, sqliteDialect } from './sqlite';

async function open() {
  const statements = [];
  const db = new Kysely({
    dialect: sqliteDialect(IN_MEMORY),
    log: ({ query }) => void statements.push(query.sql),
  });
  onTestFinished(() => db.destroy());
  await sql`create table notes (
    text text primary key, after text references notes deferrable initially deferred
  )`.execute(db);
  const stored = async () =>
    (await db.selectFrom('notes').select('text').orderBy('text').execute()).map(({ text }) => text);
  return { db, statements, stored };
}

const note = (text, after) => (db) => db.insertInto('notes').values({ text, after }).execute();

async function writeTogether(db, works) {
  const outcomes = await Promise.allSettled(works.map((work) => inSharedCommit(db, work)));
  return outcomes.map((outcome) => outcome.reason?.code ?? outcome.reason?.message ?? 'saved');
}

test('writes that arrive together get one commit, and no answer before it', async () => {
  const { db, statements, stored } = await open();
  const commitsAtAnswer = await Promise.all(
    ['a', 'b', 'c'].map(async (text) => {
      await inSharedCommit(db, note(text));
      return statements.filter((statement) => statement === 'commit').length;
    }),
  );
  expect(commitsAtAnswer).toEqual([1, 1, 1]);
  expect(await stored()).toEqual(['a', 'b', 'c']);
});

test('a write that fails halfway leaves no trace, and the others are saved', async () => {
  const { db, stored } = await open();
  const refused = async (tx) => {
    await note('b')(tx);
    throw new Error('refused');
  };
  expect(await writeTogether(db, [note('a'), refused, note('a'), note('c')])).toEqual([
    'saved',
    'refused',
    'SQLITE_CONSTRAINT_PRIMARYKEY',
    'saved',
  ]);
  expect(await stored()).toEqual(['a', 'c']);
});

test('nobody is told of a save when the commit fails', async () => {
  const { db, stored } = await open();
  expect(await writeTogether(db, [note('a'), note('b', 'missing')])).not.toContain('saved');
  expect(await stored()).toEqual([]);
});

test('a full disk fails the writes that it undid, and later ones work', async () => {
  const { db, stored } = await open();
  await sql`pragma max_page_count = 10`.execute(db);
  const outcomes = await writeTogether(db, [note('a'), note('b'.repeat(100_000)), note('c')]);
  expect(outcomes).toEqual(['SQLITE_FULL', 'SQLITE_FULL', 'SQLITE_FULL']);
  expect(await stored()).toEqual([]);
  expect(await writeTogether(db, [note('d')])).toEqual(['saved']);
});
