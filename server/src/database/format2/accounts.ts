import type { MigrationStep } from '../migrationStep';

export const ACCOUNT_STEPS: MigrationStep[] = [];
