import { api } from '@club-scoreboard/core';
import { sql } from 'kysely';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';

import { openSignIn } from '../accounts/signIns';
import { readUser } from '../accounts/users';
import { TestClock, testFolder, testServer, TestUser } from '../testing';
import { pointsForA } from '../testing/evening';

function openFixture(format) {
  const DATA_DIR = testFolder();
  const fixture = join(import.meta.dirname, `testing/format-${format}.sqlite`);
  copyFileSync(fixture, join(DATA_DIR, 'club-scoreboard.sqlite'));
  return testServer({
    env: { DATA_DIR },
    clock: new TestClock(Date.parse('2027-01-06T20:00:00Z')),
  });
}

async function tablesOf({ context }) {
  return (await sql`select name, sql from sqlite_master order by name`.execute(context.db)).rows;
}

describe.each([1])('format %i', (format) => {
  test('opens with its evening whole, and the live match goes on', async () => {
    const { context, url } = await openFixture(format);
    const { userId } = await context.db
      .selectFrom('memberships')
      .select('userId')
      .where('role', '=', 'owner')
      .executeTakeFirstOrThrow();
    const owner = new TestUser(url, await openSignIn(context, await readUser(context, userId)));
    const [{ id: clubId }] = await owner.call(api.listMyClubs);
    const tonight = await owner.call(api.getTonight, { params: { clubId } });
    expect(tonight.people.map(({ name }) => name).sort()).toEqual(['Asha', 'Ben', 'சாம் 🎯']);
    expect(tonight.queue).toHaveLength(1);

    const params = { id: tonight.matches.find(({ status }) => status === 'live').id };
    const { scorerTurn } = await owner.call(api.takeOverMatch, { params, body: { scorerTurn: 0 } });
    await owner.call(api.postEvents, { params, body: { events: pointsForA(7, 4), scorerTurn } });
    expect(await owner.call(api.getMatch, { params })).toMatchObject({
      status: 'finished',
      games: [{ scoreA: 10, scoreB: 0 }],
    });
  });

  test('ends up with the tables of a new database, so a released format is never edited', async () => {
    const fresh = await testServer({ env: { DATA_DIR: testFolder() } });
    expect(await tablesOf(await openFixture(format))).toEqual(await tablesOf(fresh));
  });
});
