import type { HistoryFilter } from '@club-scoreboard/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NightScreen } from '@/components/records/NightScreen';
import { useCurrentClubId, useMyClubs } from '@/hooks/useClubs';

type Params = HistoryFilter & { sessionId: string; clubId?: string };

export default function NightRoute(): ReactElement {
  const currentClubId = useCurrentClubId();
  const { isPending } = useMyClubs();
  const { sessionId, clubId = currentClubId, sport, playerId } = useLocalSearchParams<Params>();
  if (!clubId && !isPending) return <Redirect href="/history" />;
  return (
    <NightScreen
      key={sessionId}
      clubId={clubId}
      sessionId={sessionId}
      filter={{ sport, playerId }}
    />
  );
}
