import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/layout';
import { ConfirmDialog, EmptyState, QueryState } from '@/components/shared';
import { Button, IconButton, type ButtonProps } from '@/components/ui';
import { useNight } from '@/hooks/night/useNight';
import { useMyClubs } from '@/hooks/club/useClubs';
import { useTask } from '@/hooks/shared/useTask';
import { checkIn, checkOut } from '@/stores/nightActions';
import { showFailure } from '@/stores/toast';

import { ClubMenu } from './ClubMenu';
import { TonightPanel } from './TonightPanel';
import { attendanceLine } from './wording';

export function TonightScreen({ clubId }: { clubId: string }): ReactElement {
  const query = useNight(clubId);
  const night = query.data;
  const [open, setOpen] = useState<'menu' | 'checkOut' | null>(null);
  const close = (): void => setOpen(null);
  const arrive = useTask(() => checkIn(clubId), showFailure);

  const me = night?.me;
  const action: ButtonProps = me
    ? { label: 'Check out', variant: 'text', className: 'px-1', onPress: () => setOpen('checkOut') }
    : { label: 'Check in', busy: arrive.busy, onPress: arrive.run };

  return (
    <Screen
      wide
      testID="club-screen"
      title={night?.club.name ?? 'Club'}
      subtitle={night && attendanceLine(night)}
      action={night && action}
      right={
        night && (
          <IconButton
            icon="more-vert"
            label="Club menu"
            className="-mx-2"
            onPress={() => setOpen('menu')}
          />
        )
      }
    >
      <QueryState query={query}>
        {(loaded) => (
          <>
            <TonightPanel night={loaded} />
            <ClubMenu night={loaded} open={open === 'menu'} onClose={close} />
            {me && open === 'checkOut' && (
              <ConfirmDialog
                open
                title="Check out?"
                message="You also give up any place in Up Next."
                confirmLabel="Check out"
                onConfirm={() => checkOut(clubId, me.checkInId)}
                onClose={close}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export function NoClubScreen(): ReactElement {
  const myClubs = useMyClubs();
  const asked = myClubs.data?.find((club) => club.status === 'pending');
  return (
    <Screen title="Club">
      <QueryState query={myClubs}>
        {() => (
          <EmptyState
            icon="groups"
            title={asked ? 'Waiting for approval' : 'No club yet'}
            message={
              asked
                ? `${asked.name} shows here once its staff approve you.`
                : 'Create a club or join one, and its night shows here.'
            }
          >
            <Button label="Go to Home" onPress={() => router.navigate('/')} />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
