import {
  api,
  freePeople,
  localDateOf,
  seatsFor,
  stationState,
  STATION_HOLD_MS,
  type MatchAction,
  type Setup,
  type Tonight,
  type User,
} from '@club-scoreboard/core';
import { deepStrictEqual, ok } from 'node:assert';
import { randomUUID } from 'node:crypto';

import { createTestClub } from '@/server/src/testing/club';
import type { ApiError } from '@/services/client/ApiError';
import type { Call } from '@/services/client/createClient';
import { DAY_MS } from '@/services/platform/clock';

import { Chance } from './Chance';
import { FAULTS, HOP_MS, LATE_MS, type Fate } from './network';
import { Phone, type PhoneOptions } from './Phone';
import { Referee } from './Referee';
import type { World } from './World';

const STEPS = 50;
/** Longer than a request can hang, and a retry then wait. */
const CALM_MS = 15_000;

const SETUPS: Setup[] = [
  { sport: 'tt', format: 'tt10', mode: 'player', teamSize: 1 },
  { sport: 'tt', format: 'tt11', mode: 'player', teamSize: 2, bestOf: 3 },
  { sport: 'tt', format: 'tt10', mode: 'quick', teamSize: 1 },
  { sport: 'carrom', format: 'bo3', mode: 'simple', teamSize: 1 },
  { sport: 'carrom', format: 'bo1', mode: 'advance', teamSize: 1 },
  { sport: 'carrom', format: 'points', mode: 'simple', teamSize: 1, target: 25, queenPoints: 3 },
];

/** Whatever a thumb might do. The rules refuse what does not fit the match. */
const ACTIONS: MatchAction[] = [
  ...Array(8).fill({ type: 'point', side: 'A' }),
  ...Array(2).fill({ type: 'point', side: 'B' }),
  ...Array(2).fill({ type: 'undo' }),
  { type: 'serve', server: 'B1' },
  { type: 'final', scoreA: 10, scoreB: 4 },
  { type: 'queen', by: 'A1' },
  { type: 'board', winner: 'A', points: 7 },
  { type: 'board', winner: 'B', coins: 9 },
  { type: 'end', winner: 'B' },
  { type: 'time' },
];

const ENDINGS: MatchAction[] = [{ type: 'abandon' }, { type: 'retire', side: 'B' }];

export type Tally = Record<string, number>;

/** One seeded run: three phones and two accounts through a club night where everything goes wrong. */
export class Evening extends Chance {
  private readonly referee = new Referee();
  private readonly users = new Map<Phone, User>();
  private phones: Phone[] = [];
  private params = { clubId: '' };
  private owner!: User;
  private asOwner!: Call;
  /** The phones whose live feed is connected. */
  private readonly listening = new Set<Phone>();
  private restoreBackup?: () => Promise<void>;

  constructor(
    private readonly world: World,
    seed: number,
    private readonly tally: Tally,
    private readonly adapt?: PhoneOptions['adapt'],
  ) {
    super(seed);
  }

  private count(name: string): void {
    this.tally[name] = (this.tally[name] ?? 0) + 1;
  }

  private fateAt(faultRate: number): () => Fate {
    return () => {
      const fate = this.random() < faultRate ? this.pick(FAULTS) : 'delivered';
      this.count(fate);
      return fate;
    };
  }

  private tonight() {
    return this.asOwner(api.getTonight, { params: this.params });
  }

  private tap(phone: Phone, id: string, action: MatchAction): void {
    const board = phone.match(id);
    if (!board || phone.device.recordAction(id, action) !== null) return;
    this.referee.tapped(phone, board, action);
    this.count(action.type === 'undo' ? 'undos' : 'taps');
  }

  private async score(phone: Phone): Promise<void> {
    const mine = [...phone.matches.values()].filter(({ role }) => role === 'scorer');
    if (mine.length === 0) return this.startCasual(phone);
    const { id } = this.pick(mine);
    for (let left = this.pick([1, 2, 4, 12]); left > 0; left--) {
      this.tap(phone, id, this.pick(this.random() < 0.02 ? ENDINGS : ACTIONS));
      if (this.random() < 0.2) await this.world.time.pass(this.pick([1, 15]));
    }
  }

  private startCasual(phone: Phone): void {
    const setup = this.pick(SETUPS);
    const players = seatsFor(setup.teamSize).map((seat) => ({ seat, name: seat }));
    this.referee.begin(phone.device.startCasualMatch({ setup, players }), this.users.get(phone)!);
  }

  private startOffline(phone: Phone): void {
    if (!phone.device.account.store.getState().user) return;
    const setup = this.pick(SETUPS);
    const guest = { userId: null, checkInId: null, guest: true };
    const players = seatsFor(setup.teamSize).map((seat) => ({
      ...guest,
      seat,
      name: seat,
      playerId: randomUUID(),
    }));
    this.referee.begin(
      phone.device.startOfflineMatch(this.params.clubId, setup, players),
      this.owner,
    );
  }

