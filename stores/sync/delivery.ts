import { api, LIMITS } from '@club-scoreboard/core';

import type { ApiError } from '@/services/client/ApiError';
import { pause } from '@/services/platform/clock';

import { createOnServer } from './creation';
import { amendLog, scoringLog, type KnownMatch } from './knownMatch';
import { isUnsent, sharedLength, type GameEdit, type MatchLog } from './log';
import type { DeviceParts } from './parts';
import type { Platform } from './platform';

const WAITS_FOR_STAFF = {
  code: 'waits_for_staff',
  message: 'It counts once club staff accept it.',
} as const;

/** Sends one match's outbox, in order: its creation, its events, then its edits. */
export interface Delivery {
  /** Whether the signed-in account has anything of this match to send. */
  isDue: (known: KnownMatch) => boolean;
  /** Never throws. Gives the failure, if another try may succeed. */
  deliver: (known: KnownMatch) => Promise<ApiError | null>;
}

export function createDelivery(platform: Platform, parts: DeviceParts): Delivery {
  const { client, clock, postLive } = platform;
  const { account, connection, matchStore, logStorage, serverUpdates } = parts;

  /** The log as far as it may be sent. An event waits for its write, whether or not that works. */
  function dueLog(known: KnownMatch): MatchLog | null {
    const log = scoringLog(known);
    const { status, user } = account.store.getState();
    if (!log || status !== 'signedIn' || known.ownerId !== user?.id || !isUnsent(log)) return null;
    if (known.saveFailed || known.savedSeq >= log.events.length) return log;
    const written = { ...log, events: log.events.slice(0, known.savedSeq) };
    return known.savedSeq >= 0 && isUnsent(written) ? written : null;
  }

  function noteSent(known: KnownMatch, changes: Partial<MatchLog>): void {
    amendLog(known, { ...changes, refusal: null });
    void logStorage.save(known);
  }

  async function create(known: KnownMatch, log: MatchLog): Promise<void> {
    const { generation } = known;
    const match = await createOnServer(platform, known.id, log);
    if (generation !== known.generation) return;
    if (match) serverUpdates.receive(known, match);
    else serverUpdates.markRefused(known, WAITS_FOR_STAFF);
  }

  const postRequest: typeof postLive = (request) => client.call(api.postEvents, request);

  /** Whether the server acknowledged the next batch. */
  async function post(known: KnownMatch, log: MatchLog, carry: typeof postLive): Promise<boolean> {
    const { generation } = known;
    const events = log.events.slice(log.ackedSeq, log.ackedSeq + LIMITS.eventsPerBatch);
    const answer = await carry({
      params: { id: known.id },
      body: { events, scorerTurn: log.scorerTurn },
    });
    if (!answer || generation !== known.generation) return false;
    // Only what was sent is known to be the same on both sides.
    noteSent(known, { ackedSeq: Math.min(answer.ackedSeq, log.ackedSeq + events.length) });
    return true;
  }

  async function sendEdit(known: KnownMatch, log: MatchLog, edit: GameEdit): Promise<void> {
    const { generation } = known;
    const params = { id: known.id };
    if (edit === 'deletion') {
      await client.call(api.deleteCasualMatch, { params }).catch((error: ApiError) => {
        if (error.code !== 'not_found') throw error;
      });
      return logStorage.erase(known);
    }
    if (edit === 'mySeat') {
      await client.call(api.markMySeat, { params, body: { seat: log.mySeat } });
    } else if (log.correction) {
      const names = log.players.map(({ seat, name }) => ({ seat, name }));
      await client.call(api.correctCasualMatch, { params, body: { ...log.correction, names } });
    }
    if (generation !== known.generation) return;
    noteSent(known, { unsentEdits: log.unsentEdits.filter((other) => other !== edit) });
  }

  function sendNext(known: KnownMatch, log: MatchLog): Promise<unknown> {
    const [edit] = log.unsentEdits;
    if (edit === 'deletion') return sendEdit(known, log, edit);
    if (!log.created) return create(known, log);
    const hasEvents = log.ackedSeq < log.events.length;
    return edit && !hasEvents ? sendEdit(known, log, edit) : post(known, log, postRequest);
  }

  /** Finds out who scores the match. If a restore undid this device's take-over, repeats that. */
  async function checkScorer(known: KnownMatch, refusal: ApiError): Promise<void> {
    await serverUpdates.refresh(known);
    const failure = matchStore.store.getState().failures.get(known.id);
    if (failure && failure.code !== 'not_found') throw failure;
    const { generation, seen } = known;
    const log = scoringLog(known);
    if (!log || !seen || seen.match.scoredHere) return;
    const { events, scorerTurn } = seen.match;
    if (sharedLength(events, log.events) < events.length) throw refusal;
    const params = { id: known.id };
    const taken = await client.call(api.takeOverMatch, { params, body: { scorerTurn } });
    if (generation === known.generation) serverUpdates.receive(known, taken);
  }

  /** Prepares the next try, or throws if the failure allows none. */
  async function recover(known: KnownMatch, log: MatchLog, failure: ApiError): Promise<void> {
    const { code, details } = failure;
    const { ackedSeq = 0, removed } = details;
    if (code === 'scored_elsewhere') await checkScorer(known, failure);
    else if (code === 'seq_gap' && ackedSeq < log.ackedSeq) amendLog(known, { ackedSeq });
    else if (code === 'not_found' && removed) serverUpdates.markRemoved(known);
    else if (code === 'not_found' && log.created) serverUpdates.markMissing(known);
    else throw failure;
  }

  async function takeFailure(
    known: KnownMatch,
    log: MatchLog,
    failure: ApiError,
  ): Promise<ApiError | null> {
    return recover(known, log, failure).then(
      () => failure,
      (lasting: ApiError) => {
        if (lasting.temporary) return lasting;
        serverUpdates.markRefused(known, lasting);
        return null;
      },
    );
  }

  /** Whatever goes wrong here is left to a request, which finds out why. */
  async function sendOverSocket(known: KnownMatch): Promise<void> {
    for (let log = dueLog(known); log?.created; log = dueLog(known)) {
      const canPost = log.ackedSeq < log.events.length && connection.store.getState().online;
      if (!canPost || !(await post(known, log, postLive))) return;
    }
  }

  async function deliver(known: KnownMatch): Promise<ApiError | null> {
    await sendOverSocket(known);
    // A request takes longer to make than a message, so the tap is drawn first.
    if (dueLog(known)) await pause(clock);
    for (let log = dueLog(known); log; log = dueLog(known)) {
      const { generation } = known;
      try {
        await sendNext(known, log);
        if (scoringLog(known)?.refusal) break;
      } catch (error) {
        if (generation === known.generation) return takeFailure(known, log, error as ApiError);
      }
    }
    return null;
  }

  return { deliver, isDue: (known) => dueLog(known) !== null };
}
