import {
  fillFromQueue,
  freePeople,
  withTeamSize,
  type LineUp,
  type Seat,
  type SeatedPerson,
  type Setup,
} from '@club-scoreboard/core';
import { useState } from 'react';

import { drawDoubles, emptySeats, stillSeated } from './seatDraft';
import type { Night } from './useNight';

export interface SeatDraft {
  setup: Setup;
  setSetup: (setup: Setup) => void;
  players: SeatedPerson[];
  /** Where the next person tapped will sit; undefined when every seat is taken. */
  nextSeat: Seat | undefined;
  /** Whom the head of the queue would add. */
  fromQueue: SeatedPerson[];
  togglePerson: (checkInId: string) => void;
  /** Empties the seat, and makes it the next to fill. */
  chooseSeat: (seat: Seat) => void;
  takeFromQueue: () => void;
  /** Undefined with fewer than four people free. */
  shuffle: (() => void) | undefined;
}

/** The seats being filled on the seating screen. */
export function useSeatDraft(night: Night, start: Omit<LineUp, 'queueEntryIds'>): SeatDraft {
  const [setup, setSetup] = useState(start.setup);
  const [picks, setPicks] = useState(start.players);
  const [wantedSeat, setWantedSeat] = useState<Seat>();
  const freeIds = freePeople(night).map((person) => person.checkInId);
  const players = stillSeated(picks, setup.teamSize, freeIds);
  const pickedIds = players.map((player) => player.checkInId);
  const empty = emptySeats(players, setup.teamSize);
  const nextSeat = empty.find((seat) => seat === wantedSeat) ?? empty[0];
  const fromQueue = fillFromQueue(night, setup, players).players.slice(players.length);

  const togglePerson = (checkInId: string): void => {
    if (pickedIds.includes(checkInId)) {
      return setPicks(players.filter((player) => player.checkInId !== checkInId));
    }
    // With every seat taken, the newcomer replaces whoever was picked last.
    const seat = nextSeat ?? players.at(-1)?.seat ?? 'A1';
    setPicks([...players.filter((player) => player.seat !== seat), { seat, checkInId }]);
  };
  const shuffle = (): void => {
    setSetup(withTeamSize(setup, 2));
    setPicks(drawDoubles(pickedIds, freeIds, Math.random) ?? players);
  };

  return {
    setup,
    setSetup,
    players,
    nextSeat,
    fromQueue,
    togglePerson,
    chooseSeat: (seat) => {
      setPicks(players.filter((player) => player.seat !== seat));
      setWantedSeat(seat);
    },
    takeFromQueue: () => setPicks([...players, ...fromQueue]),
    shuffle: freeIds.length >= 4 ? shuffle : undefined,
  };
}
