import type { MigrationStep } from '../migrationStep';

export const CLUB_STEPS: MigrationStep[] = [
  `alter table clubs add column "winnerStaysCap" integer`,
  `alter table clubs add column "rejoinQueue" integer not null default 0`,
  `alter table clubs add column "usualGames" text not null default '{}'`,
];
