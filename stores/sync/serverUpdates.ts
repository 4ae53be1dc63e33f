import {
  api,
  applyAction,
  idSchema,
  replay,
  type Match,
  type MatchScored,
} from '@club-scoreboard/core';

import { ApiError } from '@/services/client/ApiError';
import { inTurnPer } from '@/services/platform/inTurn';

import { amendLog, replaceLog, scoringLog, type Entry } from './knownMatch';
import type { MatchStore } from './matchStore';
import { isUnsent, lastActiveAt, marksOf, startsWith, type MatchLog } from './log';
import type { Platform } from './platform';
import type { LogStorage } from './logStorage';

/** Brings what the server says about a match into the matchStore. */
export interface ServerUpdates {
  /** Never replaces events that the server has not acknowledged. */
  receive: (entry: Entry, match: Match) => void;
  /** Never throws: a failure goes to the matchStore. */
  refresh: (entry: Entry) => Promise<void>;
  hearScored: (entry: Entry, message: MatchScored) => void;
  /** Another scorer has the match: its events leave the outbox, and its score stays. */
  lose: (entry: Entry) => void;
}

/** Whether the server's log holds all of this one, and goes on from it. */
function isOvertaken(log: MatchLog, match: Match): boolean {
  if (match.scorerTurn !== log.scorerTurn) return !isUnsent(log);
  return match.events.length > log.events.length && startsWith(match.events, log.events);
}

export function createServerUpdates(
  { client, clock }: Platform,
  matchStore: MatchStore,
  logStorage: LogStorage,
): ServerUpdates {
  function lose(entry: Entry): void {
    amendLog(entry, { lostAt: clock.now() });
    entry.refusal = null;
    entry.generation += 1;
    void logStorage.save(entry);
  }

  function receive(entry: Entry, match: Match): void {
    const { setup, players, club, startedAt, scorer, scorerTurn, events } = match;
    const state = replay(setup, events);
    const log = scoringLog(entry);
    entry.seen = { match, state };
    matchStore.setFailure(entry.id, null);
    if (!match.scoredHere) return log ? lose(entry) : matchStore.publish(entry);

    const facts = { players, club, scorer, created: true, marks: marksOf(match, state) };
    if (log && !isOvertaken(log, match)) {
      // A server that was restored from a backup has less than it acknowledged: send that again.
      amendLog(entry, { ...facts, ackedSeq: Math.min(log.ackedSeq, events.length) });
    } else {
      const mySeat = players.find((player) => player.userId === entry.ownerId)?.seat ?? null;
      const outbox = { events, ackedSeq: events.length, lostAt: null };
      replaceLog(entry, { ...facts, ...outbox, setup, startedAt, mySeat, scorerTurn });
    }
    void logStorage.save(entry);
  }

  /** The match was cancelled, or this account may no longer see it, or the server has lost it. */
  function miss(entry: Entry): void {
    const log = scoringLog(entry);
    entry.seen = null;
    if (log && !log.club) amendLog(entry, { created: false, ackedSeq: 0 });
    else if (log && !isUnsent(log)) replaceLog(entry, null);
    void (log ? logStorage.save(entry) : matchStore.publish(entry));
  }

  async function fetchMatch(entry: Entry): Promise<void> {
    if (!entry.own) await logStorage.load(entry);
    const { id, ownerId, generation, seen } = entry;
    if (ownerId === null || !idSchema.safeParse(id).success) {
      return matchStore.setFailure(
        id,
        new ApiError('not_found', 'This match is not on this device.'),
      );
    }
    if (ownerId !== matchStore.userId() || entry.own?.log.created === false) return;
    const answer = await client.call(api.getMatch, { params: { id } }).catch((e: ApiError) => e);
    if (generation !== entry.generation) return void refresh(entry);
    if (answer instanceof ApiError) {
      if (answer.outOfReach) miss(entry);
      return matchStore.setFailure(id, answer);
    }
    const heardLater = entry.seen !== seen && (entry.seen?.match.version ?? 0) > answer.version;
    if (!heardLater) receive(entry, answer);
  }
  const refresh = inTurnPer(fetchMatch);

  function hearScored(entry: Entry, { version, events, score, status }: MatchScored): void {
    if (scoringLog(entry)) return;
    if (!entry.seen) return void refresh(entry);
    const { match } = entry.seen;
    if (version <= match.version) return;
    const follows = version === match.version + 1 && events[0]?.seq === match.events.length + 1;
    if (!follows) return void refresh(entry);

    const state = events.reduce(
      (before, event) => applyAction(match.setup, before, event),
      entry.seen.state,
    );
    const games = status === 'corrected' ? match.games : [...state.games];
    const next = { ...match, version, score, status, games, events: [...match.events, ...events] };
    const endedAt = status === 'live' ? null : (match.endedAt ?? lastActiveAt(next));
    entry.seen = { match: { ...next, endedAt }, state };
    matchStore.publish(entry);
  }

  return { receive, refresh, hearScored, lose };
}
