import { TakenNames } from '@club-scoreboard/core';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/open';
import type { PlayerRow } from '../database/tables';
import { isKnown } from './find';
import { selectPeople } from './people';

/** The name that an account goes by in a club, or its own where there is no club. */
export function nameInClub(clubIdColumn: string, userIdColumn: string): RawBuilder<string> {
  const [clubId, userId] = [sql.ref(clubIdColumn), sql.ref(userIdColumn)];
  return sql`coalesce(
    (select "shownName" from players as named where named."clubId" = ${clubId} and named.id = ${userId}),
    (select "displayName" from users as named where named.id = ${userId}))`;
}

/** Of members, regulars and those who ask to join. A guest holds a name for one night only. */
export async function lastingNames(db: Database, clubId: string, exceptId = ''): Promise<string[]> {
  const rows = await db
    .selectFrom('players')
    .select('shownName')
    .where('clubId', '=', clubId)
    .where('id', '!=', exceptId)
    .where('kind', '!=', 'guest')
    .where('mergedInto', 'is', null)
    .where(isKnown('players', ['active', 'pending']))
    .execute();
  return rows.map(({ shownName }) => shownName);
}

/** Names a player apart from the club's others, and from everyone they shared a night with. */
export async function giveName(
  db: Database,
  { clubId, id, name }: Pick<PlayerRow, 'clubId' | 'id' | 'name'>,
): Promise<void> {
  const ownIds = db
    .selectFrom('players')
    .select('id')
    .where((eb) => eb.and({ clubId, keptId: id }));
  const nights = db
    .selectFrom('sessions')
    .select('id')
    .where('clubId', '=', clubId)
    .where(
      'id',
      'in',
      db.selectFrom('checkIns').select('sessionId').where('playerId', 'in', ownIds),
    );
  const met = await db
    .selectFrom(selectPeople(db).where('checkIns.sessionId', 'in', nights).as('met'))
    .select('name')
    .distinct()
    .where('playerId', '!=', id)
    .execute();
  const taken = [...(await lastingNames(db, clubId, id)), ...met.map((other) => other.name)];
  await db
    .updateTable('players')
    .set({ name, shownName: new TakenNames(taken).take(name) })
    .where((eb) => eb.and({ clubId, id }))
    .execute();
  await db
    .updateTable('checkIns')
    .set({ alias: null })
    .where('playerId', 'in', ownIds)
    .where('alias', 'is not', null)
    .where('sessionId', 'in', nights)
    .execute();
}
