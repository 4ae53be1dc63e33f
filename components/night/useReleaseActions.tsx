import { matchTitle, STATION_NOUNS, type MatchSummary } from '@club-scoreboard/core';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog, type MenuItem } from '@/components/shared';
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
  match: Pick<MatchSummary, 'id' | 'club' | 'setup' | 'players' | 'status' | 'scorer'> | undefined;
  started: boolean;
  staff: boolean;
  scoredHere: boolean;
  /** Gets the match whose result a cancelled seating goes back to, if there is one. */
  onReleased?: (previousMatchId: string | null) => void;
}

/** The ways to take a match off its station without finishing it. */
export function useReleaseActions(release: Release): StationActions {
  const { match, started, staff, scoredHere, onReleased } = release;
  const [asking, setAsking] = useState<'free' | 'cancel' | null>(null);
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

  const free: MenuItem | null = staff
    ? {
        label: freeLabel,
        icon: 'lock-open',
        needsConnection: true,
        hint: live ? 'When its scorer has gone quiet' : undefined,
        onPress: () => (live ? setAsking('free') : toastFailure(freeNow())),
      }
    : null;
  const cancelItem: MenuItem | null =
    live && !started && (staff || scoredHere)
      ? {
          label: 'Cancel seating',
          icon: 'event-seat',
          needsConnection: true,
          hint: 'Frees the players and gives back their places in Up Next',
          onPress: () =>
            match.scorer && !scoredHere ? setAsking('cancel') : toastFailure(cancel()),
        }
      : null;
  const items = [free, cancelItem].filter((item) => item !== null);

  const close = (): void => setAsking(null);
  const dialogs = (
    <>
      <ConfirmDialog
        open={asking === 'free'}
        danger
        needsConnection
        title={`${freeLabel}?`}
        message={`${matchTitle(match.players)} becomes abandoned, and its players are free again. If its scorer finishes it later, the result still counts.`}
        confirmLabel={freeLabel}
        onConfirm={freeNow}
        onClose={close}
      />
      <ConfirmDialog
        open={asking === 'cancel'}
        danger
        needsConnection
        title="Cancel this seating?"
        message={`Its players get their places in Up Next back. It stays in the record as abandoned, so if ${match.scorer?.name} is scoring it offline, the result still counts.`}
        confirmLabel="Cancel seating"
        cancelLabel="Keep it"
        onConfirm={cancel}
        onClose={close}
      />
    </>
  );
  return { items, free, dialogs };
}
