import {
  randomDoubles,
  SEATS,
  seatsFor,
  type Seat,
  type SeatedPerson,
  type Setup,
} from '@club-scoreboard/core';

export function emptySeats(players: readonly SeatedPerson[], teamSize: Setup['teamSize']): Seat[] {
  return seatsFor(teamSize).filter((seat) => !players.some((player) => player.seat === seat));
}

/** Drops those who have left or sat down elsewhere, and the seats that the format lacks. */
export function stillSeated(
  players: readonly SeatedPerson[],
  teamSize: Setup['teamSize'],
  freeIds: readonly string[],
): SeatedPerson[] {
  const seats = seatsFor(teamSize);
  return players.filter(
    ({ seat, checkInId }) => seats.includes(seat) && freeIds.includes(checkInId),
  );
}

/** Two random pairs. Those already picked stay in, and the free people make up the four. */
export function drawDoubles(
  picked: readonly string[],
  freeIds: readonly string[],
  random: () => number,
): SeatedPerson[] | null {
  const drawn = randomDoubles(freeIds, random);
  if (!drawn) return null;
  const four = [...new Set([...picked, ...drawn.map((player) => player.checkInId)])];
  return randomDoubles(four.slice(0, SEATS.length), random);
}
