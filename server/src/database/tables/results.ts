import type { Sport } from '@club-scoreboard/core';

import type { Flag } from './columns';

/**
 * One player's part in a match that counts. It is derived, and rewritten whenever the match changes
 * or one of its players is merged. People are given by their keys: see `players/results.ts`.
 */
export interface ResultRow {
  matchId: string;
  player: number;
  partner: number | null;
  opponent: number;
  secondOpponent: number | null;
  /** The night's. Null in a casual match. */
  date: string | null;
  sport: Sport;
  won: Flag;
  queens: number;
}

export interface ResultTables {
  results: ResultRow;
}
