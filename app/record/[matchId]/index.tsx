import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordScreen } from '@/components/records/match/RecordScreen';

export default function RecordRoute(): ReactElement {
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  return <RecordScreen key={matchId} matchId={matchId} />;
}
