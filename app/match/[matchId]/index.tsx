import { useIsFocused } from '@react-navigation/native';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MatchScreen } from '@/components/scoreboard/MatchScreen';

export default function MatchRoute(): ReactElement {
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  return <MatchScreen key={matchId} matchId={matchId} focused={useIsFocused()} />;
}
