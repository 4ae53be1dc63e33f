import { isStaff, type LiveScore, type MatchEvent, type MatchState } from '@club-scoreboard/core';

import { type Context, type Transaction, write } from '../context';
import type { MatchRow } from '../database/tables';
import type { Membership } from '../http/access';
import { Refusal } from '../Refusal';
import { audienceOf } from './announce';
import { judgeBatch } from './batch';
import { countCasualUsage } from './casualQuota';
import { logChange } from './changes';
import { appendToLog, logSetupOf, readEvents, readLogState } from './log';
import { lockMatch } from './rows';
import { isScoredBy, type Scorer, scoredElsewhere } from './scorer';
import { deriveAndStore, isNightOver } from './update';

const RESULT_FINAL_AFTER_MS = 60 * 60_000;

export interface Batch {
  events: MatchEvent[];
  scorerTurn?: number;
}

/** A finish may arrive days late, so the device dates it, unless its clock is plainly wrong. */
function endOfPlay(match: MatchRow, lastEventAt: number, now: number): number {
  return lastEventAt >= match.startedAt && lastEventAt <= now ? lastEventAt : now;
}

/** Adds events that the rules have passed to a locked match. `state` is what they lead to. */
export async function appendEvents(
  tx: Transaction,
  match: MatchRow,
  events: MatchEvent[],
  state: MatchState,
): Promise<MatchRow> {
  const last = events.at(-1);
  if (!last) return match;
  if (match.ownerId) await countCasualUsage(tx, match.ownerId, { events: events.length });
  await appendToLog(tx, match, events, state);
  const endedByLog = (state.finished || state.abandoned) && !match.correction;
  const endedAt = endedByLog ? endOfPlay(match, last.at, tx.now()) : match.endedAt;
  const finishArrivedAt = state.finished ? tx.now() : null;
  const changed = { ...match, lastSeq: last.seq, endedAt, finishArrivedAt };
  const after = await deriveAndStore(tx, match, changed, state);
  if (after.status !== match.status || (after.status !== 'live' && after.games !== match.games)) {
    await tx.reactions.matchChanged(tx, match, after);
  }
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
  return after;
}

async function refuseIfFinal(tx: Transaction, match: MatchRow): Promise<void> {
  const standingSince = match.finishArrivedAt ?? match.endedAt ?? match.startedAt;
  if (tx.now() - standingSince >= RESULT_FINAL_AFTER_MS && (await isNightOver(tx, match))) {
    throw new Refusal('result_final', 'This result is final. Ask club staff to change it.', {
      ackedSeq: match.lastSeq,
    });
  }
}

/** Gives the highest seq that is committed. A refusal comes after the valid start is kept. */
export async function postEvents(
  context: Context,
  id: string,
  scorer: Scorer,
  { events, scorerTurn = 0 }: Batch,
  membership: Membership | null = null,
): Promise<number> {
  const { ackedSeq, problem } = await write(context, async (tx) => {
    const match = await lockMatch(tx, id);
    if (!isScoredBy(match, scorer) || match.scorerTurn !== scorerTurn) throw scoredElsewhere();
    const log = {
      setup: logSetupOf(match),
      state: await readLogState(tx, match),
      lastSeq: match.lastSeq,
      tail: await readEvents(tx.db, match, Math.min(...events.map((event) => event.seq))),
    };
    const verdict = judgeBatch(log, events);
    // Only an Undo can follow a finish, even if the same batch then finishes the match again.
    const reopens = log.state.finished && verdict.accepted.length > 0 && !match.correction;
    if (reopens && membership && !isStaff(membership.role)) await refuseIfFinal(tx, match);
    const after = await appendEvents(tx, match, verdict.accepted, verdict.state);
    if (reopens && match.clubId)
      await logChange(tx, { kind: 'reopened', userId: scorer.userId, before: match, after });
    return { ackedSeq: after.lastSeq, problem: verdict.problem };
  });
  if (problem) throw new Refusal(problem.code, problem.message, { ackedSeq });
  return ackedSeq;
}
