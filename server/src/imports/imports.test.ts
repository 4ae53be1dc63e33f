import { ALREADY_IMPORTED, api, IMPORT_LIMITS, UPLOAD_BYTES } from '@club-scoreboard/core';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';

import { readFixture } from '../database/testing/fixtures';
import * as unseated from '../records/unseated';
import { createTestClub, TestClient, TestClock, testFolder, testServer } from '../testing';
import { eventually, serveInProcess } from '../testing/process';
import { workbook } from './testing/sheets';

const SHEET = `Date,Home,Away,Score
2025-03-14,asha,Jo,11-7
2025-03-14,asha,Jo,11-7
2025-03-21,JO,Kim,14-11
`;

function importer(staff, params) {
  const request = (file, { changes, ...answers } = {}) => ({
    query: { sport: 'tt', ...answers },
    body: { file: Buffer.from(file).toString('base64'), ...changes },
  });
  return {
    preview: (file, options) =>
      staff.call(api.previewImport, { params, ...request(file, options) }),
    async save(file, options, importId = randomUUID()) {
      const ids = { params: { ...params, importId } };
      const { added } = await staff.call(api.saveImport, { ...ids, ...request(file, options) });
      return { added, importId, takeBack: () => staff.call(api.takeBackImport, ids) };
    },
    async standings(sport = 'tt') {
      const { players, pairs } = (await staff.call(api.getClubStats, { params }))[sport];
      const record = ({ wins, losses, queens }) =>
        `${wins}-${losses}${queens ? ` Q${queens}` : ''}`;
      const names = (pair) => pair.players.map(({ name }) => name).sort();
      return [
        ...players.map((player) => `${player.name} ${record(player)}`),
        ...pairs.map((pair) => `${names(pair).join('+')} ${record(pair)}`),
      ].sort();
    },
  };
}

async function newClub(server, members = ['Asha']) {
  server ??= await testServer();
  const club = await createTestClub(server, members);
  return { server, ...club, ...importer(club.owner, club.params) };
}

async function rowCounts({ context }) {
  const counts = {};
  for (const table of ['imports', 'matches', 'results', 'sessions', 'checkIns', 'players']) {
    const { rows } = await sql`select count(*) as n from ${sql.table(table)}`.execute(context.db);
    counts[table] = rows[0].n;
  }
  return counts;
}

const manyRows = (count) =>
  Array.from(
    { length: count },
    (_, i) => `2025-03-${10 + (i % 9)},N${i % 7},M${i % 5},11-${i % 9}`,
  ).join('\n');

test('a preview of bare bytes shows what would be saved, and saves nothing', async () => {
  const { server, owner, params, members } = await newClub();
  const before = await rowCounts(server);
  const file = Buffer.from(`${SHEET}2025-03-21,Jo,Kim,9-9`);
  const { body } = await owner.send(api.previewImport, { params, query: { sport: 'tt' }, file });
  expect(body.results[0]).toEqual({
    row: 2,
    date: '2025-03-14',
    sideA: ['Asha'],
    sideB: ['Jo'],
    games: [[11, 7]],
    winner: 'A',
  });
  expect(body).toMatchObject({
    skipped: [{ row: 5, reason: 'The score is level, so it has no winner' }],
    questions: [],
    marks: [{ row: 4, text: 'Fits no format: kept as written' }],
    columns: [{ role: 'date' }, { role: 'sideA' }, { role: 'sideB' }, { role: 'games' }],
    names: [
      { name: 'Asha', playerId: members[0].id, results: 2 },
      { name: 'Jo', playerId: null, results: 3 },
      { name: 'Kim', playerId: null, results: 1 },
    ],
  });
  expect(await rowCounts(server)).toEqual(before);
});

test('an import counts, shows as imported, and is taken back whole', async () => {
  const { server, owner, params, save, standings } = await newClub();
  const before = await rowCounts(server);
  const { takeBack } = await save(SHEET);
  expect(await standings()).toEqual(['Asha 2-0', 'Jo 1-2', 'Kim 0-1']);
  const { items } = await owner.call(api.listNights, { params });
  expect(items.map(({ date }) => date)).toEqual(['2025-03-21', '2025-03-14']);
  const night = await owner.call(api.getNight, { params: { ...params, sessionId: items[0].id } });
  expect(night.matches).toMatchObject([
    { origin: 'imported', games: [{ scoreA: 14, scoreB: 11 }] },
  ]);
  expect(await owner.call(api.listImports, { params })).toMatchObject([
    { added: 3, firstDate: '2025-03-14', lastDate: '2025-03-21', by: 'Olive' },
  ]);

  await takeBack();
  await takeBack();
  expect(await rowCounts(server)).toEqual(before);
  expect((await save(SHEET)).added).toBe(3);
});

