import { seatsFor, type Players, type Queen, type Setup } from '@club-scoreboard/core';

import { seatOptions } from '@/components/setup';

export const QUEEN_LABEL = 'Queen covered by';

export function queenOptions(setup: Setup, players: Players): { value: Queen; label: string }[] {
  return [
    ...seatOptions(players, seatsFor(setup.teamSize)),
    { value: 'none', label: 'Not covered' },
  ];
}
