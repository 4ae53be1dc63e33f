import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PlayerScreen } from '@/components/players/PlayerScreen';

export default function PlayerRoute(): ReactElement {
  const { clubId, playerId } = useLocalSearchParams<{ clubId: string; playerId: string }>();
  return <PlayerScreen key={playerId} clubId={clubId} playerId={playerId} />;
}