test('a result with no score is a win and a loss, and carrom has its queen', async () => {
  const { preview, save, standings } = await newClub();
  const file =
    'When;Winner;Loser;Score;Queen\n2025-03-14;Jo;Kim;;\n2025-03-14;Jo;Kim;23:16;Kim\n2025-03-14;Kim;Jo;25:9;';
  expect((await preview(file, { sport: 'carrom' })).notes).toEqual([
    expect.stringContaining('Not covered'),
  ]);
  await save(file, { sport: 'carrom' });
  expect(await standings('carrom')).toEqual(['Jo 2-1', 'Kim 1-2 Q1']);
});

test('nothing is saved until each question is answered', async () => {
  const { preview, save } = await newClub();
  const file = 'Date,Winner,Loser\n3/4/25,Jo,Kim\n5/4/25,Jo,Kim\n,Kim,Jo';
  expect((await preview(file)).questions.map(({ id }) => id)).toEqual(['dates', 'undated']);
  await expect(save(file, { dates: 'dmy' })).rejects.toThrow('Row 4 has no date');
  const answered = await preview(file, { dates: 'dmy', undated: '2025-01-01' });
  expect(answered.questions).toEqual([]);
  expect(answered.results.map(({ date }) => date)).toEqual([
    '2025-04-03',
    '2025-04-05',
    '2025-01-01',
  ]);
  expect((await save(file, { dates: 'dmy', undated: '2025-01-01' })).added).toBe(3);
  expect((await save(file, { dates: 'mdy', undated: '2025-02-02' })).added).toBe(0);
});

describe('repeats', () => {
  test('the same sheet adds only its new rows, however it is saved', async () => {
    const { preview, save, standings } = await newClub();
    const { importId } = await save(SHEET);
    expect((await save(SHEET, {}, importId)).added).toBe(3);
    expect((await save(SHEET)).added).toBe(0);
    const longer =
      'When\tWinner\tLoser\tScore\n21.03.2025\tJo\tKim\t14:11' +
      '\n14.03.2025\tAsha\tJo\t11:7'.repeat(3);
    await expect(save(longer, {}, importId)).rejects.toMatchObject({ code: 'changed_elsewhere' });
    expect((await preview(longer)).skipped).toEqual(
      [2, 3, 4].map((row) => ({ row, reason: ALREADY_IMPORTED })),
    );
    const both = await Promise.all([save(longer), save(longer)]);
    expect(both.map(({ added }) => added).sort()).toEqual([0, 1]);
    expect(await standings()).toEqual(['Asha 3-0', 'Jo 1-3', 'Kim 0-1']);
  });

  test('a regular goes with the last import that needs them', async () => {
    const { server, save, standings } = await newClub();
    const before = await rowCounts(server);
    const first = await save(SHEET);
    const second = await save(`${SHEET}2025-03-21,Jo,Lu,11-1`);
    await first.takeBack();
    expect(await standings()).toEqual(['Jo 1-0', 'Lu 0-1']);
    await second.takeBack();
    expect(await rowCounts(server)).toEqual(before);
  });
});

test('columns, names and rows can be changed, and the next import remembers', async () => {
  const { owner, preview, save, standings } = await newClub();
  const turned = await preview(SHEET, {
    changes: { columns: ['date', 'sideB', 'sideA', 'games'] },
  });
  expect(turned.results[0]).toMatchObject({ sideA: ['Jo'], winner: 'A' });
  const same = await preview(SHEET, { changes: { names: [{ key: 'kim', name: 'jo' }] } });
  expect(same.skipped).toEqual([{ row: 4, reason: 'Two of its names are one player' }]);

  const names = [
    { key: 'jo', playerId: owner.id },
    { key: 'kim', name: 'Kim Lee' },
  ];
  const rows = [
    { row: 2, include: false },
    { row: 4, cells: ['2025-03-21', 'Jo', 'Kim', '11-13'] },
  ];
  await save(SHEET, { changes: { names, rows } });
  expect(await standings()).toEqual(['Asha 1-0', 'Kim Lee 1-0', 'Olive 0-2']);
  expect((await preview(`${SHEET}2025-03-28,Jo,Kim,11-2`)).results).toMatchObject([
    { row: 3 },
    { row: 5, sideA: ['Olive'], sideB: ['Kim Lee'] },
  ]);
  expect((await save(SHEET, { changes: { rows: [{ row: 4, include: true }] } })).added).toBe(2);
});

