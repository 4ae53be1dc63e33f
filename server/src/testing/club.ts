import { api, type Club, type RequestOf } from '@club-scoreboard/core';

import type { TestServer, TestUser } from './server';

export interface TestClub<Names extends readonly string[]> {
  /** As its owner sees it. */
  club: Club;
  clubId: string;
  /** `{ clubId }`, for a route's `params`. */
  params: { clubId: string };
  owner: TestUser;
  members: { [Index in keyof Names]: TestUser };
}

export async function addMember(owner: TestUser, club: Club, member: TestUser): Promise<TestUser> {
  await member.call(api.joinClub, { body: { code: club.inviteCode ?? '' } });
  await owner.call(api.approveMember, { params: { clubId: club.id, userId: member.id }, body: {} });
  return member;
}

/** A club with three tables and two boards, its owner Olive, and an approved member per name. */
export async function createTestClub<const Names extends readonly string[]>(
  server: TestServer,
  names: Names,
  details: Partial<RequestOf<typeof api.createClub>['body']> = {},
): Promise<TestClub<Names>> {
  const owner = await server.signIn('Olive');
  const club = await owner.call(api.createClub, {
    body: { name: 'Riverside', sports: ['tt', 'carrom'], tableCount: 3, boardCount: 2, ...details },
  });
  const members: TestUser[] = [];
  for (const name of names) members.push(await addMember(owner, club, await server.signIn(name)));
  return {
    club,
    clubId: club.id,
    params: { clubId: club.id },
    owner,
    members: members as TestClub<Names>['members'],
  };
}
