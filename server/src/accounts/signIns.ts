import type { SignedIn, User } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import type { Context } from '../context';
import type { SignIn } from '../http/authenticate';
import { readUser } from './users';

export const TOKEN_LIFE_MS = 30 * 24 * 60 * 60_000;

export async function openSignIn(context: Context, user: User): Promise<SignedIn> {
  const id = randomUUID();
  const claims = { userId: user.id, signInId: id, expiresAt: context.now() + TOKEN_LIFE_MS };
  await context.db
    .insertInto('signIns')
    .values({ id, userId: user.id, expiresAt: claims.expiresAt })
    .execute();
  return { token: context.signer.makeToken(claims, context.now()), user };
}

/** The old token works until its own expiry, in case this answer is lost. */
export async function renewSignIn(context: Context, signIn: SignIn): Promise<SignedIn> {
  const expiresAt = context.now() + TOKEN_LIFE_MS;
  await context.db
    .updateTable('signIns')
    .set({ expiresAt })
    .where('id', '=', signIn.signInId)
    .execute();
  const token = context.signer.makeToken({ ...signIn, expiresAt }, context.now());
  return { token, user: await readUser(context, signIn.userId) };
}

export async function revokeSignIn(context: Context, { signInId }: SignIn): Promise<void> {
  await context.db.deleteFrom('signIns').where('id', '=', signInId).execute();
  context.live.dropSignIn(signInId);
}
