import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PlayersScreen } from '@/components/players/PlayersScreen';

export default function PlayersRoute(): ReactElement {
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  return <PlayersScreen clubId={clubId} />;
}
