import type { Players, Setup } from '@club-scoreboard/core';

import type { GameValues } from './gameValues';

/** What each field of a game's form is given. */
export interface FieldProps {
  setup: Setup;
  players: Players;
  values: GameValues;
  errorOf: (field: keyof GameValues) => string | undefined;
  change: (changes: Partial<GameValues>) => void;
  /** The fields stand side by side, as on a tablet. */
  wide: boolean;
  keySize: number;
}
