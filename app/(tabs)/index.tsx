import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ExpiredBanner } from '@/components/account/ExpiredBanner';
import { DeviceGamesLink } from '@/components/home/DeviceGames';
import { GamesElsewhere } from '@/components/home/GamesElsewhere';
import { MyClubs } from '@/components/home/MyClubs';
import { SignedOutGamesOffer } from '@/components/home/SignedOutGamesOffer';
import { UnfinishedGames } from '@/components/home/UnfinishedGames';
import { Screen } from '@/components/layout';
import { useAccount } from '@/stores/account';

export default function HomeTab(): ReactElement {
  const name = useAccount((account) => account.user?.displayName);
  return (
    <Screen
      title="Home"
      subtitle={`Hello, ${name}`}
      action={{ label: 'Casual game', onPress: () => router.navigate('/casual') }}
    >
      <ExpiredBanner />
      <SignedOutGamesOffer />
      <UnfinishedGames />
      <MyClubs />
      <GamesElsewhere />
      <DeviceGamesLink />
    </Screen>
  );
}
