import { api, turnLabel, turnOf } from '@club-scoreboard/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ClubNotices } from '@/components/club/ClubNotices';
import { Screen } from '@/components/layout';
import { ConfirmDialog, EmptyState, QueryState } from '@/components/shared';
import { Button, IconButton, type ButtonProps } from '@/components/ui';
import { useNight } from '@/hooks/night/useNight';
import { useMyClubs } from '@/hooks/club/useClubs';
import { usePrefetch } from '@/hooks/shared/useApiQuery';
import { useTask } from '@/hooks/shared/useTask';
import { useIsCutOff } from '@/stores/connection';
import { checkIn, checkOut } from '@/stores/nightActions';
import { showFailure } from '@/stores/toast';

import { ClubMenu } from './ClubMenu';
import { OfflineOffer } from './OfflineOffer';
import { TonightPanel } from './TonightPanel';
import { attendanceLine } from './wording';

export function TonightScreen({ clubId }: { clubId: string }): ReactElement {
  const query = useNight(clubId);
  const night = query.data;
  const [open, setOpen] = useState<'menu' | 'checkOut' | null>(null);
  const close = (): void => setOpen(null);
  const arrive = useTask(() => checkIn(clubId), showFailure);
  const cutOff = useIsCutOff();
  // An offline match is played among these names.
  usePrefetch(api.listPlayers, { params: { clubId } });

  const me = night?.me;
  // Staff keep the count and the closing time, and see their place in the queue's own rows.
  const turn = me && !night.staff && turnOf(night, me);
  const action: ButtonProps = me
    ? { label: 'Check out', variant: 'text', className: 'px-1', onPress: () => setOpen('checkOut') }
    : { label: 'Check in', busy: arrive.busy, onPress: arrive.run };

  return (
    <Screen
      wide
      testID="club-screen"
      title={night?.club.name ?? 'Club'}
      subtitle={turn ? turnLabel(turn) : night && attendanceLine(night)}
      action={night && { ...action, needsConnection: true }}
      footer={
        night &&
        cutOff && <OfflineOffer clubId={clubId} note="Check-in and seating need a connection." />
      }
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
      <ClubNotices />
      <QueryState query={query}>
        {(loaded) => (
          <>
            <TonightPanel night={loaded} />
            <ClubMenu night={loaded} open={open === 'menu'} onClose={close} />
            {me && open === 'checkOut' && (
              <ConfirmDialog
                open
                needsConnection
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
      <ClubNotices />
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
