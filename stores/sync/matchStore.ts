import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiError } from '@/services/client/ApiError';
import type { StorageProblem } from '@/services/platform/storage';

import type { Account } from './account';
import type { Connection } from './connection';
import { present, type DeviceMatch } from './deviceMatch';
import { newEntry, type Entry } from './knownMatch';
import { logPrefix } from './log';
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
  /** That owner's entry, which is made if need be. */
  entry: (ownerId: string | null, id: string) => Entry;
  /** The entry that the signed-in account means by this id. */
  find: (id: string) => Entry;
  all: () => Entry[];
  publish: (...entries: Entry[]) => void;
  setFailure: (id: string, failure: ApiError | null) => void;
}

export function createMatchStore(
  platform: Platform,
  account: Account,
  connection: Connection,
): MatchStore {
  const entries = new Map<string, Entry>();
  const store = createStore<MatchesState>(() => ({
    matches: new Map(),
    failures: new Map(),
    storageProblem: null,
  }));
  const userId = (): string | null => account.store.getState().user?.id ?? null;

  function entry(ownerId: string | null, id: string): Entry {
    const found = entries.get(logPrefix(ownerId) + id) ?? newEntry(ownerId, id);
    entries.set(found.key, found);
    return found;
  }

  function find(id: string): Entry {
    const mine = entry(userId(), id);
    const devices = entries.get(logPrefix(null) + id);
    return !mine.own && devices?.own ? devices : mine;
  }

  function publish(...changed: Entry[]): void {
    const shown = store.getState().matches;
    let matches: Map<string, DeviceMatch> | undefined;
    for (const { id } of changed) {
      const current = find(id);
      const match = present(current, {
        online: connection.store.getState().online,
        signedIn: account.store.getState().status === 'signedIn',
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

  const all = (): Entry[] => [...entries.values()];
  account.store.subscribe(() => publish(...all()));
  connection.store.subscribe(() => publish(...all()));
  platform.storage.problems.listen((storageProblem) => store.setState({ storageProblem }));

  return { store, userId, entry, find, all, publish, setFailure };
}
