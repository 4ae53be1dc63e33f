import {
  applyAction,
  checkAction,
  type ErrorCode,
  LIMITS,
  type MatchEvent,
  type MatchState,
  type Setup,
} from '@club-scoreboard/core';
import { isDeepStrictEqual } from 'node:util';

interface Problem {
  code: ErrorCode;
  message: string;
}

export interface StoredLog {
  setup: Setup;
  state: MatchState;
  lastSeq: number;
  /** The stored events that the batch may repeat. */
  tail: MatchEvent[];
}

export interface Verdict {
  /** The batch's new events, up to the first one that is refused. */
  accepted: MatchEvent[];
  state: MatchState;
  problem: Problem | null;
}

function checkNext(
  setup: Setup,
  state: MatchState,
  seq: number,
  event: MatchEvent,
): Problem | null {
  if (event.seq !== seq) return { code: 'seq_gap', message: `Event ${seq} is missing` };
  if (seq > LIMITS.eventsPerMatch) {
    return { code: 'limit_reached', message: `A match can have ${LIMITS.eventsPerMatch} events` };
  }
  const message = checkAction(setup, state, event);
  return message ? { code: 'rule_broken', message } : null;
}

function checkRepeat(known: MatchEvent, event: MatchEvent): Problem | null {
  return isDeepStrictEqual(known, event)
    ? null
    : { code: 'event_altered', message: `Event ${event.seq} differs from the one that is saved` };
}

export function judgeBatch(log: StoredLog, events: MatchEvent[]): Verdict {
  const known = new Map(log.tail.map((event) => [event.seq, event]));
  const accepted: MatchEvent[] = [];
  let { state } = log;
  for (const event of events) {
    const repeated = known.get(event.seq);
    const problem = repeated
      ? checkRepeat(repeated, event)
      : checkNext(log.setup, state, log.lastSeq + accepted.length + 1, event);
    if (problem) return { accepted, state, problem };
    if (repeated) continue;
    state = applyAction(log.setup, state, event);
    accepted.push(event);
    known.set(event.seq, event);
  }
  return { accepted, state, problem: null };
}
