import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layout';
import { EmptyState } from '@/components/shared';
import { Button } from '@/components/ui';
import { openInvitation, signInWith } from '@/hooks/account/actions';
import { useTask } from '@/hooks/shared/useTask';
import { CAN_CHOOSE_SERVER, useAccount } from '@/stores/account';

import { OpenInApp } from './OpenInApp';
import { ServerAddress } from './ServerAddress';
import { Submit } from './Submit';

interface LinkScreenProps {
  linkToken: string;
  /** The code of the club to go on to. */
  invitation?: string;
}

/** A link works once, so it waits for a tap: a mail scanner or the wrong app must not use it up. */
export function LinkScreen({ linkToken, invitation }: LinkScreenProps): ReactElement {
  const user = useAccount((account) => (account.status === 'signedIn' ? account.user : null));
  const { run, restart, busy, error } = useTask(async () => {
    await signInWith({ linkToken });
    if (invitation) openInvitation(invitation);
    else router.dismissTo('/');
  });

  return (
    <Screen title="Club Scoreboard" subtitle="Table tennis and carrom">
      <EmptyState
        icon="mark-email-read"
        title="Finish signing in"
        message={
          user ? `This signs ${user.displayName} out on this device.` : 'This link works once.'
        }
      >
        <Submit
          label="Sign in here"
          form={{ busy, failure: error, submit: run, resubmit: restart }}
        />
        {error ? (
          <Button
            variant="outline"
            label="Ask for a new link"
            onPress={() => router.setParams({ linkToken: '' })}
          />
        ) : (
          <OpenInApp page="sign-in" query={{ linkToken, ...(invitation && { invitation }) }} />
        )}
      </EmptyState>
      {CAN_CHOOSE_SERVER && !user && <ServerAddress />}
    </Screen>
  );
}
