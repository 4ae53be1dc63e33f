import {
  fillsEverySeat,
  rematchLineUp,
  WINNER_STAYS_SECONDS,
  type LineUp,
  type TonightStation,
} from '@club-scoreboard/core';
import { router } from 'expo-router';
import { useState } from 'react';

import { useConnection } from '@/stores/connection';
import { stopCountdown, useStoppedCountdowns } from '@/stores/countdowns';
import type { DeviceMatch } from '@/stores/matches';
import { freeStation } from '@/stores/nightActions';
import { showFailure } from '@/stores/toast';

import { loserIds, nextLineUp } from './afterMatch';
import { returnToClub, seatingHref } from './navigation';
import { useCountdown } from './useCountdown';
import { useInForeground } from './useInForeground';
import type { Night } from './useNight';
import { useSeating } from './useSeating';
import { useStationState } from './useStationState';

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
