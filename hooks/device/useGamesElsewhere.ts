import { api, type MatchSummary } from '@club-scoreboard/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { device } from '@/stores/device';

import { useApiQuery } from '../shared/useApiQuery';

/** This account's live casual games that another device is scoring. */
export function useGamesElsewhere(): MatchSummary[] {
  const live = useApiQuery(api.listLiveCasualMatches, {}).data ?? [];
  return useStore(
    device.matches,
    useShallow(({ matches }) =>
      live.filter(({ id, status }) => {
        const role = matches.get(id)?.role;
        return status === 'live' && role !== 'scorer' && role !== 'otherTab';
      }),
    ),
  );
}
