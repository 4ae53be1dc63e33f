import { api, type MatchRecord, type MatchState } from '@club-scoreboard/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from '@/hooks/shared/useApiQuery';
import { useMatch } from '@/hooks/device/useMatch';
import { useOpenMatch } from '@/hooks/device/useOpenMatch';
import { useAccount } from '@/stores/account';
import type { DeviceMatch } from '@/stores/matches';

import { isUnsynced } from './useUnsyncedMatches';

/** What the server's copy of a match and the device's have in common. */
export type RecordedMatch = Pick<
  DeviceMatch,
  'id' | 'setup' | 'players' | 'club' | 'status' | 'games' | 'startedAt' | 'endedAt' | 'scorer'
>;

export interface RecordView extends Partial<Omit<MatchRecord, 'match'>> {
  match: RecordedMatch & Pick<DeviceMatch, 'events'>;
  unsynced: boolean;
  /** The score that this device had when another took the match from it. */
  lostState: MatchState | null;
}

type Read = Pick<UseQueryResult<RecordView, Error>, 'data' | 'error' | 'fetchStatus'> & {
  refetch: () => unknown;
};

/** A match from the server, or from this device where that knows more of it. */
export function useMatchRecord(id: string): Read {
  const opened = useOpenMatch(id);
  const held = useMatch(id, (match) => match);
  const signedIn = useAccount((account) => account.user !== null);
  const unsynced = held !== undefined && isUnsynced(held);
  const onServer = signedIn && held?.sync !== 'deviceOnly';
  const query = useApiQuery(api.getMatchRecord, onServer ? { params: { id } } : null);

  const stored = query.data?.match;
  const isBehind = !stored || (held?.events.length ?? 0) > stored.events.length;
  const match = isBehind ? held : stored;
  // The server may not have heard of an unsynced match yet.
  const error = unsynced ? null : onServer ? query.error : opened.error;
  const denied = !unsynced && query.error?.outOfReach;
  return {
    data: denied
      ? undefined
      : match && { ...query.data, match, unsynced, lostState: held?.lostState ?? null },
    error,
    fetchStatus: query.fetchStatus,
    refetch: onServer ? query.refetch : opened.retry,
  };
}
