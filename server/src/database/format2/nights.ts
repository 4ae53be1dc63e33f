import type { MigrationStep } from '../migrationStep';

export const NIGHT_STEPS: MigrationStep[] = [
  `create table "removedMatches" (id text not null primary key) without rowid`,
];
