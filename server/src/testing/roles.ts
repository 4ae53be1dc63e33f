import { api } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import { addMember } from './club';
import { SINGLES, startCasualMatch } from './evening';
import { localDate, openNight, WIN_FOR_A } from './night';
import { addScreen } from './screens';
import type { TestServer } from './server';

/**
 * A club in mid-evening, and someone in each position towards it. The `player` is checked in and
 * scores `live`, `finished` and the casual match. The other roles are not checked in.
 */
export async function castRoles(server: TestServer) {
  // Hundreds of casts come from one address, which would use up its tries.
  await server.context.db.deleteFrom('allowances').execute();
  const night = await openNight(server);
  const { owner, club, params } = night;
  const [player, bystander] = night.members;
  const onMember = ({ id }: { id: string }) => ({ params: { ...params, userId: id } });
  const join = async (name: string) => addMember(owner, club, await server.signIn(name));

  const [staff, member, removed] = [await join('Staff'), await join('Member'), await join('Gone')];
  await owner.call(api.changeRole, { ...onMember(staff), body: { role: 'staff' } });
  // With a second owner the first may leave.
  await owner.call(api.changeRole, { ...onMember(night.members[5]), body: { role: 'owner' } });
  // Once staff and checked in, so that neither can outlast the removal.
  await owner.call(api.changeRole, { ...onMember(removed), body: { role: 'staff' } });
  await removed.call(api.checkIn, { params, body: { localDate } });
  await owner.call(api.removeMember, onMember(removed));
  const pending = await server.signIn('Pending');
  await pending.call(api.joinClub, { body: { code: club.inviteCode! } });
  const outsider = await server.signIn('Outsider');
  const otherClub = await outsider.call(api.createClub, {
    body: { name: 'Hillside', sports: ['tt'], tableCount: 1 },
  });

  const finished = await night.seat(0, ['Chen', 'Dev'], { by: player });
  await night.score(finished, WIN_FOR_A, player);
  const guests = (['A1', 'B1'] as const).map((seat) => ({ seat, checkInId: randomUUID() }));
  for (const { checkInId } of guests) {
    await owner.call(api.checkInGuest, { params, body: { localDate, checkInId, name: 'Guest' } });
  }
  const others = await night.seat(4, ['Asha', 'Ben'], { by: bystander, players: guests });
  const announcementId = randomUUID();
  const announcement = { id: announcementId, body: 'Finals on Friday', pinned: false };
  await owner.call(api.postAnnouncement, { params, body: announcement });
  const regularId = randomUUID();
  await owner.call(api.savePlayer, {
    params: { ...params, playerId: regularId },
    body: { name: 'Rita' },
  });
  const groupId = randomUUID();
  const entrants = (['Asha', 'Ben', 'Chen'] as const).map((name) => [night.checkInOf(name)]);
  await owner.call(api.startGroup, {
    params: { ...params, groupId },
    body: { setup: SINGLES, entrants },
  });
  const spareScreenId = randomUUID();
  await addScreen(owner, club.id, null, spareScreenId);
  return {
    ...night,
    regularId,
    groupId,
    spareScreenId,
    pairing: await server.anonymous.call(api.startPairing),
    roles: { nobody: server.anonymous, outsider, pending, removed, member, player, staff, owner },
    otherClubId: otherClub.id,
    bystander,
    announcementId,
    finished,
    live: await night.seat(1, ['Chen', 'Dev'], { by: player }),
    open: await night.seat(3, ['Elif', 'Farhan'], { openScoring: true }),
    others,
    casualId: await startCasualMatch(player),
    ownEntryId: await night.queue(['Asha']),
    otherEntryId: await night.queue(['Ben']),
  };
}

/** The same club with a wall, and a screen at a station where it has scored a match and seated the next. */
export async function castScreens(server: TestServer) {
  const cast = await castRoles(server);
  const stationId = cast.club.stations[2]!.id;
  const station = await addScreen(cast.owner, cast.clubId, stationId);
  const wall = await addScreen(cast.owner, cast.clubId, null);
  const ownFinished = await cast.seat(2, ['Asha', 'Ben'], { by: station });
  await cast.score(ownFinished, WIN_FOR_A, station);
  const own = await cast.seat(2, ['Asha', 'Ben'], { by: station });
  return {
    ...cast,
    screens: { station, wall },
    stationId,
    ownFinished,
    own,
    entryId: await cast.queue(['Chen']),
  };
}

export type ScreenCast = Awaited<ReturnType<typeof castScreens>>;
export type Cast = Awaited<ReturnType<typeof castRoles>>;
export type RoleName = keyof Cast['roles'];