  /** The owner checks in guests until enough are free, which opens a night; the phone seats them. */
  private async seat(phone: Phone): Promise<void> {
    const setup = this.pick(SETUPS);
    const seats = seatsFor(setup.teamSize);
    const localDate = localDateOf(this.world.clock.now());
    let tonight = await this.tonight();
    while (freePeople(tonight).length < seats.length) {
      const body = { localDate, checkInId: randomUUID(), name: 'Guest' };
      tonight = await this.asOwner(api.checkInGuest, { params: this.params, body });
    }
    const free = freePeople(tonight).sort((first, second) => first.name.localeCompare(second.name));
    const players = seats.map((seat, place) => ({ seat, checkInId: free[place].checkInId }));
    const station = this.pick(tonight.stations.filter(({ sport }) => sport === setup.sport));
    const params = { ...this.params, matchId: randomUUID() };
    const { device, platform } = phone;
    this.referee.begin(params.matchId, this.owner);
    void device
      .sendPending()
      .then(() =>
        platform.client.call(api.seatPlayers, {
          params,
          body: { setup, players, stationId: station.id },
        }),
      )
      .then((match) => {
        device.adoptMatch(match);
        this.count('seatings');
      }, ignore);
  }

  private anyMatchId(): string {
    return this.pick([...this.referee.viewers.keys()]) ?? randomUUID();
  }

  private takeOver(phone: Phone): void {
    const { id: userId } = this.users.get(phone)!;
    const others = this.phones
      .flatMap((other) => [...other.matches.values()])
      .filter(
        ({ club, scorer, status }) => (club || scorer?.userId === userId) && status === 'live',
      )
      .filter(({ id }) => phone.match(id)?.role !== 'scorer');
    if (others.length === 0) return;
    const { id } = this.pick(others);
    phone.device.takeOver(id).then(() => this.count('takeOvers'), ignore);
  }

  private async relaunch(phone: Phone): Promise<void> {
    this.referee.killed(phone);
    await phone.launch();
    this.connectFeed(phone);
  }

  private connectFeed(phone: Phone): void {
    this.listening.add(phone);
    void phone.tonight.refresh(this.params.clubId);
  }

  private toggleFeed(phone: Phone): void {
    if (this.listening.delete(phone)) phone.tonight.markAllOld();
    else this.connectFeed(phone);
  }

  /** Every socket connects anew, and its app then resyncs. */
  private async restartServer(restart: () => Promise<void>): Promise<void> {
    this.listening.clear();
    await this.world.time.pass(HOP_MS);
    await restart();
    this.asOwner = await this.world.as(this.owner);
    for (const phone of this.phones) {
      phone.tonight.markAllOld();
      this.connectFeed(phone);
      void phone.device.resync();
    }
  }

  private async backUpOrRestore(): Promise<void> {
    const restore = this.restoreBackup;
    this.restoreBackup = restore ? undefined : await this.world.backUp();
    if (!restore) return;
    this.count('restores');
    await this.restartServer(() => restore().then(() => this.referee.restore()));
  }

  private async signIn(phone: Phone): Promise<void> {
    if (phone.device.account.store.getState().status === 'signedIn') return;
    await phone.signIn(this.users.get(phone)!);
    this.connectFeed(phone);
    await this.world.time.until(phone.device.answerSignedOutGames(true)).catch(ignore);
  }

  private async closeNight(): Promise<void> {
    const { session } = await this.tonight();
    if (!session) return;
    await this.asOwner(api.closeNight, { params: { ...this.params, sessionId: session.id } });
  }

  /** Every token expires, and the night closes by the clock. */
  private async skipMonth(): Promise<void> {
    this.world.clock.advance(31 * DAY_MS);
    await this.world.server.runJobs();
    this.asOwner = await this.world.as(this.owner);
  }

  private readonly steps: Record<string, [weight: number, run: (phone: Phone) => unknown]> = {
    scoring: [36, (phone) => this.score(phone)],
    casualStarts: [3, (phone) => this.startCasual(phone)],
    offlineStarts: [2, (phone) => this.startOffline(phone)],
    seatingTries: [6, (phone) => this.seat(phone)],
    takeOverTries: [7, (phone) => this.takeOver(phone)],
    watches: [3, (phone) => phone.device.open(this.anyMatchId(), { board: true })],
    wakes: [2, (phone) => void phone.device.resync()],
    feedChanges: [2, (phone) => this.toggleFeed(phone)],
    networkChanges: [8, (phone) => (phone.fate = this.fateAt(this.pick([0, 0, 0.3, 0.6, 1])))],
    storageChanges: [4, (phone) => (phone.capacity = this.pick([0, 3000, Infinity, Infinity]))],
    clockChanges: [2, (phone) => (phone.clockError = this.pick([-25_000, -2, 2, 400]) * DAY_MS)],
    appRestarts: [5, (phone) => this.relaunch(phone)],
    signOuts: [1, (phone) => this.world.time.until(phone.device.signOut())],
    signInChecks: [6, (phone) => this.signIn(phone)],
    sessionCloses: [1.5, () => this.closeNight()],
    tokenExpiries: [0.5, () => this.skipMonth()],
    serverRestarts: [0.2, () => this.restartServer(() => this.world.restart())],
    backupsAndRestores: [1.6, () => this.backUpOrRestore()],
  };

