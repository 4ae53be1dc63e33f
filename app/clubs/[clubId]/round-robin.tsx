import { useLocalSearchParams } from 'expo-router';
import { lazy, Suspense, type ReactElement } from 'react';

import { Spinner } from '@/components/shared';

const NewGroupScreen = lazy(() => import('@/components/groups/NewGroupScreen'));

export default function RoundRobinRoute(): ReactElement {
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  return (
    <Suspense fallback={<Spinner />}>
      <NewGroupScreen clubId={clubId} />
    </Suspense>
  );
}
