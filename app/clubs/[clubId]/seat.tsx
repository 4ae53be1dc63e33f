import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SeatingScreen } from '@/components/seating/SeatingScreen';

export default function SeatRoute(): ReactElement {
  const { clubId, stationId, afterMatchId, draw } = useLocalSearchParams<{
    clubId: string;
    stationId?: string;
    afterMatchId?: string;
    draw?: string;
  }>();
  return (
    <SeatingScreen
      clubId={clubId}
      stationId={stationId}
      afterMatchId={afterMatchId}
      draw={draw === 'doubles'}
    />
  );
}
