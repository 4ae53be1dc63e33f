import { api, LIMITS } from '@club-scoreboard/core';

import type { ApiError } from '@/services/client/ApiError';
import { createRetry, pause } from '@/services/platform/clock';
import { inTurn, inTurnPer } from '@/services/platform/inTurn';

import type { Account } from './account';
import type { Connection } from './connection';
import { amendLog, scoringLog, type Entry } from './knownMatch';
import type { ServerUpdates } from './serverUpdates';
import type { MatchStore } from './matchStore';
import type { MatchLog } from './log';
import type { Platform } from './platform';
import { createProbe } from './probe';
import type { LogStorage } from './logStorage';

const MATCHES_AT_ONCE = 4;

/** Posts what the logs hold beyond the server's acknowledgement: in order, one match apart from another. */
export interface Outbox {
  /** One attempt at everything that is queued. Never throws; what fails is tried again. */
  sendAll: () => Promise<void>;
}

export interface OutboxParts {
  account: Account;
  matchStore: MatchStore;
  logStorage: LogStorage;
  serverUpdates: ServerUpdates;
}

export function createOutbox(
  { client, clock, postLive }: Platform,
  parts: OutboxParts,
  connection: Connection,
): Outbox {
  const { account, matchStore, logStorage, serverUpdates } = parts;
  const retry = createRetry(clock, () => sendAll());
  let outages = 0;

  const probe = createProbe(clock, connection, () => matchStore.all().some(dueLog));

  /** The log, if some of it is on disk, unacknowledged, and the signed-in account's to send. */
  function dueLog(entry: Entry): MatchLog | null {
    const log = scoringLog(entry);
    const { status, user } = account.store.getState();
    if (!log || status !== 'signedIn' || entry.ownerId !== user?.id) return null;
    return entry.savedSeq > (log.created ? log.ackedSeq : -1) ? log : null;
  }

  async function create(
    entry: Entry,
    { setup, players, mySeat, startedAt }: MatchLog,
  ): Promise<void> {
    const { generation } = entry;
    const seats = players.map(({ seat, name }) => ({ seat, name, isMe: seat === mySeat }));
    const match = await client.call(api.createCasualMatch, {
      params: { id: entry.id },
      body: { setup, players: seats, startedAt },
    });
    if (generation === entry.generation) serverUpdates.receive(entry, match);
  }

  const postRequest: typeof postLive = (request) => client.call(api.postEvents, request);

  /** Whether the server acknowledged the next batch. */
  async function post(entry: Entry, log: MatchLog, deliver: typeof postLive): Promise<boolean> {
    const { generation } = entry;
    const { events, ackedSeq, scorerTurn } = log;
    const upTo = Math.min(entry.savedSeq, ackedSeq + LIMITS.eventsPerBatch);
    const answer = await deliver({
      params: { id: entry.id },
      body: { events: events.slice(ackedSeq, upTo), scorerTurn },
    });
    if (!answer || generation !== entry.generation) return false;
    // Only what was sent is known to be the same on both sides.
    amendLog(entry, { ackedSeq: Math.min(answer.ackedSeq, upTo) });
    entry.refusal = null;
    void logStorage.save(entry);
    return true;
  }

  /** Whatever goes wrong here is left to a request, which finds out why. */
  async function sendLive(entry: Entry): Promise<void> {
    for (let log = dueLog(entry); log?.created; log = dueLog(entry)) {
      if (!connection.store.getState().online || !(await post(entry, log, postLive))) return;
      entry.sendFailures = 0;
    }
  }

  function handleFailure(entry: Entry, log: MatchLog, error: ApiError): void {
    if (error.code === 'scored_elsewhere') {
      serverUpdates.lose(entry);
      return void serverUpdates.refresh(entry);
    }
    const serverHas = error.code === 'seq_gap' ? (error.details.ackedSeq ?? 0) : log.ackedSeq;
    if (serverHas < log.ackedSeq) amendLog(entry, { ackedSeq: serverHas });
    else if (error.code === 'not_found' && log.created && !log.club) {
      amendLog(entry, { created: false, ackedSeq: 0 });
    } else if (!error.temporary) {
      entry.refusal = error.message;
      return matchStore.publish(entry);
    }
    entry.sendFailures += 1;
    if (error.offline) {
      outages += 1;
      probe();
    }
    matchStore.publish(entry);
    retry.later();
  }

  const send = inTurnPer(async (entry: Entry) => {
    await sendLive(entry);
    // A request takes longer to make than a message, so the tap is drawn first.
    if (dueLog(entry)) await pause(clock);
    for (let log = dueLog(entry); log; log = dueLog(entry)) {
      const { generation } = entry;
      try {
        await (log.created ? post(entry, log, postRequest) : create(entry, log));
        entry.sendFailures = 0;
      } catch (error) {
        if (generation === entry.generation) return handleFailure(entry, log, error as ApiError);
      }
    }
  });

  const sendAll = inTurn(async () => {
    const outagesBefore = outages;
    // Those that failed least go first, so that one bad match never holds up the rest.
    const due = matchStore.all().filter(dueLog);
    due.sort((first, second) => second.sendFailures - first.sendFailures);
    const work = async (): Promise<void> => {
      for (
        let entry = due.pop();
        entry;
        entry = outages === outagesBefore ? due.pop() : undefined
      ) {
        await send(entry);
      }
    };
    await Promise.all(Array.from({ length: MATCHES_AT_ONCE }, work));
    if (!matchStore.all().some((entry) => dueLog(entry) && !entry.refusal)) retry.reset();
    else retry.later();
  });

  logStorage.stored.listen((entry) => dueLog(entry) && void send(entry));

  return { sendAll };
}
