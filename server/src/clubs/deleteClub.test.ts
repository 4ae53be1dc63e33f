import { api } from '@club-scoreboard/core';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { TestClient } from '../testing';
import { NAMES, openNight, WIN_FOR_A } from '../testing/night';
import { TEST_DATABASE_URL } from '../testing/postgres';

/** The names of the tables that have a row. */
async function tablesInUse({ context: { db } }) {
  const own = TEST_DATABASE_URL && (await sql`select current_schema() as name`.execute(db)).rows[0];
  const names = [];
  for (const { name, schema } of await db.introspection.getTables()) {
    if (own && schema !== own.name) continue;
    if (await db.selectFrom(name).selectAll().limit(1).executeTakeFirst()) names.push(name);
  }
  return names;
}

test('a club with a counted match is kept; without one, its owner can delete all of it', async () => {
  const night = await openNight();
  const { server, owner, members, params, club } = night;
  const [asha] = members;
  const match = await night.seat(0, ['Asha', 'Ben']);
  await night.score(match, WIN_FOR_A);
  await expect(owner.call(api.deleteClub, { params })).rejects.toThrow('has results on record');

  await owner.call(api.setVoided, { ...night.onMatch(match), body: { voided: true } });
  const live = await night.seat(1, ['Chen', 'Dev']);
  await night.queue(['Elif']);
  await owner.call(api.startGroup, {
    params: { ...params, groupId: randomUUID() },
    body: { setup: live.setup, entrants: NAMES.map((name) => [night.checkInOf(name)]) },
  });
  await owner.call(api.postAnnouncement, {
    params,
    body: { id: randomUUID(), body: 'Welcome', pinned: true },
  });
  const screen = await owner.call(api.addScreen, {
    params: { ...params, screenId: randomUUID() },
    body: { stationId: club.stations[0].id },
  });
  await owner.call(api.changeRole, {
    params: { ...params, userId: asha.id },
    body: { role: 'staff' },
  });
  await expect(asha.call(api.deleteClub, { params })).rejects.toThrow('Only an owner');

  await owner.call(api.deleteClub, { params });
  expect(await owner.call(api.listMyClubs)).toEqual([]);
  expect(await asha.call(api.listClubNotices)).toMatchObject([{ kind: 'deleted' }]);
  await expect(night.read(live)).rejects.toMatchObject({ body: { removed: true } });
  await expect(new TestClient(server.url, screen.token).call(api.renewToken)).rejects.toMatchObject(
    { status: 401 },
  );
  const notOfClubs =
    /^(allowances|clubNotices|meta|removedMatches|screens|signIns|users|writeCheck)$/;
  const inUse = await tablesInUse(server);
  expect(inUse).toContain('users');
  expect(inUse.filter((name) => !notOfClubs.test(name))).toEqual([]);
});
