import {
  api,
  applyAction,
  casualMatchSchema,
  checkAction,
  LIMITS,
  matchEventSchema,
  setupSchema,
  type CasualMatch,
  type Match,
  type MatchAction,
  type MatchPlayer,
  type Setup,
} from '@club-scoreboard/core';
import type { z } from 'zod';

import type { ApiError } from '@/services/client/ApiError';

import { replaceLog, scoringLog } from './knownMatch';
import { NEW_LOG, NO_NIGHT, type MatchLog } from './log';
import type { DeviceParts } from './parts';
import type { Platform } from './platform';

/** What a scorer can do. */
export interface Scoring {
  /** Returns the new match's id. Needs no account and no network. */
  startCasualMatch: (draft: CasualMatch) => string;
  /** The same for a club match with no station, which joins its night once it is sent. */
  startOfflineMatch: (clubId: string, setup: Setup, players: MatchPlayer[]) => string;
  /** Shows the action at once and returns null, or returns why it is refused. */
  recordAction: (id: string, action: MatchAction) => string | null;
  /** Takes in a match that the server has just returned. */
  adoptMatch: (match: Match) => void;
  /** Claims an open match, or takes it from its scorer at the last synced score. */
  takeOver: (id: string) => Promise<void>;
  /** Gives up what the server refuses. */
  goOnFromServer: (id: string) => Promise<void>;
  forgetMatch: (id: string) => void;
}

function parseOrExplain<Value>(schema: z.ZodType<Value>, draft: unknown): Value {
  const checked = schema.safeParse(draft);
  if (!checked.success) throw new Error(checked.error.issues[0]?.message);
  return checked.data;
}

export function createScoring(platform: Platform, parts: DeviceParts): Scoring {
  const { client, clock, tabLocks } = platform;
  const { account, matchStore, logStorage, serverUpdates } = parts;
  // A clock set before 1970 must not get a point refused.
  const now = (): number => Math.max(0, Math.round(clock.now()));

  function start(match: Pick<MatchLog, 'setup' | 'players'> & Partial<MatchLog>): string {
    const { user } = account.store.getState();
    const known = matchStore.get(matchStore.userId(), platform.newId());
    const scorer = user && { userId: user.id, name: user.displayName };
    replaceLog(known, { ...NEW_LOG, ...match, startedAt: now(), scorer });
    known.urgent = true;
    void logStorage.save(known);
    return known.id;
  }

  function startCasualMatch(draft: CasualMatch): string {
    const { setup, players } = parseOrExplain(casualMatchSchema, draft);
    return start({
      setup,
      players: players.map(({ seat, name, isMe }) => ({
        seat,
        name,
        userId: isMe ? matchStore.userId() : null,
        checkInId: null,
        playerId: null,
        guest: false,
      })),
      mySeat: players.find((player) => player.isMe)?.seat ?? null,
    });
  }

  function startOfflineMatch(clubId: string, setup: Setup, players: MatchPlayer[]): string {
    const club = { id: clubId, sessionId: NO_NIGHT, stationId: null, stationLabel: null };
    return start({ setup: parseOrExplain(setupSchema, setup), players, club, origin: 'offline' });
  }

  function recordAction(id: string, action: MatchAction): string | null {
    const known = matchStore.find(id);
    if (!known.own || !scoringLog(known)) return 'Scored elsewhere';
    const holder = tabLocks.holder(known.key);
    if (holder === 'other') {
      matchStore.publish(known);
      return 'This match is being scored in another tab';
    }
    const { log, state } = known.own;
    const refusal = checkAction(log.setup, state, action);
    if (refusal) return refusal;
    if (log.events.length >= LIMITS.eventsPerMatch) {
      return `A match holds ${LIMITS.eventsPerMatch} events at most`;
    }
    const event = matchEventSchema.safeParse({ ...action, seq: log.events.length + 1, at: now() });
    if (!event.success) return 'That cannot be recorded';

    if (holder === 'none') tabLocks.take(known.key);
    known.own = {
      log: { ...log, events: [...log.events, event.data] },
      state: applyAction(log.setup, state, event.data),
    };
    known.urgent = true;
    void logStorage.save(known);
    return null;
  }

  async function takeOver(id: string): Promise<void> {
    const known = matchStore.find(id);
    const params = { id };
    await logStorage.load(known);
    const { scorerTurn } = known.seen?.match ?? (await client.call(api.getMatch, { params }));
    const { generation } = known;
    try {
      const match = await client.call(api.takeOverMatch, { params, body: { scorerTurn } });
      tabLocks.take(known.key);
      if (generation === known.generation) serverUpdates.receive(known, match);
      else await serverUpdates.refresh(known);
    } catch (error) {
      // The turn may be old, or only the answer may have been lost.
      if (!(error as ApiError).offline) await serverUpdates.refresh(known);
      if (!scoringLog(known)) throw error;
    }
  }

  async function goOnFromServer(id: string): Promise<void> {
    const known = matchStore.find(id);
    const match = await client.call(api.getMatch, { params: { id } }).catch((error: ApiError) => {
      if (!error.outOfReach) throw error;
      matchStore.setFailure(id, error);
      return null;
    });
    if (!match) return logStorage.erase(known);
    replaceLog(known, null);
    serverUpdates.receive(known, match);
    await logStorage.save(known);
  }

  return {
    startCasualMatch,
    startOfflineMatch,
    recordAction,
    takeOver,
    goOnFromServer,
    forgetMatch: (id) => void logStorage.erase(matchStore.find(id)),
    adoptMatch(match) {
      const known = matchStore.find(match.id);
      // A slow answer may be older than what the device has learnt meanwhile.
      if (known.own) void serverUpdates.refresh(known);
      else if (known.ownerId !== null) serverUpdates.receive(known, match);
    },
  };
}
