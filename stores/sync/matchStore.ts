import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { ApiError } from '@/services/client/ApiError';
import type { StorageProblem } from '@/services/platform/storage';

import type { Account } from './account';
import type { Connection } from './connection';
import { present, type DeviceMatch } from './deviceMatch';
import { newKnownMatch, type KnownMatch } from './knownMatch';
import { logKey } from './log';
import type { Platform } from './platform';

export interface MatchesState {
  /** The signed-in account's matches, and the device's own. */
  matches: ReadonlyMap<string, DeviceMatch>;
  /** Why a match could not be fetched. */
  failures: ReadonlyMap<string, ApiError>;
  storageProblem: StorageProblem | null;
}

/** The matches in memory, and the store through which screens see them. */
export interface MatchStore {
  store: StoreApi<MatchesState>;
  userId: () => string | null;
  /** What is known of that owner's match, which may be nothing yet. */
  get: (ownerId: string | null, id: string) => KnownMatch;
  /** The match that the signed-in account means by this id: its own, or else the device's. */
  find: (id: string) => KnownMatch;
  /** Of every owner. */
  all: () => KnownMatch[];
  ofAccount: () => KnownMatch[];
  publish: (...changed: KnownMatch[]) => void;
  setFailure: (id: string, failure: ApiError | null) => void;
}

export function createMatchStore(
  platform: Platform,
  account: Account,
  connection: Connection,
): MatchStore {
  const byKey = new Map<string, KnownMatch>();
  const store = createStore<MatchesState>(() => ({
    matches: new Map(),
    failures: new Map(),
    storageProblem: null,
  }));
  const userId = (): string | null => account.store.getState().user?.id ?? null;
  const all = (): KnownMatch[] => [...byKey.values()];
  const ofAccount = (): KnownMatch[] =>
    all().filter(({ ownerId }) => ownerId !== null && ownerId === userId());

  function get(ownerId: string | null, id: string): KnownMatch {
    const known = byKey.get(logKey(ownerId, id)) ?? newKnownMatch(ownerId, id);
    byKey.set(known.key, known);
    return known;
  }

  function find(id: string): KnownMatch {
    const mine = get(userId(), id);
    const devices = byKey.get(logKey(null, id));
    return !mine.own && devices?.own ? devices : mine;
  }

  function publish(...changed: KnownMatch[]): void {
    const shown = store.getState().matches;
    let matches: Map<string, DeviceMatch> | undefined;
    for (const { id } of changed) {
      const current = find(id);
      const match = present(current, {
        online: connection.store.getState().online,
        signedIn: account.store.getState().status === 'signedIn',
        userId: userId(),
        inOtherTab: platform.tabLocks.holder(current.key) === 'other',
      });
      if (shallow(match ?? undefined, shown.get(id))) continue;
      matches ??= new Map(shown);
      if (match) matches.set(id, match);
      else matches.delete(id);
    }
    if (matches) store.setState({ matches });
  }

  function setFailure(id: string, failure: ApiError | null): void {
    const failures = new Map(store.getState().failures);
    if (failure) failures.set(id, failure);
    else if (!failures.delete(id)) return;
    store.setState({ failures });
  }

  account.store.subscribe(() => publish(...all()));
  connection.store.subscribe(({ online }, before) => online !== before.online && publish(...all()));
  platform.storage.problems.listen((storageProblem) => store.setState({ storageProblem }));

  return { store, userId, get, find, all, ofAccount, publish, setFailure };
}
