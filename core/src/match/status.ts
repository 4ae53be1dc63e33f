import { z } from 'zod';

export const matchStatusSchema = z.enum(['void', 'corrected', 'finished', 'abandoned', 'live']);
export type MatchStatus = z.infer<typeof matchStatusSchema>;

/** What has happened to a match outside its log. */
export interface MatchMarks {
  voided?: boolean;
  corrected?: boolean;
  /** Staff freed its station, or its night closed, while it was live. */
  released?: boolean;
}

export function matchStatus(
  state: { finished: boolean; abandoned: boolean },
  marks: MatchMarks = {},
): MatchStatus {
  if (marks.voided) return 'void';
  if (marks.corrected) return 'corrected';
  if (state.finished) return 'finished';
  return state.abandoned || marks.released ? 'abandoned' : 'live';
}

export const COUNTED_STATUSES: readonly MatchStatus[] = ['finished', 'corrected'];

export function countsInStats(status: MatchStatus): boolean {
  return COUNTED_STATUSES.includes(status);
}
