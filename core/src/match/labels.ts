import { bestOf, targetOf } from './formats';
import { sideOf, type Seat, type Side } from './seats';
import type { CarromVariant, Mode, Setup, Sport } from './setup';

export const SPORT_LABELS: Record<Sport, string> = { tt: 'Table tennis', carrom: 'Carrom' };

export const STATION_NOUNS: Record<Sport, string> = { tt: 'Table', carrom: 'Board' };

export const TEAM_SIZE_LABELS: Record<Setup['teamSize'], string> = { 1: 'Singles', 2: 'Doubles' };

export const MODE_LABELS: Record<Mode, string> = {
  player: 'Player',
  quick: 'Quick',
  simple: 'Simple',
  advance: 'Advance',
};

export const VARIANT_LABELS: Record<CarromVariant, string> = {
  standard: 'Standard',
  flower: 'Flower',
  tower: 'Tower',
};

/** Such as "To 11 · Best of 3" or "29 points · Flower". */
export function formatLabel(setup: Setup): string {
  const length = bestOf(setup);
  const target = targetOf(setup.format);
  if (setup.sport === 'tt')
    return length === 1 ? `To ${target}` : `To ${target} · Best of ${length}`;
  const format = length === null ? `${target} points` : `Best of ${length}`;
  const { carromVariant = 'standard' } = setup;
  return carromVariant === 'standard' ? format : `${format} · ${VARIANT_LABELS[carromVariant]}`;
}

export type Players = readonly { seat: Seat; name: string }[];

export function nameAt(players: Players, seat: Seat): string {
  return players.find((player) => player.seat === seat)?.name ?? seat;
}

/** Such as "Asha & Ben". */
export function sideName(players: Players, side: Side): string {
  return players
    .filter((player) => sideOf(player.seat) === side)
    .sort((first, second) => (first.seat < second.seat ? -1 : 1))
    .map((player) => player.name)
    .join(' & ');
}

/** Such as "Asha & Ben vs Chen & Dev". */
export function matchTitle(players: Players): string {
  const title = `${sideName(players, 'A')} vs ${sideName(players, 'B')}`;
  // A first name in a right-to-left script would turn the line, and so swap the sides of its score.
  return /^\P{L}*[\u0590-\u08FF]/u.test(title) ? `\u200E${title}` : title;
}

/** A deleted account has no name, nor has a new one until it chooses one. */
export function shownName(displayName: string): string {
  return displayName || 'Unnamed player';
}
