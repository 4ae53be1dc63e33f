import {
  correctedState,
  matchStatus,
  type Game,
  type Match,
  type MatchEvent,
  type MatchState,
  type Seat,
} from '@club-scoreboard/core';

import { scoringLog, type KnownMatch } from './knownMatch';
import { droppedAt, isUnsent, lastActiveAt, type MatchLog, type Refusal } from './log';

/** Only a `scorer` may score. `open` waits for a claim; `lost` was this device's until taken. */
export type MatchRole = 'scorer' | 'watcher' | 'open' | 'lost' | 'otherTab';

export type SyncStatus =
  | 'deviceOnly'
  | 'sending'
  | 'synced'
  | 'offline'
  | 'signInNeeded'
  | 'updateNeeded'
  | 'waiting'
  | 'elsewhere'
  | 'refused'
  | 'storageFailed'
  | 'otherTab';

/** A match as screens see it. */
export interface DeviceMatch extends Omit<
  Match,
  'version' | 'games' | 'score' | 'events' | 'scoredHere'
> {
  events: readonly MatchEvent[];
  state: MatchState;
  /** From the log, or from the last correction. */
  games: readonly Game[];
  mySeat: Seat | null;
  /** Played signed out, and in no account. */
  signedOut: boolean;
  role: MatchRole;
  sync: SyncStatus;
  /** Why the server has not taken what is unsent. */
  refusal: string | null;
  refusalCode: Refusal['code'] | null;
  /** Whether the server has the match, as far as this device knows. */
  onServer: boolean;
  /** The score that this device had when it lost the match. */
  lostState: MatchState | null;
  /** When that dropped events which the server had not acknowledged. */
  droppedAt: number | null;
  unsent: boolean;
}

export interface DeviceStatus {
  online: boolean;
  signedIn: boolean;
  userId: string | null;
  inOtherTab: boolean;
}

export function seatOf({ players }: Pick<Match, 'players'>, userId: string | null): Seat | null {
  return players.find((player) => userId !== null && player.userId === userId)?.seat ?? null;
}

function syncOf(known: KnownMatch, log: MatchLog, device: DeviceStatus): SyncStatus {
  if (device.inOtherTab) return 'otherTab';
  if (known.saveFailed) return 'storageFailed';
  if (known.ownerId === null) return 'deviceOnly';
  if (log.refusal?.code === 'waits_for_staff') return 'waiting';
  if (log.refusal?.code === 'update_needed') return 'updateNeeded';
  if (log.refusal) return 'refused';
  if (!device.signedIn) return 'signInNeeded';
  if (!device.online) return 'offline';
  return isUnsent(log) ? 'sending' : 'synced';
}

function watched(seen: NonNullable<KnownMatch['seen']>, { own, ownerId }: KnownMatch): DeviceMatch {
  const { match, state } = seen;
  return {
    ...match,
    state,
    mySeat: seatOf(match, ownerId),
    signedOut: false,
    role: match.scorer === null ? 'open' : own ? 'lost' : 'watcher',
    sync: 'elsewhere',
    refusal: null,
    refusalCode: null,
    onServer: true,
    lostState: own?.state ?? null,
    droppedAt: own && droppedAt(own.log),
    unsent: false,
  };
}

function isHidden({ unsentEdits, declinedBy }: MatchLog, { userId }: DeviceStatus): boolean {
  const declinedByAnother = declinedBy !== null && userId !== null && declinedBy !== userId;
  return declinedByAnother || unsentEdits.includes('deletion');
}

export function present(known: KnownMatch, device: DeviceStatus): DeviceMatch | null {
  const { id, own, seen } = known;
  const scoring = scoringLog(known) !== null;
  if (seen && !scoring) return watched(seen, known);
  if (!own || isHidden(own.log, device)) return null;

  const { log, state } = own;
  const { players, club, origin, nightDate, startedAt, scorer, scorerTurn, correction } = log;
  const status = matchStatus(state, log.marks);
  return {
    id,
    players,
    club,
    origin,
    nightDate,
    startedAt,
    scorer,
    scorerTurn,
    correction,
    state,
    status,
    setup: correction?.setup ?? log.setup,
    logSetup: correction ? log.setup : undefined,
    events: log.events,
    mySeat: log.mySeat,
    signedOut: known.ownerId === null,
    refusal: log.refusal?.message ?? null,
    refusalCode: log.refusal?.code ?? null,
    onServer: log.created,
    unsent: isUnsent(log),
    endedAt: status === 'live' ? null : lastActiveAt(log),
    games: (correction ? correctedState(correction) : state).games,
    role: scoring ? (device.inOtherTab ? 'otherTab' : 'scorer') : 'lost',
    sync: scoring ? syncOf(known, log, device) : 'elsewhere',
    lostState: scoring ? null : state,
    droppedAt: droppedAt(log),
  };
}
