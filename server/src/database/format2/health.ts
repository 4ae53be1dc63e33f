import type { MigrationStep } from '../migrationStep';

export const HEALTH_STEPS: MigrationStep[] = [
  `create table "writeCheck" (filler text not null)`,
  `insert into "writeCheck" values ('')`,
];
