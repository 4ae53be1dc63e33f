import { distinctName, nextNamesake } from '@club-scoreboard/core';

import type { Transaction } from '../context';

/** A new name may clash with another in any night that they came to, or end an old clash. */
export async function renumberNamesakes({ db }: Transaction, userId: string): Promise<void> {
  const nights = db.selectFrom('checkIns').select('sessionId').where('userId', '=', userId);
  const rows = await db
    .selectFrom('checkIns')
    .leftJoin('users', 'users.id', 'checkIns.userId')
    .innerJoin('sessions', 'sessions.id', 'checkIns.sessionId')
    .leftJoin('memberships as member', (join) =>
      join.onRef('member.clubId', '=', 'sessions.clubId').onRef('member.userId', '=', 'users.id'),
    )
    .select(['checkIns.id', 'sessionId', 'checkIns.userId', 'guestName', 'displayName'])
    .select(['checkIns.namesake', 'member.namesake as inClub'])
    .where('sessionId', 'in', nights)
    .execute();
  const nameOf = (row: (typeof rows)[number]): string => row.guestName ?? row.displayName ?? '';
  const own = rows.filter((row) => row.userId === userId);
  const others = new Map(own.map(({ sessionId }) => [sessionId, [] as string[]]));
  for (const row of rows.filter((candidate) => candidate.userId !== userId)) {
    others.get(row.sessionId)?.push(distinctName(nameOf(row), row.namesake));
  }
  for (const row of own) {
    const namesake = nextNamesake(nameOf(row), others.get(row.sessionId) ?? [], row.inClub ?? 1);
    if (namesake === row.namesake) continue;
    await db.updateTable('checkIns').set({ namesake }).where('id', '=', row.id).execute();
  }
}
