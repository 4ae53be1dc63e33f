export const MATCH_TABLES = [
  `create table matches (
    id text not null primary key,
    "ownerId" text references users,
    "clubId" text references clubs,
    "sessionId" text references sessions,
    "stationId" text references stations,
    "stationLabel" text,
    sport text not null,
    setup text not null,
    "scorerId" text references users,
    "scorerDevice" text,
    "scorerTurn" integer not null,
    version integer not null,
    "lastSeq" integer not null,
    "startedAt" bigint not null,
    "releasedAt" bigint,
    voided integer not null,
    correction text,
    status text not null,
    winner text,
    games text not null,
    score text not null,
    "endedAt" bigint
  )`,
  `create index "matchesByOwner" on matches ("ownerId", "startedAt") where "ownerId" is not null`,
  `create index "matchesByClub" on matches ("clubId", "startedAt", id)`,
  `create index "matchesBySession" on matches ("sessionId", status, sport)`,
  `create table "matchPlayers" (
    "matchId" text not null references matches on delete cascade,
    seat text not null,
    "userId" text references users,
    "checkInId" text references "checkIns",
    "typedName" text,
    primary key ("matchId", seat)
  ) without rowid`,
  `create table "matchEvents" (
    "matchId" text not null references matches on delete cascade,
    seq integer not null,
    event text not null,
    primary key ("matchId", seq)
  ) without rowid`,
];
