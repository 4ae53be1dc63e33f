import type { Sport } from '@club-scoreboard/core';

import type { Json, Time } from './columns';

/** Unique: one row per club without `closedAt`. */
export interface SessionRow {
  id: string;
  clubId: string;
  date: string;
  openedBy: string;
  openedAt: Time;
  closedAt: Time | null;
}

/** Unique: session and player. */
export interface CheckInRow {
  id: string;
  sessionId: string;
  playerId: string;
  /** Their name for this night only, where another had theirs. */
  alias: string | null;
  checkedInAt: Time;
  checkedOutAt: Time | null;
}

export interface QueueEntryRow {
  id: string;
  sessionId: string;
  sport: Sport;
  position: number;
  joinedAt: Time;
  passedOver: number;
  /** The match that the team came off. If that is reopened, the entry goes. */
  afterMatchId: string | null;
}

/** Key: check-in and sport, so a person waits once per sport. */
export interface QueuePlaceRow {
  entryId: string;
  checkInId: string;
  sport: Sport;
}

/** Key: station, so it has one match. */
export interface StationUseRow {
  stationId: string;
  matchId: string;
  heldUntil: Time | null;
}

/** Key: check-in, so a person sits in one live match. */
export interface SeatUseRow {
  checkInId: string;
  matchId: string;
}

/** What cancelling a seating has to put back. It outlives a cancelled match, but not the night. */
export interface SeatingRow {
  matchId: string;
  sessionId: string;
  afterMatchId: string | null;
  /** The queue entries that the players were taken from. */
  takenPlaces: Json;
  /** The ids of the entries that it passed over. */
  passedOver: Json;
}

/** A match that was cancelled or deleted on purpose, as against one that a restore lost. */
export interface RemovedMatchRow {
  id: string;
}

export interface NightTables {
  sessions: SessionRow;
  checkIns: CheckInRow;
  queueEntries: QueueEntryRow;
  queuePlaces: QueuePlaceRow;
  stationUses: StationUseRow;
  seatUses: SeatUseRow;
  seatings: SeatingRow;
  removedMatches: RemovedMatchRow;
}
