import { matchStatus } from '@club-scoreboard/core';

import { createRetry, DAY_MS, pause } from '@/services/platform/clock';
import { inTurnPer } from '@/services/platform/inTurn';
import { createSignal, type Signal } from '@/services/platform/signal';

import type { Account } from './account';
import { replaceLog, type KnownMatch } from './knownMatch';
import { droppedAt, isUnsent, lastActiveAt, LOG_PREFIX, parseLogKey } from './log';
import type { MatchStore } from './matchStore';
import type { Platform } from './platform';
import { logUpgrades, storedLogSchema } from './storedLog';

/** Until then, a log can make good what a restored backup lacks. */
const KEEP_MS = 30 * DAY_MS;
const READS_AT_ONCE = 25;
const DROPS_AT_ONCE = 5;

/** Keeps the logs on disk. */
export interface LogStorage {
  /** Shows a change now, and writes it. A failure is shown and retried. */
  save: (known: KnownMatch) => Promise<void>;
  /** Takes the stored log if this tab has neither written nor read it. */
  load: (...matches: KnownMatch[]) => Promise<void>;
  /** Reads every log that is not in memory yet. */
  loadAll: () => Promise<void>;
  erase: (known: KnownMatch) => Promise<void>;
  /** Of these matches, erases those that are over, fully sent and 30 days old. */
  eraseOld: (matches: KnownMatch[]) => Promise<unknown>;
  /** Waits until all that has been recorded is on disk, or has failed to get there. */
  flush: () => Promise<unknown>;
  /** A write of this match has ended, in success or failure. */
  written: Signal<KnownMatch>;
}

function activeAt({ own }: KnownMatch): number {
  return own ? (own.log.lostAt ?? lastActiveAt(own.log)) : 0;
}

export function createLogStorage(
  { storage, clock, tabLocks, newId }: Platform,
  account: Account,
  matchStore: MatchStore,
  isOpen: (id: string) => boolean,
): LogStorage {
  const written = createSignal<KnownMatch>();
  const writer = newId();
  let writes = 0;
  const stampsRead = new Map<string, string>();
  const retry = createRetry(clock, () => {
    for (const known of matchStore.all()) if (known.saveFailed) void save(known);
  });

  /** Whether it took the log from the disk. */
  async function read(known: KnownMatch): Promise<boolean> {
    const { key, generation } = known;
    const found = await storage.read(key, storedLogSchema, logUpgrades(matchStore.userId()));
    if (!found || generation !== known.generation) return false;
    if (found.stamp.startsWith(writer) || found.stamp === stampsRead.get(key)) return false;
    stampsRead.set(key, found.stamp);
    replaceLog(known, found.log);
    known.savedSeq = found.log.events.length;
    known.saveFailed = false;
    if (found.rewrite) void writeInTurn(known);
    return true;
  }

  async function write(known: KnownMatch): Promise<void> {
    if (known.own) await account.ensureSaved();
    const holder = tabLocks.holder(known.key);
    // What this tab has in memory must never replace what another tab has scored.
    if (holder === 'other' || (holder === 'none' && (await read(known)))) return;
    const { own, generation } = known;
    if (!own) return storage.remove(known.key);
    await storage.write(known.key, { stamp: `${writer} ${++writes}`, log: own.log });
    if (generation === known.generation) known.savedSeq = own.log.events.length;
  }

  function isDone({ own, id, inDoubt }: KnownMatch): boolean {
    if (!own || isUnsent(own.log) || inDoubt || isOpen(id)) return false;
    return own.log.lostAt !== null || matchStatus(own.state, own.log.marks) !== 'live';
  }

  /** Erases the oldest logs of which the server has every event. False if there are none. */
  async function makeRoomFor(needy: KnownMatch): Promise<boolean> {
    const oldest = matchStore
      .all()
      .filter((known) => known !== needy && known.savedSeq >= 0 && isDone(known))
      .filter(({ own }) => own && droppedAt(own.log) === null)
      .sort((first, second) => activeAt(first) - activeAt(second))
      .slice(0, DROPS_AT_ONCE);
    for (const known of oldest) replaceLog(known, null);
    await Promise.allSettled(oldest.map(write));
    matchStore.publish(...oldest);
    return oldest.length > 0;
  }

  async function writeMakingRoom(known: KnownMatch): Promise<boolean> {
    try {
      await write(known);
      return true;
    } catch {
      return (await makeRoomFor(known)) && writeMakingRoom(known);
    }
  }

  const writeInTurn = inTurnPer(async (known: KnownMatch) => {
    known.saveFailed = !(await writeMakingRoom(known));
    if (known.saveFailed) retry.later();
    written.emit(known);
    matchStore.publish(known);
  });

  function save(known: KnownMatch): Promise<void> {
    matchStore.publish(known);
    return writeInTurn(known);
  }

  function erase(known: KnownMatch): Promise<void> {
    replaceLog(known, null);
    known.seen = null;
    return save(known);
  }

  async function load(...matches: KnownMatch[]): Promise<void> {
    await Promise.all(matches.map(read));
    matchStore.publish(...matches);
  }

  /** The app may have been killed before it erased the device's copy of a game that had moved. */
  async function eraseMovedGames(stored: KnownMatch[]): Promise<void> {
    const inAccounts = new Set(stored.filter(({ ownerId }) => ownerId).map(({ id }) => id));
    for (const known of stored.filter(({ ownerId, id }) => !ownerId && inAccounts.has(id))) {
      await read(known);
      await erase(known);
    }
  }

  async function loadAll(): Promise<void> {
    const stored = (await storage.keys(LOG_PREFIX)).map((key) =>
      matchStore.get(...parseLogKey(key)),
    );
    await eraseMovedGames(stored);
    const unread = stored.filter(({ own }) => !own);
    for (let from = 0; from < unread.length; from += READS_AT_ONCE) {
      // Pausing between slices keeps a scoreboard responsive while hundreds of matches are read.
      if (from > 0) await pause(clock);
      await load(...unread.slice(from, from + READS_AT_ONCE));
    }
  }

  const isOld = (known: KnownMatch): boolean =>
    isDone(known) && clock.now() - activeAt(known) > KEEP_MS;
  const isUnwritten = ({ own, savedSeq }: KnownMatch): boolean =>
    savedSeq < (own?.log.events.length ?? -1);

  return {
    save,
    load,
    loadAll,
    erase,
    written,
    eraseOld: (matches) => Promise.all(matches.filter(isOld).map(erase)),
    flush: () => Promise.all(matchStore.all().filter(isUnwritten).map(writeInTurn)),
  };
}
