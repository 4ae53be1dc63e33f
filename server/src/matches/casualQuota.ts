import { CASUAL_QUOTA } from '@club-scoreboard/core';

import type { Transaction } from '../context';
import { prepared } from '../database/prepared';
import type { MatchRow } from '../database/tables';
import type { CasualUsageRow } from '../database/tables/matches';
import { Refusal } from '../Refusal';

const addUsage = prepared((db, usage: CasualUsageRow) =>
  db
    .insertInto('casualUsage')
    .values(usage)
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet((eb) => ({
        matches: eb('casualUsage.matches', '+', eb.ref('excluded.matches')),
        events: eb('casualUsage.events', '+', eb.ref('excluded.events')),
      })),
    )
    .returningAll(),
);

/** A match's events and typed entries. */
export function sizeOf({ lastSeq, correction }: MatchRow): number {
  return lastSeq + (JSON.parse(correction ?? '[]') as unknown[]).length;
}

/** Counts what an account stores or deletes. Only growth past the quota is refused. */
export async function countCasualUsage(
  tx: Transaction,
  userId: string,
  { matches = 0, events = 0 }: { matches?: number; events?: number },
): Promise<void> {
  const added = { matches, events };
  const [used] = await addUsage(tx.db, { userId, ...added });
  for (const kind of ['matches', 'events'] as const) {
    if (added[kind] > 0 && (used?.[kind] ?? 0) > CASUAL_QUOTA[kind]) {
      const most = `${CASUAL_QUOTA.matches} casual games, with ${CASUAL_QUOTA.events} events in all`;
      throw new Refusal('limit_reached', `An account can keep ${most}. Delete some to add more.`);
    }
  }
}
