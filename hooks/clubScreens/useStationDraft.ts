import {
  fillFromQueue,
  fillsEverySeat,
  seatsFor,
  stationSetup,
  withTeamSize,
  type Seat,
  type Setup,
  type TonightStation,
} from '@club-scoreboard/core';
import { useState } from 'react';

import { useCountdown } from '@/hooks/night/useCountdown';
import type { Night } from '@/hooks/night/useNight';

import type { WalkUp } from './useWalkUps';

/** Names that someone tapped and walked away from must not wait for the next person. */
const FORGET_SECONDS = 60;

export interface StationDraft {
  setup: Setup;
  setSetup: (setup: Setup) => void;
  picked: string[];
  setPicked: (playerIds: string[]) => void;
  /** Those picked or, while nobody is, a whole match from Up Next. */
  players: (WalkUp & { seat: Seat })[];
  queueEntryIds: string[];
}

/** The next match at a station's screen. Two names make singles, and four make doubles. */
export function useStationDraft(
  night: Night,
  station: TonightStation,
  free: readonly WalkUp[],
  staying: string[],
): StationDraft {
  const [tapped, setPicked] = useState(staying);
  const [chosen, setSetup] = useState<Setup>();
  useCountdown(FORGET_SECONDS, tapped.join() || null, () => setPicked([]));

  const game = chosen ?? stationSetup(night, station);
  const byHand = tapped.flatMap((id) => free.find(({ playerId }) => playerId === id) ?? []);
  const picked = byHand.map(({ playerId }) => playerId);
  const draft = { setSetup, picked, setPicked };

  const called = fillFromQueue(night, game);
  if (picked.length === 0 && fillsEverySeat(called.players, game.teamSize)) {
    const players = called.players.flatMap(({ seat, checkInId }) =>
      free
        .filter((person) => person.checkInId === checkInId)
        .map((person) => ({ ...person, seat })),
    );
    return { ...draft, ...called, players };
  }
  const teamSize = picked.length > 2 ? 2 : 1;
  const players = seatsFor(teamSize).flatMap((seat, index) => {
    const person = byHand[index];
    return person ? [{ ...person, seat }] : [];
  });
  const setup = picked.length > 1 ? withTeamSize(game, teamSize) : game;
  return { ...draft, setup, players, queueEntryIds: [] };
}
