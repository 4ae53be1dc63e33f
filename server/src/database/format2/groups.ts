import type { MigrationStep } from '../migrationStep';

export const GROUP_STEPS: MigrationStep[] = [];
