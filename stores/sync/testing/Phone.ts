import {
  api,
  type CasualMatch,
  type MatchAction,
  type Side,
  type User,
} from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import { SINGLES as setup } from '@/server/src/testing/evening';
import { createClient } from '@/services/client/createClient';
import { createStorage, type Disk } from '@/services/platform/storage';
import { soleTab } from '@/services/platform/tabLocks';

import { createDevice, type Device } from '../createDevice';
import type { Platform } from '../platform';
import { createTonight, type TonightFeeds } from '../tonight';
import { unreliableNetwork, type Fate, type Request } from './network';
import { SERVER_URL, type World } from './World';

const WRITE_MS = 3;

export const SINGLES: CasualMatch = {
  setup,
  players: [
    { seat: 'A1', name: 'Asha', isMe: true },
    { seat: 'B1', name: 'Ben' },
  ],
};

/** A fixture as the disk holds it. */
export function filesOf(fixture: Record<string, object>, changes = {}): Map<string, string> {
  return new Map(
    Object.entries(fixture).map(([key, kept]) => [key, JSON.stringify({ ...kept, ...changes })]),
  );
}

export interface PhoneOptions {
  files?: Map<string, string>;
  random?: () => number;
  /** Changes what the device is built on. */
  adapt?: (platform: Platform) => Platform;
}

/** The real device code, on a disk, a clock and a network that the test controls. */
export class Phone {
  readonly files: Map<string, string>;
  readonly requests: Request[] = [];
  device!: Device;
  platform!: Platform;
  tonight!: TonightFeeds;
  fate: Fate | ((request: Request) => Fate) = 'delivered';
  /** In characters. At 0 every write fails. */
  capacity = Infinity;
  storageDenied = false;
  /** A socket's messages meet the same fates as requests, and nobody hears why one failed. */
  hasSocket = false;
  clockError = 0;
  launches = 0;
  writesUnderWay = 0;

  constructor(
    private readonly world: World,
    private readonly options: PhoneOptions = {},
  ) {
    this.files = options.files ?? new Map();
  }

  private disk(isAlive: () => boolean): Disk {
    if (this.storageDenied) {
      const deny = () => Promise.reject(new Error('Access is denied'));
      return { getItem: deny, getAllKeys: deny, removeItem: deny, setItem: deny };
    }
    const write = (change: () => unknown) =>
      new Promise<void>((resolve, reject) => {
        this.writesUnderWay += 1;
        this.world.time.after(WRITE_MS, () => {
          if (!isAlive()) return;
          this.writesUnderWay -= 1;
          if (change() === 'full') reject(new Error('The storage is full'));
          else resolve();
        });
      });
    const sizeWithout = (key: string) =>
      [...this.files].reduce((sum, [name, text]) => sum + (name === key ? 0 : text.length), 0);
    return {
      getItem: async (key) => this.files.get(key) ?? null,
      getAllKeys: async () => [...this.files.keys()],
      removeItem: (key) => write(() => this.files.delete(key)),
      setItem: (key, text) =>
        write(() =>
          sizeWithout(key) + text.length > this.capacity ? 'full' : this.files.set(key, text),
        ),
    };
  }

  /** Kills the app wherever it is, and starts it again on what the disk holds. */
  async launch(): Promise<this> {
    const { world, options } = this;
    const launch = ++this.launches;
    const isAlive = () => launch === this.launches;
    const now = () => world.clock.now() + this.clockError;
    const fateOf = (request: Request) => {
      this.requests.push(request);
      return typeof this.fate === 'function' ? this.fate(request) : this.fate;
    };
    const clock: Platform['clock'] = {
      now,
      random: options.random ?? (() => 0.5),
      after: (ms, task) => world.time.after(ms, () => void (isAlive() && task())),
    };
    const client = createClient(unreliableNetwork(world, fateOf, isAlive), clock);
    const platform: Platform = {
      client,
      postLive: async (post) => {
        const quietly = client.callAs(this.device.account.store.getState());
        return this.hasSocket ? quietly(api.postEvents, post).catch(() => null) : null;
      },
      storage: createStorage(this.disk(isAlive), now),
      clock,
      tabLocks: soleTab,
      newId: randomUUID,
      defaultServerUrl: SERVER_URL,
    };
    this.writesUnderWay = 0;
    this.platform = options.adapt?.(platform) ?? platform;
    this.device = createDevice(this.platform);
    this.tonight = this.wireTonight();
    await world.time.until(this.device.account.load());
    this.device.account.store.setState({ ready: true });
    void this.device.resync();
    await world.time.until(this.device.loadMatches());
    return this;
  }

  /** As the app does, except that no panel is kept through a restart. */
  private wireTonight(): TonightFeeds {
    const saved = { read: () => undefined, save() {}, drop() {} };
    const tonight = createTonight({ ...this.platform, saved, watchClub() {} });
    const { store, recovered } = this.device.connection;
    store.subscribe(({ online }) => online || tonight.markAllOld());
    recovered.listen(tonight.refreshAll);
    return tonight;
  }

  hear(name: string, message): void {
    if (name === 'club:tonight') this.tonight.receive(message);
    if (name === 'club:tonightChanged') this.tonight.receiveChange(message);
    if (name === 'match:changed') this.device.hearChanged(message);
    if (name !== 'match:scored') return;
    this.tonight.receiveScore(message);
    this.device.hearScored(message);
  }

  hasOnDisk(id: string): boolean {
    return [...this.files.keys()].some((key) => key.endsWith(id));
  }

  async signIn(user: User): Promise<this> {
    await this.world.time.until(this.device.account.signIn(await this.world.signIn(user)));
    await this.world.time.until(this.device.loadMatches());
    return this;
  }

  get matches() {
    return this.device.matches.getState().matches;
  }

  match(id: string) {
    return this.matches.get(id);
  }

  /** One action per letter: a point for A or B, or U for undo. */
  tap(id: string, taps: string): void {
    for (const letter of taps) {
      const action: MatchAction =
        letter === 'U' ? { type: 'undo' } : { type: 'point', side: letter as Side };
      const refusal = this.device.recordAction(id, action);
      if (refusal) throw new Error(refusal);
    }
  }

  play(taps: string): string {
    const id = this.device.startCasualMatch(SINGLES);
    this.tap(id, taps);
    return id;
  }
}
