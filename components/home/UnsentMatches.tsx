import type { ReactElement } from 'react';

import { useDeviceMatchIds } from '@/hooks/device/useDeviceMatches';

import { LatestRows } from './DeviceMatchRow';

export function UnsentMatches({ omit = [] }: { omit?: string[] }): ReactElement {
  const ids = useDeviceMatchIds('unsynced').filter((id) => !omit.includes(id));
  return <LatestRows title="Not on the server yet" testID="unsent-matches" ids={ids} />;
}
