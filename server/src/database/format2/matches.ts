import type { MigrationStep } from '../migrationStep';

export const MATCH_STEPS: MigrationStep[] = [];
