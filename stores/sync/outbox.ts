import { createRetry } from '@/services/platform/clock';
import { atMost, inTurnPer } from '@/services/platform/inTurn';

import { createDelivery } from './delivery';
import { scoringLog, type KnownMatch } from './knownMatch';
import type { DeviceParts } from './parts';
import type { Platform } from './platform';
import { createProbe } from './probe';

/** Of club matches, and as many of casual games. A browser has six connections to a server. */
const MATCHES_AT_ONCE = 2;

/** Decides when each match is sent: the one in play at once, and the others a few at a time. */
export interface Outbox {
  /** One attempt at these matches, refused or not. Never throws; what fails is tried again. */
  send: (matches: KnownMatch[]) => Promise<void>;
}

const isRefused = (known: KnownMatch): boolean => Boolean(scoringLog(known)?.refusal);
const startOf = (known: KnownMatch): number => scoringLog(known)?.startedAt ?? 0;

export function createOutbox(
  platform: Platform,
  parts: DeviceParts,
  isOpen: (id: string) => boolean,
): Outbox {
  const { connection, matchStore, logStorage } = parts;
  const { deliver, isDue } = createDelivery(platform, parts);
  const worthRetrying = (): KnownMatch[] =>
    matchStore.all().filter((known) => isDue(known) && !isRefused(known));
  const retry = createRetry(platform.clock, () => send(worthRetrying()));
  const probe = createProbe(platform.clock, connection, () => worthRetrying().length > 0);
  // Apart, so that no pile of casual games holds up a club's night.
  const clubSlots = atMost(MATCHES_AT_ONCE);
  const casualSlots = atMost(MATCHES_AT_ONCE);
  /** After a failure, the backlog waits for the next retry. */
  let paused = false;

  const sendNow = inTurnPer(async (known: KnownMatch) => {
    const failure = await deliver(known);
    known.sendFailures = failure ? known.sendFailures + 1 : 0;
    if (!failure) return;
    paused ||= failure.temporary;
    if (failure.offline) probe();
    retry.later();
  });

  const sendInBacklog = inTurnPer((known: KnownMatch) =>
    (known.own?.log.club ? clubSlots : casualSlots)(async () => {
      if (!paused) await sendNow(known);
    }),
  );

  async function send(matches: KnownMatch[]): Promise<void> {
    paused = false;
    // Those that failed least go first, so that one bad match never holds up the rest.
    const due = matches
      .filter(isDue)
      .sort(
        (first, second) =>
          first.sendFailures - second.sendFailures || startOf(first) - startOf(second),
      );
    await Promise.all(due.map((known) => (isOpen(known.id) ? sendNow : sendInBacklog)(known)));
    if (worthRetrying().length > 0) return retry.later();
    paused = false;
    retry.reset();
  }

  logStorage.written.listen((known) => {
    if (!isDue(known)) return;
    if (known.urgent) void sendNow(known);
    else if (!isRefused(known)) void sendInBacklog(known);
    known.urgent = known.savedSeq < (known.own?.log.events.length ?? 0) && !known.saveFailed;
  });

  return { send };
}
