import { api } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { AccountExits } from '@/components/account/AccountExits';
import { ExpiredBanner } from '@/components/account/ExpiredBanner';
import { Memberships } from '@/components/account/Memberships';
import { Row, Screen } from '@/components/layout';
import { Avatar, FormDialog, FormField } from '@/components/shared';
import { Button } from '@/components/ui';
import { saveDisplayName } from '@/hooks/account/actions';
import { useAccount } from '@/stores/account';

export default function ProfileTab(): ReactElement | null {
  const user = useAccount((account) => account.user);
  const [renaming, setRenaming] = useState(false);
  if (!user) return null;
  return (
    <Screen title="Profile" subtitle="Your name, clubs and account">
      <ExpiredBanner />
      <Row
        leading={<Avatar name={user.displayName} url={user.avatarUrl} size={56} />}
        title={user.displayName}
        subtitle="Display name"
        actions={
          <Button
            variant="text"
            label="Change"
            aria-label="Change name"
            onPress={() => setRenaming(true)}
          />
        }
      />
      {user.address && (
        <Row
          icon={user.address.includes('@') ? 'mail-outline' : 'smartphone'}
          title={user.address}
          subtitle="You sign in with this"
        />
      )}
      <Memberships />
      <AccountExits />
      <FormDialog
        open={renaming}
        title="Change your name"
        submitLabel="Save"
        needsConnection
        schema={api.renameMe.body}
        defaultValues={{ displayName: user.displayName }}
        onSubmit={({ displayName }) => saveDisplayName(displayName)}
        onClose={() => setRenaming(false)}
      >
        {({ control, submit }) => (
          <FormField
            control={control}
            name="displayName"
            label="Display name"
            autoCapitalize="words"
            onSubmitEditing={submit}
          />
        )}
      </FormDialog>
    </Screen>
  );
}
