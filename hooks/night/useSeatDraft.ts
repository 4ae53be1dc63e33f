import {
  checkInIdsOf,
  drawDoubles,
  fillFromQueue,
  freePeople,
  SEATS,
  seatsFor,
  withTeamSize,
  type LineUp,
  type Seat,
  type SeatedPerson,
  type Setup,
} from '@club-scoreboard/core';
import { useState } from 'react';

import type { Night } from './useNight';

export interface SeatDraft extends LineUp {
  setSetup: (setup: Setup) => void;
  /** Where the next person tapped will sit; undefined when every seat is taken. */
  nextSeat: Seat | undefined;
  /** Whom the head of the queue would add. */
  fromQueue: SeatedPerson[];
  /** Those who were picked, and have since left or sat down elsewhere. */
  lostIds: string[];
  togglePerson: (checkInId: string) => void;
  /** Empties the seat, and makes it the next to fill. */
  chooseSeat: (seat: Seat) => void;
  takeFromQueue: () => void;
  /** Undefined with fewer than four people free. */
  draw: (() => void) | undefined;
}

interface Picks extends Omit<LineUp, 'setup'> {
  /** After a draw: those who were picked before it, and stay in the next. */
  beforeDraw?: string[];
}

export type DraftStart = LineUp & Picks;

/** The seats being filled on the seating screen. */
export function useSeatDraft(night: Night, initial: DraftStart | (() => DraftStart)): SeatDraft {
  const [start] = useState(initial);
  const [setup, setSetup] = useState(start.setup);
  const [picks, setPicks] = useState<Picks>(start);
  const [wantedSeat, setWantedSeat] = useState<Seat>();
  const seats = seatsFor(setup.teamSize);
  const freeIds = checkInIdsOf(freePeople(night));
  const players = picks.players.filter(
    ({ seat, checkInId }) => seats.includes(seat) && freeIds.includes(checkInId),
  );
  const pickedIds = checkInIdsOf(players);
  const empty = seats.filter((seat) => !players.some((player) => player.seat === seat));
  const nextSeat = empty.find((seat) => seat === wantedSeat) ?? empty[0];
  const called = fillFromQueue(night, setup, players);
  const pickByHand = (chosen: SeatedPerson[]): void =>
    setPicks({ players: chosen, queueEntryIds: [] });

  const togglePerson = (checkInId: string): void => {
    if (pickedIds.includes(checkInId)) {
      return pickByHand(players.filter((player) => player.checkInId !== checkInId));
    }
    // With every seat taken, the newcomer replaces whoever was picked last.
    const seat = nextSeat ?? players.at(-1)?.seat ?? 'A1';
    pickByHand([...players.filter((player) => player.seat !== seat), { seat, checkInId }]);
  };
  const draw = (): void => {
    const beforeDraw = picks.beforeDraw ?? pickedIds;
    setSetup(withTeamSize(setup, 2));
    const drawn = drawDoubles(night, Math.random, beforeDraw) ?? players;
    setPicks({ players: drawn, queueEntryIds: [], beforeDraw });
  };

  return {
    setup,
    setSetup,
    players,
    queueEntryIds: picks.queueEntryIds.filter((id) => night.queue.some((entry) => entry.id === id)),
    nextSeat,
    fromQueue: called.players.slice(players.length),
    lostIds: checkInIdsOf(picks.players).filter((id) => !freeIds.includes(id)),
    togglePerson,
    chooseSeat: (seat) => {
      pickByHand(players.filter((player) => player.seat !== seat));
      setWantedSeat(seat);
    },
    takeFromQueue: () => setPicks(called),
    draw: freeIds.length >= SEATS.length ? draw : undefined,
  };
}
