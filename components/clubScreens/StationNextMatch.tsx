import { checkInIdsOf, fillsEverySeat, SEATS } from '@club-scoreboard/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { OfflineChoices } from '@/components/offline/OfflineNextMatch';
import { Spinner } from '@/components/shared';
import { Button } from '@/components/ui';
import { catchUpQueue, playerIdsOf, seatAtStation } from '@/hooks/clubScreens/stationActions';
import { useCarriedOnNight } from '@/hooks/clubScreens/useCarriedOnNight';
import { returnToClub, seatingHref } from '@/hooks/night/navigation';
import { useAttemptId } from '@/hooks/night/useAttemptId';
import type { Night } from '@/hooks/night/useNight';
import { playOffline, type OfflineLineUp } from '@/hooks/offline/playOffline';
import { useTask } from '@/hooks/shared/useTask';
import { useIsCutOff } from '@/stores/connection';
import type { DeviceMatch } from '@/stores/matches';
import { showFailure } from '@/stores/toast';

interface StationNextMatchProps {
  night: Night;
  match: DeviceMatch;
  stationId: string;
}

/** Keeps a station's screen going by the club's rules as its connection goes and comes back. */
export function StationNextMatch({ night, match, stationId }: StationNextMatchProps): ReactElement {
  const clubId = night.club.id;
  const carriedOn = useCarriedOnNight(night);
  const cutOff = useIsCutOff();
  const idFor = useAttemptId();

  const play = useTask(async (lineUp: OfflineLineUp) => {
    const { setup, players } = lineUp;
    if (!fillsEverySeat(players, setup.teamSize)) {
      return router.replace(
        seatingHref(clubId, stationId, players.length > 0 ? match.id : undefined),
      );
    }
    if (cutOff) return playOffline(clubId, carriedOn.people, lineUp);
    const inSeatOrder = SEATS.flatMap((seat) => players.filter((player) => player.seat === seat));
    const id = idFor(lineUp);
    await catchUpQueue(night, carriedOn);
    await seatAtStation(
      clubId,
      id,
      { stationId, setup, queueEntryIds: [] },
      playerIdsOf(carriedOn, checkInIdsOf(inSeatOrder)),
    );
    router.replace(`/match/${id}`);
  }, showFailure);

  if (play.busy) return <Spinner />;
  // Going on by itself would open a new night, perhaps just after staff closed one.
  if (!cutOff && !night.session)
    return <Button variant="outline" label="Done" onPress={returnToClub} />;
  return <OfflineChoices clubId={clubId} night={carriedOn} match={match} onPlay={play.run} />;
}
