import { drawDoubles, stationSetup } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/layout';
import { EmptyState, QueryState, Spinner } from '@/components/shared';
import { Button } from '@/components/ui';
import { nextLineUp, withResult } from '@/hooks/night/afterMatch';
import { returnToClub } from '@/hooks/night/navigation';
import { useNight } from '@/hooks/night/useNight';
import type { DraftStart } from '@/hooks/night/useSeatDraft';
import { useMatch } from '@/hooks/device/useMatch';
import { useOpenMatch } from '@/hooks/device/useOpenMatch';
import { usePassing } from '@/stores/passes';

import { SeatingForm } from './SeatingForm';

interface SeatingScreenProps {
  clubId: string;
  stationId?: string;
  /** The match that this one follows. Its winners stay, unless there is a draw. */
  afterMatchId?: string;
  /** Starts with random doubles drawn. */
  draw?: boolean;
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

const OBSTACLES = {
  closed: {
    title: 'The night has closed',
    message: 'Staff can reopen it, or a check-in opens a new one.',
  },
  noStation: { title: 'That table or board is gone', message: 'Pick another on the Club tab.' },
  notHere: { title: 'Check in first', message: 'Then you can seat players.' },
};

function Seating({ clubId, stationId, afterMatchId, draw }: SeatingScreenProps): ReactElement {
  const query = useNight(clubId);
  const previous = useMatch(afterMatchId ?? '', (match) => match);
  const passing = usePassing(afterMatchId);
  const night = query.data;
  const station = night?.stations.find(({ id }) => id === stationId);
  const [wasOpen, setWasOpen] = useState(false);
  if (night?.session && !wasOpen) setWasOpen(true);
  const closed = wasOpen && !night?.session;

  if (night?.mayPlay && station && !closed) {
    const start = (): DraftStart => {
      const empty = { setup: stationSetup(night, station), players: [], queueEntryIds: [] };
      if (draw)
        return {
          ...empty,
          players: drawDoubles(previous ? withResult(night, previous) : night, Math.random) ?? [],
          beforeDraw: [],
        };
      return (previous && nextLineUp(night, previous, passing)) ?? empty;
    };
    return (
      <SeatingForm
        night={night}
        station={station}
        start={start}
        afterMatchId={afterMatchId}
        stale={query.error !== null}
      />
    );
  }
  const obstacle = OBSTACLES[closed ? 'closed' : station ? 'notHere' : 'noStation'];
  return (
    <Screen title="Seat players" back="/club">
      <QueryState query={query}>
        {() => (
          <EmptyState icon="event-seat" {...obstacle}>
            <Button label="Back to the club" onPress={returnToClub} />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
