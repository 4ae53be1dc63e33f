import { api } from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { Card, Screen } from '@/components/layout';
import { FormField } from '@/components/shared';
import { Button } from '@/components/ui';
import { leaveAccount, saveDisplayName } from '@/hooks/account/actions';
import { useSchemaForm } from '@/hooks/shared/useSchemaForm';

import { Submit } from './Submit';

export function NameScreen(): ReactElement {
  const form = useSchemaForm({
    schema: api.renameMe.body,
    defaultValues: { displayName: '' },
    onSubmit: ({ displayName }) => saveDisplayName(displayName),
  });
  return (
    <Screen title="Welcome" subtitle="What should the scoreboard call you?">
      <Card>
        <FormField
          control={form.control}
          name="displayName"
          label="Display name"
          hint="Your clubs see this. You can change it in Profile."
          autoFocus
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={form.submit}
        />
        <Submit label="Continue" form={form} />
      </Card>
      <Button variant="text" label="Use another account" onPress={leaveAccount} />
    </Screen>
  );
}
