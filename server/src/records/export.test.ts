import { api } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { createTestClub } from '../testing';
import { riverside } from './testing/riverside';
import { board, final, PLAYER, QUICK, rallies, SIMPLE } from './testing/scoreNight';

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
      { Night: '2027-01-05', 'Match id': long, Game: '1', 'Score A': '11', 'Score B': '9' },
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
    const { night, nextNight, owner, params } = await riverside();
    const ids = Array.from({ length: 120 }, () => randomUUID());
    for (const id of ids) await night.add(QUICK, ['Asha', 'Ben'], [final(11, 0)], id);
    await night.close();
    const later = await nextNight('2027-01-12');
    const last = await later.play(QUICK, ['Asha', 'Ben'], [final(11, 0)]);

    const exported = async (query) =>
      rowsOf(await owner.call(api.exportResults, { params, query })).map((row) => row['Match id']);
    expect((await exported({})).sort()).toEqual([...ids, last].sort());
    expect(await exported({ sessionId: later.params.sessionId })).toEqual([last]);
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
