import { type Player, RECENT_NIGHTS, TakenNames } from '@club-scoreboard/core';
import { sql } from 'kysely';

import type { Database } from '../database/open';
import { Refusal } from '../Refusal';
import { isActive, isKnown } from './find';
import { selectPeople } from './people';

const BY_NAME = new Intl.Collator(undefined, { numeric: true });

const GUEST_ON = sql<string | null>`case when players.kind = 'guest' then (
  select max((select date from sessions where id = "sessionId" and "clubId" = players."clubId"))
  from "checkIns" where "playerId" = players.id) end`;

/** For each player, which of the latest closed nights they came to: 0 is the last. */
async function readRecentNights(db: Database, clubId: string): Promise<Map<string, Set<number>>> {
  const nights = await db
    .selectFrom('sessions')
    .select('id')
    .where('clubId', '=', clubId)
    .where('closedAt', 'is not', null)
    .where(sql<boolean>`exists (select 1 from "checkIns" where "sessionId" = sessions.id)`)
    .orderBy('date', 'desc')
    .orderBy('openedAt', 'desc')
    .limit(RECENT_NIGHTS)
    .execute();
  const ids = nights.map(({ id }) => id);
  const cameTo = new Map<string, Set<number>>();
  if (ids.length === 0) return cameTo;
  const visits = await selectPeople(db).select('sessionId').where('sessionId', 'in', ids).execute();
  for (const { playerId, sessionId } of visits) {
    cameTo.set(playerId, (cameTo.get(playerId) ?? new Set<number>()).add(ids.indexOf(sessionId)));
  }
  return cameTo;
}

/** Everyone who is not merged into another, by name, or only the one with this id. */
export async function listPlayers(
  db: Database,
  clubId: string,
  keptId?: string,
): Promise<Player[]> {
  const rows = await db
    .selectFrom('players')
    .leftJoin('users', 'users.id', 'players.userId')
    .select(['players.id as playerId', 'shownName as name', 'userId', 'players.kind'])
    .select(['avatarUrl', 'mergedInto', isActive('players').as('active'), GUEST_ON.as('guestOn')])
    .where((eb) => eb.and({ 'players.clubId': clubId, keptId }))
    .where(isKnown('players'))
    .execute();
  const cameTo = await readRecentNights(db, clubId);
  const players = new Map<string, Player>();
  for (const { mergedInto, active, ...player } of rows) {
    if (mergedInto) continue;
    const nights = cameTo.get(player.playerId);
    players.set(player.playerId, {
      ...player,
      archived: !active,
      recentNights: nights?.size ?? 0,
      cameLastTime: nights?.has(0) ?? false,
      merged: [],
    });
  }
  for (const { mergedInto, playerId, name } of rows) {
    const merged = players.get(mergedInto ?? '')?.merged;
    merged?.push({ playerId, name: new TakenNames(merged.map((one) => one.name)).take(name) });
  }
  return [...players.values()].sort((first, second) => BY_NAME.compare(first.name, second.name));
}

export async function readPlayer(db: Database, clubId: string, keptId: string): Promise<Player> {
  const [player] = await listPlayers(db, clubId, keptId);
  if (!player) throw new Refusal('not_found', 'Player not found');
  return player;
}
