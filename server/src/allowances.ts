import type { Context } from './context';
import { Refusal } from './Refusal';

export interface Allowance {
  name: string;
  limit: number;
  minutes: number;
}

/** One use of an allowance by `who`. */
export interface Charge {
  allowance: Allowance;
  who: string;
}

function idOf({ signer }: Context, { allowance, who }: Charge): string {
  return signer.digest(`${allowance.name} ${who}`);
}

/**
 * Counts one use by `who`, and refuses past the limit. The count is in the database, so that it
 * holds across restarts and processes. Call it outside a transaction, which a refusal would undo.
 */
export async function spend(context: Context, allowance: Allowance, who: string): Promise<void> {
  const now = context.now();
  const id = idOf(context, { allowance, who });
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

/** Spends each charge and runs `work`. If one is refused or the work fails, all are given back. */
export async function spendUnlessFailed<Result>(
  context: Context,
  charges: Charge[],
  work: () => Promise<Result>,
): Promise<Result> {
  const spent: string[] = [];
  try {
    for (const charge of charges) {
      spent.push(idOf(context, charge));
      await spend(context, charge.allowance, charge.who);
    }
    return await work();
  } catch (error) {
    await context.db
      .updateTable('allowances')
      .set((eb) => ({ used: eb('used', '-', 1) }))
      .where('id', 'in', spent)
      .execute();
    throw error;
  }
}
