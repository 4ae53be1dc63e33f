import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SeatingScreen } from '@/components/seating/SeatingScreen';

export default function SeatRoute(): ReactElement {
  const { clubId, stationId, afterMatchId } = useLocalSearchParams<{
    clubId: string;
    stationId?: string;
    afterMatchId?: string;
  }>();
  return <SeatingScreen clubId={clubId} stationId={stationId} afterMatchId={afterMatchId} />;
}
