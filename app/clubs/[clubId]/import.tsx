import { useLocalSearchParams } from 'expo-router';
import { lazy, Suspense, type ReactElement } from 'react';

import { Spinner } from '@/components/shared';

const ImportScreen = lazy(() => import('@/components/imports/ImportScreen'));

export default function ImportRoute(): ReactElement {
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  return (
    <Suspense fallback={<Spinner />}>
      <ImportScreen clubId={clubId} />
    </Suspense>
  );
}
