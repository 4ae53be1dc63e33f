import type { ReactElement } from 'react';

import { UseAsScreenButton } from '@/components/clubScreens/UseAsScreenButton';
import { CasualGameCard } from '@/components/home/CasualGameCard';
import { DeviceGames } from '@/components/home/DeviceGames';
import { UnfinishedGames } from '@/components/home/UnfinishedGames';
import { Screen, Section } from '@/components/layout';
import { Text } from '@/components/ui';
import { CAN_CHOOSE_SERVER, useAccount } from '@/stores/account';

import { ServerAddress } from './ServerAddress';
import { SignInSteps } from './SignInSteps';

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
      <DeviceGames />
      {!expired && !needsServer && <UseAsScreenButton />}
    </Screen>
  );
}
