import type { MatchSummary } from '../api/matches';
import type { Tonight } from '../api/tonight';
import { startState } from '../match/replay';
import { otherSide, SEATS, seatsOfSide, sideOf, SIDES, type Seat, type Side } from '../match/seats';
import type { Setup } from '../match/setup';
import { freePeople, queueFor } from './availability';

export interface SeatedPerson {
  seat: Seat;
  checkInId: string;
}

/** A seating without its station. It may have empty seats: `fillsEverySeat` tells. */
export interface LineUp {
  setup: Setup;
  players: SeatedPerson[];
  /** The queue entries that it draws on. */
  queueEntryIds: string[];
}

type Hall = Pick<Tonight, 'people' | 'queue'>;
type PlayedMatch = Pick<MatchSummary, 'setup' | 'players'>;

function seatInOrder(seats: readonly Seat[], checkInIds: readonly string[]): SeatedPerson[] {
  return seats.flatMap((seat, index) => {
    const checkInId = checkInIds[index];
    return checkInId ? [{ seat, checkInId }] : [];
  });
}

/** The first entries that make exactly `size` free people: a team, or two who wait alone. */
function firstWaiting(hall: Hall, lineUp: LineUp, size: number): Tonight['queue'] {
  const available = new Set(freePeople(hall).map((person) => person.checkInId));
  for (const player of lineUp.players) available.delete(player.checkInId);
  const ready = queueFor(hall, lineUp.setup.sport).filter((entry) =>
    entry.checkInIds.every((id) => available.has(id)),
  );
  const solos = ready.filter((entry) => entry.checkInIds.length === 1).slice(0, size);
  const first = ready.find(
    (entry) => entry.checkInIds.length === size || (entry === solos[0] && solos.length === size),
  );
  if (!first) return [];
  return first.checkInIds.length === size ? [first] : solos;
}

function fillSide(hall: Hall, lineUp: LineUp, side: Side): LineUp {
  const empty = seatsOfSide(side, lineUp.setup.teamSize).filter(
    (seat) => !lineUp.players.some((player) => player.seat === seat),
  );
  const entries = firstWaiting(hall, lineUp, empty.length);
  const arrivals = entries.flatMap((entry) => entry.checkInIds);
  return {
    setup: lineUp.setup,
    players: [...lineUp.players, ...seatInOrder(empty, arrivals)],
    queueEntryIds: [...lineUp.queueEntryIds, ...entries.map((entry) => entry.id)],
  };
}

/** Fills the empty seats from the head of the queue. A waiting pair is never split. */
export function fillFromQueue(hall: Hall, setup: Setup, seated: SeatedPerson[] = []): LineUp {
  const start: LineUp = { setup, players: seated, queueEntryIds: [] };
  return SIDES.reduce((lineUp, side) => fillSide(hall, lineUp, side), start);
}

function seatedIn({ players }: PlayedMatch): SeatedPerson[] {
  return players.flatMap(({ seat, checkInId }) => (checkInId ? [{ seat, checkInId }] : []));
}

/**
 * The winners keep their seats, and the first team waiting takes the other side. Seats stay empty
 * where nobody suitable waits, or where a winner has left or sat down elsewhere.
 */
export function winnerStaysLineUp(hall: Hall, match: PlayedMatch, winner: Side): LineUp {
  const free = new Set(freePeople(hall).map((person) => person.checkInId));
  const players = seatedIn(match).filter(
    ({ seat, checkInId }) => sideOf(seat) === winner && free.has(checkInId),
  );
  return fillSide(hall, { setup: match.setup, players, queueEntryIds: [] }, otherSide(winner));
}

/** The same game again. In table tennis, whoever received first now serves first. */
export function rematchSetup(setup: Setup): Setup {
  if (setup.sport !== 'tt') return setup;
  const { server, receiver } = startState(setup);
  return { ...setup, firstServer: receiver, firstReceiver: server };
}

export function rematchLineUp(match: PlayedMatch): LineUp {
  return { setup: rematchSetup(match.setup), players: seatedIn(match), queueEntryIds: [] };
}

/** Four of the candidates in two pairs, or null if they are fewer. `random` is as `Math.random`. */
export function randomDoubles(
  checkInIds: readonly string[],
  random: () => number,
): SeatedPerson[] | null {
  const hat = [...new Set(checkInIds)];
  if (hat.length < SEATS.length) return null;
  const drawn = SEATS.flatMap(() => hat.splice(Math.floor(random() * hat.length), 1));
  return seatInOrder(SEATS, drawn);
}
