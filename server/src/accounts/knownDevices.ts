import { deviceIdSchema } from '@club-scoreboard/core';

import type { Context } from '../context';
import type { Address } from './users';

const DEVICES_PER_ACCOUNT = 50;

/** Calls without a device id count as one device, which never becomes known. */
export function deviceFrom(header: string | undefined): string {
  return deviceIdSchema.safeParse(header).data ?? '';
}

/** Whether the device has signed in to the account at that address before. */
export async function isKnownDevice(
  { db }: Context,
  address: Address,
  deviceId: string,
): Promise<boolean> {
  const found = await db
    .selectFrom('users')
    .innerJoin('knownDevices', 'knownDevices.userId', 'users.id')
    .select('userId')
    .where((eb) => eb.and({ ...address, deviceId }))
    .executeTakeFirst();
  return found !== undefined;
}

export async function rememberDevice(
  { db, now }: Context,
  userId: string,
  deviceId: string,
): Promise<void> {
  if (!deviceId) return;
  const seenAt = now();
  await db
    .insertInto('knownDevices')
    .values({ userId, deviceId, seenAt })
    .onConflict((conflict) => conflict.columns(['userId', 'deviceId']).doUpdateSet({ seenAt }))
    .execute();
  const latest = db
    .selectFrom('knownDevices')
    .select('deviceId')
    .where('userId', '=', userId)
    .orderBy('seenAt', 'desc')
    .limit(DEVICES_PER_ACCOUNT);
  await db
    .deleteFrom('knownDevices')
    .where('userId', '=', userId)
    .where('deviceId', 'not in', latest)
    .execute();
}
