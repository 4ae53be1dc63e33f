import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OfflineSeatingScreen } from '@/components/offline/OfflineSeatingScreen';
import { parseLineUp } from '@/hooks/offline/playOffline';

export default function OfflineSeatingRoute(): ReactElement {
  const { clubId, lineUp } = useLocalSearchParams<{ clubId: string; lineUp?: string }>();
  return <OfflineSeatingScreen clubId={clubId} lineUp={parseLineUp(lineUp)} />;
}
