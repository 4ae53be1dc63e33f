import type {
  MatchChange,
  MatchOrigin,
  MatchStatus,
  Seat,
  Side,
  Sport,
} from '@club-scoreboard/core';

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
  /** The setup that the log was scored under, where a correction changed `setup`. */
  logSetup: Json | null;
  /** Null for a match that was seated, and for a casual one. */
  origin: MatchOrigin | null;
  importId: string | null;
  scorerId: string | null;
  scorerDevice: string | null;
  scorerTurn: number;
  version: number;
  lastSeq: number;
  startedAt: Time;
  releasedAt: Time | null;
  voided: Flag;
  /** The entries that were typed in place of the log. */
  correction: Json | null;
  correctedAt: Time | null;
  /** When the log's finish reached the server. Format 1 did not keep it. */
  finishArrivedAt: Time | null;
  // Derived from the log and the marks above, in the same transaction.
  status: MatchStatus;
  winner: Side | null;
  games: Json;
  score: Json;
  endedAt: Time | null;
}

/** Key: match and seat. A club match's seat has a player and a check-in, a casual one a name. */
export interface MatchPlayerRow {
  matchId: string;
  seat: Seat;
  playerId: string | null;
  /** The owner's own seat in a casual match. */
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

/** Key: user. What the account's casual matches use of its quota. */
export interface CasualUsageRow {
  userId: string;
  matches: number;
  events: number;
}

/** An offline match that staff have yet to accept, or have declined. */
export interface WaitingMatchRow {
  id: string;
  clubId: string;
  senderId: string;
  senderDevice: string;
  startedAt: Time;
  /** The request, with its start by the server's clock. */
  sent: Json;
  /** What staff see of it, so that listing replays nothing. */
  shown: Json;
  reason: string;
  declinedAt: Time | null;
}

export interface MatchTables {
  casualUsage: CasualUsageRow;
  waitingMatches: WaitingMatchRow;
  matches: MatchRow;
  matchPlayers: MatchPlayerRow;
  matchEvents: MatchEventRow;
  matchChanges: MatchChangeRow;
}
