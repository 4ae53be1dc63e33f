import type { Box } from '../text/fitText';

/** Heights in dp. Every part of a board has a fixed one, so nothing that appears moves a target. */
export const BAR = 56;
export const NET = 64;
export const QUEEN_PANEL = 148;
export const DIVIDER = 4;

/** Space Mono's advance, and the height that a score takes, in ems. */
const DIGIT_WIDTH = 0.612;
export const SCORE_LINE = 1.1;

export interface ScoreboardLayout {
  sideBySide: boolean;
  half: Box;
  /** Kept free at the top of each half, for the banner. */
  banner: number;
  /** The size of names and calls, which grows with the board. */
  callSize: number;
}

interface BoardParts {
  carrom: boolean;
  /** The strip of this device's other matches. Side by side, it is part of the bar. */
  switcher: boolean;
}

function clamp(value: number, least: number, most: number): number {
  return Math.round(Math.min(most, Math.max(least, value)));
}

/** Lays out by the window's shape, not the device's, so split screen and a refused lock look right. */
export function scoreboardLayout(
  { width, height }: Box,
  { carrom, switcher }: BoardParts,
): ScoreboardLayout {
  const sideBySide = width > height;
  const stackedBars = (switcher ? 2 : 1) * BAR + (carrom ? QUEEN_PANEL : NET);
  const half = sideBySide
    ? { width: (width - DIVIDER) / 2, height: height - (carrom ? 2 : 1) * BAR }
    : { width, height: (height - stackedBars) / 2 };
  return {
    sideBySide,
    half,
    banner: clamp(half.height * 0.055, 28, 56),
    callSize: clamp(Math.min(half.width * 0.07, half.height * 0.072), 19, 80),
  };
}

/** One and two digits share a size, so the score does not jump at 10. */
export function scoreSize(box: Box, score: number): number {
  const digits = Math.max(2, String(score).length);
  const fitted = Math.min(box.height / SCORE_LINE, (box.width * 0.94) / (digits * DIGIT_WIDTH));
  return Math.max(24, Math.floor(fitted));
}

export interface HalfZones {
  names: Box;
  score: Box;
  foot: number;
}

/** Splits a half among the players' names, the score and the call under it. */
export function halfZones(
  { half, banner, callSize }: ScoreboardLayout,
  longNames: boolean,
): HalfZones {
  const margin = callSize * 0.5;
  const names = Math.round(longNames ? Math.max(72, callSize * 3.4) : Math.max(56, callSize * 2.4));
  const foot = Math.round(callSize * 2.05);
  return {
    names: { width: half.width - 2 * margin, height: names },
    score: { width: half.width, height: half.height - banner - names - foot },
    foot,
  };
}

export function hasLongNames(players: readonly { name: string }[]): boolean {
  return players.some(({ name }) => [...name].length > (players.length > 2 ? 7 : 16));
}
