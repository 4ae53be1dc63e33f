import type { MigrationStep } from '../migrationStep';
import { rebuildTable } from '../rebuildTable';

/** A name as format 1 showed it. */
function shown(name: string, namesake: string): string {
  return `coalesce(nullif(${name}, ''), 'Unnamed player')
    || case when ${namesake} > 1 then ' (' || ${namesake} || ')' else '' end`;
}

export const PLAYER_STEPS: MigrationStep[] = [
  `create table players (
    "clubId" text not null references clubs,
    id text not null,
    kind text not null,
    "userId" text references users,
    name text not null,
    "shownName" text not null,
    "mergedInto" text,
    "keptId" text not null,
    "resultKey" bigint not null unique,
    "resultsVersion" integer not null default 0,
    "archivedAt" bigint,
    primary key ("clubId", id)
  ) without rowid`,
  // Keys rise with ids, so that pairs who are level keep their order.
  `insert into players ("clubId", id, kind, "userId", name, "shownName", "keptId", "resultKey")
    select everyone.*, id, row_number() over (order by id) from (
      select "clubId", "userId" as id, 'member' as kind, "userId", "displayName",
        ${shown('"displayName"', 'namesake')}
      from memberships join users on users.id = "userId"
      union all
      select "clubId", "checkIns".id, 'guest', null, "guestName",
        ${shown('"guestName"', 'namesake')}
      from "checkIns" join sessions on sessions.id = "sessionId"
      where "userId" is null
    ) as everyone
    order by kind desc
    on conflict do nothing`,
  `create index "playersById" on players (id)`,
  `create index "playersByKept" on players ("keptId", "clubId")`,
  `alter table memberships drop column namesake`,

  `drop index "checkInsByUser"`,
  rebuildTable(
    'checkIns',
    `(
      id text not null primary key,
      "sessionId" text not null references sessions,
      "playerId" text not null,
      alias text,
      "checkedInAt" bigint not null,
      "checkedOutAt" bigint,
      unique ("sessionId", "playerId")
    )`,
    {
      playerId: `coalesce("userId", id)`,
      alias: `(select nullif(${shown('name', 'namesake')}, "shownName")
        from sessions join players on players."clubId" = sessions."clubId"
        where sessions.id = "checkIns"."sessionId" and players.id = "checkIns"."userId")`,
    },
  ),
  `create index "checkInsByPlayer" on "checkIns" ("playerId", "sessionId")`,

  `create index "checkInsWithAlias" on "checkIns" ("sessionId") where alias is not null`,
  `alter table "matchPlayers" add column "playerId" text`,
  `update "matchPlayers" set "playerId" = coalesce("userId", "checkInId"), "userId" = null
    where "checkInId" is not null`,
  `create index "seatsByPlayer" on "matchPlayers" ("playerId", "matchId")`,
];
