import { headsOf, listHeight, pagesOf, totalHeight } from './listLayout';
import { groupList } from './tonightLists';
import { smallestText, tileType, wallLayout } from './wallLayout';

test.each([
  [336, 380, 14],
  [580, 320, 14],
  [776, 850, 20],
  [892, 728, 20],
  [1356, 1008, 30],
])('1 to 60 stations fit %i by %i, with text of at least %i', (width, height, smallest) => {
  for (let count = 1; count <= 60; count += 1) {
    const { tile, gap, perPage, pages } = wallLayout(count, { width, height }, smallest);
    const columns = Math.floor((width + gap) / (tile.width + gap));
    expect(Math.ceil(perPage / columns) * (tile.height + gap) - gap).toBeLessThanOrEqual(height);
    expect(perPage * pages).toBeGreaterThanOrEqual(count);
    expect(perPage * (pages - 1)).toBeLessThan(count);
    const { score, names } = tileType(tile, smallest, 3);
    expect(score).toBeGreaterThanOrEqual(2 * smallest);
    // A pair takes two lines.
    expect(names.height).toBeGreaterThanOrEqual(2.5 * smallest);
  }
});

test('the smallest text is 20 on a tablet, and grows with the display', () => {
  const sizes = [
    [1024, 768],
    [1280, 800],
    [1920, 1080],
  ].map(([width, height]) => smallestText({ width, height }));
  expect(sizes).toEqual([20, 20, 30]);
});

const BOX = { width: 320, height: 400 };
const pairs = (count) => ({
  title: 'Up Next',
  rows: Array.from({ length: count }, (_, index) => ({
    place: index + 1,
    name: 'Maximilian Featherstonehaugh & Oluwadamilola',
  })),
});

test('a long queue shows its head and counts the rest, and leaves a short one whole', () => {
  const [long, short] = headsOf([pairs(12), pairs(1)], BOX, 20);
  expect(totalHeight([long, short], BOX.width, 20)).toBeLessThanOrEqual(BOX.height);
  expect(long).toMatchObject({ rows: pairs(2).rows, note: 'and 10 more' });
  expect(short).toEqual(pairs(1));
});

test("a table's pages hold every row once", () => {
  const pages = pagesOf(pairs(16), BOX, 20);
  expect(pages.flatMap(({ rows }) => rows)).toEqual(pairs(16).rows);
  for (const page of pages) expect(listHeight(page, BOX.width, 20)).toBeLessThanOrEqual(BOX.height);
});

test.each([
  [3, ['×', '3–1', '·']],
  [8, ['×', 'W', ...'······']],
  [16, undefined],
])('the grid of a round robin of %i shows as much as fits', (size, cells) => {
  const table = Array.from({ length: size }, (_, id) => ({
    id,
    place: id + 1,
    players: [{ name: 'Asha' }],
    matchPoints: 0,
  }));
  const won = { winner: 'A', scoreA: 3, scoreB: 1, ending: null };
  const fixtures = table.slice(1).map(({ id }) => ({ a: 0, b: id, result: id === 1 ? won : null }));
  expect(groupList({ name: 'Group A', table, fixtures }, 16).rows[0].cells).toEqual(cells);
});
