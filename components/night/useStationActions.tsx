import {
  hasStarted,
  isStaff,
  matchTitle,
  STATION_NOUNS,
  type MatchSummary,
} from '@club-scoreboard/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog, type MenuItem } from '@/components/shared';
import { returnToClub } from '@/hooks/night/navigation';
import { useClub } from '@/hooks/useClubs';
import { useMatch } from '@/hooks/useMatch';
import { stopCountdown } from '@/stores/countdowns';
import { getMatch } from '@/stores/matches';
import { cancelSeating, freeStation } from '@/stores/nightActions';

import { toastFailure } from './toastFailure';

export interface StationActions {
  items: MenuItem[];
  /** The item that frees the station, for those who may. */
  free: MenuItem | null;
  /** To render outside the menu, which closes first. */
  dialogs: ReactNode;
}

interface Release {
  match: Pick<MatchSummary, 'id' | 'club' | 'setup' | 'players' | 'status'> | undefined;
  started: boolean;
  staff: boolean;
  scoredHere: boolean;
  /** Gets the match whose result a cancelled seating goes back to, if there is one. */
  onReleased?: (previousMatchId: string | null) => void;
}

/** The ways to take a match off its station without finishing it. */
export function useReleaseActions(release: Release): StationActions {
  const { match, started, staff, scoredHere, onReleased } = release;
  const [confirming, setConfirming] = useState(false);
  if (!match?.club) return { items: [], free: null, dialogs: null };
  const clubId = match.club.id;
  const live = match.status === 'live';
  const freeLabel = `Free the ${STATION_NOUNS[match.setup.sport].toLowerCase()}`;

  const freeNow = async (): Promise<void> => {
    await freeStation(clubId, match.id);
    onReleased?.(null);
  };
  const cancel = async (): Promise<void> => {
    const previousMatchId = await cancelSeating(clubId, match.id);
    onReleased?.(previousMatchId);
  };

  const items: MenuItem[] = [];
  if (live && !started && (staff || scoredHere)) {
    items.push({
      label: 'Cancel seating',
      icon: 'event-seat',
      hint: 'Removes the match and gives back its places in Up Next',
      onPress: () => toastFailure(cancel()),
    });
  }
  const free: MenuItem | null = staff
    ? {
        label: freeLabel,
        icon: 'lock-open',
        hint: live ? 'When its scorer has gone quiet' : undefined,
        onPress: () => (live ? setConfirming(true) : toastFailure(freeNow())),
      }
    : null;
  if (free) items.push(free);

  const dialogs = (
    <ConfirmDialog
      open={confirming}
      danger
      title={`${freeLabel}?`}
      message={`${matchTitle(match.players)} becomes abandoned, and its players are free again. If its scorer finishes it later, the result still counts.`}
      confirmLabel={freeLabel}
      onConfirm={freeNow}
      onClose={() => setConfirming(false)}
    />
  );
  return { items, free, dialogs };
}

function leaveBoard(previousMatchId: string | null): void {
  const previous = previousMatchId && getMatch(previousMatchId);
  if (!previous) return returnToClub();
  // Or the countdown would seat the cancelled match again.
  stopCountdown(previous.id, previous.events.length);
  router.replace(`/match/${previous.id}`);
}

/** A board menu's club items. A casual match has none. */
export function useStationActions(matchId: string): StationActions {
  const match = useMatch(matchId, ({ id, club, setup, players, status, role, state }) => ({
    id,
    club,
    setup,
    players,
    status,
    scoredHere: role === 'scorer',
    started: hasStarted(state),
  }));
  const { data: club } = useClub(match?.club?.id ?? null);
  return useReleaseActions({
    match: match?.status === 'live' ? match : undefined,
    started: match?.started ?? true,
    staff: club !== undefined && isStaff(club.myRole),
    scoredHere: match?.scoredHere ?? false,
    onReleased: leaveBoard,
  });
}
