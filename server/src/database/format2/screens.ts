import type { MigrationStep } from '../migrationStep';

export const SCREEN_STEPS: MigrationStep[] = [
  `create table screens (
    "userId" text not null primary key references users,
    id text not null,
    "clubId" text references clubs on delete set null,
    "stationId" text references stations on delete set null,
    "createdAt" bigint not null
  )`,
  `create unique index "screensById" on screens (id)`,
  `create index "screensByClub" on screens ("clubId")`,
  `create table "screenPairings" (
    "secretHash" text not null primary key,
    "codeHash" text not null unique,
    "screenId" text,
    "expiresAt" bigint not null
  )`,
];
