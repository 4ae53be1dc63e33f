import { type MatchEvent, type MatchState, replay, type Setup } from '@club-scoreboard/core';
import { LRUCache } from 'lru-cache';

import type { Context, Transaction } from '../context';
import type { Database } from '../database/open';
import { prepared } from '../database/prepared';
import type { MatchRow } from '../database/tables';

const CACHED_EVENTS = 50_000;

interface Replayed {
  lastSeq: number;
  state: MatchState;
}

// A log only grows, so a state is good for as long as its match ends at the same seq, whichever
// process wrote it. Each server has its own cache; `live` stands for the server.
const caches = new WeakMap<Context['live'], LRUCache<string, Replayed>>();

function cacheOf({ live }: Context): LRUCache<string, Replayed> {
  const cache =
    caches.get(live) ??
    new LRUCache({ maxSize: CACHED_EVENTS, sizeCalculation: ({ lastSeq }) => lastSeq + 1 });
  caches.set(live, cache);
  return cache;
}

// The owner is part of the key since the id of a deleted account's match can be used again.
const cacheKey = (match: MatchRow): string => match.id + match.ownerId;

const selectEvents = prepared((db, range: { id: string; from: number; to: number }) =>
  db
    .selectFrom('matchEvents')
    .select('event')
    .where('matchId', '=', range.id)
    .where('seq', '>=', range.from)
    .where('seq', '<=', range.to)
    .orderBy('seq'),
);

const insertEvent = prepared((db, row: { matchId: string; seq: number; event: string }) =>
  db.insertInto('matchEvents').values(row),
);

export function setupOf(match: Pick<MatchRow, 'setup'>): Setup {
  return JSON.parse(match.setup) as Setup;
}

export function logSetupOf(match: MatchRow): Setup {
  return JSON.parse(match.logSetup ?? match.setup) as Setup;
}

/** The log as far as `match` knows it, even if it has grown since the row was read. */
export async function readEvents(db: Database, match: MatchRow, from = 1): Promise<MatchEvent[]> {
  if (from > match.lastSeq) return [];
  const rows = await selectEvents(db, { id: match.id, from, to: match.lastSeq });
  return rows.map(({ event }) => JSON.parse(event) as MatchEvent);
}

/** What the log leaves standing, whatever staff have corrected. */
export async function readLogState(context: Context, match: MatchRow): Promise<MatchState> {
  const cached = cacheOf(context).get(cacheKey(match));
  if (cached?.lastSeq === match.lastSeq) return cached.state;
  return replay(logSetupOf(match), await readEvents(context.db, match));
}

export async function appendToLog(
  tx: Transaction,
  match: MatchRow,
  events: MatchEvent[],
  state: MatchState,
): Promise<void> {
  for (const event of events) {
    await insertEvent(tx.db, { matchId: match.id, seq: event.seq, event: JSON.stringify(event) });
  }
  const lastSeq = match.lastSeq + events.length;
  tx.afterCommit(() => cacheOf(tx).set(cacheKey(match), { lastSeq, state }));
}
