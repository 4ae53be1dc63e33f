import type { LiveScore, MatchEvent, MatchState } from '@club-scoreboard/core';

import { type Context, type Transaction, write } from '../context';
import type { MatchRow } from '../database/tables';
import { Refusal } from '../Refusal';
import { audienceOf } from './announce';
import { judgeBatch } from './batch';
import { appendToLog, readEvents, readLogState, setupOf } from './log';
import { lockMatch } from './rows';
import { isScoredBy, type Scorer, scoredElsewhere } from './scorer';
import { deriveAndStore } from './update';

export interface Batch {
  events: MatchEvent[];
  scorerTurn?: number;
}

/** A finish may arrive days late, so the device dates it, unless its clock is plainly wrong. */
function endOfPlay(match: MatchRow, lastEventAt: number, now: number): number {
  return lastEventAt >= match.startedAt && lastEventAt <= now ? lastEventAt : now;
}

async function accept(
  tx: Transaction,
  match: MatchRow,
  events: MatchEvent[],
  state: MatchState,
): Promise<void> {
  const last = events.at(-1);
  if (!last) return;
  await appendToLog(tx, match, events, state);
  const endedByLog = (state.finished || state.abandoned) && !match.correction;
  const endedAt = endedByLog ? endOfPlay(match, last.at, tx.now()) : match.endedAt;
  const after = await deriveAndStore(tx, match, { ...match, lastSeq: last.seq, endedAt }, state);
  tx.afterCommit(() =>
    audienceOf(tx.live, after).emit('match:scored', {
      matchId: after.id,
      clubId: after.clubId,
      version: after.version,
      events,
      score: JSON.parse(after.score) as LiveScore,
      status: after.status,
    }),
  );
}

/** Gives the highest seq that is committed. A refusal comes after the valid start is kept. */
export async function postEvents(
  context: Context,
  id: string,
  scorer: Scorer,
  { events, scorerTurn = 0 }: Batch,
): Promise<number> {
  const { ackedSeq, problem } = await write(context, async (tx) => {
    const match = await lockMatch(tx, id);
    if (!isScoredBy(match, scorer) || match.scorerTurn !== scorerTurn) throw scoredElsewhere();
    const log = {
      setup: setupOf(match),
      state: await readLogState(tx, match),
      lastSeq: match.lastSeq,
      tail: await readEvents(tx.db, match, Math.min(...events.map((event) => event.seq))),
    };
    const verdict = judgeBatch(log, events);
    await accept(tx, match, verdict.accepted, verdict.state);
    return { ackedSeq: match.lastSeq + verdict.accepted.length, problem: verdict.problem };
  });
  if (problem) throw new Refusal(problem.code, problem.message, { ackedSeq });
  return ackedSeq;
}
