import { checkEntries, COLUMN_ROLES, correctedState, setupSchema } from '@club-scoreboard/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readSheet } from './readSheet';
import { rowsOf, told } from '../testing/sheets';

const RUNS = { seed: Number(process.env.SEED ?? 18), numRuns: Number(process.env.RUNS ?? 300) };

// prettier-ignore
const LIKELY_CELLS = [
  '', '', 'Ira', 'ira', 'Jo', 'Kim', 'Ira & Jo', 'Kim/Lu', 'Ira vs Jo', '&', '11', '7', '0', '25', '14.0',
  '-3', '1e400', '1000', '11-7', '0-0', '9:25', '11-7, 9-11', '7,-9,5', '3-1 ret', 'w/o', '11-Jul',
  '3/4/25', '29 Feb', '2025-03-14', '45730', 'W', 'L', 'Winner', 'Loser', 'Score', 'Date', 'Queen',
  'carrom', '\0', '\uD800', '\u202E', '\u0301'.repeat(400), '__proto__', '=1+1', '1-0 '.repeat(120),
];

test('any cells give sound results or a reason, and never a crash', async () => {
  const cell = fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(...LIKELY_CELLS) },
    fc.string({ unit: 'binary' }),
  );
  const sound = ['2025-03-14', 'Ira', 'Jo', '11-7', 'Ira', '11', '7'];
  const damaged = fc
    .array(fc.tuple(fc.nat(6), cell), { maxLength: 3 })
    .map((changes) => changes.reduce((cells, change) => cells.with(...change), sound));
  const roles = fc.array(fc.constantFrom(...Object.keys(COLUMN_ROLES)));
  let resultCount = 0;
  const property = fc.asyncProperty(
    fc.array(fc.oneof(fc.array(cell), damaged)),
    fc.constantFrom('tt', 'carrom'),
    fc.option(roles, { nil: undefined, freq: 2 }),
    async (cells, sport, columns) => {
      const rows = cells.map((each, index) => ({ row: index + 1, cells: each }));
      const { results, skipped } = await readSheet(rows, { sport, year: 2025 }, { columns });
      const numbers = [...results, ...skipped].map(({ row }) => row);
      expect(new Set(numbers).size).toBe(numbers.length);
      for (const { setup, entries, sides, winner, games } of results) {
        resultCount += 1;
        expect(checkEntries(setupSchema.parse(setup), entries)).toBeNull();
        const saved = correctedState({ setup, entries });
        expect(saved.winner).toBe(winner);
        const scores = saved.games.map(({ scoreA, scoreB }) => [scoreA, scoreB]);
        expect(scores).toEqual(games.length > 0 ? games : [[0, 0]]);
        expect(new Set([...sides.A, ...sides.B].map(({ key }) => key)).size).toBe(
          2 * setup.teamSize,
        );
      }
    },
  );
  await fc.assert(property, RUNS);
  expect(resultCount).toBeGreaterThan(RUNS.numRuns / 5);
});

const NAMES = ['Ira', 'Jo Rao', 'Kim', 'Lu', 'May', "O'Neil", 'Zoë', 'சாம்', 'Win Htut', 'Jan'];

