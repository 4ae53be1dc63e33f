import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { RowGap, Screen } from '@/components/layout';
import { EmptyState } from '@/components/shared';
import { useDeviceMatchIds } from '@/hooks/device/useDeviceMatches';

import { AddToAccount } from './AddToAccount';
import { DeviceMatchRow } from './DeviceMatchRow';

export function DeviceGamesScreen(): ReactElement {
  const ids = [...useDeviceMatchIds('unsynced'), ...useDeviceMatchIds('signedOut')];
  return (
    <Screen
      back="/"
      scroll={false}
      testID="device-games-screen"
      title="On this device"
      subtitle="Games that are kept nowhere else"
      footer={<AddToAccount />}
    >
      <FlashList
        data={ids}
        keyExtractor={(id) => id}
        renderItem={({ item }) => <DeviceMatchRow id={item} />}
        ItemSeparatorComponent={RowGap}
        ListEmptyComponent={
          <EmptyState
            icon="smartphone"
            title="No games here"
            message="Games show here when they are played signed out, or wait to be sent."
          />
        }
      />
    </Screen>
  );
}
