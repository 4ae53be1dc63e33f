import { replay, type Match, type MatchState } from '@club-scoreboard/core';

import { logPrefix, type MatchLog } from './log';

/** All that the device knows of one match, for one account. */
export interface Entry {
  readonly id: string;
  readonly ownerId: string | null;
  readonly key: string;
  /** This device's log, if it scores or scored the match, and what that replays to. */
  own: { log: MatchLog; state: MatchState } | null;
  /** The server's copy as last seen. */
  seen: { match: Match; state: MatchState } | null;
  /** How many events are on disk, and so may be posted; -1 while not even the match is. */
  savedSeq: number;
  saveFailed: boolean;
  sendFailures: number;
  refusal: string | null;
  /** Rises when the log is replaced, lost or dropped: what was begun before is then out of date. */
  generation: number;
}

export function newEntry(ownerId: string | null, id: string): Entry {
  return {
    id,
    ownerId,
    key: logPrefix(ownerId) + id,
    own: null,
    seen: null,
    savedSeq: -1,
    saveFailed: false,
    sendFailures: 0,
    refusal: null,
    generation: 0,
  };
}

export function replaceLog(entry: Entry, log: MatchLog | null): void {
  entry.own = log && { log, state: replay(log.setup, log.events) };
  entry.savedSeq = -1;
  entry.refusal = null;
  entry.generation += 1;
}

/** Changes anything but the events. */
export function amendLog(entry: Entry, changes: Partial<Omit<MatchLog, 'events'>>): void {
  if (entry.own) entry.own = { ...entry.own, log: { ...entry.own.log, ...changes } };
}

/** The log, as long as this device is the scorer. */
export function scoringLog({ own }: Entry): MatchLog | null {
  return own?.log.lostAt === null ? own.log : null;
}
