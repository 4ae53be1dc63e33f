import { fixtureLineUp, matchTitle, type NextFixture, type Station } from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useNextFixture } from '@/hooks/groups/useGroups';
import { openScoreboard } from '@/hooks/night/navigation';
import { useAttemptId } from '@/hooks/night/useAttemptId';
import { useTask } from '@/hooks/shared/useTask';
import { isClubScreen } from '@/stores/clubScreen';
import { seatPlayers } from '@/stores/nightActions';
import { showFailure } from '@/stores/toast';

interface NextFixtureButtonProps {
  clubId: string;
  station: Station;
}

/** Seats the next fixture on a free station and opens its scoreboard. With none, draws nothing. */
export function NextFixtureButton({
  clubId,
  station,
}: NextFixtureButtonProps): ReactElement | null {
  const next = useNextFixture(clubId, station.sport);
  const idFor = useAttemptId();
  const start = useTask(async (fixture: NextFixture) => {
    const seating = { ...fixtureLineUp(fixture), stationId: station.id };
    const id = idFor(seating);
    await seatPlayers(clubId, id, seating);
    // A club screen opens its station's match by itself.
    if (!isClubScreen()) openScoreboard(id);
  }, showFailure);
  if (!next) return null;
  return (
    <Button
      testID={`fixture-${station.label}`}
      icon="play-arrow"
      label={`Next fixture on ${station.label}: ${matchTitle(next.players)}`}
      needsConnection
      busy={start.busy}
      onPress={() => start.run(next)}
    />
  );
}
