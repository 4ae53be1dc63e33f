import {
  type Correction,
  type Match,
  type MatchEvent,
  type MatchMarks,
  type MatchState,
  type Seat,
  type Setup,
} from '@club-scoreboard/core';
import { shallow } from 'zustand/vanilla/shallow';

import type { ApiError } from '@/services/client/ApiError';

/** A change to a casual game, other than an event. */
export type GameEdit = 'correction' | 'mySeat' | 'deletion';

/** Why the server has not taken a match. Sending it again at once would change nothing. */
export interface Refusal {
  code: ApiError['code'] | 'waits_for_staff';
  message: string;
}

/** A match that this device scores or scored. */
export interface MatchLog extends Pick<
  Match,
  'players' | 'club' | 'origin' | 'nightDate' | 'startedAt' | 'scorer' | 'scorerTurn' | 'events'
> {
  /** What the events were scored under. A correction may have another. */
  setup: Setup;
  /** The seat of a casual game that is marked as "me". */
  mySeat: Seat | null;
  correction: Correction | null;
  marks: MatchMarks;
  /** Of the server's copy, when that was last fetched. */
  version: number;
  /** Whether the server knows the match. If not, its creation is first in the outbox. */
  created: boolean;
  /** The events after this one are in the outbox. */
  ackedSeq: number;
  unsentEdits: GameEdit[];
  refusal: Refusal | null;
  /** When another scorer was found to have it. From then on nothing of it is sent. */
  lostAt: number | null;
  /** For a game played signed out: the account that chose not to add it. */
  declinedBy: string | null;
}

/** The `sessionId` of a match played offline, until the server has placed it in a night. */
export const NO_NIGHT = '00000000-0000-0000-0000-000000000000';

export const NEW_LOG = {
  club: null,
  scorerTurn: 0,
  events: [],
  mySeat: null,
  correction: null,
  marks: {},
  version: 0,
  created: false,
  ackedSeq: 0,
  unsentEdits: [],
  refusal: null,
  lostAt: null,
  declinedBy: null,
} satisfies Partial<MatchLog>;

export const LOG_PREFIX = 'match:';
const NO_OWNER = 'device';

/** Matches scored signed out belong to the device, and all others to an account. */
export function logKey(ownerId: string | null, id: string): string {
  return `${LOG_PREFIX}${ownerId ?? NO_OWNER}:${id}`;
}

export function parseLogKey(key: string): [ownerId: string | null, id: string] {
  const [, owner = NO_OWNER, id = ''] = key.split(':');
  return [owner === NO_OWNER ? null : owner, id];
}

export function isUnsent({ lostAt, created, ackedSeq, events, unsentEdits }: MatchLog): boolean {
  return lostAt === null && (!created || ackedSeq < events.length || unsentEdits.length > 0);
}

export function droppedAt({ lostAt, ackedSeq, events }: MatchLog): number | null {
  return ackedSeq < events.length ? lostAt : null;
}

export function lastActiveAt(log: { events: readonly MatchEvent[]; startedAt: number }): number {
  return log.events[log.events.length - 1]?.at ?? log.startedAt;
}

/** What the server's status says beyond its log, which replays to `state`. */
export function marksOf({ status }: Match, state: MatchState): MatchMarks {
  return {
    voided: status === 'void',
    corrected: status === 'corrected',
    released: status === 'abandoned' && !state.abandoned,
  };
}

/** How many events two logs have in common before they differ. */
export function sharedLength(first: MatchEvent[], second: MatchEvent[]): number {
  const differing = first.findIndex((event, index) => !shallow(event, second[index]));
  return differing < 0 ? first.length : differing;
}
