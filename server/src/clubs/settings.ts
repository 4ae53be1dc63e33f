import {
  SPORTS,
  STATION_NOUNS,
  type api,
  type Club,
  type ParsedRequestOf,
  type Sport,
  type Station,
} from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import type { Transaction } from '../context';
import { toFlag } from '../database/flag';
import type { Membership } from '../http/access';
import { publishTonight } from '../night/tonight';
import { lockClub, tellClub, tellUser } from './changes';
import { newInviteCode } from './inviteCodes';
import { checkRoomForClub } from './members';
import { readNightRules } from './nightRules';
import { readClub } from './read';
import { saveStations } from './stations';

type NewClub = ParsedRequestOf<typeof api.createClub>['body'];
type ClubChanges = ParsedRequestOf<typeof api.changeClub>['body'];

function firstStations({ sports, tableCount, boardCount }: NewClub): Station[] {
  const counts: Record<Sport, number | undefined> = { tt: tableCount, carrom: boardCount };
  return SPORTS.filter((sport) => sports.includes(sport)).flatMap((sport) =>
    Array.from({ length: counts[sport] ?? 0 }, (_, index) => ({
      id: randomUUID(),
      sport,
      label: `${STATION_NOUNS[sport]} ${index + 1}`,
    })),
  );
}

export async function createClub(tx: Transaction, userId: string, club: NewClub): Promise<Club> {
  await checkRoomForClub(tx, userId);
  const owner: Membership = { clubId: randomUUID(), userId, role: 'owner' };
  await tx.db
    .insertInto('clubs')
    .values({
      id: owner.clubId,
      name: club.name,
      inviteCode: newInviteCode(),
      autoApprove: 0,
      winnerStays: 0,
      rejoinQueue: 1,
      usualGames: '{}',
      rulesText: '',
      createdAt: tx.now(),
      version: 0,
    })
    .execute();
  await tx.db
    .insertInto('memberships')
    .values({ ...owner, status: 'active', joinedAt: tx.now(), namesake: 1 })
    .execute();
  await saveStations(tx, owner.clubId, firstStations(club));
  tellUser(tx, userId);
  return readClub(tx, owner);
}

export async function changeClub(
  tx: Transaction,
  staff: Membership,
  { stations, usualGames, ...changes }: ClubChanges & { inviteCode?: string },
): Promise<Club> {
  const { clubId } = staff;
  await lockClub(tx, clubId);
  const before = await readNightRules(tx.db, clubId);
  await tx.db
    .updateTable('clubs')
    .set({
      ...changes,
      autoApprove: toFlag(changes.autoApprove),
      winnerStays: toFlag(changes.winnerStays),
      rejoinQueue: toFlag(changes.rejoinQueue),
      usualGames: JSON.stringify({ ...before.usualGames, ...usualGames }),
    })
    .where('id', '=', clubId)
    .execute();
  for (const sport of SPORTS.filter((one) => usualGames?.[one])) {
    await tx.db
      .updateTable('stations')
      .set({ lastSetup: null })
      .where((eb) => eb.and({ clubId, sport }))
      .execute();
  }
  if (stations) await saveStations(tx, clubId, stations);
  await publishTonight(tx, clubId);
  tellClub(tx, clubId, 'details');
  return readClub(tx, staff);
}
