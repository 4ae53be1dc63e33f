import { countOf } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { Section } from '@/components/layout';
import { Banner, ConfirmDialog } from '@/components/shared';
import { Button } from '@/components/ui';
import { deleteAccount, leaveAccount } from '@/hooks/account/actions';
import { useDeviceMatchIds } from '@/hooks/device/useDeviceMatches';

function Unsent({ fate }: { fate: string }): ReactElement | null {
  const count = useDeviceMatchIds('unsynced').length;
  if (count === 0) return null;
  const matches = countOf(count, 'match has', 'matches have');
  return <Banner tone="warning" text={`${matches} unsent scores. ${fate}`} />;
}

export function AccountExits(): ReactElement {
  const [dialog, setDialog] = useState<'signOut' | 'delete' | null>(null);
  const close = (): void => setDialog(null);
  return (
    <Section title="Account">
      <Button
        variant="outline"
        icon="logout"
        label="Sign out"
        onPress={() => setDialog('signOut')}
      />
      <Button
        variant="dangerOutline"
        icon="delete-outline"
        label="Delete account"
        needsConnection
        onPress={() => setDialog('delete')}
      />
      <ConfirmDialog
        open={dialog === 'signOut'}
        title="Sign out?"
        message="You can still play casual games."
        confirmLabel="Sign out"
        onConfirm={leaveAccount}
        onClose={close}
      >
        <Unsent fate="They stay on this device, and are sent when you next sign in here." />
      </ConfirmDialog>
      <ConfirmDialog
        open={dialog === 'delete'}
        danger
        title="Delete your account?"
        message="You leave every club, and your casual games are deleted. Your club matches stay, under no name. This cannot be undone."
        confirmLabel="Delete for good"
        needsConnection
        onConfirm={deleteAccount}
        onClose={close}
      >
        <Unsent fate="They will never be sent." />
      </ConfirmDialog>
    </Section>
  );
}
