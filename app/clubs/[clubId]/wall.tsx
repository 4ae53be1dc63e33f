import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { WallScreen } from '@/components/wall/WallScreen';

export default function WallRoute(): ReactElement {
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  return <WallScreen clubId={clubId} />;
}
