import {
  matchClubSchema,
  matchEventSchema,
  matchPlayerSchema,
  matchSummarySchema,
  seatSchema,
  setupSchema,
  type Match,
  type MatchEvent,
  type MatchMarks,
  type MatchState,
} from '@club-scoreboard/core';
import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';

/** A match that this device scores or scored, as it is stored. */
export const matchLogSchema = z.object({
  setup: setupSchema,
  players: z.array(matchPlayerSchema),
  club: matchClubSchema.nullable(),
  startedAt: z.int(),
  /** The seat marked as "me", which the creation of a casual match sends. */
  mySeat: seatSchema.nullable(),
  scorer: matchSummarySchema.shape.scorer,
  scorerTurn: z.int(),
  /** Whether the server knows the match. If not, its creation is first in the outbox. */
  created: z.boolean(),
  events: z.array(matchEventSchema),
  /** The events after this one are the outbox. */
  ackedSeq: z.int(),
  /** When another scorer was found to have it. From then on nothing of it is queued. */
  lostAt: z.number().nullable(),
  /** Played signed out, and already declined at a sign-in. */
  offered: z.boolean().optional(),
  marks: z.object({ voided: z.boolean(), corrected: z.boolean(), released: z.boolean() }).partial(),
});
export type MatchLog = z.infer<typeof matchLogSchema>;

export const LOG_PREFIX = 'match:';

/** Matches scored signed out belong to the device, and all others to an account. */
export function logPrefix(ownerId: string | null): string {
  return `${LOG_PREFIX}${ownerId ?? 'device'}:`;
}

export function matchIdOf(key: string): string {
  return key.slice(key.lastIndexOf(':') + 1);
}

export function isUnsent(log: MatchLog): boolean {
  return log.lostAt === null && (!log.created || log.ackedSeq < log.events.length);
}

export function droppedAt({ lostAt, ackedSeq, events }: MatchLog): number | null {
  return ackedSeq < events.length ? lostAt : null;
}

export function lastActiveAt({ events, startedAt }: Pick<Match, 'events' | 'startedAt'>): number {
  return events[events.length - 1]?.at ?? startedAt;
}

/** What the server's status says beyond its log, which replays to `state`. */
export function marksOf({ status }: Match, state: MatchState): MatchMarks {
  return {
    voided: status === 'void',
    corrected: status === 'corrected',
    released: status === 'abandoned' && !state.abandoned,
  };
}

export function startsWith(events: MatchEvent[], start: MatchEvent[]): boolean {
  return start.every((event, index) => shallow(event, events[index]));
}
