import type { MatchScored } from '@club-scoreboard/core';
import type { StoreApi } from 'zustand/vanilla';

import { inTurn } from '@/services/platform/inTurn';

import { ACCOUNT_KEY, createAccount, type Account } from './account';
import { createConnection, type Connection } from './connection';
import { createGameEdits, type GameEdits } from './gameEdits';
import { scoringLog, type KnownMatch } from './knownMatch';
import { isUnsent, LOG_PREFIX, parseLogKey } from './log';
import { createLogCheck } from './logCheck';
import { createLogStorage } from './logStorage';
import { createMatchStore, type MatchesState } from './matchStore';
import { createOutbox } from './outbox';
import { createOwnership, type SignedOutGames } from './ownership';
import type { Platform } from './platform';
import { createScoring, type Scoring } from './scoring';
import { createServerUpdates } from './serverUpdates';

/** One installation of the app: its account, its matches and its outbox. */
export interface Device extends Scoring, GameEdits, SignedOutGames {
  account: Account;
  connection: Connection;
  matches: StoreApi<MatchesState>;
  /** Reads, sends and fetches whatever may be out of date. */
  resync: () => Promise<void>;
  loadMatches: () => Promise<void>;
  loadMatch: (id: string) => Promise<unknown>;
  /** Follows a match until the returned function is called. `board` is for its scoreboard. */
  open: (id: string, options: { board: boolean }) => () => void;
  refresh: (id: string) => Promise<void>;
  scoreInThisTab: (id: string) => Promise<void>;
  /** One attempt to send what is unsent of club matches. Never throws. */
  sendPending: () => Promise<void>;
  /** How many of the account's matches the server does not have in full. */
  countUnsent: () => number;
  /** No scoreboard is open, and a restart would lose nothing. */
  isIdle: () => boolean;
  /** The logs stay for that account's next sign-in, unless the account is deleted. */
  signOut: (options?: { deleted?: boolean }) => Promise<void>;
  hearScored: (message: MatchScored) => void;
  hearChanged: (message: { matchId: string }) => void;
}

export function createDevice(platform: Platform): Device {
  const { tabLocks } = platform;
  const screens = new Set<{ id: string; board: boolean }>();
  const isOpen = (id: string): boolean => [...screens].some((screen) => screen.id === id);
  const scoreboards = (): string[] => [...screens].flatMap(({ id, board }) => (board ? id : []));

  const account = createAccount(platform);
  const connection = createConnection(platform);
  const matchStore = createMatchStore(platform, account, connection);
  const logStorage = createLogStorage(platform, account, matchStore, isOpen);
  const serverUpdates = createServerUpdates(platform, matchStore, logStorage);
  const parts = { account, connection, matchStore, logStorage, serverUpdates };
  const outbox = createOutbox(platform, parts, isOpen);
  const checkLogs = createLogCheck(platform, parts);
  const { adoptFormerLogs, ...signedOutGames } = createOwnership(platform, parts);

  const loadMatches = inTurn(async () => {
    await logStorage.loadAll();
    await adoptFormerLogs();
  });

  const resync = inTurn(async () => {
    await loadMatches();
    // A tab that was frozen has not heard what other tabs wrote.
    await logStorage.load(...matchStore.all().filter(({ own, id }) => own && isOpen(id)));
    void outbox.send(matchStore.all());
    const onScreen = matchStore.ofAccount().filter(({ id }) => isOpen(id));
    await Promise.all([account.maintain(), checkLogs(), ...onScreen.map(serverUpdates.refresh)]);
  });

  async function loadMatch(id: string): Promise<KnownMatch> {
    await logStorage.load(
      ...new Set([null, matchStore.userId()].map((owner) => matchStore.get(owner, id))),
    );
    return matchStore.find(id);
  }

  async function scoreInThisTab(id: string): Promise<void> {
    const known = await loadMatch(id);
    if (scoringLog(known)) tabLocks.take(known.key);
    matchStore.publish(known);
  }

  function open(id: string, { board }: { board: boolean }): () => void {
    const screen = { id, board };
    screens.add(screen);
    matchStore.setFailure(id, null);
    void (board ? scoreInThisTab(id) : loadMatch(id)).then(() =>
      serverUpdates.refresh(matchStore.find(id)),
    );
    return () => {
      screens.delete(screen);
      if (!scoreboards().includes(id)) tabLocks.release(matchStore.find(id).key);
    };
  }

  async function signOut({ deleted = false } = {}): Promise<void> {
    const leaving = matchStore.ofAccount();
    await account.signOut({ leavesLogs: !deleted && leaving.some(({ own }) => own) });
    for (const known of leaving) known.seen = null;
    if (deleted) await Promise.all(leaving.map(logStorage.erase));
  }

  function hearChanged({ matchId }: { matchId: string }): void {
    const isMine = matchStore.store.getState().matches.get(matchId)?.role === 'scorer';
    if (!isMine && !isOpen(matchId)) return;
    const known = matchStore.find(matchId);
    // Staff may have accepted or declined it.
    if (scoringLog(known)?.refusal?.code === 'waits_for_staff') void outbox.send([known]);
    else void serverUpdates.refresh(known);
  }

  async function hearOtherTab(key: string): Promise<void> {
    if (key === ACCOUNT_KEY) return account.load();
    if (!key.startsWith(LOG_PREFIX)) return;
    const known = matchStore.get(...parseLogKey(key));
    if (tabLocks.holder(key) === 'this') return logStorage.save(known);
    await logStorage.load(known);
    // A tab that was closed may have left events unsent.
    if (tabLocks.holder(key) === 'none') await outbox.send([known]);
  }

  account.store.subscribe(({ token, user }, before) => {
    // A launch makes its own resync, after the first screen.
    if (!before.ready) return;
    if (user?.id !== before.user?.id || (token && !before.token)) void resync();
  });
  connection.recovered.listen(resync);
  tabLocks.onChange(hearOtherTab);

  return {
    ...createScoring(platform, parts),
    ...createGameEdits(platform, parts),
    ...signedOutGames,
    account,
    connection,
    matches: matchStore.store,
    resync,
    loadMatches,
    loadMatch,
    open,
    scoreInThisTab,
    signOut,
    hearChanged,
    refresh: (id) => serverUpdates.refresh(matchStore.find(id)),
    async sendPending() {
      await logStorage.flush();
      await outbox.send(matchStore.all().filter(({ own }) => own?.log.club && !own.log.refusal));
    },
    countUnsent: () => matchStore.ofAccount().filter(({ own }) => own && isUnsent(own.log)).length,
    isIdle: () => scoreboards().length === 0 && !matchStore.all().some((known) => known.saveFailed),
    hearScored(message) {
      const { matchId } = message;
      if (isOpen(matchId)) serverUpdates.hearScored(matchStore.find(matchId), message);
    },
  };
}
