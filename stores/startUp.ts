import { api } from '@club-scoreboard/core';

import { call } from '@/services/client/api';
import { HOUR_MS, pause, systemClock } from '@/services/platform/clock';
import * as live from '@/services/client/live';
import { keepQueriesOnDevice, switchQueryCache } from '@/services/client/queryCache';
import { refreshQueriesLive } from '@/services/client/queryRefresh';
import { onNetworkLost, onWake } from '@/services/platform/environment';

import { device } from './device';
import { loadPreferences } from './preference';
// Its preference must be read before the first screen, which would otherwise load it late.
import './selectedClub';
import type { AccountState } from './sync/account';

const RENEWAL_CHECK_MS = 6 * HOUR_MS;

const { account, connection } = device;

/** Picks up a name that was changed elsewhere, and finds out if the token has been revoked. */
function refreshUser(): void {
  const { token, user } = account.store.getState();
  if (!token) return;
  // Renewal is the one account route that is open to a club's screen.
  const asking = user?.screen
    ? call(api.renewToken).then((renewed) => renewed.user)
    : call(api.getMe);
  asking.then(account.setUser, () => {});
}

async function switchAccount({ user }: AccountState): Promise<void> {
  live.unwatchClubs();
  await Promise.allSettled([switchQueryCache(user?.id ?? null), loadPreferences()]);
}

function followToken({ serverUrl, token, deviceId }: AccountState): void {
  if (serverUrl && token) live.connectLive({ serverUrl, token, deviceId });
  else live.closeSocket();
}

function listen(): void {
  keepQueriesOnDevice();
  refreshQueriesLive();
  live.onLive('match:scored', device.hearScored);
  live.onLive('match:changed', device.hearChanged);
  live.onLive('account:changed', refreshUser);
  live.onResync(() => void device.resync());
  live.onInterruption(({ refused, hung }) => {
    if (refused) refreshUser();
    else if (hung) connection.markOffline();
    else if (connection.store.getState().online) void connection.check();
  });

  account.store.subscribe((now, before) => {
    if (now.user?.id !== before.user?.id) void switchAccount(now);
    if (now.serverUrl !== before.serverUrl) {
      connection.store.setState({ outdated: false });
      void connection.check();
    }
    if (before.ready) followToken(now);
  });
  connection.recovered.listen(() => {
    live.reconnectLive();
    live.requestResync();
  });
  // A wall display may never be woken or reconnected, and its token must not run out.
  setInterval(() => void account.maintain(), RENEWAL_CHECK_MS);
  onNetworkLost(() => void connection.check());
  onWake(() => {
    void connection.check();
    live.requestResync();
  });
}

async function start(matchId?: string): Promise<void> {
  await account.load();
  await Promise.allSettled([
    switchAccount(account.store.getState()),
    matchId && device.loadMatch(matchId),
  ]);
  listen();
  account.store.setState({ ready: true });
}

let started: Promise<void> | undefined;

/** Reads what the first screen needs from the device's storage, such as its match. */
export function startUp(matchId?: string): Promise<void> {
  return (started ??= start(matchId));
}

/** Connects and reads the stored matches, once the first screen is up. */
export async function finishStartUp(): Promise<void> {
  await startUp();
  await pause(systemClock);
  followToken(account.store.getState());
  void connection.check();
  void device.resync();
  refreshUser();
}
