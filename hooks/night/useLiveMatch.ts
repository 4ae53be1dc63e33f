import { liveScore, type MatchSummary } from '@club-scoreboard/core';
import { useIsFocused } from '@react-navigation/native';

import { useMatch } from '@/hooks/device/useMatch';
import { matchesTonight, useTonight } from '@/stores/tonight';

export interface LiveMatch extends MatchSummary {
  scoredHere: boolean;
}

/** One of tonight's matches. Its scorer's device is ahead of the server, and shows its own score. */
export function useLiveMatch(clubId: string, matchId: string | null): LiveMatch | undefined {
  const summary = useTonight((state) =>
    matchesTonight(state, clubId).find((match) => match.id === matchId),
  );
  // Under an open board this stays out of the way, so that a tap there draws nothing here.
  const focused = useIsFocused();
  const own = useMatch((focused && matchId) || '', ({ role, state, status }) =>
    role === 'scorer' ? { state, status } : null,
  );
  if (!summary) return undefined;
  if (!own) return { ...summary, scoredHere: false };
  const score = liveScore(summary.setup, own.state);
  return { ...summary, score, status: own.status, scoredHere: true };
}
