import { matchWinner, sideOf } from '@club-scoreboard/core';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layout';
import { EmptyState, QueryState } from '@/components/shared';
import { useStationMatchId } from '@/hooks/clubScreens/useStationMatchId';
import { useNight } from '@/hooks/night/useNight';
import { useOfflineNight } from '@/hooks/offline/useOfflineNight';
import { useStayAwake } from '@/hooks/scoreboard/useStayAwake';
import type { ScreenPlace } from '@/stores/clubScreen';
import { useIsCutOff } from '@/stores/connection';
import { getMatch } from '@/stores/matches';

import { IdleStation } from './IdleStation';
import { ScreenMenu } from './ScreenMenu';

function winnersOf(matchId = ''): string[] {
  const match = getMatch(matchId);
  if (!match) return [];
  const winner = matchWinner(match.setup, match.games);
  return match.players.flatMap(({ seat, playerId }) =>
    playerId && sideOf(seat) === winner ? playerId : [],
  );
}

/** A station's screen between matches. It leads to the station's match as soon as there is one. */
export function StationScreen({
  place,
  afterMatchId,
}: {
  place: ScreenPlace;
  afterMatchId?: string;
}): ReactElement {
  const [live, carriedOn] = [useNight(place.clubId), useOfflineNight(place.clubId)];
  const query = useIsCutOff() ? carriedOn : live;
  const matchId = useStationMatchId(place);
  useStayAwake();
  if (matchId) return <Redirect href={`/match/${matchId}`} />;

  const night = query.data;
  const station = night?.stations.find(({ id }) => id === place.stationId);
  if (night && station) {
    return (
      <IdleStation
        key={afterMatchId}
        night={night}
        station={station}
        staying={winnersOf(afterMatchId)}
      />
    );
  }
  return (
    <Screen title="Club screen" right={<ScreenMenu />}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="event-seat"
            title="This table or board is gone"
            message="Ask staff to set this screen up for another one."
          />
        )}
      </QueryState>
    </Screen>
  );
}
