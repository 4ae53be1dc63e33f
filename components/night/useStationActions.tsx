import { hasStarted } from '@club-scoreboard/core';
import { router } from 'expo-router';

import { returnToClub } from '@/hooks/night/navigation';
import { useIsStaff } from '@/hooks/club/useClubs';
import { useMatch } from '@/hooks/device/useMatch';
import { stopCountdown } from '@/stores/countdowns';
import { getMatch } from '@/stores/matches';

import { useReleaseActions, type StationActions } from './useReleaseActions';

function leaveScoreboard(previousMatchId: string | null): void {
  const previous = previousMatchId && getMatch(previousMatchId);
  if (!previous) return returnToClub();
  // Or the countdown would seat the cancelled match again.
  stopCountdown(previous.id, previous.events.length);
  router.replace(`/match/${previous.id}`);
}

/** A scoreboard menu's club items. A casual match has none. */
export function useStationActions(matchId: string): StationActions {
  const match = useMatch(matchId, ({ id, club, setup, players, status, scorer, ...rest }) => ({
    id,
    // A match that was never seated has no station to give up.
    club: rest.onServer && !rest.origin ? club : null,
    setup,
    players,
    status,
    scorer,
    scoredHere: rest.role === 'scorer',
    started: hasStarted(rest.state),
  }));
  const staff = useIsStaff(match?.club?.id ?? null);
  return useReleaseActions({
    match: match?.status === 'live' ? match : undefined,
    started: match?.started ?? true,
    staff,
    scoredHere: match?.scoredHere ?? false,
    onReleased: leaveScoreboard,
  });
}
