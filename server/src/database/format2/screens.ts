import type { MigrationStep } from '../migrationStep';

export const SCREEN_STEPS: MigrationStep[] = [];
