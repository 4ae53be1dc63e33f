import { useState, type ReactElement } from 'react';

import { CasualGameCard } from '@/components/home/CasualGameCard';
import { UnfinishedGames } from '@/components/home/UnfinishedGames';
import { Card, Screen, Section } from '@/components/layout';
import { Text } from '@/components/ui';
import { CAN_CHOOSE_SERVER, useAccount } from '@/stores/account';

import { AddressStep, type Sent } from './AddressStep';
import { CodeStep } from './CodeStep';
import { ServerAddress } from './ServerAddress';

function SignInSteps(): ReactElement {
  const [sent, setSent] = useState<Sent | null>(null);
  const [correcting, setCorrecting] = useState(false);
  const onSent = (next: Sent): void => {
    setSent(next);
    setCorrecting(false);
  };
  return (
    <Card>
      {sent && !correcting ? (
        <CodeStep sent={sent} onBack={() => setCorrecting(true)} />
      ) : (
        <AddressStep last={sent?.address} onSent={onSent} />
      )}
    </Card>
  );
}

export function SignInScreen(): ReactElement {
  const expired = useAccount((account) => account.status === 'expired');
  const needsServer = useAccount((account) => CAN_CHOOSE_SERVER && !account.serverUrl);
  return (
    <Screen title="Club Scoreboard" subtitle="Table tennis and carrom" back={expired}>
      <CasualGameCard />
      <UnfinishedGames />
      <Section title="Sign in for club nights">
        {!needsServer && <SignInSteps />}
        {CAN_CHOOSE_SERVER && !expired && <ServerAddress />}
        <Text variant="caption" className="px-1 pt-1">
          New here? Signing in makes your account. There is no password.
        </Text>
      </Section>
    </Screen>
  );
}
