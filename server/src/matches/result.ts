import {
  entrySetup,
  liveScore,
  type MatchAction,
  type MatchState,
  matchStatus,
  replay,
  type Setup,
} from '@club-scoreboard/core';

import type { MatchRow } from '../database/tables';

export type Marks = Pick<MatchRow, 'releasedAt' | 'voided' | 'correction'>;

type Result = Pick<MatchRow, 'status' | 'winner' | 'games' | 'score'>;

/** The columns that follow from a log and its marks. */
export function deriveResult(setup: Setup, logState: MatchState, marks: Marks): Result {
  const state = marks.correction
    ? replay(entrySetup(setup), JSON.parse(marks.correction) as MatchAction[])
    : logState;
  return {
    status: matchStatus(logState, {
      voided: marks.voided === 1,
      corrected: marks.correction !== null,
      released: marks.releasedAt !== null,
    }),
    winner: state.finished ? state.winner : null,
    games: JSON.stringify(state.games),
    score: JSON.stringify(liveScore(setup, state)),
  };
}
