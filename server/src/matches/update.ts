import type { MatchState } from '@club-scoreboard/core';

import type { Transaction } from '../context';
import { prepared } from '../database/prepared';
import type { MatchRow } from '../database/tables';
import { storeResult } from '../records/results';
import { followMatch } from '../night/seating/occupancy';
import { announceChange } from './announce';
import { readLogState, setupOf } from './log';
import { deriveResult, type Marks } from './result';

type Scorer = Pick<MatchRow, 'scorerId' | 'scorerDevice' | 'scorerTurn'>;

const updateResult = prepared((db, match: MatchRow) => {
  const { id, version, lastSeq, releasedAt, status, winner, games, score, endedAt } = match;
  return db
    .updateTable('matches')
    .set({ version, lastSeq, releasedAt, status, winner, games, score, endedAt })
    .where('id', '=', id);
});

async function isNightOver({ db }: Transaction, { sessionId }: MatchRow): Promise<boolean> {
  const closed = await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .where('closedAt', 'is not', null)
    .executeTakeFirst();
  return closed !== undefined;
}

/** Stores what follows from a change to a locked match: its result, its records and its station. */
export async function deriveAndStore(
  tx: Transaction,
  before: MatchRow,
  changed: MatchRow,
  logState: MatchState,
): Promise<MatchRow> {
  const result = deriveResult(setupOf(before), logState, changed);
  if (result.status === 'live' && before.status !== 'live' && (await isNightOver(tx, before))) {
    // Reopened by Undo after closing time: abandoned like the night's other unfinished matches.
    return deriveAndStore(tx, before, { ...changed, releasedAt: tx.now() }, logState);
  }
  const endedAt = result.status === 'live' ? null : (changed.endedAt ?? tx.now());
  const after = { ...changed, ...result, endedAt, version: before.version + 1 };
  await updateResult(tx.db, after);

  const statusChanged = after.status !== before.status;
  if (statusChanged || (after.status !== 'live' && after.games !== before.games)) {
    await storeResult(tx, before, after);
  }
  if (statusChanged && after.clubId) await followMatch(tx, before, after);
  return after;
}

/** Changes anything about a locked match but its log. */
export async function updateMatch(
  tx: Transaction,
  match: MatchRow,
  changes: Partial<Marks & Scorer & Pick<MatchRow, 'endedAt'>>,
): Promise<MatchRow> {
  await tx.db.updateTable('matches').set(changes).where('id', '=', match.id).execute();
  const logState = await readLogState(tx, match);
  const after = await deriveAndStore(tx, match, { ...match, ...changes }, logState);
  announceChange(tx, after);
  return after;
}
