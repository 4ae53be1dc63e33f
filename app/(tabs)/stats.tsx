import type { ReactElement } from 'react';

import { StatsScreen } from '@/components/stats/StatsScreen';
import { useCurrentClubId } from '@/hooks/club/useClubs';

export default function StatsTab(): ReactElement {
  const clubId = useCurrentClubId();
  return <StatsScreen key={clubId} clubId={clubId} />;
}
