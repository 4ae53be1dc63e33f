import { api, localDateOf } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';

import { createTestClub } from '@/server/src/testing/club';

import { Phone, SINGLES } from './Phone';
import { World } from './World';

/** Longer than any wait before a retry. */
const A_WHILE_MS = 10_000;

/** The real server in memory, and a phone signed in to it. */
export async function setUp() {
  const world = await new World().start();
  onTestFinished(() => world.server.close());
  const user = await world.newUser('Asha');
  const signedInPhone = async (who = user) => (await new Phone(world).launch()).signIn(who);
  return {
    world,
    user,
    signedInPhone,
    phone: await signedInPhone(),
    wait: (ms = A_WHILE_MS) => world.time.pass(ms),
    /** The server's log, a letter per event as in `Phone.tap`. */
    onServer: async (id: string, viewer = user) =>
      (await world.serverCopy(viewer, id)).events
        .map((event) => (event.type === 'point' ? event.side : event.type[0].toUpperCase()))
        .join(''),
  };
}

/** Adds a club, in which a member has seated two guests from their phone. */
export async function setUpClubMatch() {
  const basics = await setUp();
  const { owner, members, club, params } = await createTestClub(basics.world.server, ['Ben']);
  const [member] = members;
  const localDate = localDateOf(basics.world.clock.now());
  const players = SINGLES.players.map(({ seat }) => ({ seat, checkInId: randomUUID() }));
  for (const { seat, checkInId } of players) {
    await owner.call(api.checkInGuest, { params, body: { localDate, checkInId, name: seat } });
  }
  const { session } = await member.call(api.checkIn, { params, body: { localDate } });
  const phone = await basics.signedInPhone(member.user);
  const id = randomUUID();
  const stationId = club.stations.find(({ sport }) => sport === 'tt')!.id;
  const seating = phone.platform.client.call(api.seatPlayers, {
    params: { ...params, matchId: id },
    body: { setup: SINGLES.setup, players, stationId },
  });
  phone.device.adoptMatch(await basics.world.time.until(seating));
  return { ...basics, phone, id, owner, member, params, sessionId: session!.id };
}
