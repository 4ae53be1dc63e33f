import { matchStatus } from '@club-scoreboard/core';
import { z } from 'zod';

import { createRetry, DAY_MS, pause } from '@/services/platform/clock';
import { inTurnPer } from '@/services/platform/inTurn';
import { createSignal, type Signal } from '@/services/platform/signal';

import type { Account } from './account';
import { replaceLog, type Entry } from './knownMatch';
import type { MatchStore } from './matchStore';
import { isUnsent, lastActiveAt, LOG_PREFIX, logPrefix, matchIdOf, matchLogSchema } from './log';
import type { Platform } from './platform';

/** Staff may need a lost match's score for a correction, at the next club night. */
const KEEP_LOST_MS = 8 * DAY_MS;
const READS_AT_ONCE = 25;

/** Each write has a stamp of its own, so that a tab can tell that another has written. */
const storedSchema = z.object({ stamp: z.string(), log: matchLogSchema });

/** Keeps the matchStore's logs on disk. */
export interface LogStorage {
  /** Shows a change now, and brings the disk up to it. A failure is shown and retried. */
  save: (entry: Entry) => Promise<void>;
  /** Takes the stored log if this tab has neither written nor read it. */
  load: (...entries: Entry[]) => Promise<void>;
  /** Reads the account's and the device's logs which are not in memory yet. */
  loadAll: () => Promise<void>;
  /** Drops logs that the server has in full and that ended at least this long ago. */
  prune: (ageMs?: number) => Promise<void>;
  /** Waits until all that has been recorded is on disk, or has failed to get there. */
  settled: () => Promise<unknown>;
  /** More of this entry is on disk. */
  stored: Signal<Entry>;
}

export function createLogStorage(
  { storage, clock, tabLocks, newId }: Platform,
  account: Account,
  matchStore: MatchStore,
  isOpen: (id: string) => boolean,
): LogStorage {
  const stored = createSignal<Entry>();
  const writer = newId();
  let writes = 0;
  const stampsRead = new Map<string, string>();
  const retry = createRetry(clock, async () => {
    await prune(0);
    for (const entry of matchStore.all()) if (entry.saveFailed) void save(entry);
  });

  /** Whether it took the log from the disk. */
  async function read(entry: Entry): Promise<boolean> {
    const { generation } = entry;
    const found = await storage.read(entry.key, storedSchema);
    if (!found || generation !== entry.generation) return false;
    if (found.stamp.startsWith(writer) || found.stamp === stampsRead.get(entry.key)) return false;
    stampsRead.set(entry.key, found.stamp);
    replaceLog(entry, found.log);
    entry.savedSeq = found.log.events.length;
    entry.saveFailed = false;
    return true;
  }

  async function write(entry: Entry): Promise<void> {
    await account.ensureSaved();
    const holder = tabLocks.holder(entry.key);
    // What this tab has in memory must never replace what another tab has scored.
    if (holder === 'other' || (holder === 'none' && (await read(entry)))) return;
    const { own, generation } = entry;
    if (!own) return storage.remove(entry.key);
    await storage.write(entry.key, { stamp: `${writer} ${++writes}`, log: own.log });
    if (generation === entry.generation) entry.savedSeq = own.log.events.length;
  }

  const writeInTurn = inTurnPer(async (entry: Entry) => {
    try {
      await write(entry);
      entry.saveFailed = false;
      stored.emit(entry);
    } catch {
      entry.saveFailed = true;
      retry.later();
    }
    matchStore.publish(entry);
  });

  function save(entry: Entry): Promise<void> {
    matchStore.publish(entry);
    return writeInTurn(entry);
  }

  async function load(...entries: Entry[]): Promise<void> {
    await Promise.all(entries.map(read));
    matchStore.publish(...entries);
  }

  /** The app may have been killed before it removed the device's copy of a game that had moved. */
  async function dropMovedGames(keys: string[]): Promise<void> {
    const isDevices = (key: string): boolean => key.startsWith(logPrefix(null));
    const inAccounts = new Set(keys.filter((key) => !isDevices(key)).map(matchIdOf));
    const moved = keys.filter((key) => isDevices(key) && inAccounts.has(matchIdOf(key)));
    for (const key of moved) {
      const entry = matchStore.entry(null, matchIdOf(key));
      await read(entry);
      replaceLog(entry, null);
      await save(entry);
    }
  }

  async function loadAll(): Promise<void> {
    const keys = await storage.keys(LOG_PREFIX);
    await dropMovedGames(keys);
    const unread = [...new Set([matchStore.userId(), null])]
      .flatMap((ownerId) =>
        keys
          .filter((key) => key.startsWith(logPrefix(ownerId)))
          .map((key) => matchStore.entry(ownerId, matchIdOf(key))),
      )
      .filter(({ own }) => !own);
    for (let from = 0; from < unread.length; from += READS_AT_ONCE) {
      // Pausing between slices keeps a board responsive while hundreds of matches are read.
      if (from > 0) await pause(clock);
      await load(...unread.slice(from, from + READS_AT_ONCE));
    }
  }

  function isSpent({ own, id }: Entry, ageMs: number): boolean {
    if (!own || isUnsent(own.log) || isOpen(id)) return false;
    const { log, state } = own;
    if (log.lostAt !== null) return clock.now() - log.lostAt > KEEP_LOST_MS;
    if (matchStatus(state, log.marks) === 'live') return false;
    return ageMs === 0 || clock.now() - lastActiveAt(log) > ageMs;
  }

  async function prune(ageMs = DAY_MS): Promise<void> {
    const spent = matchStore.all().filter((entry) => isSpent(entry, ageMs));
    for (const entry of spent) replaceLog(entry, null);
    matchStore.publish(...spent);
    await Promise.all(spent.map(writeInTurn));
  }

  const isBehind = ({ own, savedSeq }: Entry): boolean => savedSeq < (own?.log.events.length ?? -1);
  const settled = (): Promise<unknown> =>
    Promise.all(matchStore.all().filter(isBehind).map(writeInTurn));

  return { save, load, loadAll, prune, settled, stored };
}
