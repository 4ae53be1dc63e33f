import type { User } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import type { Context } from '../context';

export type Address = { email: string } | { phone: string };

const USER_COLUMNS = ['id', 'displayName', 'avatarUrl', 'createdAt'] as const;

export function readUser({ db }: Context, userId: string): Promise<User> {
  return db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** The account at an address, made on first use. */
export async function ensureUser(
  { db, now }: Context,
  address: Address,
  displayName = '',
): Promise<User> {
  await db
    .insertInto('users')
    .values({ ...address, id: randomUUID(), displayName, createdAt: now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where((eb) => eb.and(address))
    .executeTakeFirstOrThrow();
}
