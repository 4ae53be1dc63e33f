import { z } from 'zod';

import { plainDigits } from '../text';
import { userSchema } from './accounts';
import { endpoint } from './endpoint';
import { boundedText, clubParams, idSchema, okSchema, timeSchema } from './fields';

export const SCREENS_PER_CLUB = 200;
export const PAIRING_CODE_LENGTH = 6;
export const PAIRING_MINUTES = 10;

const NOT_A_CODE = `Enter the ${PAIRING_CODE_LENGTH} characters that the screen shows`;

const pairingCodeSchema = boundedText(100, NOT_A_CODE)
  .overwrite((typed) =>
    plainDigits(typed.normalize('NFKC'))
      .replace(/[\s\p{Pd}\p{C}]/gu, '')
      .toUpperCase(),
  )
  .refine((code) => code.length === PAIRING_CODE_LENGTH, NOT_A_CODE);

const placeSchema = z.object({ stationId: idSchema.nullable().describe('Null for a wall.') });

export const screenPairingSchema = placeSchema.extend({ code: pairingCodeSchema });

const clubScreenSchema = placeSchema.extend({
  id: idSchema,
  name: z.string().describe('Such as "Table 1 screen".'),
  createdAt: timeSchema,
});
export type ClubScreen = z.infer<typeof clubScreenSchema>;

const screenSignInSchema = z.object({ token: z.string(), user: userSchema });

const screenParams = clubParams.extend({ screenId: idSchema });

export const screenApi = {
  listScreens: endpoint({
    method: 'GET',
    path: '/api/clubs/:clubId/screens',
    summary: "The club's screens, oldest first",
    access: 'staff',
    params: clubParams,
    response: z.array(clubScreenSchema),
  }),
  addScreen: endpoint({
    method: 'PUT',
    path: '/api/clubs/:clubId/screens/:screenId',
    summary: "Add a station's screen or a wall, and get its token; a repeat adds no other",
    access: 'staff',
    params: screenParams,
    body: placeSchema,
    response: screenSignInSchema,
  }),
  pairScreen: endpoint({
    method: 'PUT',
    path: '/api/clubs/:clubId/screens/:screenId/pairing',
    summary: 'Make a screen of the device that shows a code; that device gets the token',
    access: 'staff',
    params: screenParams,
    body: screenPairingSchema,
    response: okSchema,
  }),
  removeScreen: endpoint({
    method: 'DELETE',
    path: '/api/clubs/:clubId/screens/:screenId',
    summary: 'Remove a screen; its token stops working at once',
    access: 'staff',
    params: screenParams,
    response: okSchema,
  }),
  startPairing: endpoint({
    method: 'POST',
    path: '/api/screen-pairings',
    summary: 'Get a code for staff to enter, and the secret that then collects the token',
    access: 'public',
    response: z.object({ code: z.string(), secret: z.string() }),
  }),
  collectPairing: endpoint({
    method: 'POST',
    path: '/api/screen-pairings/collect',
    summary: "Collect a screen's token; not found once the code has expired",
    access: 'public',
    body: z.object({ secret: boundedText(100) }),
    response: z.object({
      signedIn: screenSignInSchema.nullable().describe('Null until staff have entered the code.'),
    }),
  }),
};
