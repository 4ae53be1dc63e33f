export const CLUB_TABLES = [
  `create table clubs (
    id text not null primary key,
    name text not null,
    "inviteCode" text not null unique,
    "autoApprove" integer not null,
    "winnerStays" integer not null,
    "rulesText" text not null,
    "createdAt" bigint not null,
    version integer not null
  )`,
  `create table memberships (
    "clubId" text not null references clubs,
    "userId" text not null references users,
    role text not null,
    status text not null,
    "joinedAt" bigint not null,
    namesake integer not null,
    primary key ("clubId", "userId")
  )`,
  `create index "membershipsByUser" on memberships ("userId")`,
  `create table stations (
    id text not null primary key,
    "clubId" text not null references clubs,
    sport text not null,
    label text not null,
    position integer not null,
    "lastSetup" text,
    "removedAt" bigint
  )`,
  `create index "stationsByClub" on stations ("clubId", position)`,
  `create table announcements (
    id text not null primary key,
    "clubId" text not null references clubs,
    "authorId" text not null references users,
    body text not null,
    pinned integer not null,
    "createdAt" bigint not null
  )`,
  `create index "announcementsByClub" on announcements ("clubId", pinned, "createdAt")`,
];
