import { matchStatus, type MatchScored } from '@club-scoreboard/core';
import type { StoreApi } from 'zustand/vanilla';

import { DAY_MS } from '@/services/platform/clock';
import { inTurn } from '@/services/platform/inTurn';

import { ACCOUNT_KEY, createAccount, type Account } from './account';
import { createConnection, type Connection } from './connection';
import { replaceLog, scoringLog, type Entry } from './knownMatch';
import { createServerUpdates } from './serverUpdates';
import { createMatchStore, type MatchesState } from './matchStore';
import { isUnsent, lastActiveAt, logPrefix, matchIdOf } from './log';
import type { Platform } from './platform';
import { createOutbox } from './outbox';
import { createScoring, type Scoring } from './scoring';
import { createLogStorage } from './logStorage';
import { createSignedOutGames, type SignedOutGames } from './signedOutGames';

/** One installation of the app: its account, its matches and its outbox. */
export interface Device extends Scoring, SignedOutGames {
  account: Account;
  connection: Connection;
  matches: StoreApi<MatchesState>;
  /** Reads, sends and fetches whatever may be behind. */
  resync: () => Promise<void>;
  /** Reads the stored matches of the device and the account. */
  loadMatches: () => Promise<void>;
  /** Follows a match until the returned function is called. */
  open: (id: string, options: { board: boolean }) => () => void;
  refresh: (id: string) => Promise<void>;
  scoreInThisTab: (id: string) => Promise<void>;
  /** One attempt to send everything that is queued. Never throws. */
  sendPending: () => Promise<void>;
  /** How many of the account's matches the server does not have in full. */
  countUnsent: () => number;
  /** No scoreboard is open, and a restart would lose nothing. */
  isIdle: () => boolean;
  /** Unsent scores stay for that account's next sign-in, unless the account is deleted. */
  signOut: (options?: { deleted?: boolean }) => Promise<void>;
  hearScored: (message: MatchScored) => void;
  hearChanged: (message: { matchId: string }) => void;
}

export function createDevice(platform: Platform): Device {
  const { clock, tabLocks } = platform;
  const screens = new Set<{ id: string; board: boolean }>();
  const isOpen = (id: string): boolean => [...screens].some((screen) => screen.id === id);
  const hasBoard = (id: string): boolean =>
    [...screens].some((screen) => screen.id === id && screen.board);

  const account = createAccount(platform);
  const connection = createConnection(platform);
  const matchStore = createMatchStore(platform, account, connection);
  const logStorage = createLogStorage(platform, account, matchStore, isOpen);
  const serverUpdates = createServerUpdates(platform, matchStore, logStorage);
  const parts = { account, matchStore, logStorage, serverUpdates };
  const outbox = createOutbox(platform, parts, connection);
  const accountEntries = (): Entry[] =>
    matchStore.all().filter(({ ownerId }) => ownerId !== null && ownerId === matchStore.userId());

  const loadMatches = inTurn(logStorage.loadAll);

  /** On screen, or in play here, where a take-over or a closed night should show. */
  function isFollowed({ id, own }: Entry): boolean {
    if (isOpen(id)) return true;
    if (own?.log.lostAt !== null || matchStatus(own.state, own.log.marks) !== 'live') return false;
    // Casual games that were left unfinished pile up; a club's end with its night.
    return own.log.club !== null || clock.now() - lastActiveAt(own.log) < DAY_MS;
  }

  const resync = inTurn(async () => {
    await loadMatches();
    // A tab that was frozen has not heard what other tabs wrote.
    await logStorage.load(...matchStore.all().filter((entry) => entry.own && isOpen(entry.id)));
    await Promise.all([
      outbox.sendAll(),
      account.maintain(),
      ...accountEntries().filter(isFollowed).map(serverUpdates.refresh),
    ]);
    await logStorage.prune();
  });

  async function loadOne(id: string): Promise<Entry> {
    await Promise.all(
      [matchStore.userId(), null].map((owner) => logStorage.load(matchStore.entry(owner, id))),
    );
    return matchStore.find(id);
  }

  async function scoreInThisTab(id: string): Promise<void> {
    const entry = await loadOne(id);
    if (scoringLog(entry)) tabLocks.take(entry.key);
    matchStore.publish(entry);
  }

  function open(id: string, { board }: { board: boolean }): () => void {
    const screen = { id, board };
    screens.add(screen);
    matchStore.setFailure(id, null);
    void (board ? scoreInThisTab(id) : loadOne(id)).then(() =>
      serverUpdates.refresh(matchStore.find(id)),
    );
    return () => {
      screens.delete(screen);
      if (!hasBoard(id)) tabLocks.release(matchStore.find(id).key);
    };
  }

  async function signOut({ deleted = false } = {}): Promise<void> {
    const leaving = accountEntries();
    await account.signOut();
    for (const entry of leaving) {
      entry.seen = null;
      if (deleted) replaceLog(entry, null);
    }
    if (deleted) await Promise.all(leaving.map(logStorage.save));
    await logStorage.prune(0);
  }

  account.store.subscribe(({ token, user }, before) => {
    // A launch makes its own resync, after the first screen.
    if (!before.ready) return;
    if (user?.id !== before.user?.id || (token && !before.token)) void resync();
  });
  connection.recovered.listen(resync);

  /** A tab that was closed may have left events unsent. */
  function sendIfFree(key: string): void {
    if (tabLocks.holder(key) === 'none') void outbox.sendAll();
  }

  tabLocks.onChange((key) => {
    if (key === ACCOUNT_KEY) return void account.load();
    for (const ownerId of new Set([matchStore.userId(), null])) {
      if (!key.startsWith(logPrefix(ownerId))) continue;
      const entry = matchStore.entry(ownerId, matchIdOf(key));
      if (tabLocks.holder(key) === 'this') void logStorage.save(entry);
      else void logStorage.load(entry).then(() => sendIfFree(key));
    }
  });

  return {
    ...createScoring(platform, parts),
    ...createSignedOutGames(matchStore, logStorage),
    account,
    connection,
    matches: matchStore.store,
    resync,
    loadMatches,
    open,
    scoreInThisTab,
    signOut,
    refresh: (id) => serverUpdates.refresh(matchStore.find(id)),
    async sendPending() {
      await logStorage.settled();
      await outbox.sendAll();
    },
    countUnsent: () => accountEntries().filter(({ own }) => own && isUnsent(own.log)).length,
    isIdle: () =>
      ![...screens].some(({ board }) => board) &&
      !matchStore.all().some(({ saveFailed }) => saveFailed),
    hearScored(message) {
      if (isOpen(message.matchId))
        serverUpdates.hearScored(matchStore.find(message.matchId), message);
    },
    hearChanged({ matchId }) {
      if (isOpen(matchId) || matchStore.store.getState().matches.get(matchId)?.role === 'scorer') {
        void serverUpdates.refresh(matchStore.find(matchId));
      }
    },
  };
}
