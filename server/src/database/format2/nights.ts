import type { MigrationStep } from '../migrationStep';

export const NIGHT_STEPS: MigrationStep[] = [];
