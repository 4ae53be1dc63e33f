import type { MigrationStep } from '../migrationStep';

export const IMPORT_STEPS: MigrationStep[] = [];
