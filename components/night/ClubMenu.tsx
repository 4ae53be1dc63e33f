import { matchTitle } from '@club-scoreboard/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Banner, ConfirmDialog, Menu } from '@/components/shared';
import type { Night } from '@/hooks/night/useNight';
import { useReopenable } from '@/hooks/night/useReopenable';
import { openNight } from '@/hooks/records/navigation';
import { closeNight, reopenNight } from '@/stores/nightActions';
import { matchesTonight, useTonight } from '@/stores/tonight';

import { toastFailure } from './toastFailure';

interface ClubMenuProps {
  night: Night;
  open: boolean;
  onClose: () => void;
}

export function ClubMenu({ night, open, onClose }: ClubMenuProps): ReactElement {
  const { club, session, staff } = night;
  const [closingId, setClosingId] = useState<string | null>(null);
  const closed = useReopenable(night);
  const page = (name: string) => (): void => router.push(`/clubs/${club.id}/${name}`);

  return (
    <>
      <Menu
        open={open}
        title={club.name}
        onClose={onClose}
        items={[
          session && {
            label: "Tonight's results",
            icon: 'format-list-numbered',
            onPress: () => openNight(club.id, session.id),
          },
          staff &&
            session && {
              label: 'Start a round robin',
              icon: 'grid-on',
              needsConnection: true,
              onPress: page('round-robin'),
            },
          { label: 'Wall view', icon: 'tv', hint: 'For a tablet or TV', onPress: page('wall') },
          { label: 'Announcements', icon: 'campaign', onPress: page('announcements') },
          { label: 'Players', icon: 'groups', onPress: page('players') },
          { label: 'Members', icon: 'badge', onPress: page('members') },
          staff && { label: 'Import results', icon: 'upload-file', onPress: page('import') },
          staff && { label: 'Club settings', icon: 'settings', onPress: page('settings') },
          staff &&
            session && {
              label: 'Close the night',
              icon: 'nightlight',
              danger: true,
              needsConnection: true,
              onPress: () => setClosingId(session.id),
            },
          closed && {
            label: 'Reopen the night',
            icon: 'restore',
            needsConnection: true,
            onPress: () => toastFailure(reopenNight(club.id, closed.id)),
          },
        ]}
      />
      {closingId && (
        <CloseNightDialog
          clubId={club.id}
          sessionId={closingId}
          onClose={() => setClosingId(null)}
        />
      )}
    </>
  );
}

interface CloseNightDialogProps {
  clubId: string;
  sessionId: string;
  onClose: () => void;
}

function CloseNightDialog({ clubId, sessionId, onClose }: CloseNightDialogProps): ReactElement {
  const stillPlaying = useTonight(
    useShallow((state) =>
      matchesTonight(state, clubId)
        .filter((match) => match.status === 'live')
        .map(
          (match) => `${match.club?.stationLabel ?? 'No station'}: ${matchTitle(match.players)}`,
        ),
    ),
  );
  const warning = [
    'Still playing:',
    ...stillPlaying,
    'A match counts as abandoned until its scorer finishes it.',
  ].join('\n');

  return (
    <ConfirmDialog
      open
      danger
      needsConnection
      title="Close the night?"
      message="Check-in, seating and Up Next end, and you see the night's results."
      confirmLabel="Close the night"
      onConfirm={() => closeNight(clubId, sessionId).then(() => openNight(clubId, sessionId))}
      onClose={onClose}
    >
      {stillPlaying.length > 0 && <Banner tone="warning" text={warning} />}
    </ConfirmDialog>
  );
}
