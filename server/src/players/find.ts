import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../database/open';
import type { PlayerRow, Tables } from '../database/tables';
import { Refusal } from '../Refusal';

/** A player who is not merged into another. */
export interface KeptPlayer extends PlayerRow {
  /** Archived by staff, or no longer a member. */
  archived: boolean;
}

function isMember(table: string, statuses: string[]): RawBuilder<boolean> {
  const player = sql.table(table);
  return sql`exists (select 1 from memberships where memberships."clubId" = ${player}."clubId"
    and memberships."userId" = ${player}."userId" and status in (${sql.join(statuses)}))`;
}

/** Whether the row of `table` is neither archived nor a former member. */
export function isActive(table: string): RawBuilder<boolean> {
  const player = sql.table(table);
  return sql`(${player}."archivedAt" is null
    and (${player}."userId" is null or ${isMember(table, ['active'])}))`;
}

/** Whether they have ever checked in, or someone is merged into them. */
export function hasRecord(table: string): RawBuilder<boolean> {
  const player = sql.table(table);
  // Without the offset, PostgreSQL reads every check-in of every club to answer this.
  return sql`(exists (select 1 from players as merged where merged."keptId" = ${player}.id
      and merged."clubId" = ${player}."clubId" and merged.id <> merged."keptId")
    or exists (select 1 from "checkIns" as visit where visit."playerId" = ${player}.id
      and (select "clubId" from sessions where id = visit."sessionId") = ${player}."clubId"
      limit 1 offset 0))`;
}

/** Leaves out an account that has no such membership, and has left no record in the club. */
export function isKnown(table: string, statuses = ['active']): RawBuilder<boolean> {
  const account = sql.ref(`${table}.userId`);
  return sql`(${account} is null or ${isMember(table, statuses)} or ${hasRecord(table)})`;
}

/** Each row of `players`, joined to the one that it is merged into, or to itself, as `kept`. */
export function withKept(
  db: Database,
  clubId: string,
): SelectQueryBuilder<Tables & { kept: PlayerRow }, 'players' | 'kept', object> {
  return db
    .selectFrom('players')
    .innerJoin('players as kept', (join) =>
      join.onRef('kept.clubId', '=', 'players.clubId').onRef('kept.id', '=', 'players.keptId'),
    )
    .where('players.clubId', '=', clubId);
}

/** Who each id stands for, after merges: all the club's ids, or those given. */
export async function findPlayers(
  db: Database,
  clubId: string,
  ids?: readonly string[],
): Promise<Map<string, KeptPlayer>> {
  if (ids?.length === 0) return new Map();
  const rows = await withKept(db, clubId)
    .selectAll('kept')
    .select(['players.id as askedId', isActive('kept').as('active')])
    .$if(ids !== undefined, (all) => all.where('players.id', 'in', ids ?? []))
    .where(isKnown('kept'))
    .execute();
  return new Map(
    rows.map(({ askedId, active, ...kept }) => [askedId, { ...kept, archived: !active }]),
  );
}

export async function requireKept(db: Database, clubId: string, id: string): Promise<KeptPlayer> {
  const player = (await findPlayers(db, clubId, [id])).get(id);
  if (!player) throw new Refusal('not_found', 'Player not found');
  return player;
}
