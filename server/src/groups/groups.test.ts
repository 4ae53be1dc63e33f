import { api } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { SINGLES } from '../testing/evening';
import { openNight, WIN_FOR_A } from '../testing/night';

async function setUp() {
  const night = await openNight();
  const { owner, checkInOf, sessionId } = night;
  const params = { ...night.params, groupId: randomUUID() };
  const read = async () =>
    (await owner.call(api.listGroups, { params: night.params, query: { sessionId } }))[0];
  return {
    night,
    owner,
    params,
    read,
    table: async () =>
      (await read()).table.map((row) => `${row.players.map((p) => p.name)} ${row.matchPoints}`),
    start: (teams, setup = SINGLES) =>
      owner.call(api.startGroup, {
        params,
        body: { setup, entrants: teams.map((team) => team.split('+').map(checkInOf)) },
      }),
    async play(...names) {
      night.server.clock.advance(1000);
      const match = await night.seat(0, names);
      await night.score(match, WIN_FOR_A);
      night.server.clock.advance(1000);
      return match;
    },
  };
}

const final = (scoreA, scoreB) => [{ type: 'final', scoreA, scoreB }];

test('the table follows matches since the start, through a correction, a void and a new name', async () => {
  const { night, owner, start, play, table } = await setUp();
  await play('Chen', 'Asha');
  await start(['Asha', 'Ben', 'Chen']);
  const first = await play('Asha', 'Ben');
  await play('Asha', 'Ben');
  expect(await table()).toEqual(['Asha 2', 'Ben 1', 'Chen 0']);

  await owner.call(api.correctResult, { ...night.onMatch(first), body: { entries: final(4, 10) } });
  expect(await table()).toEqual(['Ben 2', 'Asha 1', 'Chen 0']);
  await owner.call(api.setVoided, { ...night.onMatch(first), body: { voided: true } });
  expect(await table()).toEqual(['Asha 2', 'Ben 1', 'Chen 0']);
  await night.members[0].call(api.renameMe, { body: { displayName: 'Ash' } });
  expect(await table()).toEqual(['Ash 2', 'Ben 1', 'Chen 0']);
});

test('a result that is typed after the night has closed fills its fixture', async () => {
  const { night, owner, start, table } = await setUp();
  night.server.clock.advance(1000);
  await start(['Asha', 'Ben', 'Chen']);
  await night.close();
  const players = [
    { seat: 'A1', checkInId: night.checkInOf('Chen') },
    { seat: 'B1', checkInId: night.checkInOf('Ben') },
  ];
  await owner.call(api.addResult, {
    params: { ...night.params, sessionId: night.sessionId, matchId: randomUUID() },
    body: { setup: SINGLES, players, entries: final(10, 8) },
  });
  expect(await table()).toEqual(['Chen 2', 'Ben 1', 'Asha 0']);
  expect(await owner.call(api.listGroups, { params: night.params, query: {} })).toEqual([]);
});

test('a late arrival is added once, and a withdrawal gives walkovers in the grid only', async () => {
  const { night, owner, params, start, play, read, table } = await setUp();
  await start(['Asha', 'Ben', 'Chen']);
  await play('Asha', 'Ben');
  const body = { checkInIds: [night.checkInOf('Dev')] };
  await Promise.all([1, 2].map(() => owner.call(api.addEntrant, { params, body })));
  const before = await read();
  expect(before.fixtures).toHaveLength(6);

  const stats = () => owner.call(api.getClubStats, { params: night.params, query: {} });
  const statsBefore = await stats();
  const withdraw = (withdrawn) =>
    owner.call(api.setWithdrawn, {
      params: { ...params, checkInId: night.checkInOf('Asha') },
      body: { withdrawn },
    });
  await withdraw(true);
  expect(await table()).toEqual(['Chen 2', 'Dev 2', 'Asha 2', 'Ben 1']);
  expect(await stats()).toEqual(statsBefore);
  expect(await withdraw(false)).toEqual(before);
});

test('a retry replaces the group until it has a result, and pairs match in any seats', async () => {
  const { start, play, table } = await setUp();
  await start(['Asha', 'Ben', 'Chen']);
  await start(['Asha+Ben', 'Chen+Dev', 'Elif+Farhan'], { ...SINGLES, teamSize: 2 });
  await play('Dev', 'Chen', 'Ben', 'Asha');
  await start(['Asha', 'Ben', 'Chen']);
  expect(await table()).toEqual(['Chen,Dev 2', 'Asha,Ben 1', 'Elif,Farhan 0']);
});

test.each([
  [['Asha', 'Ben'], 'Choose 3 to 16'],
  [['Asha', 'Ben', 'Asha'], 'only once'],
  [['Asha', 'Ben', 'Chen+Dev'], 'without partners'],
])('%j is refused', async (teams, message) => {
  const { start } = await setUp();
  await expect(start(teams)).rejects.toThrow(message);
});
