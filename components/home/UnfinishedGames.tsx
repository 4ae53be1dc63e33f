import { liveScore } from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { Section } from '@/components/layout';
import { Banner } from '@/components/shared';
import { useDeviceMatchIds, useStorageNotice } from '@/hooks/device/useDeviceMatches';
import { useMatch } from '@/hooks/device/useMatch';

import { GameRow, Points } from './GameRow';

/** Home stays mounted under a board, so only this leaf is drawn again at each point. */
function DevicePoints({ id }: { id: string }): ReactElement | undefined {
  const points = useMatch(id, ({ setup, state }) => liveScore(setup, state).points);
  return points && <Points {...points} />;
}

function DeviceGame({
  id,
  state,
}: {
  id: string;
  state: 'mine' | 'lost';
}): ReactElement | undefined {
  const match = useMatch(id, ({ setup, players, club }) => ({ id, setup, players, club }));
  const score = state === 'mine' ? <DevicePoints id={id} /> : undefined;
  return match && <GameRow match={match} state={state} score={score} />;
}

export function UnfinishedGames(): ReactElement {
  const unfinished = useDeviceMatchIds('unfinished');
  const lost = useDeviceMatchIds('lost').filter((id) => !unfinished.includes(id));
  return (
    <>
      <Banner tone="warning" text={useStorageNotice()} />
      {unfinished.length > 0 && (
        <Section title="Unfinished games" testID="unfinished-games">
          {unfinished.map((id) => (
            <DeviceGame key={id} id={id} state="mine" />
          ))}
        </Section>
      )}
      {lost.length > 0 && (
        <Section title="Points that were not sent" testID="lost-games">
          {lost.map((id) => (
            <DeviceGame key={id} id={id} state="lost" />
          ))}
        </Section>
      )}
    </>
  );
}
