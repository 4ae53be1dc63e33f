import { countsInStats, type Seated } from '@club-scoreboard/core';

import { tellClub } from '../clubs/changes';
import type { Transaction } from '../context';
import { prepared } from '../database/prepared';
import type { AppearanceRow, MatchRow } from '../database/tables';
import { storeResults } from '../players/results';
import { addTallies, negated, talliesOf } from '../stats/tallies';

const readSeats = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom('matchPlayers')
    .select(['seat', 'userId', 'checkInId', 'typedName as name'])
    .where('matchId', '=', id),
);

export function appearancesOf(match: MatchRow, players: readonly Seated[]): AppearanceRow[] {
  const { id: matchId, ownerId, clubId, sessionId, sport, startedAt } = match;
  const userIds = ownerId ? [ownerId] : players.flatMap(({ userId }) => userId ?? []);
  return userIds.map((userId) => ({ matchId, userId, clubId, sessionId, sport, startedAt }));
}

/**
 * Called in the transaction that creates a match or changes its result. It takes the old result
 * out of the running totals and puts the new one in, so they always equal a recount.
 */
export async function storeResult(
  tx: Transaction,
  before: MatchRow | null,
  after: MatchRow,
): Promise<void> {
  if (after.clubId) tellClub(tx, after.clubId, 'records');
  if (before && !countsInStats(before.status) && !countsInStats(after.status)) return;

  await storeResults(tx.db, [after.id]);
  const players = await readSeats(tx.db, { id: after.id });
  const appearances = before ? [] : appearancesOf(after, players);
  if (appearances.length > 0) await tx.db.insertInto('appearances').values(appearances).execute();
  const withdrawn = before ? talliesOf(before, players).map(negated) : [];
  await addTallies(tx.db, [...withdrawn, ...talliesOf(after, players)]);
}