describe('our own export', () => {
  const fixture = readFixture(1);
  async function releasedClub() {
    const DATA_DIR = testFolder();
    copyFileSync(fixture.backup, join(DATA_DIR, 'club-scoreboard.sqlite'));
    const server = await testServer({ env: { DATA_DIR }, clock: new TestClock(fixture.at) });
    const owner = new TestClient(server.url, fixture.accounts.olive.token);
    const params = { clubId: fixture.clubId };
    return { server, owner, params, ...importer(owner, params) };
  }

  test('adds nothing to its club, and gives a new club the same figures', async () => {
    const old = await releasedClub();
    const file = await old.owner.call(api.exportResults, { params: old.params });
    expect((await old.save(file)).added).toBe(0);
    const fresh = await newClub(old.server, []);
    const before = await rowCounts(old.server);
    const { takeBack } = await fresh.save(file, { sport: undefined });
    for (const sport of ['tt', 'carrom']) {
      expect(await fresh.standings(sport)).toEqual(
        expect.arrayContaining(await old.standings(sport)),
      );
    }
    expect((await fresh.standings()).join()).not.toContain('Kim');
    expect((await fresh.save(file)).added).toBe(0);
    await takeBack();
    expect(await rowCounts(old.server)).toEqual(before);
  });

  test("the first release's is read too", async () => {
    const old = await releasedClub();
    const file = fixture.answers.find(({ path }) => path.endsWith('/export')).answer;
    expect((await old.save(file)).added).toBe(0);
    const fresh = await newClub(old.server, []);
    await fresh.save(file);
    for (const sport of ['tt', 'carrom']) {
      const [then, now] = await Promise.all([old, fresh].map(({ standings }) => standings(sport)));
      const unmistakable = (line) => /^(Asha|Ben|Samir|Asha\+Ben) \d/.test(line);
      expect(now.filter(unmistakable)).toEqual(then.filter(unmistakable));
    }
  });

  test('keeps points games, retirements and walkovers as they were', async () => {
    const old = await newClub();
    await old.save(`${SHEET}2025-03-21,=Jo,007,11-2\n2025-03-21,'t Hart,Jo,11-2`);
    const { params, owner } = old;
    const [{ id: sessionId }] = (await owner.call(api.listNights, { params })).items;
    const { people } = await owner.call(api.getNight, { params: { ...params, sessionId } });
    const players = ['A1', 'B1'].map((seat, i) => ({ seat, checkInId: people[i].checkInId }));
    const setup = { sport: 'carrom', format: 'points', mode: 'simple', teamSize: 1, target: 25 };
    const board = (winner, points) => [
      { type: 'queen', by: 'B1' },
      { type: 'board', winner, points },
    ];
    for (const entries of [
      [...board('A', 20), ...board('B', 3), ...board('A', 9)],
      [...board('A', 4), ...board('B', 7), { type: 'time' }],
      [
        { type: 'queen', by: 'A1' },
        { type: 'final', scoreA: 23, scoreB: 16 },
      ],
      [...board('A', 4), { type: 'retire', side: 'A' }],
      [{ type: 'retire', side: 'B' }],
    ]) {
      const ids = { ...params, sessionId, matchId: randomUUID() };
      await owner.call(api.addResult, { params: ids, body: { setup, players, entries } });
    }
    const fresh = await newClub(old.server);
    const file = await owner.call(api.exportResults, { params });
    await fresh.save(file);
    const again = await fresh.owner.call(api.exportResults, { params: fresh.params });
    // An imported row has no times.
    const essence = (csv) =>
      csv
        .split('\r\n')
        .map((line) =>
          line.replace(/added|imported|Olive|[\d-]{10} [\d:]{8}|[\da-f-]{36}|"{.*/g, ''),
        );
    expect(essence(again)).toEqual(essence(file));
  });
});

describe('files', () => {
  const TEXT = 'Date;Home;Away;Score\r\n14.03.2025;Zoë;Jürgen; "11-7, 11-9"\r\n';
  const march14 = new Date('2025-03-14T19:30:00Z');
  const RESULT = {
    date: '2025-03-14',
    sideA: ['Zoë'],
    sideB: ['Jürgen'],
    games: [
      [11, 7],
      [11, 9],
    ],
  };

  test.each([
    ['UTF-8', TEXT],
    ['UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
    ['Latin-1', Buffer.from(TEXT, 'latin1')],
    ['pasted cells', 'Spring, 2025\n14 March 2025\tZoë\tJürgen\t11-7, 11-9'],
    ['a workbook', workbook({ Games: [[march14, 'Zoë', 'Jürgen', 11, 7, 11, 9]] })],
  ])('reads %s', async (_, file) => {
    expect((await (await newClub()).preview(file)).results).toMatchObject([RESULT]);
  });

  test("a workbook's sheet of results is found, and what Excel made of its scores is seen", async () => {
    const { preview } = await newClub();
    const asTime = new Date(Date.UTC(1899, 11, 30, 25, 9));
    const file = workbook({
      Table: [
        ['Player', 'Won'],
        ['Jo', 3],
      ],
      2025: [
        [],
        ['Date', 'A', 'B', 'Score'],
        [march14, 'Jo', 'Kim', asTime],
        [march14, 'Jo', 'Kim', new Date('2025-11-07')],
      ],
    });
    expect(await preview(file, { sport: 'carrom' })).toMatchObject({
      sheet: '2025',
      results: [{ row: 3, games: [[25, 9]] }],
      skipped: [{ row: 4, reason: expect.stringContaining('turned the score into a date') }],
    });
    expect((await preview(file, { changes: { sheet: 'Table' } })).results).toEqual([]);
  });

  test.each([
    ['an empty file', () => '\n,,\n', 'is empty'],
    ['an unclosed quote', () => `${SHEET}2025-03-21,"Jo,Kim,11-2\n`, 'in row 5'],
    ['a damaged workbook', () => workbook({ A: [['Jo']] }).subarray(0, 200), 'cannot be read'],
    ['an .xls file', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'as .xlsx'],
    ['too many bytes', () => Buffer.alloc(UPLOAD_BYTES + 3), '10 MB at most'],
    ['too many rows', () => manyRows(IMPORT_LIMITS.rows + 100), '25,000 rows at most'],
    ['one endless row', () => ','.repeat(UPLOAD_BYTES), /is empty|too large/],
    ['too many columns', () => 'a,'.repeat(300), '256 columns'],
    [
      'a workbook that unpacks too large',
      () => workbook({ A: ' '.repeat(IMPORT_LIMITS.unpackedBytes) }),
      'unpacked',
    ],
    [
      'a workbook with one far cell',
      () => workbook({ A: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
      'too large to read',
    ],
  ])('refuses %s, and says why', async (_, make, message) => {
    await expect((await newClub()).preview(make())).rejects.toThrow(message);
  });
});

describe('all or nothing', () => {
  test("an import that would pass the club's limit adds nothing", async () => {
    const { save, standings } = await newClub();
    const limit = vi.spyOn(IMPORT_LIMITS, 'resultsPerClub', 'get').mockReturnValue(2);
    await expect(save(SHEET)).rejects.toMatchObject({ code: 'limit_reached' });
    limit.mockRestore();
    expect(await standings()).toEqual([]);
  });

  test('a failure in a later batch leaves nothing', async () => {
    const { server, save } = await newClub(await testServer({ env: { LOG_LEVEL: 'silent' } }));
    const before = await rowCounts(server);
    const { addUnseatedMatches } = unseated;
    const spy = vi
      .spyOn(unseated, 'addUnseatedMatches')
      .mockImplementationOnce(addUnseatedMatches)
      .mockRejectedValueOnce(new Error('The disk is full'));
    await expect(save(manyRows(1300))).rejects.toMatchObject({ code: 'server_error' });
    expect(spy).toHaveBeenCalledTimes(2);
    spy.mockRestore();
    expect(await rowCounts(server)).toEqual(before);
  });

  test('a server that is killed halfway starts again without any of it', async () => {
    const env = { DATA_DIR: testFolder() };
    const { server, owner, params } = await newClub(await testServer({ env }));
    const before = await rowCounts(server);
    await server.close();
    const running = await serveInProcess(env);
    const { save, standings } = importer(new TestClient(running.url, owner.token), params);
    const saving = save(manyRows(IMPORT_LIMITS.rows)).catch((error) => error);
    await eventually(async () => expect(await standings()).not.toEqual([]));
    running.child.kill('SIGKILL');
    expect(await saving).toBeInstanceOf(Error);
    await running.exitCode;
    expect(await rowCounts(await testServer({ env }))).toEqual(before);
  });
});
