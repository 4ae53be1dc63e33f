import type { User } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import type { Context } from '../context';
import { findScreen } from '../http/screenAccess';

export type Address = { email: string } | { phone: string };

async function findUser({ db }: Context, by: Address | { id: string }): Promise<User> {
  const { email, phone, ...user } = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'avatarUrl', 'createdAt', 'email', 'phone'])
    .where((eb) => eb.and(by))
    .executeTakeFirstOrThrow();
  return { ...user, address: email ?? phone ?? undefined };
}

export async function readUser(context: Context, id: string): Promise<User> {
  const user = await findUser(context, { id });
  const { clubId, stationId = null } = (await findScreen(context.db, id)) ?? {};
  return clubId ? { ...user, screen: { clubId, stationId } } : user;
}

/** The account at an address, made on first use. */
export async function ensureUser(
  context: Context,
  address: Address,
  displayName = '',
): Promise<User> {
  await context.db
    .insertInto('users')
    .values({ ...address, id: randomUUID(), displayName, createdAt: context.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return findUser(context, address);
}
