import { useState, type ReactElement } from 'react';
import { z } from 'zod';

import { Row } from '@/components/layout';
import { FormDialog, FormField } from '@/components/shared';
import { setServerAddress, useAccount } from '@/stores/account';

const schema = z.object({ address: z.string().trim().min(1, 'Enter the address') });

export function ServerAddress(): ReactElement {
  const serverUrl = useAccount((account) => account.serverUrl);
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Row
        icon="dns"
        title="Server"
        subtitle={serverUrl ?? "Enter your club's server address to sign in"}
        chevron
        onPress={() => setEditing(true)}
      />
      <FormDialog
        open={editing}
        title="Your club's server"
        submitLabel="Connect"
        schema={schema}
        defaultValues={{ address: serverUrl ?? '' }}
        onSubmit={({ address }) => setServerAddress(address)}
        onClose={() => setEditing(false)}
      >
        {({ control, submit }) => (
          <FormField
            control={control}
            name="address"
            label="Server address"
            hint="Whoever runs the server can tell you, such as scores.example.org"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={submit}
          />
        )}
      </FormDialog>
    </>
  );
}
