import { type OfflineMatch, startState } from '@club-scoreboard/core';

import { judgeBatch } from '../../matches/batch';
import { correctedSetup } from '../../matches/correct';
import { checkedEntries } from '../../matches/result';
import { Refusal } from '../../Refusal';
import { datesAt } from '../pastNights';
import type { UnseatedMatch } from '../unseated';

/** A smaller difference between the two clocks may be only the request's own delay. */
const CLOCK_TOLERANCE_MS = 60_000;

/** A sent match with its start and end by the server's clock. */
export type TimedMatch = OfflineMatch & { endedAt: number };

export function byServerClock(sent: OfflineMatch, now: number): TimedMatch {
  const difference = now - (sent.sentAt ?? now);
  const behindBy = Math.abs(difference) > CLOCK_TOLERANCE_MS ? difference : 0;
  const between = (first: number, time: number): number => Math.min(Math.max(first, time), now);
  // The server itself gave a start to the match that it once had.
  const startedAt = between(0, sent.startedAt + (sent.sessionId ? 0 : behindBy));
  const lastEvent = sent.events.at(-1);
  const { first, last } = datesAt(startedAt);
  const isPossible = sent.localDate >= first && sent.localDate <= last;
  return {
    ...sent,
    startedAt,
    endedAt: lastEvent ? between(startedAt, lastEvent.at + behindBy) : startedAt,
    localDate: isPossible ? sent.localDate : new Date(startedAt).toISOString().slice(0, 10),
  };
}

/** Its log, void and correction, held to the same rules as any other match's. */
export function checkedPlay({
  setup,
  events,
  correction,
  voided,
  startedAt,
  endedAt,
}: TimedMatch): Omit<UnseatedMatch, 'id' | 'night' | 'players'> & { startedAt: number } {
  const empty = { setup, state: startState(setup), lastSeq: 0, tail: [] };
  const { accepted, state, problem } = judgeBatch(empty, events);
  if (problem) throw new Refusal(problem.code, problem.message);
  const play = {
    setup,
    log: { events: accepted, state },
    startedAt,
    endedAt,
    voided: voided ? 1 : 0,
  } as const;
  if (!correction) return play;
  const corrected = correctedSetup(setup, correction.setup);
  const entries = checkedEntries(corrected, correction.entries);
  return { ...play, setup: corrected, logSetup: JSON.stringify(setup), correction: entries };
}
