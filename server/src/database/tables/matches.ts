import type { MatchChange, MatchStatus, Seat, Side, Sport } from '@club-scoreboard/core';

import type { Flag, Json, Time } from './columns';

export interface MatchRow {
  id: string;
  /** Set on a casual match, which has no club, session or station. */
  ownerId: string | null;
  clubId: string | null;
  sessionId: string | null;
  stationId: string | null;
  /** As it was at seating. */
  stationLabel: string | null;
  sport: Sport;
  setup: Json;
  scorerId: string | null;
  scorerDevice: string | null;
  scorerTurn: number;
  version: number;
  lastSeq: number;
  startedAt: Time;
  releasedAt: Time | null;
  voided: Flag;
  /** The actions that staff entered in place of the log. */
  correction: Json | null;
  // Derived from the log and the three marks above, in the same transaction.
  status: MatchStatus;
  winner: Side | null;
  games: Json;
  score: Json;
  endedAt: Time | null;
}

/** Key: match and seat. A club player's name comes from the check-in, so renames follow. */
export interface MatchPlayerRow {
  matchId: string;
  seat: Seat;
  userId: string | null;
  checkInId: string | null;
  typedName: string | null;
}

/** Key: match and seq. Rows are never changed. */
export interface MatchEventRow {
  matchId: string;
  seq: number;
  event: Json;
}

/** Key: match and the version that the change gave it. Rows are never changed. */
export interface MatchChangeRow {
  matchId: string;
  version: number;
  kind: MatchChange['kind'];
  userId: string;
  at: Time;
  before: Json | null;
  after: Json;
}

export interface MatchTables {
  matches: MatchRow;
  matchPlayers: MatchPlayerRow;
  matchEvents: MatchEventRow;
  matchChanges: MatchChangeRow;
}
