import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { loadWhenShown } from '@/components/shared/loadWhenShown';

const NewGroupScreen = loadWhenShown(() => import('@/components/groups/NewGroupScreen'));

export default function RoundRobinRoute(): ReactElement {
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  return <NewGroupScreen clubId={clubId} />;
}
