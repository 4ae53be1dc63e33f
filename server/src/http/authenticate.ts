import type { Context } from '../context';
import { prepared } from '../database/prepared';
import type { ScreenRow } from '../database/tables';
import { Refusal } from '../Refusal';

export type ScreenPlace = Pick<ScreenRow, 'clubId' | 'stationId'>;

export interface SignIn {
  userId: string;
  signInId: string;
  /** Set on a club screen. One that was removed has no club. */
  screen?: ScreenPlace;
}

export interface Caller extends SignIn {
  /** As sent. `deviceOf` checks it. */
  deviceId?: string;
}

const findSignIn = prepared((db, { id, now }: { id: string; now: number }) =>
  db
    .selectFrom('signIns')
    .leftJoin('screens', 'screens.userId', 'signIns.userId')
    .select(['screens.id as screenId', 'clubId', 'stationId'])
    .where('signIns.id', '=', id)
    .where('expiresAt', '>', now),
);

export function signedOut(): Refusal {
  return new Refusal('unauthorized', 'Sign in to go on');
}

/** Says if the account was deleted, so that its other devices erase what they hold of it. */
async function signInEnded({ db }: Context, userId: string): Promise<Refusal> {
  const user = await db
    .selectFrom('users')
    .select('deletedAt')
    .where('id', '=', userId)
    .executeTakeFirst();
  return user?.deletedAt
    ? new Refusal('unauthorized', 'This account was deleted', { removed: true })
    : signedOut();
}

/** Asks the database every time, so a revocation holds at once in every process. */
export async function requireSignIn(
  context: Context,
  { userId, signInId }: SignIn,
): Promise<SignIn> {
  const [found] = await findSignIn(context.db, { id: signInId, now: context.now() });
  if (!found) throw await signInEnded(context, userId);
  const { screenId, clubId, stationId } = found;
  return { userId, signInId, screen: screenId ? { clubId, stationId } : undefined };
}

export async function authenticate(context: Context, token: string): Promise<SignIn> {
  const claims = context.signer.readToken(token);
  if (!claims) throw signedOut();
  if (claims.expiresAt <= context.now()) throw await signInEnded(context, claims.userId);
  return requireSignIn(context, claims);
}
