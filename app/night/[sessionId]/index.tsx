import type { HistoryFilter } from '@club-scoreboard/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NightRecordScreen } from '@/components/records/NightRecordScreen';
import { useCurrentClubId, useMyClubs } from '@/hooks/club/useClubs';

type Params = HistoryFilter & { sessionId: string; clubId?: string };

export default function NightRoute(): ReactElement {
  const currentClubId = useCurrentClubId();
  const { isPending } = useMyClubs();
  const { sessionId, clubId = currentClubId, sport, playerId } = useLocalSearchParams<Params>();
  if (!clubId && !isPending) return <Redirect href="/history" />;
  return (
    <NightRecordScreen
      key={sessionId}
      clubId={clubId}
      sessionId={sessionId}
      filter={{ sport, playerId }}
    />
  );
}
