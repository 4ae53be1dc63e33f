import { type ClubScreen, SCREENS_PER_CLUB, type SignedIn } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import { renewSignIn } from '../accounts/signIns';
import { lockClub, tellClub, tellUser } from '../live/changes';
import type { Context, Transaction } from '../context';
import type { Database } from '../database/open';
import { Refusal } from '../Refusal';

export interface ScreenPlace {
  clubId: string;
  screenId: string;
  stationId: string | null;
}

function screenName(stationLabel: string | null): string {
  return stationLabel === null ? 'Wall' : `${stationLabel} screen`;
}

export async function listScreens(db: Database, clubId: string): Promise<ClubScreen[]> {
  const rows = await db
    .selectFrom('screens')
    .leftJoin('stations', 'stations.id', 'screens.stationId')
    .select(['screens.id', 'screens.stationId', 'screens.createdAt', 'stations.label'])
    .where('screens.clubId', '=', clubId)
    .orderBy('screens.createdAt')
    .orderBy('screens.id')
    .execute();
  return rows.map(({ label, ...screen }) => ({ ...screen, name: screenName(label) }));
}

async function readLabel(db: Database, { clubId, stationId }: ScreenPlace): Promise<string | null> {
  if (stationId === null) return null;
  const station = await db
    .selectFrom('stations')
    .select('label')
    .where('id', '=', stationId)
    .where('clubId', '=', clubId)
    .where('removedAt', 'is', null)
    .executeTakeFirst();
  if (!station) throw new Refusal('not_found', 'Station not found');
  return station.label;
}

async function insertScreen(tx: Transaction, { clubId, screenId }: ScreenPlace): Promise<string> {
  if ((await listScreens(tx.db, clubId)).length >= SCREENS_PER_CLUB) {
    throw new Refusal('limit_reached', `A club can have ${SCREENS_PER_CLUB} screens at most`);
  }
  const userId = randomUUID();
  const createdAt = tx.now();
  await tx.db.insertInto('users').values({ id: userId, displayName: '', createdAt }).execute();
  await tx.db.insertInto('screens').values({ id: screenId, userId, clubId, createdAt }).execute();
  return userId;
}

/** Adds the screen, or moves it if it is there already. Gives the id of its user. */
export async function placeScreen(tx: Transaction, place: ScreenPlace): Promise<string> {
  const { clubId, screenId, stationId } = place;
  await lockClub(tx, clubId);
  const displayName = screenName(await readLabel(tx.db, place));
  const userId = (await findUserOf(tx.db, screenId)) ?? (await insertScreen(tx, place));
  await tx.db.updateTable('screens').set({ stationId }).where('userId', '=', userId).execute();
  await tx.db.updateTable('users').set({ displayName }).where('id', '=', userId).execute();
  tellClub(tx, clubId, 'screens');
  tellUser(tx, userId);
  return userId;
}

export async function findUserOf(db: Database, screenId: string): Promise<string | undefined> {
  const screen = await db
    .selectFrom('screens')
    .select('userId')
    .where('id', '=', screenId)
    .executeTakeFirst();
  return screen?.userId;
}

/** A screen has one sign-in, under its user's id, however often its token is asked for. */
export async function signInScreen(context: Context, userId: string): Promise<SignedIn> {
  await context.db
    .insertInto('signIns')
    .values({ id: userId, userId, expiresAt: context.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return renewSignIn(context, { userId, signInId: userId });
}

/** Its user stays, as the scorer of its matches. The id that staff gave it is free again. */
export async function removeScreen(
  tx: Transaction,
  clubId: string,
  screenId: string,
): Promise<void> {
  await lockClub(tx, clubId);
  const userId = await findUserOf(tx.db, screenId);
  if (!userId) return;
  await tx.db
    .updateTable('screens')
    .set({ id: randomUUID(), clubId: null })
    .where('userId', '=', userId)
    .execute();
  await tx.db.deleteFrom('signIns').where('userId', '=', userId).execute();
  await tx.db.deleteFrom('screenPairings').where('screenId', '=', screenId).execute();
  tx.afterCommit(() => tx.live.dropSignIn(userId));
  tellClub(tx, clubId, 'screens');
}
