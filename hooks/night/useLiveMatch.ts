import { liveScore, type MatchSummary } from '@club-scoreboard/core';

import { useMatch } from '@/hooks/useMatch';
import { matchesTonight, useTonight } from '@/stores/tonight';

export interface LiveMatch extends MatchSummary {
  scoredHere: boolean;
}

/** One of tonight's matches. Its scorer's device is ahead of the server, and shows its own score. */
export function useLiveMatch(clubId: string, matchId: string | null): LiveMatch | undefined {
  const summary = useTonight((state) =>
    matchesTonight(state, clubId).find((match) => match.id === matchId),
  );
  const own = useMatch(matchId ?? '', ({ role, state, status }) =>
    role === 'scorer' ? { state, status } : null,
  );
  if (!summary) return undefined;
  if (!own) return { ...summary, scoredHere: false };
  const score = liveScore(summary.setup, own.state);
  return { ...summary, score, status: own.status, scoredHere: true };
}
