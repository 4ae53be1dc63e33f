import { api, type SignedIn, type User } from '@club-scoreboard/core';
import { jwtDecode } from 'jwt-decode';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiError } from '@/services/client/ApiError';
import type { Identity } from '@/services/client/createClient';
import { serverUrlFrom } from '@/services/client/serverAddress';
import { createRetry, DAY_MS, HOUR_MS } from '@/services/platform/clock';
import { inTurn } from '@/services/platform/inTurn';
import { storedAs } from '@/services/platform/storage';

import type { Platform } from './platform';

export const ACCOUNT_KEY = 'account';
/** A token lasts 30 days, so one that is in use is renewed about daily. */
const RENEW_WITHIN_MS = 29 * DAY_MS;

const grantSchema = z.object({ serverUrl: z.string(), token: z.string() });

const storedSchema = z.object({
  deviceId: z.string(),
  chosenServerUrl: z.string().nullable(),
  user: storedAs<User>(z.object({ id: z.string(), displayName: z.string() })).nullable(),
  grant: grantSchema.nullable(),
  /** Sign-ins that ended offline, kept until their server has revoked them. */
  toRevoke: z.array(grantSchema),
  /** By account id: the server and the address that it was signed in with. */
  addresses: z.record(z.string(), z.string()).default({}),
});
type Stored = z.infer<typeof storedSchema>;

export interface AccountState extends Identity {
  ready: boolean;
  /** Only the server's refusal makes it `expired`: the device's clock may be wrong. */
  status: 'signedOut' | 'signedIn' | 'expired';
  user: User | null;
}

export interface Account {
  store: StoreApi<AccountState>;
  load: () => Promise<void>;
  /** Throws unless the device's id is on disk: a match stored without it could never be sent. */
  ensureSaved: () => Promise<void>;
  signIn: (signedIn: SignedIn) => Promise<void>;
  setUser: (user: User) => void;
  signOut: (options: { leavesLogs: boolean }) => Promise<void>;
  /** Accounts that had the present one's address on this server, until a restore lost them. */
  formerIds: () => string[];
  setServerAddress: (typed: string) => Promise<void>;
  /** Renews the token if that is due, and revokes what is left to revoke. */
  maintain: () => Promise<void>;
}

function expiryOf(token: string): number {
  try {
    return (jwtDecode(token).exp ?? 0) * 1000;
  } catch {
    return 0;
  }
}

export function createAccount(platform: Platform): Account {
  const { client, storage, clock, defaultServerUrl } = platform;
  const store = createStore<AccountState>(() => ({
    ready: false,
    status: 'signedOut',
    user: null,
    token: null,
    serverUrl: defaultServerUrl,
    deviceId: '',
  }));
  let stored: Stored = {
    deviceId: platform.newId(),
    chosenServerUrl: null,
    user: null,
    grant: null,
    toRevoke: [],
    addresses: {},
  };
  let idIsOnDisk = false;
  let renewedAt = -Infinity;

  function publish(): void {
    const { user, grant, deviceId } = stored;
    const serverUrl = stored.chosenServerUrl ?? defaultServerUrl;
    const token = grant?.serverUrl === serverUrl ? grant.token : null;
    client.identify({ serverUrl, token, deviceId });
    const status = user ? (token ? 'signedIn' : 'expired') : 'signedOut';
    store.setState({ status, user, token, serverUrl, deviceId });
  }

  const write = inTurn(async () => {
    await storage.write(ACCOUNT_KEY, stored);
    idIsOnDisk = true;
  });
  const save = (): Promise<void> => write().then(retry.reset, retry.later);
  const retry = createRetry(clock, save);

  function change(changes: Partial<Stored>): Promise<void> {
    stored = { ...stored, ...changes };
    const { user, grant, addresses } = stored;
    if (user?.address && grant) {
      stored.addresses = { ...addresses, [user.id]: `${grant.serverUrl} ${user.address}` };
    }
    publish();
    return save();
  }

  async function load(): Promise<void> {
    const found = await storage.read(ACCOUNT_KEY, storedSchema);
    if (found) {
      stored = found;
      idIsOnDisk = true;
    } else await save();
    publish();
  }

  /** The changes that end the present sign-in. */
  function retireGrant(): Partial<Stored> {
    const { grant, toRevoke } = stored;
    return { grant: null, toRevoke: grant ? [...toRevoke, grant] : toRevoke };
  }

  /** An address is kept only for as long as there are logs to pass to its next account. */
  function forgetAddress(): Partial<Stored> {
    const { [stored.user?.id ?? '']: _forgotten, ...addresses } = stored.addresses;
    return { addresses };
  }

  function formerIds(): string[] {
    const { user, addresses } = stored;
    const address = user && addresses[user.id];
    return Object.keys(addresses).filter((id) => id !== user?.id && addresses[id] === address);
  }

  async function revoke(grant: z.infer<typeof grantSchema>): Promise<void> {
    const ended = await client
      .callAs({ ...grant, deviceId: stored.deviceId })(api.signOut)
      .then(
        () => true,
        (error: ApiError) => error.code === 'unauthorized' || error.code === 'forbidden',
      );
    if (ended) {
      await change({ toRevoke: stored.toRevoke.filter(({ token }) => token !== grant.token) });
    }
  }

  async function renew(): Promise<void> {
    const { token, serverUrl } = store.getState();
    if (!token || !serverUrl || Math.abs(clock.now() - renewedAt) < HOUR_MS) return;
    const left = expiryOf(token) - clock.now();
    // More time left than a token ever has means that this device's clock is behind.
    if (left > RENEW_WITHIN_MS && left < RENEW_WITHIN_MS + 25 * HOUR_MS) return;
    const renewed = await client.call(api.renewToken).catch(() => null);
    if (!renewed || stored.grant?.token !== token) return;
    renewedAt = clock.now();
    await change({ user: renewed.user, grant: { serverUrl, token: renewed.token } });
  }

  const maintain = inTurn(async () => {
    await Promise.all([renew(), ...stored.toRevoke.map(revoke)]);
  });

  async function setServerAddress(typed: string): Promise<void> {
    const serverUrl = serverUrlFrom(typed);
    if (!serverUrl) throw new Error('Enter an address, such as 192.168.1.20:3000');
    await client
      .callAs({ serverUrl, token: null, deviceId: stored.deviceId })(api.health)
      .catch(() => {
        throw new Error(`No Club Scoreboard server answers at ${serverUrl}`);
      });
    await change({ chosenServerUrl: serverUrl });
  }

  client.tokenRefused.listen(({ token, accountDeleted }) => {
    if (token !== stored.grant?.token) return;
    void change({ grant: null, ...(accountDeleted && forgetAddress()) });
  });

  return {
    store,
    load,
    maintain,
    setServerAddress,
    formerIds,
    ensureSaved: async () => (idIsOnDisk ? undefined : write()),
    signIn({ token, user }) {
      const { serverUrl } = store.getState();
      const retired = stored.grant?.token === token ? {} : retireGrant();
      // A club's screen is used by anyone, so nobody's address stays on it.
      const addresses = user.screen ? {} : stored.addresses;
      return change({
        ...retired,
        addresses,
        user,
        grant: serverUrl ? { serverUrl, token } : null,
      });
    },
    setUser(user) {
      if (user.id === stored.user?.id) void change({ user });
    },
    async signOut({ leavesLogs }) {
      await change({ ...retireGrant(), ...(!leavesLogs && forgetAddress()), user: null });
      void maintain();
    },
  };
}
