import { endingOf, shownStatus, type ShownStatus } from '@club-scoreboard/core';

import type { PillTone } from '@/components/shared';
import type { RecordedMatch } from '@/hooks/records/useMatchRecord';

const STATUS_PILLS: Record<ShownStatus, { label: string; tone: PillTone } | null> = {
  finished: null,
  live: { label: 'Live', tone: 'live' },
  added: { label: 'Added', tone: 'neutral' },
  imported: { label: 'Imported', tone: 'neutral' },
  corrected: { label: 'Corrected', tone: 'neutral' },
  abandoned: { label: 'Abandoned', tone: 'neutral' },
  void: { label: 'Void', tone: 'danger' },
};

export function statusPill(
  match: Parameters<typeof shownStatus>[0],
): (typeof STATUS_PILLS)[ShownStatus] {
  return STATUS_PILLS[shownStatus(match)];
}

export function correctionLabel({ status }: RecordedMatch): string {
  return status === 'live' || status === 'abandoned' ? 'Enter the result' : 'Correct the result';
}

/** A result that is kept as written was played by rules that nobody knows. */
export function hasFormat({ games }: RecordedMatch): boolean {
  return endingOf(games) !== 'noScore' && endingOf(games) !== 'asWritten';
}
