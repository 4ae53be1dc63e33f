import type { ClubNotice } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import type { Context, Transaction } from '../context';
import { tellUser } from '../live/changes';
import { readClubName } from './read';

interface Person {
  clubId: string;
  userId: string;
}

export async function clearNotice({ db }: Transaction, { clubId, userId }: Person): Promise<void> {
  await db
    .deleteFrom('clubNotices')
    .where((eb) => eb.and({ clubId, userId }))
    .execute();
}

/** Keeps word of why a club is gone from someone's list, until they dismiss it. */
export async function leaveNotice(
  tx: Transaction,
  { clubId, userId }: Person,
  kind: ClubNotice['kind'],
): Promise<void> {
  const clubName = await readClubName(tx.db, clubId);
  await tx.db
    .insertInto('clubNotices')
    .values({ id: randomUUID(), userId, clubId, clubName, kind, at: tx.now() })
    .execute();
  tellUser(tx, userId);
}

export function listNotices({ db }: Context, userId: string): Promise<ClubNotice[]> {
  return db
    .selectFrom('clubNotices')
    .select(['id', 'clubName', 'kind'])
    .where('userId', '=', userId)
    .orderBy('at', 'desc')
    .execute();
}

export async function dismissNotice(tx: Transaction, userId: string, id: string): Promise<void> {
  await tx.db
    .deleteFrom('clubNotices')
    .where((eb) => eb.and({ id, userId }))
    .execute();
  tellUser(tx, userId);
}
