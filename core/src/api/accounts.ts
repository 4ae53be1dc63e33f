import { z } from 'zod';

import { endpoint } from './endpoint';
import { idSchema, okSchema, personNameSchema, timeSchema } from './fields';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That address is too long')
  .regex(z.regexes.html5Email, 'Enter an e-mail address, such as asha@example.com');

export const phoneSchema = z
  .string()
  .overwrite((typed) =>
    typed
      .normalize('NFKC')
      .replace(/[\s().\p{Pd}\p{Cf}]/gu, '')
      .replace(/^00/, '+'),
  )
  .regex(/^\+?\d{6,15}$/, 'Enter a phone number, such as +44 7700 900123');

export const signInCodeSchema = z
  .string()
  .overwrite((typed) => typed.normalize('NFKC').replace(/[\s\p{Pd}]/gu, ''))
  .regex(/^\d{6}$/, 'Enter the 6 digits of the code');

export const userSchema = z.object({
  id: idSchema,
  displayName: z.string().describe('Empty until the user has chosen one.'),
  avatarUrl: z.string().nullable(),
  createdAt: timeSchema,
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
  requestSignIn: endpoint({
    method: 'POST',
    path: '/api/auth/request',
    summary: 'Send a sign-in link to an address, or a code to a phone',
    access: 'public',
    body: z.union([z.object({ email: emailSchema }), z.object({ phone: phoneSchema })]),
    response: z.object({ delivery: z.enum(['mail', 'text', 'terminal', 'demo']) }),
  }),
  verifySignIn: endpoint({
    method: 'POST',
    path: '/api/auth/verify',
    summary: 'Exchange a code, or the token of a link, for an account token',
    access: 'public',
    body: z.union([
      z.object({ phone: phoneSchema, code: signInCodeSchema }),
      z.object({ email: emailSchema, code: signInCodeSchema }),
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
    response: okSchema,
  }),
};
