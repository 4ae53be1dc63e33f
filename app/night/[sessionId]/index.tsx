import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NightRecordScreen } from '@/components/records/night/NightRecordScreen';
import { useCurrentClubId, useMyClubs } from '@/hooks/club/useClubs';
import type { NightOptions } from '@/hooks/records/navigation';

type Params = NightOptions & { sessionId: string; clubId?: string };

export default function NightRoute(): ReactElement {
  const currentClubId = useCurrentClubId();
  const { isPending } = useMyClubs();
  const { sessionId, clubId = currentClubId, ...options } = useLocalSearchParams<Params>();
  if (!clubId && !isPending) return <Redirect href="/history" />;
  return (
    <NightRecordScreen key={sessionId} clubId={clubId} sessionId={sessionId} options={options} />
  );
}
