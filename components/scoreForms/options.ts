import { seatsFor, type Players, type Queen, type Setup } from '@club-scoreboard/core';

import { seatOptions } from '@/components/setup';

export const QUEEN_LABEL = 'Queen covered by';

export function queenOptions(setup: Setup, players: Players): { value: Queen; label: string }[] {
  return [
    ...seatOptions(players, seatsFor(setup.teamSize)),
    { value: 'none', label: 'Not covered' },
  ];
}

/** Nine coins and a queen of three. */
export const USUAL_BOARD_POINTS = 12;

export function numberOptions(from: number, to: number): { value: number; label: string }[] {
  return Array.from({ length: to - from + 1 }, (_, index) => ({
    value: from + index,
    label: String(from + index),
  }));
}
