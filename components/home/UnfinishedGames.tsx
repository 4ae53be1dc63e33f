import { liveScore } from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { Section } from '@/components/layout';
import { Banner } from '@/components/shared';
import { useDeviceMatchIds, useMatch, useStorageNotice } from '@/hooks/useMatch';

import { GameRow, Points } from './GameRow';

/** Home stays mounted under a board, so only this leaf is drawn again at each point. */
function DevicePoints({ id }: { id: string }): ReactElement | undefined {
  const points = useMatch(id, ({ setup, state }) => liveScore(setup, state).points);
  return points && <Points {...points} />;
}

function UnfinishedGame({ id }: { id: string }): ReactElement | undefined {
  const match = useMatch(id, ({ setup, players, club }) => ({ id, setup, players, club }));
  return match && <GameRow match={match} pill="Resume" score={<DevicePoints id={id} />} />;
}

export function UnfinishedGames(): ReactElement {
  const ids = useDeviceMatchIds('unfinished');
  return (
    <>
      <Banner tone="warning" text={useStorageNotice()} />
      {ids.length > 0 && (
        <Section title="Unfinished games" testID="unfinished-games">
          {ids.map((id) => (
            <UnfinishedGame key={id} id={id} />
          ))}
        </Section>
      )}
    </>
  );
}
