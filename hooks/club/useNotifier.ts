import { useEffect } from 'react';

import { onLive, watchClub } from '@/services/client/live';
import { LocalNotifier } from '@/services/platform/Notifier';
import { useAccount } from '@/stores/account';
import { showToast } from '@/stores/toast';

import { useMyClubs } from './useClubs';

let clubNames = new Map<string, string>();

const notifier = new LocalNotifier((clubId, text) =>
  showToast(`${clubNames.get(clubId) ?? 'Your club'}: ${text}`, 'announcement'),
);

/** Passes the announcements of all my clubs to the notifier, whichever screen is open. */
export function useNotifier(): void {
  const userId = useAccount((account) => account.user?.id);
  const clubs = useMyClubs().data;

  useEffect(() => {
    const mine = clubs?.filter((club) => club.status === 'active') ?? [];
    clubNames = new Map(mine.map((club) => [club.id, club.name]));
    for (const club of mine) watchClub(club.id);
  }, [clubs]);

  useEffect(() => {
    if (!userId) return;
    void notifier.register();
    return onLive('club:announced', ({ clubId, authorId, text }) => {
      if (authorId !== userId) notifier.send(clubId, text);
    });
  }, [userId]);
}
