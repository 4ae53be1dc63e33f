import { api, type Club, type MyClub, type RequestOf } from '@club-scoreboard/core';

import { call } from './client/api';
import { refetchApi, setApiData } from './client/queries';

export type NewClub = RequestOf<typeof api.createClub>['body'];
export type ClubChanges = RequestOf<typeof api.changeClub>['body'];

async function keep(club: Club): Promise<Club> {
  setApiData(api.getClub, { params: { clubId: club.id } }, club);
  await refetchApi(api.listMyClubs);
  return club;
}

export async function createClub(club: NewClub): Promise<Club> {
  return keep(await call(api.createClub, { body: club }));
}

export async function changeClub(clubId: string, changes: ClubChanges): Promise<Club> {
  return keep(await call(api.changeClub, { params: { clubId }, body: changes }));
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
