import { z } from 'zod';

import { plainDigits } from '../text';
import { inviteCodeSchema } from './clubs';
import { endpoint } from './endpoint';
import { boundedText, idSchema, okSchema, personNameSchema, timeSchema } from './fields';

export const SIGN_IN_CODE_MINUTES = 15;

export const emailSchema = boundedText(254, 'That address is too long')
  .trim()
  .toLowerCase()
  .regex(z.regexes.html5Email, 'Enter an e-mail address, such as asha@example.com');

/** Digits in any script, with the spaces, brackets and dashes that people put between them. */
function typedDigits(error: string): z.ZodString {
  return boundedText(100, error).overwrite((typed) =>
    plainDigits(typed.normalize('NFKC')).replace(/[\s().\p{Pd}\p{Cf}]/gu, ''),
  );
}

const NOT_A_PHONE = 'Enter a phone number, such as +44 7700 900123';
export const phoneSchema = typedDigits(NOT_A_PHONE)
  .overwrite((digits) => digits.replace(/^00/, '+'))
  .regex(/^\+?\d{6,15}$/, NOT_A_PHONE);

const NOT_A_COUNTRY = 'Enter one such as +44';
export const countryCodeSchema = typedDigits(NOT_A_COUNTRY)
  .overwrite((digits) => digits.replace(/^(\+|00)?(?=\d)/, '+'))
  .regex(/^(\+\d{1,3})?$/, NOT_A_COUNTRY);

const NOT_A_CODE = 'Enter the 6 digits of the code';
export const signInCodeSchema = typedDigits(NOT_A_CODE).regex(/^\d{6}$/, NOT_A_CODE);

const byEmail = z.object({ email: emailSchema });
const byPhone = z.object({
  phone: phoneSchema,
  countryCode: countryCodeSchema.optional().describe('For a number that is typed without one.'),
});
const invitation = inviteCodeSchema
  .optional()
  .describe('The link then leads on to this invitation.');

export const userSchema = z.object({
  id: idSchema,
  displayName: z.string().describe('Empty until the user has chosen one.'),
  avatarUrl: z.string().nullable(),
  createdAt: timeSchema,
  address: z.string().optional().describe('The e-mail address or phone number that signs in.'),
  screen: z
    .object({ clubId: idSchema, stationId: idSchema.nullable() })
    .optional()
    .describe('Set on a club screen. A wall has no station.'),
});
export type User = z.infer<typeof userSchema>;

const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const accountApi = {
  health: endpoint({
    method: 'GET',
    path: '/api/health',
    summary: 'Answers when the server is ready',
    access: 'public',
    response: okSchema.extend({ demo: z.boolean() }),
  }),
  getCountryCode: endpoint({
    method: 'GET',
    path: '/api/auth/country-code',
    summary: "The phone country code of a region such as GB, or else the server's own",
    access: 'public',
    query: z.object({ region: boundedText(3).optional() }),
    response: z.object({ countryCode: z.string().nullable() }),
  }),
  requestSignIn: endpoint({
    method: 'POST',
    path: '/api/auth/request',
    summary: 'Send a sign-in link to an address, or a code to a phone',
    access: 'public',
    slow: true,
    body: z.union([byEmail.extend({ invitation }), byPhone.extend({ invitation })]),
    response: z.object({
      delivery: z.enum(['mail', 'text', 'terminal', 'demo']),
      to: z.string().optional().describe('With `countryCode`: the number that the code went to.'),
    }),
  }),
  verifySignIn: endpoint({
    method: 'POST',
    path: '/api/auth/verify',
    summary: 'Exchange a code, or the token of a link, for an account token',
    access: 'public',
    body: z.union([
      byPhone.extend({ code: signInCodeSchema }),
      byEmail.extend({ code: signInCodeSchema }),
      z.object({ linkToken: z.string().min(1).max(200) }),
    ]),
    response: signedInSchema,
  }),
  renewToken: endpoint({
    method: 'POST',
    path: '/api/auth/renew',
    summary: 'Get a token with a later expiry',
    access: 'account',
    response: signedInSchema,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/api/auth/sign-out',
    summary: 'Revoke this sign-in',
    access: 'account',
    response: okSchema,
  }),
  getMe: endpoint({
    method: 'GET',
    path: '/api/me',
    summary: 'The signed-in user',
    access: 'account',
    response: userSchema,
  }),
  renameMe: endpoint({
    method: 'PATCH',
    path: '/api/me',
    summary: 'Set the display name',
    access: 'account',
    body: z.object({ displayName: personNameSchema }),
    response: userSchema,
  }),
  deleteMe: endpoint({
    method: 'DELETE',
    path: '/api/me',
    summary: 'Delete the account; its club matches stay, under no name',
    access: 'account',
    slow: true,
    response: okSchema,
  }),
};
