import type { MigrationStep } from '../migrationStep';

export const NIGHT_STEPS: MigrationStep[] = [
  `create table "removedMatches" (id text not null primary key) without rowid`,
  `alter table "queueEntries" add column "passedOver" integer not null default 0`,
  `alter table "queueEntries" add column "afterMatchId" text`,
  `alter table seatings add column "passedOver" text not null default '[]'`,
];