/** Some results, and a sheet of them in a layout that `pick` chooses. */
function makeSheet(pick) {
  const chance = () => pick([true, false]);
  const upTo = (most) => pick([...Array(most + 1).keys()]);
  const [teamSize, target, toWin] = [pick([1, 1, 2]), pick([11, 21]), pick([1, 1, 2, 3])];
  const results = Array.from({ length: pick([6, 12, 40]) }, (_, index) => {
    const free = [...NAMES];
    const team = () =>
      Array.from({ length: teamSize }, () => free.splice(upTo(free.length - 1), 1)[0]);
    const [games, won] = [[], [0, 0]];
    while (Math.max(...won) < toWin) {
      const [side, low] = [index < 2 ? index : upTo(1), upTo(target + 1)];
      const game = [Math.max(target, low + 2), low];
      games.push(side === 0 ? game : game.reverse());
      won[side] += 1;
    }
    return {
      index,
      day: 13 + (index >> 2),
      sides: [team(), team()],
      games,
      won,
      winner: won.indexOf(toWin),
    };
  });

  const isHeaded = upTo(3) > 0;
  const byOutcome = upTo(3) === 0;
  const labels = byOutcome
    ? ['Winner', 'Loser']
    : pick([
        ['Home', 'Away'],
        ['P1', 'P2'],
        ['Team A', 'Team B'],
        ['Red', 'Blue'],
      ]);
  const sideAt = (result, place) => (byOutcome ? place ^ result.winner : place);
  const line = (result, games) =>
    games.map((game) => [0, 1].map((place) => game[sideAt(result, place)]).join('-')).join(', ');
  const gameNumbers = [...Array(2 * toWin - 1).keys()];
  const [inOneCell, unplayed] = [teamSize === 1 || chance(), pick(['', '0'])];
  const names = (place) =>
    inOneCell
      ? [[labels[place], (result) => result.sides[sideAt(result, place)].join(' & ')]]
      : [0, 1].map((seat) => [
          `${labels[place]} ${seat + 1}`,
          (result) => result.sides[sideAt(result, place)][seat],
        ]);
  const points = (place, game) => [
    `${labels[place]} ${toWin > 1 ? `game ${game + 1}` : 'score'}`,
    (result) => result.games[game]?.[sideAt(result, place)] ?? unplayed,
  ];
  const allPoints = (place) => gameNumbers.map((game) => points(place, game));
  const main = pick([
    [names(0), names(1), gameNumbers.flatMap((game) => [points(0, game), points(1, game)])],
    [names(0), allPoints(0), names(1), allPoints(1)],
    [names(0), [['Result', (result) => line(result, result.games)]], names(1)],
    [
      names(0),
      names(1),
      gameNumbers.map((game) => [
        `Set ${game + 1}`,
        (result) => line(result, result.games.slice(game, game + 1)),
      ]),
    ],
  ]).flat();

  const spell = pick([
    (day) => `2025-03-${day}`,
    (day) => `${day}/3/25`,
    (day) => `3/${day}/2025`,
    (day) => `March ${day}, 2025`,
  ]);
  const date = [pick(['Date', 'Evening']), ({ day }) => spell(day)];
  const before = [
    ['No', ({ index }) => index + 1],
    date,
    ['Time', () => `19:${10 + upTo(49)}`],
    ['Table', () => 1 + upTo(3)],
  ];
  const after = [
    ['Won by', ({ sides, winner }) => sides[winner].join(' & ')],
    ['Margin', ({ games }) => Math.abs(games[0][0] - games[0][1])],
    ['Rating', () => 900 + upTo(300)],
    ['Notes', () => pick(['', '', 'Close one', 'Final'])],
  ];
  const columns = [...before.filter(chance), ...main, ...after.filter(chance)];
  const lines = [
    ...(chance() ? ['Spring league', ''] : []),
    ...(isHeaded ? [columns.map(([heading]) => heading).join('|')] : []),
    ...results.map((result) => columns.map(([, cell]) => cell(result)).join('|')),
  ];
  const expected = results.map(({ day, sides, games, winner }) => {
    const [A, B] = sides.map((side) => side.map((written) => ({ written })));
    const iso = columns.includes(date) ? `2025-03-${day}` : null;
    return told({ date: { iso }, sides: { A, B }, games, winner: 'AB'[winner] });
  });
  return { text: lines.join('\n'), expected };
}

test('results that are written out in any usual layout are read back', async () => {
  const misread = [];
  for (const choices of fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), RUNS)) {
    const { text, expected } = makeSheet(
      (options) => options[choices.next().value % options.length],
    );
    const { results, columns } = await readSheet(rowsOf(text), { sport: 'tt' });
    if (results.map(told).join() === expected.join()) continue;
    misread.push([columns.map(({ role }) => role).join('|'), ...text.split('\n', 6)].join('\n'));
  }
  expect(misread).toEqual([]);
});
