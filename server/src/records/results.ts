import { countsInStats } from '@club-scoreboard/core';

import { tellClub } from '../live/changes';
import type { Transaction } from '../context';
import type { MatchRow } from '../database/tables';
import { storeResults } from '../players/results';

/** Called in the transaction that creates a match or changes it. */
export async function storeResult(
  tx: Transaction,
  before: MatchRow | null,
  after: MatchRow,
): Promise<void> {
  if (after.clubId) tellClub(tx, after.clubId, 'records');
  const counted = [before, after].some((match) => match && countsInStats(match.status));
  if (counted) await storeResults(tx.db, [after.id]);
}
