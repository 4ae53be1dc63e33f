import { matchStatus, type MatchScored } from '@club-scoreboard/core';
import type { StoreApi } from 'zustand/vanilla';

import { DAY_MS } from '@/services/clock';
import { inTurn } from '@/services/inTurn';

import { ACCOUNT_KEY, createAccount, type Account } from './account';
import { createConnection, type Connection } from './connection';
import { replaceLog, scoringLog, type Entry } from './entry';
import { createFollower } from './follower';
import { createLedger, type MatchesState } from './ledger';
import { isUnsent, lastActiveAt, logPrefix, matchIdOf } from './log';
import type { Platform } from './platform';
import { createQueue } from './queue';
import { createScoring, type Scoring } from './scoring';
import { createShelf } from './shelf';
import { createSignedOutGames, type SignedOutGames } from './signedOutGames';

/** One installation of the app: its account, its matches and its queue. */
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
  const ledger = createLedger(platform, account, connection);
  const shelf = createShelf(platform, account, ledger, isOpen);
  const follower = createFollower(platform, ledger, shelf);
  const parts = { account, ledger, shelf, follower };
  const queue = createQueue(platform, parts, connection);
  const accountEntries = (): Entry[] =>
    ledger.all().filter(({ ownerId }) => ownerId !== null && ownerId === ledger.userId());

  const loadMatches = inTurn(shelf.loadAll);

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
    await shelf.load(...ledger.all().filter((entry) => entry.own && isOpen(entry.id)));
    await Promise.all([
      queue.sendAll(),
      account.maintain(),
      ...accountEntries().filter(isFollowed).map(follower.refresh),
    ]);
    await shelf.prune();
  });

  async function loadOne(id: string): Promise<Entry> {
    await Promise.all([ledger.userId(), null].map((owner) => shelf.load(ledger.entry(owner, id))));
    return ledger.find(id);
  }

  async function scoreInThisTab(id: string): Promise<void> {
    const entry = await loadOne(id);
    if (scoringLog(entry)) tabLocks.take(entry.key);
    ledger.publish(entry);
  }

  function open(id: string, { board }: { board: boolean }): () => void {
    const screen = { id, board };
    screens.add(screen);
    ledger.setFailure(id, null);
    void (board ? scoreInThisTab(id) : loadOne(id)).then(() => follower.refresh(ledger.find(id)));
    return () => {
      screens.delete(screen);
      if (!hasBoard(id)) tabLocks.release(ledger.find(id).key);
    };
  }

  async function signOut({ deleted = false } = {}): Promise<void> {
    const leaving = accountEntries();
    await account.signOut();
    for (const entry of leaving) {
      entry.seen = null;
      if (deleted) replaceLog(entry, null);
    }
    if (deleted) await Promise.all(leaving.map(shelf.save));
    await shelf.prune(0);
  }

  account.store.subscribe(({ token, user }, before) => {
    // A launch makes its own resync, after the first screen.
    if (!before.ready) return;
    if (user?.id !== before.user?.id || (token && !before.token)) void resync();
  });
  connection.recovered.listen(resync);

  /** A tab that was closed may have left events unsent. */
  function sendIfFree(key: string): void {
    if (tabLocks.holder(key) === 'none') void queue.sendAll();
  }

  tabLocks.onChange((key) => {
    if (key === ACCOUNT_KEY) return void account.load();
    for (const ownerId of new Set([ledger.userId(), null])) {
      if (!key.startsWith(logPrefix(ownerId))) continue;
      const entry = ledger.entry(ownerId, matchIdOf(key));
      if (tabLocks.holder(key) === 'this') void shelf.save(entry);
      else void shelf.load(entry).then(() => sendIfFree(key));
    }
  });

  return {
    ...createScoring(platform, parts),
    ...createSignedOutGames(ledger, shelf),
    account,
    connection,
    matches: ledger.store,
    resync,
    loadMatches,
    open,
    scoreInThisTab,
    signOut,
    refresh: (id) => follower.refresh(ledger.find(id)),
    async sendPending() {
      await shelf.settled();
      await queue.sendAll();
    },
    countUnsent: () => accountEntries().filter(({ own }) => own && isUnsent(own.log)).length,
    hearScored(message) {
      if (isOpen(message.matchId)) follower.hearScored(ledger.find(message.matchId), message);
    },
    hearChanged({ matchId }) {
      if (isOpen(matchId) || ledger.store.getState().matches.get(matchId)?.role === 'scorer') {
        void follower.refresh(ledger.find(matchId));
      }
    },
  };
}
