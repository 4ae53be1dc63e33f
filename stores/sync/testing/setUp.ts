import { api, localDateOf } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';

import { createTestClub, testFolder } from '@/server/src/testing';

import { Phone, SINGLES } from './Phone';
import { World } from './World';

export const FINISH = 'A'.repeat(10);

/** Longer than any wait before a retry. */
const A_WHILE_MS = 10_000;

/** The real server, and a phone signed in to it. Only a server on disk can be restored. */
export async function setUp({ onDisk = false } = {}) {
  const world = await new World(onDisk ? testFolder() : undefined).start();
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
export async function setUpClubMatch(options = {}) {
  const basics = await setUp(options);
  const { owner, members, club, params } = await createTestClub(basics.world.server, ['Ben']);
  const [member] = members;
  const localDate = localDateOf(basics.world.clock.now());
  const players = SINGLES.players.map(({ seat }) => ({ seat, checkInId: randomUUID() }));
  for (const { seat, checkInId } of players) {
    await owner.call(api.checkInGuest, { params, body: { localDate, checkInId, name: seat } });
  }
  const { session } = await member.call(api.checkIn, { params, body: { localDate } });
  const phone = await basics.signedInPhone(member.user);
  const stationId = club.stations.find(({ sport }) => sport === 'tt')!.id;
  async function seat(from = phone, afterMatchId?: string) {
    const id = randomUUID();
    const seating = from.platform.client.call(api.seatPlayers, {
      params: { ...params, matchId: id },
      body: { setup: SINGLES.setup, players, stationId, afterMatchId },
    });
    from.device.adoptMatch(await basics.world.time.until(seating));
    return id;
  }
  return {
    ...basics,
    phone,
    seat,
    id: await seat(),
    owner,
    member,
    params,
    sessionId: session!.id,
  };
}
