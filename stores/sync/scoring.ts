import {
  api,
  applyAction,
  casualMatchSchema,
  checkAction,
  LIMITS,
  matchEventSchema,
  type CasualMatch,
  type Match,
  type MatchAction,
} from '@club-scoreboard/core';

import type { ApiError } from '@/services/client/ApiError';

import { replaceLog, scoringLog } from './knownMatch';
import type { Platform } from './platform';
import type { OutboxParts } from './outbox';

/** What a scorer can do. */
export interface Scoring {
  /** Returns the new match's id. Needs no account and no network. */
  startCasualMatch: (draft: CasualMatch) => string;
  /** Shows the action at once and returns null, or returns why it is refused. */
  recordAction: (id: string, action: MatchAction) => string | null;
  /** Takes in a match that the server has just returned. */
  adoptMatch: (match: Match) => void;
  /** Claims an open match, or takes it from its scorer at the last synced score. */
  takeOver: (id: string) => Promise<void>;
  /** Gives up the events that the server refuses. */
  goOnFromServer: (id: string) => Promise<void>;
  forgetMatch: (id: string) => void;
}

export function createScoring(platform: Platform, parts: OutboxParts): Scoring {
  const { client, clock, tabLocks } = platform;
  const { account, matchStore, logStorage, serverUpdates } = parts;
  // A clock set before 1970 must not get a point refused.
  const now = (): number => Math.max(0, Math.round(clock.now()));

  function startCasualMatch(draft: CasualMatch): string {
    const checked = casualMatchSchema.safeParse(draft);
    if (!checked.success) throw new Error(checked.error.issues[0]?.message);
    const { setup, players } = checked.data;
    const { user } = account.store.getState();
    const entry = matchStore.entry(matchStore.userId(), platform.newId());
    replaceLog(entry, {
      setup,
      players: players.map(({ seat, name, isMe }) => ({
        seat,
        name,
        userId: isMe ? entry.ownerId : null,
        checkInId: null,
      })),
      club: null,
      startedAt: now(),
      mySeat: players.find((player) => player.isMe)?.seat ?? null,
      scorer: user && { userId: user.id, name: user.displayName },
      scorerTurn: 0,
      created: false,
      events: [],
      ackedSeq: 0,
      lostAt: null,
      marks: {},
    });
    void logStorage.save(entry);
    return entry.id;
  }

  function recordAction(id: string, action: MatchAction): string | null {
    const entry = matchStore.find(id);
    if (!entry.own || !scoringLog(entry)) return 'Scored elsewhere';
    const holder = tabLocks.holder(entry.key);
    if (holder === 'other') {
      matchStore.publish(entry);
      return 'This match is being scored in another tab';
    }
    const { log, state } = entry.own;
    const refusal = checkAction(log.setup, state, action);
    if (refusal) return refusal;
    if (log.events.length >= LIMITS.eventsPerMatch) {
      return `A match holds ${LIMITS.eventsPerMatch} events at most`;
    }
    const event = matchEventSchema.safeParse({ ...action, seq: log.events.length + 1, at: now() });
    if (!event.success) return 'That cannot be recorded';

    if (holder === 'none') tabLocks.take(entry.key);
    entry.own = {
      log: { ...log, events: [...log.events, event.data] },
      state: applyAction(log.setup, state, action),
    };
    void logStorage.save(entry);
    return null;
  }

  async function takeOver(id: string): Promise<void> {
    const entry = matchStore.find(id);
    const params = { id };
    await logStorage.load(entry);
    const { scorerTurn } = entry.seen?.match ?? (await client.call(api.getMatch, { params }));
    const { generation } = entry;
    try {
      const match = await client.call(api.takeOverMatch, { params, body: { scorerTurn } });
      tabLocks.take(entry.key);
      if (generation === entry.generation) serverUpdates.receive(entry, match);
      else await serverUpdates.refresh(entry);
    } catch (error) {
      // The turn may be old, or only the answer may have been lost.
      if (!(error as ApiError).offline) await serverUpdates.refresh(entry);
      if (!scoringLog(entry)) throw error;
    }
  }

  async function goOnFromServer(id: string): Promise<void> {
    const entry = matchStore.find(id);
    const match = await client.call(api.getMatch, { params: { id } }).catch((error: ApiError) => {
      if (!error.outOfReach) throw error;
      matchStore.setFailure(id, error);
      return null;
    });
    if (!match) return forgetMatch(id);
    if (match.scoredHere) replaceLog(entry, null);
    serverUpdates.receive(entry, match);
  }

  function forgetMatch(id: string): void {
    const entry = matchStore.find(id);
    replaceLog(entry, null);
    entry.seen = null;
    void logStorage.save(entry);
  }

  return {
    startCasualMatch,
    recordAction,
    takeOver,
    goOnFromServer,
    forgetMatch,
    adoptMatch(match) {
      const entry = matchStore.find(match.id);
      // A slow answer may be older than what the device has learnt meanwhile.
      if (entry.own) void serverUpdates.refresh(entry);
      else if (entry.ownerId !== null) serverUpdates.receive(entry, match);
    },
  };
}
