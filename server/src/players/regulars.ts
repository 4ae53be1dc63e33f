import type { Transaction } from '../context';
import type { Database } from '../database/open';
import { Refusal } from '../Refusal';
import { addPlayers, checkRegularCount, type NewPlayer } from './add';
import { findPlayers, requireKept } from './find';
import { giveName } from './names';

/** Adds or renames a regular, or keeps a guest as one. The club must be locked. */
export async function saveRegular(
  db: Database,
  clubId: string,
  saved: NewPlayer & { lastSeenAs?: string },
): Promise<void> {
  const { playerId: id, name, lastSeenAs } = saved;
  const player = (await findPlayers(db, clubId, [id])).get(id);
  if (!player) return addPlayers(db, clubId, 'regular', [saved]);
  if (player.id !== id) {
    throw new Refusal('changed_elsewhere', `That player is merged into ${player.shownName}`);
  }
  if (player.userId) throw new Refusal('forbidden', 'A member changes their own name, in Profile');
  if (player.kind === 'regular' && player.shownName === name) return;
  if (lastSeenAs && lastSeenAs !== player.shownName && name !== player.name) {
    throw new Refusal(
      'changed_elsewhere',
      `Someone has renamed them ${player.shownName} meanwhile`,
    );
  }
  await db
    .updateTable('players')
    .set({ kind: 'regular' })
    .where((eb) => eb.and({ clubId, id }))
    .execute();
  await checkRegularCount(db, clubId);
  await giveName(db, { clubId, id, name });
}

export async function setArchived(
  { db, now }: Transaction,
  clubId: string,
  id: string,
  archived: boolean,
): Promise<void> {
  const player = await requireKept(db, clubId, id);
  if (player.id !== id || player.kind !== 'regular') {
    throw new Refusal('forbidden', 'Only a regular can be archived');
  }
  await db
    .updateTable('players')
    .set({ archivedAt: archived ? (player.archivedAt ?? now()) : null })
    .where((eb) => eb.and({ clubId, id }))
    .execute();
}
