import type { MigrationStep } from '../migrationStep';

export const MATCH_STEPS: MigrationStep[] = [
  `alter table matches add column "logSetup" text`,
  `alter table matches add column origin text`,
  `alter table matches add column "importId" text`,
  `alter table matches add column "correctedAt" bigint`,
  `alter table matches add column "finishArrivedAt" bigint`,
  `create index "matchesByImport" on matches ("importId") where "importId" is not null`,
  `update matches set origin = 'added'
    where id in (select "matchId" from "matchChanges" where kind = 'added')`,
  `update matches set "correctedAt" =
    (select max(at) from "matchChanges" where "matchId" = matches.id and kind = 'corrected')
    where correction is not null`,
  `create index "seatsByCheckIn" on "matchPlayers" ("checkInId")`,
  `create index "sessionsByDate" on sessions ("clubId", date, "openedAt", id)`,
  `create table "casualUsage" (
    "userId" text not null primary key references users,
    matches integer not null,
    events integer not null
  )`,
  `insert into "casualUsage" select "ownerId", count(*), sum("lastSeq")
    from matches where "ownerId" is not null group by "ownerId"`,
  `create table "waitingMatches" (
    id text not null primary key,
    "clubId" text not null references clubs on delete cascade,
    "senderId" text not null references users,
    "senderDevice" text not null,
    "startedAt" bigint not null,
    sent text not null,
    shown text not null,
    reason text not null,
    "declinedAt" bigint
  )`,
  `create index "waitingMatchesByClub" on "waitingMatches" ("clubId", "senderId")`,
];
