import { api, firstStations, type Club, type MyClub, type RequestOf } from '@club-scoreboard/core';

import { call } from './client/api';
import { refetchApi, setApiData } from './client/queries';
import { newId } from './platform/ids';

export type NewClub = RequestOf<typeof api.createClub>['body'];
export type ClubChanges = RequestOf<typeof api.changeClub>['body'];

async function keep(club: Club): Promise<Club> {
  setApiData(api.getClub, { params: { clubId: club.id } }, club);
  await refetchApi(api.listMyClubs);
  return club;
}

export async function fetchClub(clubId: string): Promise<Club> {
  return keep(await call(api.getClub, { params: { clubId } }));
}

/** The caller keeps `id` across retries, so that a lost reply cannot create two. */
export async function createClub(wanted: NewClub & { id: string }): Promise<Club> {
  const club = await call(api.createClub, { body: wanted });
  const stations = firstStations(wanted, newId);
  const labelsOf = (list: Club['stations']): string => list.map(({ label }) => label).join();
  if (club.name === wanted.name && labelsOf(club.stations) === labelsOf(stations))
    return keep(club);
  // An earlier try got through, and the form has changed since.
  return changeClub(club.id, { name: wanted.name, stations });
}

export async function changeClub(clubId: string, changes: ClubChanges): Promise<Club> {
  return keep(await call(api.changeClub, { params: { clubId }, body: changes }));
}

export async function deleteClub(clubId: string): Promise<void> {
  await call(api.deleteClub, { params: { clubId } });
  await refetchApi(api.listMyClubs);
}

export async function renewInviteCode(clubId: string): Promise<Club> {
  return keep(await call(api.renewInviteCode, { params: { clubId } }));
}

export async function joinClub(code: string): Promise<MyClub> {
  const club = await call(api.joinClub, { body: { code } });
  await refetchApi(api.listMyClubs);
  return club;
}

export async function leaveClub(clubId: string): Promise<void> {
  await call(api.leaveClub, { params: { clubId } });
  await refetchApi(api.listMyClubs);
}

export async function withdrawRequest(clubId: string): Promise<void> {
  await call(api.withdrawRequest, { params: { clubId } });
  await refetchApi(api.listMyClubs);
}

export async function dismissClubNotice(noticeId: string): Promise<void> {
  await call(api.dismissClubNotice, { params: { noticeId } });
  await refetchApi(api.listClubNotices);
}
