export const SEATS = ['A1', 'A2', 'B1', 'B2'] as const;
export const SIDES = ['A', 'B'] as const;

export type Seat = (typeof SEATS)[number];
export type Side = (typeof SIDES)[number];

const SINGLES_SEATS: readonly Seat[] = ['A1', 'B1'];
const PARTNERS: Record<Seat, Seat> = { A1: 'A2', A2: 'A1', B1: 'B2', B2: 'B1' };

export function seatsFor(teamSize: 1 | 2): readonly Seat[] {
  return teamSize === 1 ? SINGLES_SEATS : SEATS;
}

export function sideOf(seat: Seat): Side {
  return seat[0] === 'A' ? 'A' : 'B';
}

export function seatsOfSide(side: Side, teamSize: 1 | 2): Seat[] {
  return seatsFor(teamSize).filter((seat) => sideOf(seat) === side);
}

export function otherSide(side: Side): Side {
  return side === 'A' ? 'B' : 'A';
}

/** In singles a player stands in for their own partner, so one serve rotation fits both. */
export function partnerOf(seat: Seat, teamSize: 1 | 2): Seat {
  return teamSize === 1 ? seat : PARTNERS[seat];
}

export function fillsEverySeat(players: readonly { seat: Seat }[], teamSize: 1 | 2): boolean {
  const seats = seatsFor(teamSize);
  return (
    players.length === seats.length &&
    seats.every((seat) => players.some((player) => player.seat === seat))
  );
}
