import type { PlayerKind } from '@club-scoreboard/core';

import type { Time } from './columns';

/** Key: club and id. A member's id is their account's, and a guest's is their check-in's. */
export interface PlayerRow {
  clubId: string;
  id: string;
  kind: PlayerKind;
  userId: string | null;
  name: string;
  /** The name, with a number where another player of the club had it first: "Sam (2)". */
  shownName: string;
  mergedInto: string | null;
  /** Where the chain of merges ends: the player's own id while they are not merged. */
  keptId: string;
  /** Stands for them in `results`. Unique across clubs. */
  resultKey: number;
  /** Rises whenever one of their result rows changes. It starts at 0. */
  resultsVersion?: number;
  archivedAt: Time | null;
}

export interface PlayerTables {
  players: PlayerRow;
}
