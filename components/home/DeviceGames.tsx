import { countOf } from '@club-scoreboard/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/layout';
import { useDeviceMatchIds } from '@/hooks/device/useDeviceMatches';

import { LatestRows } from './DeviceMatchRow';

const TITLE = 'Games on this device';

/** The results of the games that were played signed out. */
export function DeviceGames(): ReactElement {
  const unfinished = new Set(useDeviceMatchIds('unfinished'));
  const ids = useDeviceMatchIds('signedOut').filter((id) => !unfinished.has(id));
  return <LatestRows title={TITLE} testID="device-games" ids={ids} />;
}

/** The same in one line, for an account that chose not to add them. */
export function DeviceGamesLink(): ReactElement | null {
  const count = useDeviceMatchIds('signedOut').length;
  if (count === 0) return null;
  return (
    <Row
      chevron
      icon="smartphone"
      title={TITLE}
      subtitle={`${countOf(count, 'game')}, not in your account`}
      onPress={() => router.navigate('/games')}
    />
  );
}
