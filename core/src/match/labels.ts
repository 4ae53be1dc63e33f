import { isolated } from '../text';
import { rulesOf, type Rules } from './rules';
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

function pointsGameLabels({ target, boardLimit, minutes }: Rules): string[] {
  return [
    `${target} points`,
    ...(boardLimit ? [boardLimit === 1 ? '1 board' : `${boardLimit} boards`] : []),
    ...(minutes ? [`${minutes} min`] : []),
  ];
}

/** Such as "To 11 · Best of 3", "29 points · Flower" or "25 points · 8 boards". */
export function formatLabel(setup: Setup): string {
  const rules = rulesOf(setup);
  const { addsUp, target, bestOf } = rules;
  const { carromVariant = 'standard', headStart } = setup;
  return [
    ...(addsUp ? pointsGameLabels(rules) : [target && `To ${target}`]),
    (bestOf > 1 || !target) && `Best of ${bestOf}`,
    headStart && `Head start ${rules.headStart.A}–${rules.headStart.B}`,
    carromVariant !== 'standard' && VARIANT_LABELS[carromVariant],
  ]
    .filter(Boolean)
    .join(' · ');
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
    .map((player) => isolated(player.name))
    .join(' & ');
}

/** Such as "Asha & Ben vs Chen & Dev". */
export function matchTitle(players: Players): string {
  return `${sideName(players, 'A')} vs ${sideName(players, 'B')}`;
}

/** A deleted account has no name, nor has a new one until it chooses one. */
export function shownName(displayName: string): string {
  return displayName || 'Unnamed player';
}
