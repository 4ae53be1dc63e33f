import type { MatchStatus } from '@club-scoreboard/core';

import type { PillTone } from '@/components/shared';
import type { RecordedMatch } from '@/hooks/records/useMatchRecord';

const STATUS_PILLS: Record<MatchStatus, { label: string; tone: PillTone } | null> = {
  finished: null,
  live: { label: 'Live', tone: 'live' },
  corrected: { label: 'Corrected', tone: 'neutral' },
  abandoned: { label: 'Abandoned', tone: 'neutral' },
  void: { label: 'Void', tone: 'danger' },
};

/** Staff typed it in afterwards, so nobody knows where or when it was played. */
export function wasAdded({ club }: RecordedMatch): boolean {
  return club !== null && club.stationLabel === null;
}

export function statusPill(match: RecordedMatch): (typeof STATUS_PILLS)[MatchStatus] {
  return wasAdded(match) && match.status === 'corrected'
    ? { label: 'Added', tone: 'neutral' }
    : STATUS_PILLS[match.status];
}
