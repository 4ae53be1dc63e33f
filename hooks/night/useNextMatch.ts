import {
  checkInIdsOf,
  fillsEverySeat,
  fixtureLineUp,
  othersWait,
  rematchLineUp,
  WINNER_STAYS_SECONDS,
  type LineUp,
  type NextFixture,
  type TonightStation,
} from '@club-scoreboard/core';
import { router } from 'expo-router';
import { useState } from 'react';

import { useIsFixture, useNextFixture } from '@/hooks/groups/useGroups';
import { useConnection } from '@/stores/connection';
import { stopCountdown, useStoppedCountdowns } from '@/stores/countdowns';
import type { DeviceMatch } from '@/stores/matches';
import { freeStation } from '@/stores/nightActions';
import { usePassing } from '@/stores/passes';

import { nextLineUp } from './afterMatch';
import { drawHref, returnToClub, seatingHref } from './navigation';
import { useCountdown } from './useCountdown';
import { useInForeground } from './useInForeground';
import type { Night } from './useNight';
import { useSeating } from './useSeating';
import { useStationState } from './useStationState';

type Choice = 'fixture' | 'winnerStays' | 'rematch' | 'draw' | 'free';

interface Offers {
  /** A round robin goes before the queue. */
  fixture: NextFixture | null;
  lineUp: LineUp | null;
}

export interface NextMatch extends Offers {
  /** Null while no countdown runs. */
  secondsLeft: number | null;
  /** The choice that is on its way to the server. */
  pending: Choice | null;
  /** Why the last choice failed. */
  error: string | null;
  /** Whom to offer with no connection: the same players after Rematch, and otherwise `lineUp`. */
  offlineLineUp: LineUp;
  choose: (choice: Choice) => void;
  stopCountdown: () => void;
}

/** What may follow a finished match on its station. */
export function useNextMatch(night: Night, match: DeviceMatch, station: TonightStation): NextMatch {
  const clubId = night.club.id;
  const seating = useSeating(clubId);
  const passing = usePassing(match.id);
  const [chosen, setChosen] = useState<Offers & { choice: Choice }>();
  const offers = {
    fixture: useNextFixture(clubId, station.sport),
    lineUp: nextLineUp(night, match, passing),
  };
  // Once seated, the players are busy: the button keeps the names that it was pressed with.
  const { fixture, lineUp } = seating.busy && chosen ? chosen : offers;
  const full = lineUp !== null && fillsEverySeat(lineUp.players, lineUp.setup.teamSize);
  const stop = (): void => stopCountdown(match.id, match.events.length);

  const choose = (choice: Choice): void => {
    if (seating.busy) return;
    stop();
    setChosen({ ...offers, choice });
    const place = { stationId: station.id, afterMatchId: match.id };
    if (choice === 'free') {
      // Without a connection, the station's hold runs out by itself.
      freeStation(clubId, match.id).catch(() => undefined);
      returnToClub();
    } else if (choice === 'rematch') void seating.run({ ...rematchLineUp(match), ...place });
    else if (choice === 'fixture' && fixture)
      void seating.run({ ...fixtureLineUp(fixture), ...place });
    else if (choice === 'draw') router.replace(drawHref(clubId, station.id, match.id));
    else if (full) void seating.run({ ...lineUp, ...place, passing });
    else router.replace(seatingHref(clubId, station.id, match.id));
  };

  const due = useCountdownDue(night, match, station) && full && othersWait(night, match, passing);
  const subject = due && !fixture ? checkInIdsOf(lineUp.players).join() : null;
  const secondsLeft = useCountdown(WINNER_STAYS_SECONDS, subject, () => choose('winnerStays'));

  const pending = seating.busy && chosen ? chosen.choice : null;
  const offlineLineUp = lineUp && chosen?.choice !== 'rematch' ? lineUp : rematchLineUp(match);
  const { error } = seating;
  return {
    fixture,
    lineUp,
    secondsLeft,
    pending,
    error,
    offlineLineUp,
    choose,
    stopCountdown: stop,
  };
}

function useCountdownDue(night: Night, match: DeviceMatch, station: TonightStation): boolean {
  const stopped = useStoppedCountdowns((stops) => stops[match.id] === match.events.length);
  const online = useConnection((connection) => connection.online);
  const inForeground = useInForeground();
  const held = useStationState(station) === 'held' && station.matchId === match.id;
  const syncedHere = match.role === 'scorer' && match.sync === 'synced';
  const wasFixture = useIsFixture(night.club.id, match.id);
  const wanted = night.winnerStays && !wasFixture && !stopped;
  return wanted && syncedHere && held && online && inForeground;
}
