import { distinctName, nextNamesake, shownName } from '@club-scoreboard/core';

import type { Transaction } from '../context';

/** A new name may clash with another in any night that they came to, or end an old clash. */
export async function renumberNamesakes({ db }: Transaction, userId: string): Promise<void> {
  const nights = db.selectFrom('checkIns').select('sessionId').where('userId', '=', userId);
  const rows = await db
    .selectFrom('checkIns')
    .leftJoin('users', 'users.id', 'checkIns.userId')
    .select(['checkIns.id', 'sessionId', 'userId', 'guestName', 'displayName', 'namesake'])
    .where('sessionId', 'in', nights)
    .execute();
  const nameOf = (row: (typeof rows)[number]): string =>
    shownName(row.guestName ?? row.displayName ?? '');
  const own = rows.filter((row) => row.userId === userId);
  const others = new Map(own.map(({ sessionId }) => [sessionId, [] as string[]]));
  for (const row of rows.filter((candidate) => candidate.userId !== userId)) {
    others.get(row.sessionId)?.push(distinctName(nameOf(row), row.namesake));
  }
  for (const row of own) {
    const namesake = nextNamesake(nameOf(row), others.get(row.sessionId) ?? []);
    if (namesake === row.namesake) continue;
    await db.updateTable('checkIns').set({ namesake }).where('id', '=', row.id).execute();
  }
}
