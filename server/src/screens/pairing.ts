import { PAIRING_CODE_LENGTH, PAIRING_MINUTES, type SignedIn } from '@club-scoreboard/core';
import { randomBytes } from 'node:crypto';

import { type Allowance, spend } from '../allowances';
import { newInviteCode } from '../clubs/inviteCodes';
import { type Context, type Transaction, write } from '../context';
import { Refusal } from '../Refusal';
import { findUserOf, placeScreen, type ScreenPlace, signInScreen } from './screens';

const PAIRING_MS = PAIRING_MINUTES * 60_000;

// A hall's tablets share one network address, and one person may pair them all in a row.
const CODES_BY_ADDRESS: Allowance = { name: 'pairing codes', limit: 100, minutes: PAIRING_MINUTES };
const TRIES_BY_ADDRESS: Allowance = { name: 'pairing tries', limit: 100, minutes: PAIRING_MINUTES };
const TRIES_BY_ACCOUNT: Allowance = { ...TRIES_BY_ADDRESS, limit: 20 };

export async function startPairing(
  context: Context,
  ip: string,
): Promise<{ code: string; secret: string }> {
  await spend(context, CODES_BY_ADDRESS, ip);
  const { db, signer, now } = context;
  const code = newInviteCode().slice(0, PAIRING_CODE_LENGTH);
  const secret = randomBytes(32).toString('base64url');
  const added = await db
    .insertInto('screenPairings')
    .values({
      secretHash: signer.digest(secret),
      codeHash: signer.digest(code),
      expiresAt: now() + PAIRING_MS,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('secretHash')
    .executeTakeFirst();
  return added ? { code, secret } : startPairing(context, ip);
}

/** A code makes one screen. Entering it again for that screen, after a lost answer, is harmless. */
export async function enterCode(
  context: Context,
  who: { userId: string; ip: string },
  code: string,
  place: ScreenPlace,
): Promise<void> {
  await spend(context, TRIES_BY_ACCOUNT, who.userId);
  await spend(context, TRIES_BY_ADDRESS, who.ip);
  await write(context, async (tx) => {
    const claimed = await tx.db
      .updateTable('screenPairings')
      // The device gets time to collect, even if the code was about to expire.
      .set({ screenId: place.screenId, expiresAt: tx.now() + PAIRING_MS })
      .where('codeHash', '=', tx.signer.digest(code))
      .where('expiresAt', '>', tx.now())
      .where((eb) => eb('screenId', 'is', null).or('screenId', '=', place.screenId))
      .returning('secretHash')
      .executeTakeFirst();
    if (!claimed) {
      throw new Refusal(
        'code_not_found',
        'Code not found. Enter the one that the screen shows now.',
      );
    }
    await placeScreen(tx, place);
  });
}

/** Null while the code has not been entered. It can be asked again, in case the answer is lost. */
export async function collect(tx: Transaction, secret: string): Promise<SignedIn | null> {
  const pairing = await tx.db
    .selectFrom('screenPairings')
    .select('screenId')
    .where('secretHash', '=', tx.signer.digest(secret))
    .where('expiresAt', '>', tx.now())
    .executeTakeFirst();
  if (!pairing) throw new Refusal('not_found', 'This code has expired');
  const userId = pairing.screenId && (await findUserOf(tx.db, pairing.screenId));
  return userId ? signInScreen(tx, userId) : null;
}

export async function forgetExpiredPairings({ db, now }: Context): Promise<void> {
  await db.deleteFrom('screenPairings').where('expiresAt', '<=', now()).execute();
}
