import type { MigrationStep } from '../migrationStep';

export const GROUP_STEPS: MigrationStep[] = [
  `create table "groups" (
    id text not null primary key,
    "clubId" text not null references clubs,
    "sessionId" text not null references sessions on delete cascade,
    number integer not null,
    setup text not null,
    entrants text not null,
    "startedAt" bigint not null,
    unique ("sessionId", number)
  )`,
];
