import type { Context } from '../context';
import { prepared } from '../database/prepared';
import { Refusal } from '../Refusal';

export interface SignIn {
  userId: string;
  signInId: string;
}

export interface Caller extends SignIn {
  /** As sent. `deviceOf` checks it. */
  deviceId?: string;
}

const findSignIn = prepared((db, { id, now }: { id: string; now: number }) =>
  db.selectFrom('signIns').select('id').where('id', '=', id).where('expiresAt', '>', now),
);

export function signedOut(): Refusal {
  return new Refusal('unauthorized', 'Sign in to go on');
}

/** Asks the database every time, so a revocation holds at once in every process. */
export async function requireSignIn(context: Context, { signInId }: SignIn): Promise<void> {
  const [found] = await findSignIn(context.db, { id: signInId, now: context.now() });
  if (!found) throw signedOut();
}

export async function authenticate(context: Context, token: string): Promise<SignIn> {
  const claims = context.signer.readToken(token);
  if (!claims || claims.expiresAt <= context.now()) throw signedOut();
  await requireSignIn(context, claims);
  return { userId: claims.userId, signInId: claims.signInId };
}
