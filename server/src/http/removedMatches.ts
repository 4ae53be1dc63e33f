import type { Transaction } from '../context';
import type { Database } from '../database/open';
import { Refusal } from '../Refusal';

/** Remembers that a match was cancelled or deleted on purpose. */
export async function noteRemoved({ db }: Transaction, id: string): Promise<void> {
  await db
    .insertInto('removedMatches')
    .values({ id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** `removed` lets a device erase its log, which it keeps for a match that is merely unknown. */
export async function refuseIfRemoved(db: Database, id: string): Promise<void> {
  const row = await db
    .selectFrom('removedMatches')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (row) throw new Refusal('not_found', 'This match was cancelled or deleted', { removed: true });
}
