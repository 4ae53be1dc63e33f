import { LINE_HEIGHT, type Box } from '@/components/scoreboard/text/fitText';
import { sizes } from '@/constants/theme';

export interface WallLayout {
  tile: Box;
  gap: number;
  perPage: number;
  pages: number;
}

/** No text on the wall is smaller: 20 at 1280×800, and as large a share of a larger display. */
export function smallestText({ width, height }: Box): number {
  if (Math.min(width, height) < sizes.tablet) return 14;
  return Math.max(20, Math.round(Math.max(width, height) / 64));
}

/** In sizes of the smallest text. The wall turns pages rather than shrink a tile further. */
const SMALLEST_TILE: Box = { width: 14.5, height: 9.5 };

/** The shape at which a tile's two names and scores are largest. */
const TILE_ASPECT = 1.7;

function share(length: number, parts: number, gap: number): number {
  return Math.floor((length - gap * (parts - 1)) / parts);
}

function howManyFit(length: number, smallest: number, gap: number): number {
  return Math.max(1, Math.floor((length + gap) / (smallest + gap)));
}

function roominess({ width, height }: Box): number {
  return Math.min(width / TILE_ASPECT, height);
}

/** The grid that gives `count` stations the largest tiles in `area`, on as few pages as can be. */
export function wallLayout(count: number, area: Box, smallest: number): WallLayout {
  const gap = count > 6 ? 8 : 12;
  const maxColumns = howManyFit(area.width, SMALLEST_TILE.width * smallest, gap);
  const maxRows = howManyFit(area.height, SMALLEST_TILE.height * smallest, gap);
  const pages = Math.max(1, Math.ceil(count / (maxColumns * maxRows)));
  const perPage = Math.max(1, Math.ceil(count / pages));

  let tile: Box = { width: 0, height: 0 };
  for (let columns = Math.ceil(perPage / maxRows); columns <= maxColumns; columns += 1) {
    const candidate = {
      width: share(area.width, columns, gap),
      height: share(area.height, Math.ceil(perPage / columns), gap),
    };
    if (roominess(candidate) > roominess(tile)) tile = candidate;
  }
  return { tile, gap, perPage, pages };
}

/** In ems, for the wall's digits. */
const DIGIT_WIDTH = 0.67;

export interface TileType {
  padding: number;
  label: number;
  score: number;
  /** The mark beside a name: who serves, breaks or has won. */
  mark: number;
  largestName: number;
  /** The room for one side's names. */
  names: Box;
}

/** Sizes that fill a tile: a line above, a line below, and two sides with scores of so many digits. */
export function tileType({ width, height }: Box, smallest: number, digits = 2): TileType {
  const label = Math.max(smallest, Math.floor(Math.min(height * 0.08, width * 0.055)));
  const padding = Math.round(Math.min(height, width) * 0.03);
  const side = (height - 2 * label * LINE_HEIGHT - 3.5 * padding) / 2;
  const score = Math.floor(Math.min(side, (width * 0.3) / (digits * DIGIT_WIDTH)));
  const mark = Math.round(label * 0.8);
  return {
    padding,
    label,
    score,
    mark,
    largestName: Math.max(smallest, Math.min(side * 0.4, width * 0.085)),
    names: { width: width - 6 * padding - mark - score * digits * DIGIT_WIDTH, height: side },
  };
}
