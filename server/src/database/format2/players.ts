import type { MigrationStep } from '../migrationStep';

export const PLAYER_STEPS: MigrationStep[] = [];
