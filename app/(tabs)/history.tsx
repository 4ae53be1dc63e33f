import type { ReactElement } from 'react';

import { HistoryScreen } from '@/components/history/HistoryScreen';
import { useCurrentClubId } from '@/hooks/club/useClubs';

export default function HistoryTab(): ReactElement {
  const clubId = useCurrentClubId();
  return <HistoryScreen key={clubId} clubId={clubId} />;
}
