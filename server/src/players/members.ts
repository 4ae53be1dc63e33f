import type { Database } from '../database/open';
import { giveName } from './names';
import { newResultKey } from './results';

/**
 * Makes an account's player, or gives it the account's present name. Once the account is deleted,
 * every name that was merged into it is blanked too. The club must be locked.
 */
export async function saveMemberPlayer(db: Database, clubId: string, id: string): Promise<void> {
  const { displayName: name, deletedAt } = await db
    .selectFrom('users')
    .select(['displayName', 'deletedAt'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await db
    .insertInto('players')
    .values({
      clubId,
      id,
      keptId: id,
      userId: id,
      kind: 'member',
      name,
      shownName: name,
      resultKey: newResultKey(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if (deletedAt !== null) {
    await db
      .updateTable('players')
      .set({ name: '', shownName: '' })
      .where((eb) => eb.and({ clubId, keptId: id }))
      .execute();
  }
  await giveName(db, { clubId, id, name });
}
