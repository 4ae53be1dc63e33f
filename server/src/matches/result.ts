import {
  checkEntries,
  correctedState,
  type Entry,
  liveScore,
  type MatchState,
  matchStatus,
  type Setup,
} from '@club-scoreboard/core';

import type { MatchRow } from '../database/tables';
import { Refusal } from '../Refusal';

type Marks = Pick<MatchRow, 'releasedAt' | 'voided' | 'correction' | 'origin' | 'correctedAt'>;

type Result = Pick<MatchRow, 'status' | 'winner' | 'games' | 'score'>;

/** The columns that follow from a log and its marks. */
export function deriveResult(setup: Setup, logState: MatchState, marks: Marks): Result {
  const state = marks.correction
    ? correctedState({ setup, entries: JSON.parse(marks.correction) as Entry[] })
    : logState;
  const isAsImported = marks.origin === 'imported' && marks.correctedAt === null;
  return {
    status: matchStatus(state, {
      voided: marks.voided === 1,
      corrected: marks.correction !== null && !isAsImported,
      released: marks.releasedAt !== null,
    }),
    winner: state.finished ? state.winner : null,
    games: JSON.stringify(state.games),
    score: JSON.stringify(liveScore(setup, state)),
  };
}

/** Entries as they are stored, if they make a whole match. */
export function checkedEntries(setup: Setup, entries: readonly Entry[]): string {
  const problem = checkEntries(setup, entries);
  if (problem) throw new Refusal('rule_broken', problem);
  return JSON.stringify(entries);
}
