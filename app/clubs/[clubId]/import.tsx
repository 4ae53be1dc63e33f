import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { loadWhenShown } from '@/components/shared/loadWhenShown';

const ImportScreen = loadWhenShown(() => import('@/components/imports/ImportScreen'));

export default function ImportRoute(): ReactElement {
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  return <ImportScreen clubId={clubId} />;
}