  private async step(): Promise<void> {
    const steps = Object.entries(this.steps);
    let draw = this.random() * steps.reduce((sum, [, [weight]]) => sum + weight, 0);
    const [name, [, run]] = steps.find(([, [weight]]) => (draw -= weight) < 0)!;
    this.count(name);
    await run(this.pick(this.phones));
    await this.world.time.pass(this.pick([0, 2, 15, 50, 400]));
    this.phones.forEach((phone) => this.referee.look(phone));
  }

  private async arrive(): Promise<void> {
    const { world, random, adapt } = this;
    world.newTimeline();
    world.onAnswer = (request, reply) => this.referee.hear(request, reply);
    world.onClubMessage = (_clubId, name, message) => {
      for (const phone of this.listening) world.time.after(HOP_MS, () => phone.hear(name, message));
    };
    const { owner, members, params } = await createTestClub(world.server, ['Asha']);
    const body = { role: 'staff' } as const;
    await owner.call(api.changeRole, { params: { ...params, userId: members[0].id }, body });
    Object.assign(this, { owner: owner.user, asOwner: await world.as(owner.user), params });
    for (const { user } of [owner, owner, members[0]]) {
      const phone = await new Phone(world, { random, adapt }).launch();
      this.users.set(await phone.signIn(user), user);
      this.connectFeed(phone);
      phone.fate = this.fateAt(0.3);
      phone.hasSocket = random() < 0.5;
    }
    this.phones = [...this.users.keys()];
  }

  /** The network heals, then the storage, and people sign in if asked. Nothing prods an outbox. */
  private async calmDown(): Promise<void> {
    const { phones, referee, world } = this;
    for (const phone of phones) phone.fate = 'delivered';
    for (let round = 0; round < 2; round++) {
      await world.time.pass(CALM_MS);
      for (const phone of phones) await this.signIn(phone);
    }
    await world.time.pass(LATE_MS);
    for (const { unsent, refusal, signedOut } of phones.flatMap(({ matches }) => [
      ...matches.values(),
    ])) {
      ok(!unsent || refusal || signedOut, 'Points wait though the server answers');
    }
    for (const phone of phones) {
      referee.look(phone);
      phone.capacity = Infinity;
      await world.time.until(phone.device.answerSignedOutGames(true));
    }
    await world.time.pass(LATE_MS);
    for (const phone of phones) await this.signIn(phone);
    await world.time.pass(2 * LATE_MS);
    phones.forEach((phone) => referee.look(phone));
  }

  /** A panel that shows as live is the server's. */
  private async judgePanels(): Promise<void> {
    const onServer = await this.tonight();
    await this.world.time.pass(LATE_MS);
    for (const phone of this.listening) {
      const { tonight, error } = phone.tonight.store.getState().feeds[this.params.clubId]!;
      deepStrictEqual([asShown(tonight), error], [asShown(onServer), null]);
    }
  }

  private async judge(): Promise<void> {
    const clients = new Map<string, Call>();
    for (const [id, user] of this.referee.viewers) {
      if (!clients.has(user.id)) clients.set(user.id, await this.world.as(user));
      const match = await clients.get(user.id)!(api.getMatch, { params: { id } }).catch(
        (error: ApiError) => (error.code === 'not_found' ? null : Promise.reject(error)),
      );
      this.referee.judge(id, match, this.phones);
      if (match) this.count(`${match.status}Matches`);
    }
  }

  private async abandon(phone: Phone, id: string): Promise<void> {
    if (phone.match(id)?.refusal) await this.world.time.until(phone.device.goOnFromServer(id));
    phone.device.recordAction(id, { type: 'abandon' });
  }

  /** Each scorer opens their live club matches and ends them; then nothing may stay occupied. */
  private async endMatches(): Promise<void> {
    const live = (await this.tonight()).matches.filter(({ status }) => status === 'live');
    for (const phone of this.phones) {
      for (const { id } of live) phone.device.open(id, { board: true });
      await this.world.time.pass(500);
      await this.signIn(phone);
    }
    await this.world.time.pass(500);
    for (const phone of this.phones) {
      for (const { id } of live) await this.abandon(phone, id);
    }
    await this.world.time.pass(STATION_HOLD_MS + 1000);
    const { stations, people } = await this.tonight();
    const taken = stations.filter((one) => stationState(one, this.world.clock.now()) !== 'free');
    deepStrictEqual(taken, [], 'A station is stuck');
    deepStrictEqual(
      people.filter(({ matchId }) => matchId),
      [],
      'A player is stuck',
    );
  }

  async play(): Promise<void> {
    await this.arrive();
    for (let step = 0; step < STEPS; step++) await this.step();
    await this.calmDown();
    await this.judge();
    await this.judgePanels();
    await this.endMatches();
  }
}

/** Without what changes by the clock alone, and the details of matches that no message carries. */
function asShown(tonight?: Tonight): unknown {
  const hidden = ['serverTime', 'reopenable', 'games', 'endedAt'];
  return JSON.parse(
    JSON.stringify({ tonight }, (key, value) => (hidden.includes(key) ? null : value)),
  );
}

function ignore(): void {}
