import {
  fillsEverySeat,
  matchWinner,
  queueFor,
  rematchLineUp,
  sideOf,
  WINNER_STAYS_SECONDS,
  winnerStaysLineUp,
  type LineUp,
  type TonightStation,
} from '@club-scoreboard/core';
import { router } from 'expo-router';
import { useState } from 'react';

import { useTask, type Task } from '@/hooks/useTask';
import { useConnection } from '@/stores/connection';
import { stopCountdown, useStoppedCountdowns } from '@/stores/countdowns';
import type { DeviceMatch } from '@/stores/matches';
import { freeStation, joinQueue } from '@/stores/nightActions';
import { expectSecondTap } from '@/stores/secondTap';
import { showFailure } from '@/stores/toast';

import { returnToClub, seatingHref } from './navigation';
import { useAttemptId } from './useAttemptId';
import { useCountdown } from './useCountdown';
import { useInForeground } from './useInForeground';
import type { Night } from './useNight';
import { useSeating } from './useSeating';
import { useStationState } from './useStationState';

/** Who plays next if the winners stay; null for a match that nobody won. */
export function nextLineUp(night: Night, match: DeviceMatch): LineUp | null {
  const winner = matchWinner(match.setup, match.games);
  // Until the finish has synced, the panel still has its players at the station.
  const people = night.people.map((person) =>
    person.matchId === match.id ? { ...person, matchId: null } : person,
  );
  return winner && winnerStaysLineUp({ people, queue: night.queue }, match, winner);
}

export function loserIds(match: DeviceMatch): string[] {
  const winner = matchWinner(match.setup, match.games);
  return match.players.flatMap(({ seat, checkInId }) =>
    winner && checkInId && sideOf(seat) !== winner ? [checkInId] : [],
  );
}

type Choice = 'winnerStays' | 'rematch' | 'free';

export interface NextMatch {
  lineUp: LineUp | null;
  /** Null while no countdown runs. */
  secondsLeft: number | null;
  /** The choice that is on its way to the server. */
  pending: Choice | null;
  choose: (choice: Choice) => void;
  stopCountdown: () => void;
}

/** What may follow a finished match on its station. */
export function useNextMatch(night: Night, match: DeviceMatch, station: TonightStation): NextMatch {
  const clubId = night.club.id;
  const seating = useSeating(clubId, showFailure);
  const [chosen, setChosen] = useState<{ choice: Choice; lineUp: LineUp | null }>();
  // Once seated, the players are busy: the button keeps the names that it was pressed with.
  const lineUp = seating.busy && chosen ? chosen.lineUp : nextLineUp(night, match);
  const full = lineUp !== null && fillsEverySeat(lineUp.players, lineUp.setup.teamSize);
  const stop = (): void => stopCountdown(match.id, match.events.length);

  const choose = (choice: Choice): void => {
    if (seating.busy) return;
    stop();
    expectSecondTap();
    setChosen({ choice, lineUp });
    const place = { stationId: station.id, afterMatchId: match.id };
    if (choice === 'free') {
      // Without a connection, the station's hold runs out by itself.
      freeStation(clubId, match.id).catch(() => undefined);
      returnToClub();
    } else if (choice === 'rematch') void seating.run({ ...rematchLineUp(match), ...place });
    else if (full) void seating.run({ ...lineUp, ...place });
    else router.replace(seatingHref(clubId, station.id, match.id));
  };

  const losers = loserIds(match);
  const newOpponents = full && !lineUp.players.some(({ checkInId }) => losers.includes(checkInId));
  const due = useCountdownDue(night, match, station) && newOpponents;
  const subject = due ? lineUp.queueEntryIds.join() : null;
  const secondsLeft = useCountdown(WINNER_STAYS_SECONDS, subject, () => choose('winnerStays'));

  const pending = seating.busy && chosen ? chosen.choice : null;
  return { lineUp, secondsLeft, pending, choose, stopCountdown: stop };
}

function useCountdownDue(night: Night, match: DeviceMatch, station: TonightStation): boolean {
  const stopped = useStoppedCountdowns((stops) => stops[match.id] === match.events.length);
  const online = useConnection((connection) => connection.online);
  const inForeground = useInForeground();
  const held = useStationState(station) === 'held' && station.matchId === match.id;
  const syncedHere = match.role === 'scorer' && match.sync === 'synced';
  return night.club.winnerStays && syncedHere && held && online && inForeground && !stopped;
}

export interface Rejoin extends Task<[]> {
  allowed: boolean;
  waiting: boolean;
}

/** Puts the losers of a match at the back of the queue. */
export function useRejoin(night: Night, match: DeviceMatch): Rejoin {
  const idFor = useAttemptId();
  const { sport } = match.setup;
  const checkInIds = loserIds(match);
  const team = { sport, checkInIds };
  const task = useTask(() => joinQueue(night.club.id, { ...team, id: idFor(team) }), showFailure);
  const mine = checkInIds.some((id) => id === night.me?.checkInId);
  return {
    ...task,
    allowed: checkInIds.length > 0 && (night.staff || mine),
    waiting: queueFor(night, sport).some((entry) =>
      entry.checkInIds.some((id) => checkInIds.includes(id)),
    ),
  };
}
