import { type Context, write } from '../context';
import { batches } from '../database/batches';
import { lockClub, tellClub } from '../live/changes';
import { removeUnusedPlayers } from '../players/add';
import { removeMatches } from '../records/unseated';
import type { ImportedName } from './earlier';

/** Another process that is at work on an import touches it far more often. */
const SILENT_FOR_MS = 30_000;

/** In batches, as it was saved. */
export async function takeBack(context: Context, clubId: string, id: string): Promise<void> {
  const mark = ({ db, now }: Context): Promise<{ players: string } | undefined> =>
    db
      .updateTable('imports')
      .set({ state: 'removing', changedAt: now(), fingerprints: '[]' })
      .where((eb) => eb.and({ id, clubId }))
      .returning('players')
      .executeTakeFirst();
  const marked = await write(context, mark);
  if (!marked) return;

  const matches = await context.db
    .selectFrom('matches')
    .select('id')
    .where('importId', '=', id)
    .execute();
  for (const ids of batches(matches.map((match) => match.id))) {
    await write(context, async (tx) => {
      await lockClub(tx, clubId);
      await mark(tx);
      await removeMatches(tx, clubId, ids);
    });
  }
  const added = (JSON.parse(marked.players) as ImportedName[]).filter((name) => name.added);
  await write(context, async (tx) => {
    await lockClub(tx, clubId);
    await removeUnusedPlayers(
      tx.db,
      clubId,
      added.map(({ playerId }) => playerId),
    );
    await tx.db.deleteFrom('imports').where('id', '=', id).execute();
    tellClub(tx, clubId, 'members');
    tellClub(tx, clubId, 'records');
  });
}

/** Removes what a crash left half saved or half removed. SQLite has no other process to wait for. */
export async function takeBackUnfinished(context: Context): Promise<void> {
  const { db, now, settings } = context;
  const unfinished = await db
    .selectFrom('imports')
    .select(['id', 'clubId'])
    .where('state', '!=', 'saved')
    .$if(Boolean(settings.databaseUrl), (all) => all.where('changedAt', '<', now() - SILENT_FOR_MS))
    .execute();
  for (const { id, clubId } of unfinished) await takeBack(context, clubId, id);
}
