import { defaultSetup, type Setup, type TonightStation } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/layout';
import { EmptyState, QueryState, Spinner } from '@/components/shared';
import { nextLineUp } from '@/hooks/night/afterMatch';
import { useNight } from '@/hooks/night/useNight';
import { useMatch } from '@/hooks/device/useMatch';
import { useOpenMatch } from '@/hooks/device/useOpenMatch';

import { SeatingForm } from './SeatingForm';

interface SeatingScreenProps {
  clubId: string;
  stationId?: string;
  /** The match whose winners stay. */
  afterMatchId?: string;
}

/** What was last played at the station. Who served then has no bearing on the new players. */
function usualSetup({ sport, lastSetup }: TonightStation): Setup {
  const fresh = defaultSetup(sport);
  return { ...fresh, ...lastSetup, firstServer: fresh.firstServer, firstReceiver: undefined };
}

export function SeatingScreen(props: SeatingScreenProps): ReactElement {
  // Decided once: moving to another station drops the match, and must keep the picks.
  const [previousId] = useState(props.afterMatchId);
  const seating = <Seating {...props} />;
  return previousId ? <OnceLoaded matchId={previousId}>{seating}</OnceLoaded> : seating;
}

/** The seats are filled once, so after a reload they wait for the match that names the winners. */
function OnceLoaded(props: { matchId: string; children: ReactElement }): ReactElement {
  if (useOpenMatch(props.matchId).phase !== 'loading') return props.children;
  return (
    <Screen title="Seat players" back="/club">
      <Spinner />
    </Screen>
  );
}

function Seating({ clubId, stationId, afterMatchId }: SeatingScreenProps): ReactElement {
  const query = useNight(clubId);
  const previous = useMatch(afterMatchId ?? '', (match) => match);
  const night = query.data;
  const station = night?.stations.find(({ id }) => id === stationId);

  if (night?.mayPlay && station) {
    const start = previous && nextLineUp(night, previous);
    return (
      <SeatingForm
        night={night}
        station={station}
        start={start ?? { setup: usualSetup(station), players: [] }}
        afterMatchId={afterMatchId}
        stale={query.error !== null}
      />
    );
  }
  return (
    <Screen title="Seat players" back="/club">
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="event-seat"
            title={station ? 'Check in first' : 'That table or board is gone'}
            message={station ? 'Then you can seat players.' : 'Pick another on the Club tab.'}
          />
        )}
      </QueryState>
    </Screen>
  );
}
