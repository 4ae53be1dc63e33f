import {
  nameAt,
  sideName,
  SIDES,
  type Players,
  type Seat,
  type Setup,
  type Side,
} from '@club-scoreboard/core';

import { colors } from '@/constants/theme';

export interface SetupProps {
  value: Setup;
  onChange: (setup: Setup) => void;
}

export const SIDE_COLORS: Record<Side, string> = { A: colors.side.a, B: colors.side.b };

export function seatOptions(
  players: Players,
  seats: readonly Seat[],
): { value: Seat; label: string }[] {
  return seats.map((seat) => ({ value: seat, label: nameAt(players, seat) }));
}

export function sideOptions(players: Players): { value: Side; label: string }[] {
  return SIDES.map((side) => ({ value: side, label: sideName(players, side) || `Side ${side}` }));
}
