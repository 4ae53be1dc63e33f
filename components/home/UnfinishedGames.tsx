import { liveScore, shownScore } from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { Section } from '@/components/layout';
import { Banner } from '@/components/shared';
import { useDeviceMatchIds, useStorageNotice } from '@/hooks/device/useDeviceMatches';
import { useMatch } from '@/hooks/device/useMatch';
import { useConnection } from '@/stores/connection';

import { GameRow, Points } from './GameRow';
import { UnsentMatches } from './UnsentMatches';

const UPDATE_NOTICE =
  'Update the app: its server is newer. Your scores are kept, and you can go on scoring.';

/** Home stays mounted under a scoreboard, so only this leaf is drawn again at each point. */
function DevicePoints({ id }: { id: string }): ReactElement | undefined {
  const points = useMatch(id, ({ setup, state }) => shownScore(setup, liveScore(setup, state)));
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
  const outdated = useConnection((connection) => connection.outdated);
  return (
    <>
      <Banner tone="warning" icon="system-update" text={outdated ? UPDATE_NOTICE : null} />
      <Banner tone="warning" text={useStorageNotice()} />
      {unfinished.length > 0 && (
        <Section title="Unfinished games" testID="unfinished-games">
          {unfinished.map((id) => (
            <DeviceGame key={id} id={id} state="mine" />
          ))}
        </Section>
      )}
      <UnsentMatches omit={unfinished} />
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
