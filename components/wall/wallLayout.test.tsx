import { SMALLEST_TILE, tileType, wallLayout } from './wallLayout';

const AREAS = [
  [336, 380],
  [620, 320],
  [776, 900],
  [1040, 728],
  [1580, 1008],
];

test.each(AREAS)('1 to 60 stations fit %i by %i without growing too small', (width, height) => {
  for (let count = 1; count <= 60; count += 1) {
    const { tile, gap, perPage, pages } = wallLayout(count, { width, height });
    const columns = Math.floor((width + gap) / (tile.width + gap));
    expect(Math.ceil(perPage / columns) * (tile.height + gap) - gap).toBeLessThanOrEqual(height);
    expect(perPage * pages).toBeGreaterThanOrEqual(count);
    expect(perPage * (pages - 1)).toBeLessThan(count);
    expect(tile.width).toBeGreaterThanOrEqual(SMALLEST_TILE.width);
    expect(tile.height).toBeGreaterThanOrEqual(SMALLEST_TILE.height);
    expect(tileType(tile).score).toBeGreaterThanOrEqual(18);
  }
});

test('a tablet shows 60 stations on one page', () => {
  expect(wallLayout(60, { width: 1040, height: 728 }).pages).toBe(1);
});
