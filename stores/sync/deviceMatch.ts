import {
  matchStatus,
  type Game,
  type MatchEvent,
  type MatchState,
  type MatchSummary,
} from '@club-scoreboard/core';

import { scoringLog, type Entry } from './knownMatch';
import { droppedAt, isUnsent, lastActiveAt } from './log';

/** Only a `scorer` may score. `open` waits for a claim; `lost` was this device's until taken. */
export type MatchRole = 'scorer' | 'watcher' | 'open' | 'lost' | 'otherTab';

export type SyncStatus =
  | 'deviceOnly'
  | 'sending'
  | 'synced'
  | 'offline'
  | 'signInNeeded'
  | 'elsewhere'
  | 'refused'
  | 'storageFailed'
  | 'otherTab';

/** A match as screens see it. */
export interface DeviceMatch extends Omit<MatchSummary, 'version' | 'games' | 'score'> {
  events: readonly MatchEvent[];
  state: MatchState;
  /** From the log, or from the last correction. */
  games: readonly Game[];
  role: MatchRole;
  sync: SyncStatus;
  /** Why the server refuses the queued events. */
  refusal: string | null;
  /** The score that this device had when it lost the match. */
  lostState: MatchState | null;
  /** When that dropped events which the server had not acknowledged. */
  droppedAt: number | null;
  unsent: boolean;
}

export interface Circumstances {
  online: boolean;
  signedIn: boolean;
  inOtherTab: boolean;
}

function syncOf(entry: Entry, unsent: boolean, now: Circumstances): SyncStatus {
  if (now.inOtherTab) return 'otherTab';
  if (entry.saveFailed) return 'storageFailed';
  if (entry.ownerId === null) return 'deviceOnly';
  if (entry.refusal) return 'refused';
  if (!now.signedIn) return 'signInNeeded';
  if (!now.online) return 'offline';
  return unsent ? 'sending' : 'synced';
}

function watched({ match, state }: NonNullable<Entry['seen']>, { own }: Entry): DeviceMatch {
  return {
    ...match,
    state,
    role: match.scorer === null ? 'open' : own ? 'lost' : 'watcher',
    sync: 'elsewhere',
    refusal: null,
    lostState: own?.state ?? null,
    droppedAt: own && droppedAt(own.log),
    unsent: false,
  };
}

export function present(entry: Entry, now: Circumstances): DeviceMatch | null {
  const { id, own, seen, refusal } = entry;
  const scoring = scoringLog(entry) !== null;
  if (seen && !scoring) return watched(seen, entry);
  if (!own) return null;

  const { log, state } = own;
  const { setup, players, club, startedAt, scorer, scorerTurn, events } = log;
  const status = matchStatus(state, log.marks);
  const unsent = isUnsent(log);
  return {
    id,
    setup,
    players,
    club,
    startedAt,
    scorer,
    scorerTurn,
    events,
    state,
    status,
    refusal,
    unsent,
    endedAt: status === 'live' ? null : lastActiveAt(log),
    games: status === 'corrected' && seen ? seen.match.games : state.games,
    role: scoring ? (now.inOtherTab ? 'otherTab' : 'scorer') : 'lost',
    sync: scoring ? syncOf(entry, unsent, now) : 'elsewhere',
    lostState: scoring ? null : state,
    droppedAt: droppedAt(log),
  };
}
