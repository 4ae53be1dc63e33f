import {
  checkEntrants,
  checkInIdsOf,
  GROUP_LIMITS,
  isHere,
  usualGame,
  type Setup,
} from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { Screen, Section } from '@/components/layout';
import { FormatRow } from '@/components/seating/FormatRow';
import { SportSwitch } from '@/components/setup';
import { Banner, EmptyState, QueryState } from '@/components/shared';
import { Button } from '@/components/ui';
import { newId } from '@/hooks/club/actions';
import { startGroup } from '@/hooks/groups/actions';
import { returnToClub } from '@/hooks/night/navigation';
import { useNight, type Night } from '@/hooks/night/useNight';
import { useTask } from '@/hooks/shared/useTask';

import { EntrantPicker, inTeams } from './EntrantPicker';

const HEADER = {
  title: 'Round robin',
  subtitle: 'Everyone plays everyone',
  back: '/club',
} as const;

function NewGroupForm({ night }: { night: Night }): ReactElement {
  const { club, people } = night;
  const [groupId] = useState(newId);
  const [setup, setSetup] = useState<Setup>(() => usualGame(night, club.sports[0] ?? 'tt'));
  const [chosen, setChosen] = useState<string[]>([]);
  const [tried, setTried] = useState(false);
  const here = people.filter(isHere);
  const everyone = checkInIdsOf(here);
  const picked = chosen.filter((id) => everyone.includes(id));
  const entrants = inTeams(picked, setup.teamSize);
  const problem = checkEntrants(setup, entrants);
  const start = useTask(async () => {
    await startGroup({ clubId: club.id, groupId }, { setup, entrants });
    returnToClub();
  });
  const matches = (entrants.length * (entrants.length - 1)) / 2;
  const allFit = setup.teamSize === 1 && here.length <= GROUP_LIMITS.mostEntrants;

  return (
    <Screen
      {...HEADER}
      footer={
        <>
          <Banner tone="error" text={tried && problem ? problem : start.error} />
          <Button
            label={problem ? 'Start' : `Start · ${matches} matches`}
            needsConnection
            busy={start.busy}
            onPress={problem ? () => setTried(true) : start.run}
          />
        </>
      }
    >
      <SportSwitch
        sports={club.sports}
        value={setup.sport}
        onChange={(sport) => sport === setup.sport || setSetup(usualGame(night, sport))}
      />
      <FormatRow usual value={setup} onChange={setSetup} />
      <Section
        title={`${setup.teamSize === 2 ? 'Pairs' : 'Players'} · ${entrants.length}`}
        action={allFit ? { label: 'Everyone', onPress: () => setChosen(everyone) } : undefined}
      >
        <EntrantPicker
          people={here}
          teamSize={setup.teamSize}
          picked={picked}
          onChange={setChosen}
        />
      </Section>
    </Screen>
  );
}

export default function NewGroupScreen({ clubId }: { clubId: string }): ReactElement {
  const night = useNight(clubId);
  if (night.data?.staff) return <NewGroupForm night={night.data} />;
  return (
    <Screen {...HEADER}>
      <QueryState query={night}>
        {() => (
          <EmptyState
            icon="lock-outline"
            title="For staff only"
            message="Ask the club's staff to start a round robin."
          />
        )}
      </QueryState>
    </Screen>
  );
}
