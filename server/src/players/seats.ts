import { type MatchPlayer, shownName } from '@club-scoreboard/core';
import type { SelectQueryBuilder } from 'kysely';

import type { Database } from '../database/open';
import type { Tables } from '../database/tables';

/** Who sits in each match, after merges, under the names that they had that night. One query. */
export async function readSeats(
  db: Database,
  matchIds: string[],
): Promise<Map<string, MatchPlayer[]>> {
  const rows = await db
    .selectFrom('matchPlayers as seat')
    .leftJoin('checkIns', 'checkIns.id', 'seat.checkInId')
    .leftJoin('sessions', 'sessions.id', 'checkIns.sessionId')
    .leftJoin('players', (join) =>
      join
        .onRef('players.clubId', '=', 'sessions.clubId')
        .onRef('players.id', '=', 'seat.playerId'),
    )
    .leftJoin('players as kept', (join) =>
      join.onRef('kept.clubId', '=', 'players.clubId').onRef('kept.id', '=', 'players.keptId'),
    )
    .select(['matchId', 'seat', 'checkInId', 'kept.id as playerId', 'kept.kind'])
    .select(({ fn }) => [
      fn.coalesce('kept.userId', 'seat.userId').as('userId'),
      fn.coalesce('typedName', 'alias', 'kept.shownName').as('name'),
    ])
    .where('matchId', 'in', matchIds)
    .orderBy('seat')
    .execute();
  const seats = new Map(matchIds.map((id) => [id, [] as MatchPlayer[]]));
  for (const { matchId, kind, name, ...ids } of rows) {
    const player = { ...ids, name: shownName(name ?? ''), guest: kind === 'guest' };
    seats.get(matchId)?.push(player);
  }
  return seats;
}

/**
 * The club matches in which a player, or anyone merged into them, has a seat. With no club, the id
 * is an account's, and all its clubs are read.
 */
export function matchesOfPlayer(
  db: Database,
  keptId: string,
  clubId?: string,
): SelectQueryBuilder<Tables, 'players' | 'matchPlayers' | 'matches', object> {
  // A cross join keeps SQLite to this order of tables, so that it reads only this player's seats.
  return db
    .selectFrom('players')
    .crossJoin('matchPlayers')
    .crossJoin('matches')
    .where((eb) => eb.and({ 'players.keptId': keptId, 'players.clubId': clubId }))
    .whereRef('matchPlayers.playerId', '=', 'players.id')
    .whereRef('matches.id', '=', 'matchPlayers.matchId')
    .whereRef('matches.clubId', '=', 'players.clubId');
}
