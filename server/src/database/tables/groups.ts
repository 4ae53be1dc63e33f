import type { Json, Time } from './columns';

/** A round robin. Its fixtures and its table are derived from the night's matches. */
export interface GroupRow {
  id: string;
  clubId: string;
  sessionId: string;
  /** From 1 in each night. */
  number: number;
  setup: Json;
  /** `StoredEntrant[]`, in the order of entry. */
  entrants: Json;
  startedAt: Time;
}

export interface StoredEntrant {
  checkInIds: string[];
  withdrawn: boolean;
}

export interface GroupTables {
  groups: GroupRow;
}
