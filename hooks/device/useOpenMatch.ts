import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { watchClub } from '@/services/client/live';
import { useAccount } from '@/stores/account';
import { device } from '@/stores/device';

import { useMatch } from './useMatch';

export interface OpenMatch {
  phase: 'loading' | 'ready' | 'missing' | 'error';
  error: Error | null;
  retry: () => void;
}

/** Finds a match on the device or the server, and follows it. A scoreboard takes it for this tab. */
export function useOpenMatch(id: string, { board = false } = {}): OpenMatch {
  const userId = useAccount((account) => account.user?.id);
  const found = useMatch(id, (match) => ({ clubId: match.club?.id }));
  const error = useStore(device.matches, ({ failures }) => failures.get(id)) ?? null;
  const clubId = found?.clubId;
  const retry = useCallback(() => void device.refresh(id), [id]);

  useEffect(() => device.open(id, { board }), [id, board, userId]);
  useEffect(() => {
    if (clubId) watchClub(clubId);
  }, [clubId]);

  if (found) return { phase: 'ready', error: null, retry };
  if (!error) return { phase: 'loading', error, retry };
  return {
    phase: error.temporary || error.code === 'update_needed' ? 'error' : 'missing',
    error,
    retry,
  };
}
