import { SIDES, type Side } from './seats';
import type { Format, Setup } from './setup';
import { gamesWon, totalPoints, type Game } from './state';

const TARGETS: Record<Format, number> = {
  tt10: 10,
  tt11: 11,
  tt20: 20,
  tt21: 21,
  pts29: 29,
  bo1: 0,
  bo3: 0,
  bo5: 0,
  bo7: 0,
};

const CARROM_BEST_OF: Partial<Record<Format, number>> = { bo1: 1, bo3: 3, bo5: 5, bo7: 7 };

/** The points that win a table tennis game or the 29-point game; 0 where points decide nothing. */
export function targetOf(format: Format): number {
  return TARGETS[format];
}

/** The most games that the match can have; null in the 29-point game, which has any number. */
export function bestOf(setup: Setup): number | null {
  return setup.sport === 'tt' ? (setup.bestOf ?? 1) : (CARROM_BEST_OF[setup.format] ?? null);
}

export function matchWinner(setup: Setup, games: readonly Game[]): Side | null {
  const length = bestOf(setup);
  const hasWon = (side: Side): boolean =>
    length === null
      ? totalPoints(games, side) >= targetOf(setup.format)
      : gamesWon(games, side) > length / 2;
  return SIDES.find(hasWon) ?? null;
}

export function isPointByPoint(setup: Setup): boolean {
  return setup.mode === 'player' || setup.mode === 'advance';
}

/** The same match with results typed in, as a correction gives them: Quick or Simple mode. */
export function entrySetup(setup: Setup): Setup {
  return { ...setup, mode: setup.sport === 'tt' ? 'quick' : 'simple' };
}
