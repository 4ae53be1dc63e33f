import { idSchema } from '@club-scoreboard/core';

import { definePreference } from './preference';

/** The club last picked on Home. */
export const { useValue: useSelectedClubId, set: selectClub } = definePreference(
  'club',
  idSchema.nullable(),
  null,
);
