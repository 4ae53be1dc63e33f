import type { Mode } from '@club-scoreboard/core';

import { sizes } from '@/constants/theme';

import type { Box } from '../text/fitText';

/** Heights in dp. Every part has a fixed one, so nothing that appears moves a target. */
export const BAR = 56;
export const NET = 64;
export const DIVIDER = 4;

/** The advance of a digit, and the height that a score takes, in ems. */
const DIGIT_WIDTH = 0.667;
export const SCORE_LINE = 0.8;

/** From this width, a form's fields fit side by side. */
const WIDE_FORM = 760;
const WIDEST_NARROW_FORM = 480;

export interface ScoreboardLayout {
  landscape: boolean;
  sideBySide: boolean;
  half: Box;
  /** Kept free at the top of each half, for the banner. */
  banner: number;
  /** The size of names and calls, which grows with the scoreboard. */
  callSize: number;
  /** The height of the keys under the halves. */
  keySize: number;
  /** Where the queen's keys or the form go, and their height, or their width if `beside`. */
  panel: { place: 'below' | 'beside' | 'scrolling'; size: number };
}

function clamp(value: number, least: number, most: number): number {
  return Math.round(Math.min(most, Math.max(least, value)));
}

function panelFor(mode: Mode, { width, height }: Box, keySize: number): ScoreboardLayout['panel'] {
  const landscape = width > height;
  if (mode === 'player') return { place: 'below', size: landscape ? 0 : NET };
  if (mode === 'advance')
    return { place: 'below', size: landscape ? keySize + 12 : 2 * keySize + 52 };
  if (width >= WIDE_FORM && height >= sizes.tablet) {
    return { place: 'below', size: mode === 'quick' ? keySize + 172 : 2 * keySize + 156 };
  }
  return landscape
    ? { place: 'beside', size: Math.min(width / 2, WIDEST_NARROW_FORM) }
    : { place: 'scrolling', size: 0 };
}

function halfBeside(
  panel: ScoreboardLayout['panel'],
  { width, height }: Box,
  landscape: boolean,
): Box {
  const across = (room: number): number => (room - DIVIDER) / 2;
  if (panel.place === 'beside') return { width: across(width - panel.size), height };
  if (panel.place === 'scrolling')
    return { width: across(width), height: clamp(height * 0.28, 200, 400) };
  return landscape
    ? { width: across(width), height: height - panel.size }
    : { width, height: (height - panel.size) / 2 };
}

/**
 * Lays out by the window's shape, not the device's, so split screen and a refused lock look right.
 * `strips` counts the clock and the list of other matches, which in landscape are part of the bar.
 */
export function scoreboardLayout(window: Box, mode: Mode, strips: number): ScoreboardLayout {
  const { width, height } = window;
  const landscape = width > height;
  const keyShare = mode === 'simple' ? 0.07 : 0.09;
  const keySize = clamp(Math.min(width * 0.7, height) * keyShare, sizes.touch, 88);
  const panel = panelFor(mode, window, keySize);
  const bars = BAR * (landscape ? 1 : 1 + strips);
  const half = halfBeside(panel, { width, height: height - bars }, landscape);
  return {
    landscape,
    sideBySide: landscape || panel.place === 'scrolling',
    half,
    banner: clamp(half.height * 0.055, 28, 56),
    callSize: clamp(Math.min(half.width * 0.07, half.height * 0.072), 19, 80),
    keySize,
    panel,
  };
}

/** One and two digits share a size, so the score does not jump at 10. */
export function scoreSize(box: Box, score: number): number {
  const digits = Math.max(2, String(score).length);
  const fitted = Math.min(box.height / SCORE_LINE, (box.width * 0.96) / (digits * DIGIT_WIDTH));
  return Math.max(24, Math.floor(fitted));
}

export interface HalfZones {
  names: Box;
  score: Box;
  foot: number;
}

/** Splits a half among the players' names, the score and the `footRows` of calls under it. */
export function halfZones(
  { half, banner, callSize }: ScoreboardLayout,
  longNames: boolean,
  footRows: 1 | 2,
): HalfZones {
  const margin = callSize * 0.5;
  const names = Math.round(longNames ? Math.max(72, callSize * 3.4) : Math.max(56, callSize * 2.4));
  const foot = Math.round(callSize * (footRows === 2 ? 2.05 : 1.35));
  return {
    names: { width: half.width - 2 * margin, height: names },
    score: { width: half.width, height: half.height - banner - names - foot },
    foot,
  };
}

export function hasLongNames(players: readonly { name: string }[]): boolean {
  return players.some(({ name }) => [...name].length > (players.length > 2 ? 7 : 16));
}
