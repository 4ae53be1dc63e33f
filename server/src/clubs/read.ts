import {
  closingTime,
  isStaff,
  shownName,
  SPORTS,
  type Club,
  type Member,
  type MyClub,
  type Sport,
} from '@club-scoreboard/core';

import type { Context } from '../context';
import type { Database } from '../database/open';
import type { ClubRow } from '../database/tables';
import type { Membership } from '../http/access';
import { nameInClub } from '../players/names';
import { selectPeople } from '../players/people';
import { Refusal } from '../Refusal';
import { NIGHT_RULE_COLUMNS, nightRulesOf } from './nightRules';
import { findOpenSession } from './openSession';

type Standing = Member['status'];
export const STANDINGS: Standing[] = ['pending', 'active'];

function sportsOf(stations: { sport: Sport }[]): Sport[] {
  return SPORTS.filter((sport) => stations.some((one) => one.sport === sport));
}

export async function readClubName(db: Database, clubId: string): Promise<string> {
  const club = db.selectFrom('clubs').select('name').where('id', '=', clubId);
  return (await club.executeTakeFirstOrThrow()).name;
}

export async function findInvitingClub(
  { db }: Context,
  code: string,
): Promise<Pick<ClubRow, 'id' | 'name' | 'autoApprove'>> {
  return db
    .selectFrom('clubs')
    .select(['id', 'name', 'autoApprove'])
    .where('inviteCode', '=', code)
    .executeTakeFirstOrThrow(() => new Refusal('code_not_found', 'Code not found'));
}

async function countRequests({ db }: Context, clubId: string): Promise<number> {
  const { count } = await db
    .selectFrom('memberships')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('clubId', '=', clubId)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  return count;
}

export async function readClub(context: Context, { clubId, role }: Membership): Promise<Club> {
  const club = await context.db
    .selectFrom('clubs')
    .select(['id', 'name', 'inviteCode', 'autoApprove', 'rulesText', 'createdAt'])
    .select(NIGHT_RULE_COLUMNS)
    .where('id', '=', clubId)
    .executeTakeFirstOrThrow();
  const stations = await context.db
    .selectFrom('stations')
    .select(['id', 'sport', 'label'])
    .where('clubId', '=', clubId)
    .where('removedAt', 'is', null)
    .orderBy('position')
    .execute();
  return {
    ...club,
    stations,
    sports: sportsOf(stations),
    autoApprove: club.autoApprove === 1,
    ...nightRulesOf(club),
    myRole: role,
    inviteCode: isStaff(role) ? club.inviteCode : null,
    ...(isStaff(role) && { inviteLink: `${context.publicUrl()}/join?code=${club.inviteCode}` }),
    pendingRequests: isStaff(role) ? await countRequests(context, clubId) : 0,
  };
}

/** The user ids of the people here tonight, null for those with no account; or null with no night open. */
async function whoIsHere({ db, now }: Context, clubId: string): Promise<(string | null)[] | null> {
  const session = await findOpenSession(db, clubId);
  if (!session || closingTime(session.openedAt) <= now()) return null;
  const people = await selectPeople(db)
    .where('sessionId', '=', session.id)
    .where('checkedOutAt', 'is', null)
    .execute();
  return people.map((person) => person.userId);
}

export async function listMyClubs(context: Context, userId: string): Promise<MyClub[]> {
  const clubs = await context.db
    .selectFrom('memberships')
    .innerJoin('clubs', 'clubs.id', 'memberships.clubId')
    .select(['clubs.id', 'name', 'role', 'status'])
    .where('userId', '=', userId)
    .where('status', 'in', STANDINGS)
    .orderBy('joinedAt')
    .orderBy('clubs.id')
    .$narrowType<{ status: Standing }>()
    .execute();
  return Promise.all(
    clubs.map(async (club) => {
      const stations = await context.db
        .selectFrom('stations')
        .select('sport')
        .distinct()
        .where('clubId', '=', club.id)
        .where('removedAt', 'is', null)
        .execute();
      const here = club.status === 'active' ? await whoIsHere(context, club.id) : null;
      return {
        ...club,
        sports: sportsOf(stations),
        checkedIn: here?.includes(userId) ?? false,
        peopleHere: here?.length ?? null,
      };
    }),
  );
}

const BY_NAME = new Intl.Collator('en');

export async function listMembers({ db }: Context, viewer: Membership): Promise<Member[]> {
  const members = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'avatarUrl', 'role', 'status', 'joinedAt'])
    .select(nameInClub('memberships.clubId', 'memberships.userId').as('name'))
    .where('clubId', '=', viewer.clubId)
    .where('status', 'in', isStaff(viewer.role) ? STANDINGS : ['active'])
    .orderBy('joinedAt')
    .$narrowType<{ status: Standing }>()
    .execute();
  return members
    .map((member) => ({ ...member, name: shownName(member.name) }))
    .sort((first, second) => BY_NAME.compare(first.name, second.name));
}
