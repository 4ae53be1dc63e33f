import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/layout';
import { EmptyState, QueryState } from '@/components/shared';
import { Button, IconButton, type ButtonProps } from '@/components/ui';
import { useNight } from '@/hooks/night/useNight';
import { useMyClubs } from '@/hooks/useClubs';
import { useTask } from '@/hooks/useTask';
import { checkIn } from '@/stores/nightActions';
import { showFailure } from '@/stores/toast';

import { ClubMenu } from './ClubMenu';
import { TonightPanel } from './TonightPanel';
import { nightSummary } from './wording';

export function ClubScreen({ clubId }: { clubId: string }): ReactElement {
  const query = useNight(clubId);
  const night = query.data;
  const [menuOpen, setMenuOpen] = useState(false);
  const arrive = useTask(() => checkIn(clubId), showFailure);

  // Checking out is in the menu, so a double tap on Check in cannot undo itself.
  const action: ButtonProps | undefined =
    night && !night.me ? { label: 'Check in', busy: arrive.busy, onPress: arrive.run } : undefined;

  return (
    <Screen
      wide
      testID="club-screen"
      title={night?.club.name ?? 'Club'}
      subtitle={night && nightSummary(night)}
      action={action}
      right={
        night && (
          <IconButton
            icon="more-vert"
            label="Club menu"
            className="-mx-2"
            onPress={() => setMenuOpen(true)}
          />
        )
      }
    >
      <QueryState query={query}>
        {(loaded) => (
          <>
            <TonightPanel night={loaded} />
            <ClubMenu night={loaded} open={menuOpen} onClose={() => setMenuOpen(false)} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export function NoClubScreen(): ReactElement {
  const myClubs = useMyClubs();
  return (
    <Screen title="Club">
      <QueryState query={myClubs}>
        {() => (
          <EmptyState
            icon="groups"
            title="No club yet"
            message="Create a club or join one, and its night shows here."
          >
            <Button label="Go to Home" onPress={() => router.navigate('/')} />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
