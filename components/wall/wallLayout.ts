export interface Size {
  width: number;
  height: number;
}

export interface WallLayout {
  tile: Size;
  gap: number;
  perPage: number;
  pages: number;
}

/** Below this, names cannot be read: the wall turns pages rather than shrink further. */
export const SMALLEST_TILE: Size = { width: 136, height: 70 };

/** The shape at which a tile's two names and scores are largest. */
const TILE_ASPECT = 1.7;

function share(length: number, parts: number, gap: number): number {
  return Math.floor((length - gap * (parts - 1)) / parts);
}

function howManyFit(length: number, smallest: number, gap: number): number {
  return Math.max(1, Math.floor((length + gap) / (smallest + gap)));
}

function roominess({ width, height }: Size): number {
  return Math.min(width / TILE_ASPECT, height);
}

/** The grid that gives `count` stations the largest tiles in `area`, on as few pages as can be. */
export function wallLayout(count: number, area: Size): WallLayout {
  const gap = count > 12 ? 6 : 12;
  const maxColumns = howManyFit(area.width, SMALLEST_TILE.width, gap);
  const maxRows = howManyFit(area.height, SMALLEST_TILE.height, gap);
  const pages = Math.max(1, Math.ceil(count / (maxColumns * maxRows)));
  const perPage = Math.max(1, Math.ceil(count / pages));

  let tile: Size = { width: 0, height: 0 };
  for (let columns = Math.ceil(perPage / maxRows); columns <= maxColumns; columns += 1) {
    const candidate = {
      width: share(area.width, columns, gap),
      height: share(area.height, Math.ceil(perPage / columns), gap),
    };
    if (roominess(candidate) > roominess(tile)) tile = candidate;
  }
  return { tile, gap, perPage, pages };
}

export const LINE_HEIGHT = 1.25;

export interface TileType {
  label: number;
  name: number;
  nameLines: number;
  score: number;
  padding: number;
}

/** Font sizes that fill a tile, leaving room for a score of three digits. */
export function tileType({ width, height }: Size): TileType {
  const label = Math.max(12, Math.min(height * 0.09, width * 0.055));
  const padding = Math.max(3, Math.min(height, width) * 0.035);
  const sideHeight = (height - label * 1.3 - padding * 3) / 2;
  const name = Math.max(14, Math.min(sideHeight * 0.3, width * 0.07));
  return {
    label,
    name,
    nameLines: Math.max(1, Math.floor(sideHeight / (name * LINE_HEIGHT))),
    score: Math.min(sideHeight * 0.85, width * 0.22),
    padding,
  };
}
