import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/layout';
import { EmptyState, Segmented } from '@/components/shared';
import { useClub } from '@/hooks/club/useClubs';

import { ClubStats } from './ClubStats';
import { MyStats } from './MyStats';

const SEGMENTS = [
  { value: 'me', label: 'Me' },
  { value: 'club', label: 'Club' },
] as const;

export function StatsScreen({ clubId }: { clubId: string | null }): ReactElement {
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['value']>('me');
  const club = useClub(clubId).data;
  const mine = segment === 'me';
  return (
    <Screen
      title="Stats"
      subtitle={mine ? 'All your clubs and casual games' : club?.name}
      testID="stats"
      scroll={false}
    >
      <Segmented hideLabel label="Whose" options={SEGMENTS} value={segment} onChange={setSegment} />
      {mine ? (
        <MyStats />
      ) : clubId ? (
        <ClubStats clubId={clubId} />
      ) : (
        <EmptyState
          icon="groups"
          title="No club yet"
          message="Create or join a club on Home to see its leaderboard."
        />
      )}
    </Screen>
  );
}
