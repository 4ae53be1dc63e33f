export const NIGHT_TABLES = [
  `create table sessions (
    id text not null primary key,
    "clubId" text not null references clubs,
    date text not null,
    "openedBy" text not null references users,
    "openedAt" bigint not null,
    "closedAt" bigint
  )`,
  `create unique index "oneOpenSession" on sessions ("clubId") where "closedAt" is null`,
  `create index "sessionsByClub" on sessions ("clubId", "openedAt")`,
  `create table "checkIns" (
    id text not null primary key,
    "sessionId" text not null references sessions,
    "userId" text references users,
    "guestName" text,
    namesake integer not null,
    "checkedInAt" bigint not null,
    "checkedOutAt" bigint,
    unique ("sessionId", "userId")
  )`,
  `create index "checkInsByUser" on "checkIns" ("userId")`,
  `create table "queueEntries" (
    id text not null primary key,
    "sessionId" text not null references sessions,
    sport text not null,
    position integer not null,
    "joinedAt" bigint not null
  )`,
  `create index "queueEntriesBySession" on "queueEntries" ("sessionId")`,
  `create table "queuePlaces" (
    "entryId" text not null references "queueEntries" on delete cascade,
    "checkInId" text not null references "checkIns",
    sport text not null,
    primary key ("checkInId", sport)
  )`,
  `create index "queuePlacesByEntry" on "queuePlaces" ("entryId")`,
];

export const SEATING_TABLES = [
  `create table "stationUses" (
    "stationId" text not null primary key references stations,
    "matchId" text not null references matches on delete cascade,
    "heldUntil" bigint
  )`,
  `create index "stationUsesByMatch" on "stationUses" ("matchId")`,
  `create table "seatUses" (
    "checkInId" text not null primary key references "checkIns",
    "matchId" text not null references matches on delete cascade
  )`,
  `create index "seatUsesByMatch" on "seatUses" ("matchId")`,
  `create table seatings (
    "matchId" text not null,
    "sessionId" text not null references sessions,
    "afterMatchId" text,
    "takenPlaces" text not null,
    primary key ("sessionId", "matchId")
  )`,
];
