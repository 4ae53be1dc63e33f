import { distinctName, type MatchChange, type Outcome } from '@club-scoreboard/core';

import type { Transaction } from '../context';
import type { Database } from '../database/open';
import type { MatchRow } from '../database/tables';

function outcomeOf({ status, games }: MatchRow): string {
  return JSON.stringify({ status, games: JSON.parse(games) as Outcome['games'] });
}

export async function logChange(
  tx: Transaction,
  change: { kind: MatchChange['kind']; userId: string; before: MatchRow | null; after: MatchRow },
): Promise<void> {
  const { kind, userId, before, after } = change;
  await tx.db
    .insertInto('matchChanges')
    .values({
      matchId: after.id,
      version: after.version,
      kind,
      userId,
      at: tx.now(),
      before: before && outcomeOf(before),
      after: outcomeOf(after),
    })
    .execute();
}

export async function readChanges(db: Database, matchId: string): Promise<MatchChange[]> {
  const rows = await db
    .selectFrom('matchChanges')
    .innerJoin('users', 'users.id', 'matchChanges.userId')
    .innerJoin('matches', 'matches.id', 'matchChanges.matchId')
    .leftJoin('memberships as member', (join) =>
      join.onRef('member.clubId', '=', 'matches.clubId').onRef('member.userId', '=', 'users.id'),
    )
    .select(['kind', 'displayName', 'namesake', 'at', 'before', 'after'])
    .where('matchId', '=', matchId)
    .orderBy('matchChanges.version')
    .execute();
  return rows.map(({ kind, displayName, namesake, at, before, after }) => ({
    kind,
    by: distinctName(displayName, namesake),
    at,
    before: before === null ? null : (JSON.parse(before) as Outcome),
    after: JSON.parse(after) as Outcome,
  }));
}
