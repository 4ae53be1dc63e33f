import type { MigrationStep } from '../migrationStep';

export const RESULT_STEPS: MigrationStep[] = [];
