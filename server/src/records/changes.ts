import { type MatchChange, type Outcome, shownName } from '@club-scoreboard/core';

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
    .select(['kind', 'displayName', 'at', 'before', 'after'])
    .where('matchId', '=', matchId)
    .orderBy('version')
    .execute();
  return rows.map(({ kind, displayName, at, before, after }) => ({
    kind,
    by: shownName(displayName),
    at,
    before: before === null ? null : (JSON.parse(before) as Outcome),
    after: JSON.parse(after) as Outcome,
  }));
}
