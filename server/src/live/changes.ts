import type { ClubTopic } from '@club-scoreboard/core';

import type { Transaction } from '../context';

/** Queues this transaction behind every other change to the club. */
export async function lockClub({ db }: Transaction, clubId: string): Promise<void> {
  await db
    .updateTable('clubs')
    .set((eb) => ({ version: eb.ref('version') }))
    .where('id', '=', clubId)
    .execute();
}

export function tellClub(tx: Transaction, clubId: string, topic: ClubTopic): void {
  tx.afterCommit(() => tx.live.toClub(clubId).emit('club:changed', { clubId, topic }));
}

export function tellUser(tx: Transaction, userId: string): void {
  tx.afterCommit(() => tx.live.toUser(userId).emit('account:changed'));
}
