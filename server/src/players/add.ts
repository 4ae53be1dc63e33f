import { PLAYER_LIMITS, TakenNames } from '@club-scoreboard/core';

import { batches } from '../database/batches';
import type { Database } from '../database/open';
import { Refusal } from '../Refusal';
import { findPlayers, hasRecord } from './find';
import { lastingNames } from './names';
import { newResultKey } from './results';

export interface NewPlayer {
  playerId: string;
  name: string;
}

/** An account's id is its player's in every club, so nobody else may have it. */
async function refuseAccountIds(db: Database, ids: string[]): Promise<void> {
  const account = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', ids)
    .executeTakeFirst();
  if (account) throw new Refusal('not_found', 'Player not found');
}

export async function checkRegularCount(db: Database, clubId: string): Promise<void> {
  const { count } = await db
    .selectFrom('players')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where((eb) => eb.and({ clubId, kind: 'regular' }))
    .executeTakeFirstOrThrow();
  const most = PLAYER_LIMITS.regularsPerClub;
  if (count > most) throw new Refusal('limit_reached', `A club has ${most} regulars at most`);
}

/** An id that the club has already is left as it is. The club must be locked. */
export async function addPlayers(
  db: Database,
  clubId: string,
  kind: 'regular' | 'guest',
  players: readonly NewPlayer[],
): Promise<void> {
  const taken = new TakenNames(await lastingNames(db, clubId));
  const names = new Map(players.map(({ playerId, name }) => [playerId, name]));
  for (const ids of batches([...names.keys()])) {
    const known = await findPlayers(db, clubId, ids);
    const newIds = ids.filter((id) => !known.has(id));
    if (newIds.length === 0) continue;
    await refuseAccountIds(db, newIds);
    const rows = newIds.map((id) => {
      const name = names.get(id) ?? '';
      return {
        clubId,
        id,
        keptId: id,
        kind,
        name,
        shownName: taken.take(name),
        resultKey: newResultKey(),
      };
    });
    await db.insertInto('players').values(rows).execute();
    if (kind === 'regular') await checkRegularCount(db, clubId);
  }
}

/** Deletes those of these regulars and guests who have no check-in, no seat and no part in a merge. */
export async function removeUnusedPlayers(
  db: Database,
  clubId: string,
  playerIds: readonly string[],
): Promise<void> {
  for (const ids of batches(playerIds)) {
    await db
      .deleteFrom('players')
      .where('clubId', '=', clubId)
      .where('userId', 'is', null)
      .where('id', 'in', ids)
      .where('mergedInto', 'is', null)
      .where((eb) => eb.not(hasRecord('players')))
      .where(
        'id',
        'not in',
        db.selectFrom('matchPlayers').select('playerId').where('playerId', 'in', ids),
      )
      .execute();
  }
}
