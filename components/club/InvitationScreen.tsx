import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { AccountGate } from '@/components/account/AccountGate';
import { OpenInApp } from '@/components/account/OpenInApp';
import { SignInSteps } from '@/components/account/SignInSteps';
import { Screen } from '@/components/layout';
import { Banner, EmptyState, QueryState } from '@/components/shared';
import { Button } from '@/components/ui';
import { acceptInvitation } from '@/hooks/club/actions';
import { useInvitation } from '@/hooks/club/useClubs';
import { useTask } from '@/hooks/shared/useTask';
import { CAN_CHOOSE_SERVER, setServerAddress, useAccount } from '@/stores/account';

interface InvitationProps {
  code: string;
  /** The club's server, which a phone app may not know yet. */
  server?: string;
}

function InvitationPage({ children }: { children: ReactNode }): ReactElement {
  return (
    <Screen title="Invitation" subtitle="Club Scoreboard">
      {children}
      <Button variant="text" label="Go to Home" onPress={() => router.dismissTo('/')} />
    </Screen>
  );
}

/** A link could name any server, so it is shown, and used only on a tap. */
function OtherServer({ server }: { server: string }): ReactElement {
  const connect = useTask(async () => {
    await setServerAddress(server);
    router.setParams({ server: '' });
  });
  return (
    <EmptyState icon="dns" title="Connect to the club's server" message={server}>
      <Button label="Connect" busy={connect.busy} onPress={connect.run} />
      <Banner tone="error" text={connect.error} />
    </EmptyState>
  );
}

function Join({ code, server }: InvitationProps): ReactElement {
  const invitation = useInvitation(code);
  const serverUrl = useAccount((account) => account.serverUrl ?? '');
  const signedIn = useAccount((account) => account.status === 'signedIn');
  const join = useTask(() => acceptInvitation(code));

  if (invitation.error?.code === 'code_not_found') {
    const message =
      server && server !== serverUrl
        ? `This invitation is for ${server}. Sign out, then open it again.`
        : "This invitation no longer works. Ask the club's staff for a new one.";
    return <EmptyState icon="link-off" title="Code not found" message={message} />;
  }
  return (
    <QueryState query={invitation}>
      {({ clubName }) => (
        <>
          <EmptyState
            icon="groups"
            title={`Join ${clubName}`}
            message={
              signedIn ? undefined : 'Sign in first. If you are new, that makes your account.'
            }
          />
          {signedIn ? (
            <Button label="Join" needsConnection busy={join.busy} onPress={join.run} />
          ) : (
            <SignInSteps invitation={code} />
          )}
          <Banner tone="error" text={join.error} />
          <OpenInApp page="join" query={{ code, server: serverUrl }} />
        </>
      )}
    </QueryState>
  );
}

export function InvitationScreen({ code, server }: InvitationProps): ReactElement {
  const signedOut = useAccount((account) => account.user === null);
  const serverUrl = useAccount((account) => account.serverUrl);
  const page = (
    <InvitationPage>
      {CAN_CHOOSE_SERVER && signedOut && server && server !== serverUrl ? (
        <OtherServer server={server} />
      ) : (
        <Join code={code} server={server} />
      )}
    </InvitationPage>
  );
  return signedOut ? page : <AccountGate>{page}</AccountGate>;
}
