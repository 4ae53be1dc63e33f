import { type Announcement, LIMITS, shownName } from '@club-scoreboard/core';

import { checkUnchanged } from '../clubs/conflicts';
import type { Context, Transaction } from '../context';
import { toFlag } from '../database/flag';
import type { Membership } from '../http/access';
import { lockClub, tellClub } from '../live/changes';
import { nameInClub } from '../players/names';
import { Refusal } from '../Refusal';

type Draft = Pick<Announcement, 'id' | 'body' | 'pinned'>;

/** The club's announcements, or only the one with that id. */
export async function listAnnouncements(
  { db }: Context,
  clubId: string,
  id?: string,
): Promise<Announcement[]> {
  const rows = await db
    .selectFrom('announcements as post')
    .select(['post.id', 'body', 'pinned', 'post.createdAt'])
    .select(nameInClub('post.clubId', 'post.authorId').as('authorName'))
    .where((eb) => eb.and({ 'post.clubId': clubId, 'post.id': id }))
    .orderBy('pinned', 'desc')
    .orderBy('post.createdAt', 'desc')
    .limit(LIMITS.announcementsListed)
    .execute();
  return rows.map((row) => ({
    ...row,
    authorName: shownName(row.authorName),
    pinned: row.pinned === 1,
  }));
}

async function readOne(context: Context, clubId: string, id: string): Promise<Announcement> {
  const [announcement] = await listAnnouncements(context, clubId, id);
  if (!announcement) throw new Refusal('not_found', 'Announcement not found');
  return announcement;
}

export async function post(
  tx: Transaction,
  { clubId, userId: authorId }: Membership,
  { id, body, pinned }: Draft,
): Promise<Announcement> {
  const added = await tx.db
    .insertInto('announcements')
    .values({ id, clubId, authorId, body, pinned: pinned ? 1 : 0, createdAt: tx.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (added) {
    tellClub(tx, clubId, 'announcements');
    tx.afterCommit(() =>
      tx.live.toClub(clubId).emit('club:announced', { clubId, authorId, text: body }),
    );
  }
  return readOne(tx, clubId, id);
}

export async function edit(
  tx: Transaction,
  clubId: string,
  { id, body, pinned, was }: Partial<Draft> & { id: string; was?: { body: string } },
): Promise<Announcement> {
  await lockClub(tx, clubId);
  const current = await readOne(tx, clubId, id);
  checkUnchanged({ body: 'this announcement' }, { was, wanted: { body }, current });
  await tx.db
    .updateTable('announcements')
    .set((eb) => ({ body: body ?? eb.ref('body'), pinned: toFlag(pinned) }))
    .where('id', '=', id)
    .execute();
  tellClub(tx, clubId, 'announcements');
  return readOne(tx, clubId, id);
}

export async function erase(tx: Transaction, clubId: string, id: string): Promise<void> {
  await tx.db
    .deleteFrom('announcements')
    .where('id', '=', id)
    .where('clubId', '=', clubId)
    .execute();
  tellClub(tx, clubId, 'announcements');
}
