import type { Context } from './context';
import { Refusal } from './Refusal';

export interface Allowance {
  name: string;
  limit: number;
  minutes: number;
}

/**
 * Counts one use by `who`, and refuses past the limit. The count is in the database, so that it
 * holds across restarts and processes. Call it outside a transaction, which a refusal would undo.
 */
export async function spend(context: Context, allowance: Allowance, who: string): Promise<void> {
  const now = context.now();
  const id = context.signer.digest(`${allowance.name} ${who}`);
  await context.db
    .deleteFrom('allowances')
    .where('id', '=', id)
    .where('expiresAt', '<=', now)
    .execute();
  const { used, expiresAt } = await context.db
    .insertInto('allowances')
    .values({ id, used: 1, expiresAt: now + allowance.minutes * 60_000 })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({ used: eb('allowances.used', '+', 1) })),
    )
    .returning(['used', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (used <= allowance.limit) return;
  const minutes = Math.ceil((expiresAt - now) / 60_000);
  const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} min`;
  throw new Refusal('rate_limited', `Too many tries. Try again in ${wait}.`);
}
