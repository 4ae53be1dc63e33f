import { closingTime, type MatchState } from '@club-scoreboard/core';

import type { Transaction } from '../context';
import { prepared } from '../database/prepared';
import type { MatchRow } from '../database/tables';
import { announceChange } from './announce';
import { readLogState, setupOf } from './log';
import { deriveResult } from './result';

const updateResult = prepared((db, match: MatchRow) => {
  const { id, version, lastSeq, releasedAt, status, winner, games, score } = match;
  const { endedAt, finishArrivedAt } = match;
  return db
    .updateTable('matches')
    .set({ version, lastSeq, releasedAt, status, winner, games, score, endedAt, finishArrivedAt })
    .where('id', '=', id);
});

export async function isNightOver(tx: Transaction, { sessionId }: MatchRow): Promise<boolean> {
  const night = await tx.db
    .selectFrom('sessions')
    .select(['openedAt', 'closedAt'])
    .where('id', '=', sessionId)
    .executeTakeFirst();
  return (
    night !== undefined && (night.closedAt !== null || closingTime(night.openedAt) <= tx.now())
  );
}

/** Stores the result that follows from a change to a locked match. */
export async function deriveAndStore(
  tx: Transaction,
  before: MatchRow,
  changed: MatchRow,
  logState: MatchState,
): Promise<MatchRow> {
  const result = deriveResult(setupOf(changed), logState, changed);
  if (result.status === 'live' && before.status !== 'live' && (await isNightOver(tx, before))) {
    // Reopened by Undo after closing time: abandoned like the night's other unfinished matches.
    return deriveAndStore(tx, before, { ...changed, releasedAt: tx.now() }, logState);
  }
  const endedAt = result.status === 'live' ? null : (changed.endedAt ?? tx.now());
  const after = { ...changed, ...result, endedAt, version: before.version + 1 };
  await updateResult(tx.db, after);
  return after;
}

/** Changes anything about a locked match but its log, and gives it a new version. */
export async function updateMatch(
  tx: Transaction,
  match: MatchRow,
  changes: Partial<MatchRow> = {},
): Promise<MatchRow> {
  await tx.db
    .updateTable('matches')
    .set({ version: match.version, ...changes })
    .where('id', '=', match.id)
    .execute();
  const logState = await readLogState(tx, match);
  const after = await deriveAndStore(tx, match, { ...match, ...changes }, logState);
  await tx.reactions.matchChanged(tx, match, after);
  announceChange(tx, after);
  return after;
}
