import { replay, type Match, type MatchState } from '@club-scoreboard/core';

import { logKey, type MatchLog } from './log';

/** All that the device knows of one match, for one account. */
export interface KnownMatch {
  readonly id: string;
  readonly ownerId: string | null;
  readonly key: string;
  /** This device's log, if it scores or scored the match, and what that replays to. */
  own: { log: MatchLog; state: MatchState } | null;
  /** The server's copy as last seen. */
  seen: { match: Match; state: MatchState } | null;
  /** How many events are on disk; -1 while not even the match is. */
  savedSeq: number;
  saveFailed: boolean;
  sendFailures: number;
  /** The user has just changed it, so it is sent ahead of any backlog. */
  urgent: boolean;
  /** The server's copy differs and has not been fetched yet, so the log must not be erased. */
  inDoubt: boolean;
  /** Rises when the log is replaced, lost or edited: what was begun before is then out of date. */
  generation: number;
}

export function newKnownMatch(ownerId: string | null, id: string): KnownMatch {
  return {
    id,
    ownerId,
    key: logKey(ownerId, id),
    own: null,
    seen: null,
    savedSeq: -1,
    saveFailed: false,
    sendFailures: 0,
    urgent: false,
    inDoubt: false,
    generation: 0,
  };
}

export function replaceLog(known: KnownMatch, log: MatchLog | null): void {
  known.own = log && { log, state: replay(log.setup, log.events) };
  known.savedSeq = -1;
  known.generation += 1;
}

/** Changes anything but the events. */
export function amendLog(known: KnownMatch, changes: Partial<Omit<MatchLog, 'events'>>): void {
  if (known.own) known.own = { ...known.own, log: { ...known.own.log, ...changes } };
}

/** The log, as long as this device is the scorer. */
export function scoringLog({ own }: KnownMatch): MatchLog | null {
  return own?.log.lostAt === null ? own.log : null;
}
