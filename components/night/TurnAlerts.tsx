import { useEffect } from 'react';

import { useMyClubs } from '@/hooks/club/useClubs';

/** Tells a checked-in member when they are next and when they are on, whichever screen is open. */
export function TurnAlerts(): null {
  const clubs = useMyClubs().data;
  useEffect(() => {
    for (const { id } of clubs?.filter(({ checkedIn }) => checkedIn) ?? []) {
      // Loaded on demand, to keep tonight's panel out of the launch.
      import('@/stores/turnAlerts').then(
        ({ followMyTurn }) => followMyTurn(id),
        () => undefined,
      );
    }
  }, [clubs]);
  return null;
}
