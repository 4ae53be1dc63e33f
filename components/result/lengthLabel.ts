import type { MatchSummary } from '@club-scoreboard/core';

export function lengthLabel({
  startedAt,
  endedAt,
}: Pick<MatchSummary, 'startedAt' | 'endedAt'>): string | null {
  const minutes = Math.round(((endedAt ?? startedAt) - startedAt) / 60_000);
  return minutes > 0 ? `${minutes} min` : null;
}
