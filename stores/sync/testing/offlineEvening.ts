import {
  api,
  continueOffline,
  countedWinner,
  fillsEverySeat,
  localDateOf,
  playersIn,
  playerStandings,
  seatedAmong,
  seatInOrder,
  seatsFor,
  winnerStaysLineUp,
  withoutCheckIn,
  type Person,
  type Tonight,
} from '@club-scoreboard/core';
import { deepStrictEqual } from 'node:assert';
import { randomUUID } from 'node:crypto';

import { createTestClub } from '@/server/src/testing/club';
import { HOUR_MS } from '@/services/platform/clock';

import { Chance } from './Chance';
import { FAULTS } from './network';
import { Phone, SINGLES } from './Phone';
import type { World } from './World';

const MATCHES = 30;

/** Winner Stays where the last known queue has a team, and otherwise any two people. */
function nextPlayers(phone: Phone, lastKnown: Tonight, anyone: Person[], chance: Chance) {
  const played = [...phone.matches.values()].sort((a, b) => a.startedAt - b.startedAt);
  const night = continueOffline(lastKnown, played);
  const last = played.at(-1);
  if (last && chance.random() < 0.7) {
    const match = { ...last, players: seatedAmong(night.people, last.players) };
    const { players } = winnerStaysLineUp(night, match, countedWinner(last)!);
    if (fillsEverySeat(players, 1)) return playersIn(night.people, players);
  }
  const first = chance.pick(anyone);
  const second = chance.pick(anyone.filter((person) => person !== first));
  return playersIn(anyone, seatInOrder(seatsFor(1), [first.checkInId, second.checkInId]));
}

/** One seeded run: a whole night on one phone with no signal, in a night that was opened or not. */
export async function playOfflineEvening(world: World, seed: number): Promise<void> {
  const chance = new Chance(seed);
  const time = world.newTimeline();
  const { owner, members, params } = await createTestClub(world.server, ['Asha', 'Ben', 'Chen']);
  if (seed % 2 === 0) {
    const body = {
      localDate: localDateOf(world.clock.now()),
      userIds: members.map(({ id }) => id),
    };
    for (const { checkInId } of (await owner.call(api.checkIn, { params, body })).people) {
      const entry = { id: randomUUID(), sport: 'tt' as const, checkInIds: [checkInId] };
      await owner.call(api.joinQueue, { params, body: entry });
    }
  }
  const lastKnown = await owner.call(api.getTonight, { params });
  const anyone = [
    ...members.map(({ id, user }) => ({ playerId: id, userId: id, name: user.displayName })),
    ...['Dev', 'Esi'].map((name) => ({ playerId: randomUUID(), userId: null, name })),
  ].map((player) => withoutCheckIn({ ...player, guest: !player.userId }, 0));

  const phone = await (await new Phone(world, chance).launch()).signIn(owner.user);
  phone.fate = chance.pick(['dropped', 'hung', 'loginPage'] as const);
  phone.clockError = chance.pick([0, 0, -30, 3]) * HOUR_MS;
  const expected = Object.fromEntries(
    anyone.map(({ name }) => [name, { wins: 0, losses: 0, points: 0 }]),
  );
  for (let match = 0; match < MATCHES; match++) {
    world.clock.advance(8 * 60_000);
    const players = nextPlayers(phone, lastKnown, anyone, chance);
    const id = phone.device.startOfflineMatch(params.clubId, SINGLES.setup, players);
    const [winner, loser] = chance.random() < 0.5 ? players : [...players].reverse();
    const losingScore = chance.pick([0, 3, 8]);
    phone.tap(id, loser.seat[0].repeat(losingScore + 1) + 'U');
    await time.pass(20);
    if (chance.random() < 0.2) await phone.launch();
    phone.tap(id, winner.seat[0].repeat(10));
    await time.pass(20);
    expected[winner.name].wins += 1;
    expected[winner.name].points += 10;
    expected[loser.name].losses += 1;
    expected[loser.name].points += losingScore;
  }

  world.clock.advance(10 * HOUR_MS);
  await world.server.runJobs();
  phone.fate = () => (chance.random() < 0.3 ? chance.pick(FAULTS) : 'delivered');
  await phone.launch();
  await time.pass(chance.pick([50, 2000]));
  await phone.launch();
  await time.pass(10_000);
  phone.fate = 'delivered';
  await time.pass(20_000);

  const { items: nights } = await members[0].call(api.listNights, { params });
  deepStrictEqual(
    nights.map(({ matches }) => matches.tt),
    [MATCHES],
  );
  const night = await members[0].call(api.getNight, {
    params: { ...params, sessionId: nights[0].id },
  });
  for (const { name, wins, losses, points } of playerStandings(night.matches)) {
    deepStrictEqual({ name, wins, losses, points }, { name, ...expected[name] });
  }
  deepStrictEqual(phone.device.countUnsent(), 0);
}
