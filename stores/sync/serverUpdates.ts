import {
  api,
  applyAction,
  idSchema,
  knownEventsSchema,
  replay,
  type Match,
  type MatchScored,
} from '@club-scoreboard/core';
import { shallow } from 'zustand/vanilla/shallow';

import { ApiError } from '@/services/client/ApiError';
import { inTurnPer } from '@/services/platform/inTurn';

import { seatOf } from './deviceMatch';
import { amendLog, replaceLog, scoringLog, type KnownMatch } from './knownMatch';
import { lastActiveAt, marksOf, NEW_LOG, sharedLength, type MatchLog, type Refusal } from './log';
import type { LogStorage } from './logStorage';
import type { MatchStore } from './matchStore';
import type { Platform } from './platform';

/** Applies what the server says about a match to what the device knows of it. */
export interface ServerUpdates {
  /** Never replaces events that the server lacks. */
  receive: (known: KnownMatch, match: Match) => void;
  /** Fetches the match. Never throws: a failure goes to the store's `failures`. */
  refresh: (known: KnownMatch) => Promise<void>;
  hearScored: (known: KnownMatch, message: MatchScored) => void;
  /** The server has no such match, so all of it is to be sent again. */
  markMissing: (known: KnownMatch) => void;
  /** The match was cancelled or deleted. Only points that the server never had are kept. */
  markRemoved: (known: KnownMatch) => void;
  markRefused: (known: KnownMatch, refusal: Refusal) => void;
}

/** Whether the server's log goes on from this one, or this device has taken the match anew. */
function isOvertaken(log: MatchLog, match: Match): boolean {
  if (match.scorerTurn > log.scorerTurn) return true;
  const { length } = log.events;
  return match.events.length > length && sharedLength(log.events, match.events) === length;
}

export function createServerUpdates(
  { client, clock }: Platform,
  matchStore: MatchStore,
  logStorage: LogStorage,
): ServerUpdates {
  /** Those with a point that was taken for this device's own, since their last fetch began. */
  const heardAsScorer = new WeakSet<KnownMatch>();

  function takeAsScorer(known: KnownMatch, seen: NonNullable<KnownMatch['seen']>): void {
    const { match, state } = seen;
    const { players, club, origin, nightDate, startedAt, scorer, scorerTurn, events } = match;
    const log = scoringLog(known);
    const facts = { club, origin, nightDate, startedAt, scorer, version: match.version };
    const result = {
      players,
      mySeat: seatOf(match, known.ownerId),
      correction: match.correction,
      marks: marksOf(match, state),
    };
    if (!log || isOvertaken(log, match)) {
      const played = { setup: match.logSetup ?? match.setup, events, scorerTurn };
      const sent = { created: true, ackedSeq: events.length };
      return replaceLog(known, { ...NEW_LOG, ...facts, ...result, ...played, ...sent });
    }
    // A server that was restored from a backup has fewer events, and perhaps an earlier turn.
    const ackedSeq = sharedLength(log.events, events);
    amendLog(known, {
      ...facts,
      ...(log.unsentEdits.length === 0 && result),
      created: true,
      ackedSeq,
      scorerTurn,
      refusal: log.created && ackedSeq < log.events.length ? log.refusal : null,
    });
  }

  function yieldToScorer(known: KnownMatch, log: MatchLog, match: Match): void {
    const ackedSeq = sharedLength(log.events, match.events);
    amendLog(known, { created: true, ackedSeq });
    // An earlier turn means that a restore undid this device's take-over. The outbox repeats it.
    if (match.scorerTurn < log.scorerTurn && ackedSeq < log.events.length) return;
    amendLog(known, { lostAt: clock.now(), refusal: null, unsentEdits: [] });
    known.generation += 1;
  }

  function receive(known: KnownMatch, match: Match): void {
    const log = scoringLog(known);
    known.seen = { match, state: replay(match.logSetup ?? match.setup, match.events) };
    matchStore.setFailure(known.id, null);
    if (match.scoredHere) takeAsScorer(known, known.seen);
    else if (log) yieldToScorer(known, log, match);
    else return matchStore.publish(known);
    void logStorage.save(known);
  }

  function markMissing(known: KnownMatch): void {
    known.seen = null;
    if (!scoringLog(known)) return matchStore.publish(known);
    amendLog(known, { created: false, ackedSeq: 0, refusal: null });
    known.generation += 1;
    void logStorage.save(known);
  }

  function markRefused(known: KnownMatch, { code, message }: Refusal): void {
    if (shallow(scoringLog(known)?.refusal, { code, message })) return;
    amendLog(known, { refusal: { code, message } });
    void logStorage.save(known);
  }

  function markRemoved(known: KnownMatch): void {
    const log = scoringLog(known);
    const isCasual = (known.own?.log ?? known.seen?.match)?.club === null;
    const message = isCasual ? 'This game was deleted.' : 'This match was cancelled.';
    const failure = new ApiError('not_found', message, 404, { removed: true });
    matchStore.setFailure(known.id, failure);
    if (log && log.ackedSeq < log.events.length) {
      amendLog(known, { created: false });
      markRefused(known, failure);
    } else void logStorage.erase(known);
  }

  function takeFailure(known: KnownMatch, failure: ApiError): void {
    if (failure.code === 'not_found' && failure.details.removed) return markRemoved(known);
    if (failure.code === 'not_found') markMissing(known);
    else if (!failure.temporary) {
      known.seen = null;
      matchStore.publish(known);
    }
    matchStore.setFailure(known.id, failure);
  }

  async function fetchMatch(known: KnownMatch): Promise<void> {
    if (!known.own) await logStorage.load(known);
    const { id, ownerId, generation, seen } = known;
    if (ownerId === null || !idSchema.safeParse(id).success) {
      return matchStore.setFailure(
        id,
        new ApiError('not_found', 'This match is not on this device.'),
      );
    }
    if (ownerId !== matchStore.userId() || scoringLog(known)?.created === false) return;
    heardAsScorer.delete(known);
    const answer = await client.call(api.getMatch, { params: { id } }).catch((e: ApiError) => e);
    if (generation !== known.generation) return void refresh(known);
    if (answer instanceof ApiError) return takeFailure(known, answer);
    const heardLater = known.seen !== seen && (known.seen?.match.version ?? 0) > answer.version;
    if (!heardLater) receive(known, answer);
    // That point was the new scorer's, and may be later than this answer.
    if (heardAsScorer.has(known) && !scoringLog(known)) void refresh(known);
  }
  const refresh = inTurnPer(fetchMatch);

  function hearScored(known: KnownMatch, { version, events, score, status }: MatchScored): void {
    if (scoringLog(known)) return void heardAsScorer.add(known);
    if (!known.seen) return void refresh(known);
    const { match } = known.seen;
    if (version <= match.version) return;
    const follows = version === match.version + 1 && events[0]?.seq === match.events.length + 1;
    if (!follows || !knownEventsSchema.safeParse(events).success) return void refresh(known);

    const state = events.reduce(
      (before, event) => applyAction(match.logSetup ?? match.setup, before, event),
      known.seen.state,
    );
    const games = match.correction ? match.games : [...state.games];
    const next = { ...match, version, score, status, games, events: [...match.events, ...events] };
    const endedAt = status === 'live' ? null : (match.endedAt ?? lastActiveAt(next));
    known.seen = { match: { ...next, endedAt }, state };
    matchStore.publish(known);
  }

  return { receive, refresh, hearScored, markMissing, markRemoved, markRefused };
}
