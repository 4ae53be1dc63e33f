import type { MigrationStep } from '../migrationStep';

export const IMPORT_STEPS: MigrationStep[] = [
  `create table imports (
    id text not null primary key,
    "clubId" text not null references clubs on delete cascade,
    "userId" text not null references users,
    state text not null,
    "changedAt" bigint not null,
    digest text not null,
    added integer not null,
    "firstDate" text not null,
    "lastDate" text not null,
    players text not null,
    fingerprints text not null
  )`,
  `create index "importsByClub" on imports ("clubId")`,
];
