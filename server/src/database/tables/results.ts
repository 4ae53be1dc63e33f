import type { Sport } from '@club-scoreboard/core';

import type { Flag, Time } from './columns';

/** Key: match and user. Puts a match in the history of each member in it, or of its owner. */
export interface AppearanceRow {
  matchId: string;
  userId: string;
  clubId: string | null;
  sessionId: string | null;
  sport: Sport;
  startedAt: Time;
}

/** A running total over the matches that count. Key: every column but the three counts. */
export interface TallyRow {
  /** A club, or an account for its own figures across clubs and casual matches. */
  scopeId: string;
  /** `first` alone, `first` partnered with `second`, or the team `first` against `second`. */
  kind: 'player' | 'pair' | 'rivalry';
  sport: Sport;
  first: string;
  second: string;
  wins: number;
  losses: number;
  queens: number;
}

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
  appearances: AppearanceRow;
  tallies: TallyRow;
}
