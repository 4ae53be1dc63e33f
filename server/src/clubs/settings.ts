import {
  allUsualGames,
  firstStations,
  mergeStations,
  SPORTS,
  stationListSchema,
  type api,
  type Club,
  type ParsedRequestOf,
  type Station,
} from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import type { Transaction } from '../context';
import { toFlag } from '../database/flag';
import { type Membership, requireMembership } from '../http/access';
import { lockClub, tellClub, tellUser } from '../live/changes';
import { saveMemberPlayer } from '../players/members';
import { changedElsewhere, checkUnchanged } from './conflicts';
import { newInviteCode } from './inviteCodes';
import { checkRoomForClub, requireOwner } from './members';
import { readClub } from './read';
import { saveStations } from './stations';

type NewClub = ParsedRequestOf<typeof api.createClub>['body'];
type ClubChanges = ParsedRequestOf<typeof api.changeClub>['body'];

// A switch is left out: two people who change it want the same value.
const SETTING_NOUNS = {
  name: "the club's name",
  rulesText: 'the rules',
  winnerStaysCap: 'the limit on wins in a row',
};
const USUAL_GAME_NOUNS = { tt: 'the usual table tennis game', carrom: 'the usual carrom game' };

/** A repeat of its id answers with the club that the first request made. */
export async function createClub(tx: Transaction, userId: string, club: NewClub): Promise<Club> {
  const owner: Membership = { clubId: club.id ?? randomUUID(), userId, role: 'owner' };
  const added = await tx.db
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
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) {
    requireOwner(await requireMembership(tx.db, owner.clubId, userId));
    return readClub(tx, owner);
  }
  await checkRoomForClub(tx, userId);
  await tx.db
    .insertInto('memberships')
    .values({ ...owner, status: 'active', joinedAt: tx.now() })
    .execute();
  await saveMemberPlayer(tx.db, owner.clubId, userId);
  await saveStations(tx, owner.clubId, firstStations(club, randomUUID));
  tellUser(tx, userId);
  return readClub(tx, owner);
}

/** Given the list that the caller started from, what others have changed since is kept. */
function stationsToSave(was: Station[] | undefined, edited: Station[], club: Club): Station[] {
  if (!was) return edited;
  const { stations, conflict } = mergeStations(was, edited, club.stations);
  if (conflict || !stationListSchema.safeParse(stations).success) {
    throw changedElsewhere('the tables or boards');
  }
  return stations;
}

export async function changeClub(
  tx: Transaction,
  staff: Membership,
  { was, stations, usualGames, ...changes }: ClubChanges & { inviteCode?: string },
): Promise<Club> {
  const { clubId } = staff;
  await lockClub(tx, clubId);
  const club = await readClub(tx, staff);
  checkUnchanged(SETTING_NOUNS, { was, wanted: changes, current: club });
  checkUnchanged(USUAL_GAME_NOUNS, {
    was: was?.usualGames,
    wanted: usualGames,
    current: allUsualGames(club),
  });
  await tx.db
    .updateTable('clubs')
    .set({
      ...changes,
      autoApprove: toFlag(changes.autoApprove),
      winnerStays: toFlag(changes.winnerStays),
      rejoinQueue: toFlag(changes.rejoinQueue),
      usualGames: JSON.stringify({ ...club.usualGames, ...usualGames }),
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
  if (stations) await saveStations(tx, clubId, stationsToSave(was?.stations, stations, club));
  await tx.reactions.clubChanged(tx, clubId);
  tellClub(tx, clubId, 'details');
  return readClub(tx, staff);
}
