import type { HistoryFilter } from '@club-scoreboard/core';
import { type RawBuilder, sql } from 'kysely';

/** Whether the row of `matches` is of the sport, and seats the player or anyone merged with them. */
export function passesFilter({ sport, playerId }: HistoryFilter): RawBuilder<boolean> {
  const seatsPlayer = sql`(select count(*) from players as asked
    cross join players as merged cross join "matchPlayers" as seat
    where asked."clubId" = matches."clubId" and asked.id = ${playerId}
    and merged."keptId" = asked."keptId" and merged."clubId" = asked."clubId"
    and seat."playerId" = merged.id and seat."matchId" = matches.id) > 0`;
  return sql`(${sport ? sql`matches.sport = ${sport}` : sql`true`} and ${playerId ? seatsPlayer : sql`true`})`;
}

export function inPeriod(
  { from, to }: HistoryFilter,
  date: RawBuilder<unknown>,
): RawBuilder<boolean> {
  return from || to
    ? sql`${date} between ${from ?? '0000-01-01'} and ${to ?? '9999-12-31'}`
    : sql`true`;
}
