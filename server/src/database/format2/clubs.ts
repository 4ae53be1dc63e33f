import type { MigrationStep } from '../migrationStep';

export const CLUB_STEPS: MigrationStep[] = [];
