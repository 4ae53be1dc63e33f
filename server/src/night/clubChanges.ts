import { lockClub } from '../live/changes';
import type { Transaction } from '../context';
import { lockMatch } from '../matches/rows';
import { updateMatch } from '../matches/update';
import { saveMemberPlayer } from '../players/members';
import { Refusal } from '../Refusal';
import { sendHome } from './checkIns';
import { listPeople } from './people';
import { lockNight } from './sessions';
import { publishTonight } from './tonight';

async function openScoringOf(tx: Transaction, sessionId: string, userId: string): Promise<void> {
  const scored = await tx.db
    .selectFrom('matches')
    .select('id')
    .where('sessionId', '=', sessionId)
    .where('status', '=', 'live')
    .where('scorerId', '=', userId)
    .execute();
  for (const { id } of scored) {
    const match = await lockMatch(tx, id);
    const scorerTurn = match.scorerTurn + 1;
    await updateMatch(tx, match, { scorerId: null, scorerDevice: null, scorerTurn });
  }
}

/** Checks them out and leaves what they were scoring open to claim. A match they play goes on. */
export async function memberLeft(tx: Transaction, clubId: string, userId: string): Promise<void> {
  const session = await lockNight(tx, clubId);
  if (!session) return;
  for (const person of await listPeople(tx.db, session.id)) {
    if (person.userId === userId) await sendHome(tx, person.checkInId);
  }
  await openScoringOf(tx, session.id, userId);
  await publishTonight(tx, clubId);
}

/** Call it once the new name is stored. */
export async function userRenamed(tx: Transaction, userId: string): Promise<void> {
  const clubs = await tx.db
    .selectFrom('memberships')
    .select(['clubId', 'status'])
    .where('userId', '=', userId)
    .orderBy('clubId')
    .execute();
  for (const { clubId } of clubs) await lockClub(tx, clubId);
  for (const { clubId } of clubs) await saveMemberPlayer(tx.db, clubId, userId);
  for (const { clubId, status } of clubs) {
    if (status !== 'pending') await publishTonight(tx, clubId);
  }
}

/** Call it once the stations are marked as removed, and `publishTonight` after it. */
export async function retireStations({ db }: Transaction, stationIds: string[]): Promise<void> {
  if (stationIds.length === 0) return;
  const inPlay = await db
    .selectFrom('stationUses')
    .innerJoin('stations', 'stations.id', 'stationUses.stationId')
    .select('label')
    .where('stationId', 'in', stationIds)
    .where('heldUntil', 'is', null)
    .executeTakeFirst();
  if (inPlay) {
    const advice = 'Finish its match or free it first.';
    throw new Refusal('station_busy', `${inPlay.label} is in use. ${advice}`);
  }
  await db.deleteFrom('stationUses').where('stationId', 'in', stationIds).execute();

  // A sport's queue goes with its last station.
  const club = db.selectFrom('stations').select('clubId').where('id', 'in', stationIds);
  const night = db.selectFrom('sessions').select('id').where('clubId', 'in', club);
  const sports = db.selectFrom('stations').select('sport').where('clubId', 'in', club);
  await db
    .deleteFrom('queueEntries')
    .where('sessionId', 'in', night.where('closedAt', 'is', null))
    .where('sport', 'not in', sports.where('removedAt', 'is', null))
    .execute();
}
