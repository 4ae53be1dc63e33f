import { type Kysely, sql } from 'kysely';

import type { MigrationStep } from '../migrationStep';

function playerIn(seat: string): string {
  return `coalesce(${seat}."playerId", ${seat}."userId", '"' || lower(${seat}."typedName") || '"')`;
}

const QUEEN = `'"queen":"' || seat.seat || '"'`;

/** SQL's `lower` knows only some scripts. */
async function lowerTypedNames(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ homeId: string; playerId: string }>`
    select distinct "homeId", "playerId" from results where "playerId" like '"%'`.execute(db);
  for (const { homeId, playerId } of rows) {
    if (playerId === playerId.toLowerCase()) continue;
    for (const column of ['playerId', 'partnerId'].map((name) => sql.ref(name))) {
      await sql`update results set ${column} = ${playerId.toLowerCase()}
        where "homeId" = ${homeId} and ${column} = ${playerId}`.execute(db);
    }
  }
}

export const RESULT_STEPS: MigrationStep[] = [
  `create table results (
    "matchId" text not null references matches on delete cascade,
    "homeId" text not null,
    "playerId" text not null,
    "partnerId" text,
    date text not null,
    sport text not null,
    won integer not null,
    queens integer not null
  )`,
  `insert into results
    select matches.id, coalesce(matches."clubId", "ownerId"), ${playerIn('seat')},
      ${playerIn('partner')}, coalesce(date, ''), sport,
      case when substr(seat.seat, 1, 1) = winner then 1 else 0 end,
      (length(games) - length(replace(games, ${QUEEN}, ''))) / length(${QUEEN})
    from matches
    left join sessions on sessions.id = "sessionId"
    join "matchPlayers" as seat on seat."matchId" = matches.id
    left join "matchPlayers" as partner on partner."matchId" = matches.id
      and partner.seat <> seat.seat and substr(partner.seat, 1, 1) = substr(seat.seat, 1, 1)
    where status in ('finished', 'corrected')`,
  `create index "resultsByMatch" on results ("matchId")`,
  `create index "resultsByPlayer" on results ("homeId", "playerId", sport, won, date, queens)`,
  lowerTypedNames,
];
