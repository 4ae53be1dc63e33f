import { tellClub } from '../clubs/changes';
import type { Transaction } from '../context';
import type { MatchRow } from '../database/tables';

/** Called in the transaction that creates a match or changes its result. */
export async function storeResult(
  tx: Transaction,
  before: MatchRow | null,
  after: MatchRow,
): Promise<void> {
  if (after.clubId) tellClub(tx, after.clubId, 'records');
}
