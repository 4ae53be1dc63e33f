import { api } from '@club-scoreboard/core';
import { z } from 'zod';

import { definePreference } from './preference';

const sentCodeSchema = api.requestSignIn.response.extend({
  address: z.union([
    z.object({ email: z.string() }),
    z.object({ phone: z.string(), countryCode: z.string().optional() }),
  ]),
  /** The code of the club whose link led to this sign-in. */
  invitation: z.string().optional(),
  at: z.number(),
});
export type SentCode = z.infer<typeof sentCodeSchema>;

/** The sign-in that waits for its code. A phone may end the app while its owner reads the mail. */
export const { useValue: useSentCode, set: setSentCode } = definePreference(
  'sentCode',
  sentCodeSchema.nullable(),
  null,
);
