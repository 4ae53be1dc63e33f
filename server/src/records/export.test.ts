import { api } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { write } from '../context';
import { createTestClub } from '../testing';
import { exportNamer, PACKED_SEATS } from './exportNames';
import { readSession } from './nights';
import { riverside } from './testing/riverside';
import { board, final, PLAYER, QUICK, rallies, SIMPLE } from './testing/scoreNight';
import { addUnseatedMatches } from './unseated';

/** For files whose cells hold no comma. */
function rowsOf(csv: string) {
  const [head, ...lines] = csv.slice(1).trimEnd().split('\r\n');
  const columns = head.split(',');
  return lines.map((line) =>
    Object.fromEntries(line.split(',').map((cell, at) => [columns[at], cell])),
  );
}

describe('the CSV export', () => {
  it('has a row for each game, with each score in a column of its own', async () => {
    const { night, owner, params } = await riverside(['சாம் 🎯']);
    const long = await night.play(
      { ...QUICK, bestOf: 3 },
      ['Asha', 'Ben'],
      [final(11, 9), final(12, 10)],
    );
    await night.play(SIMPLE, ['Asha', 'Ben', 'Chen', 'சாம் 🎯'], board('B', 0, 'B2'));
    await night.play(PLAYER, ['Chen', 'Dev'], rallies('AAB'));

    const { body, headers } = await owner.send(api.exportResults, { params });
    expect(headers.get('content-disposition')).toContain('Riverside-results.csv');
    expect(body).toMatch(/^\uFEFFNight,/);
    expect(rowsOf(body)).toMatchObject([
      { Night: '2025-01-05', 'Match id': long, Game: '1', 'Score A': '11', 'Score B': '9' },
      { 'Match id': long, Game: '2', 'Score A': '12', 'Match winner': 'A', Scorer: 'Olive' },
      { Station: 'Board 1', 'Player B2': 'சாம் 🎯', Queen: 'சாம் 🎯', 'Game winner': 'B' },
      { Status: 'abandoned', 'Match winner': '', 'Score A': '2', 'Player A2': '' },
    ]);
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['+44 20', "'+44 20"],
    ['-2', "'-2"],
    ['@sam', "'@sam"],
    ['＝1+1', "'＝1+1"],
    ['007', "'007"],
    ['3-1', "'3-1"],
    ['May 5', "'May 5"],
    ['1e5', "'1e5"],
    ['True', "'True"],
    ['Lee, "Ace"', '"Lee, ""Ace"""'],
    ['x;=1+1;', `"x;'=1+1;"`],
    ['Lee; Jr', '"Lee; Jr"'],
    ['May', 'May'],
    ['Mark 2', 'Mark 2'],
    ['2Pac', '2Pac'],
  ])('keeps the name %s as text', async (name, cell) => {
    const { night, owner, params } = await riverside([name]);
    await night.play(QUICK, [name, 'Ben'], [final(11, 0)]);
    expect(await owner.call(api.exportResults, { params, query: {} })).toContain(
      `,Quick,${cell},,Ben,`,
    );
  });

  it('gives every match once across its pages, or just one night', async () => {
    const { night, nextNight, owner, params, server, members } = await riverside();
    const ids = Array.from({ length: 510 }, () => randomUUID());
    await write(server.context, async (tx) => {
      const played = {
        night: await readSession(tx.db, params.clubId, night.params.sessionId),
        setup: QUICK,
        players: ['A1', 'B1'].map((seat, index) => ({ seat, playerId: members[index].id })),
        entries: [final(11, 0)],
        startedAt: 1,
      };
      await addUnseatedMatches(
        tx,
        { ...params, origin: 'imported' },
        ids.map((id) => ({ id, ...played })),
      );
    });
    await night.close();
    const later = await nextNight();
    const last = await later.play(QUICK, ['Asha', 'Ben'], [final(11, 0)]);

    const lastRow = rowsOf(await owner.call(api.exportResults, { params })).at(-1);
    expect(lastRow).toMatchObject({ 'Player A1': 'Asha', 'Player B1': 'Ben' });
    const exported = async (query) =>
      rowsOf(await owner.call(api.exportResults, { params, query })).map((row) => row['Match id']);
    expect((await exported({})).sort()).toEqual([...ids, last].sort());
    expect(await exported({ sessionId: later.params.sessionId })).toEqual([last]);
  });

  it('names a night and a guest that were added after an earlier page', async () => {
    const { night, nextNight, params, server } = await riverside();
    const { db } = server.context;
    const namesOf = await exportNamer(db, params.clubId);
    const page = db
      .selectFrom('matches')
      .select(['sessionId', 'scorerId', PACKED_SEATS.as('seats')]);
    const named = async (id) => namesOf(await page.where('id', '=', id).execute());
    await named(await night.play(QUICK, ['Asha', 'Ben'], [final(11, 0)]));
    await night.close();

    const later = await nextNight(undefined, '2025-01-04');
    expect(await named(await later.play(QUICK, ['Sam', 'Asha'], [final(11, 0)]))).toMatchObject([
      { night: '2025-01-04', players: [{ name: 'Sam' }, undefined, { name: 'Asha' }, undefined] },
    ]);
  });

  it('tells sets, endings and added results', async () => {
    const { night, owner, params } = await riverside();
    const sets = { ...SIMPLE, format: 'points', target: 25, bestOf: 3 };
    await night.play(QUICK, ['Asha', 'Ben'], [{ type: 'retire', side: 'B' }]);
    await night.add(
      sets,
      ['Asha', 'Ben'],
      [...board('A', 13), ...board('A', 12), ...board('B', 3), { type: 'retire', side: 'A' }],
    );
    expect(rowsOf(await owner.call(api.exportResults, { params, query: {} }))).toMatchObject([
      { Status: 'finished', Set: '', Ending: 'walkover', 'Score A': '', 'Match winner': 'A' },
      { Status: 'added', Set: '1', Ending: 'retired', 'Match winner': 'B' },
      { Set: '1', 'Score A': '12' },
      { Set: '2', 'Score B': '3' },
      { Set: '2', 'Score A': '0', 'Game winner': '' },
    ]);
  });

  it('follows the filter and the period', async () => {
    const { night, nextNight, owner, params, members } = await riverside();
    const first = await night.play(QUICK, ['Asha', 'Ben'], [final(11, 0)]);
    const carrom = await night.play(SIMPLE, ['Chen', 'Ben'], board('A', 3));
    await night.close();
    const last = await (
      await nextNight(members, '2025-02-01')
    ).play(QUICK, ['Asha', 'Dev'], [final(11, 0)]);

    const exported = async (query) =>
      rowsOf(await owner.call(api.exportResults, { params, query })).map((row) => row['Match id']);
    expect(await exported({ sport: 'carrom' })).toEqual([carrom]);
    expect(await exported({ playerId: members[0].id })).toEqual([first, last]);
    expect(await exported({ to: '2025-01-31' })).toEqual([first, carrom]);
    expect(await exported({ from: '2025-02-01', sport: 'tt' })).toEqual([last]);
  });

  it("refuses another club's night", async () => {
    const { night, server } = await riverside();
    const { owner, params } = await createTestClub(server, []);
    const query = { sessionId: night.params.sessionId };
    await expect(owner.call(api.exportResults, { params, query })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
