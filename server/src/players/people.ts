import type { PlayerKind } from '@club-scoreboard/core';
import type { SelectQueryBuilder } from 'kysely';

import type { Database } from '../database/open';
import type { PlayerRow, Tables } from '../database/tables';

export interface CheckedIn {
  checkInId: string;
  playerId: string;
  userId: string | null;
  kind: PlayerKind;
  /** Distinct within the night. */
  name: string;
}

type PeopleQuery = SelectQueryBuilder<
  Tables & { kept: PlayerRow },
  'checkIns' | 'sessions' | 'players' | 'kept',
  CheckedIn
>;

/** Check-ins, each with the player that it stands for after merges. */
export function selectPeople(db: Database): PeopleQuery {
  // A cross join keeps SQLite to this order of tables, in which each step is one look-up.
  return db
    .selectFrom('checkIns')
    .crossJoin('sessions')
    .crossJoin('players')
    .crossJoin('players as kept')
    .whereRef('sessions.id', '=', 'checkIns.sessionId')
    .whereRef('players.clubId', '=', 'sessions.clubId')
    .whereRef('players.id', '=', 'checkIns.playerId')
    .whereRef('kept.clubId', '=', 'players.clubId')
    .whereRef('kept.id', '=', 'players.keptId')
    .select(['checkIns.id as checkInId', 'kept.id as playerId', 'kept.userId', 'kept.kind'])
    .select((eb) => eb.fn.coalesce('checkIns.alias', 'kept.shownName').as('name'));
}
