import { api, type Match, type MatchRecord } from '@club-scoreboard/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from '@/hooks/shared/useApiQuery';
import { useMatch } from '@/hooks/device/useMatch';
import { useOpenMatch } from '@/hooks/device/useOpenMatch';
import { useAccount } from '@/stores/account';
import type { DeviceMatch } from '@/stores/matches';
import { seatOf } from '@/stores/sync/deviceMatch';

/** What the server's copy of a match and the device's have in common. */
export type RecordedMatch = Pick<
  DeviceMatch,
  'id' | 'setup' | 'players' | 'club' | 'status' | 'games' | 'startedAt' | 'endedAt' | 'scorer'
> &
  Partial<Pick<Match, 'version' | 'origin' | 'nightDate' | 'correctedAt'>>;

export interface RecordView
  extends
    Partial<Omit<MatchRecord, 'match'>>,
    Pick<DeviceMatch, 'mySeat' | 'signedOut' | 'refusal' | 'lostState'> {
  match: RecordedMatch & Pick<DeviceMatch, 'events' | 'correction' | 'logSetup'>;
  unsynced: boolean;
}

type Read = Pick<UseQueryResult<RecordView, Error>, 'data' | 'error' | 'fetchStatus'> & {
  refetch: () => unknown;
};

/** A match from the server, or from this device where that knows more of it. */
export function useMatchRecord(id: string): Read {
  const opened = useOpenMatch(id);
  const held = useMatch(id, (match) => match);
  const userId = useAccount((account) => account.user?.id ?? null);
  const {
    unsent: unsynced = false,
    signedOut = false,
    refusal = null,
    lostState = null,
  } = held ?? {};
  const onServer = userId !== null && !signedOut && held?.onServer !== false;
  const query = useApiQuery(api.getMatchRecord, onServer ? { params: { id } } : null);

  const stored = query.data?.match;
  const isBehind = !stored || unsynced || (held?.events.length ?? 0) > stored.events.length;
  const match = isBehind ? held : stored;
  const mySeat = (match === held ? held?.mySeat : stored && seatOf(stored, userId)) ?? null;
  // The server may not have heard of an unsynced match yet.
  const error = unsynced ? null : onServer ? query.error : opened.error;
  const denied = !unsynced && query.error?.outOfReach;
  const onDevice = { unsynced, signedOut, refusal, lostState, mySeat };
  return {
    data: match && !denied ? { ...query.data, ...onDevice, match } : undefined,
    error,
    fetchStatus: query.fetchStatus,
    refetch: onServer ? query.refetch : opened.retry,
  };
}
