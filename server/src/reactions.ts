import type { MatchRow } from './database/tables';

/**
 * How a change reaches the features above the one that made it, which it may not import. Each runs
 * in the transaction of the change. `wiring.ts` says what they do.
 */
export interface Reactions<Tx> {
  /** Any stored change to a locked match but a plain point. `before` is null for a new match. */
  matchChanged: (tx: Tx, before: MatchRow | null, after: MatchRow) => Promise<unknown>;
  /** Anything that tonight's panel shows: settings, stations or a player's name. */
  clubChanged: (tx: Tx, clubId: string) => Promise<unknown>;
  memberLeft: (tx: Tx, clubId: string, userId: string) => Promise<unknown>;
  /** Refuses if one of them is in use. */
  stationsRemoved: (tx: Tx, stationIds: string[]) => Promise<unknown>;
  userRenamed: (tx: Tx, userId: string) => Promise<unknown>;
}
