import {
  byWinRate,
  CHEMISTRY_MIN_MATCHES,
  CHEMISTRY_PAIRS,
  type NamedPlayer,
  shownName,
  type Sport,
  type SportStats,
  type Stats,
} from '@club-scoreboard/core';

import { readUser } from '../accounts/users';
import type { Context } from '../context';
import type { Database } from '../database/open';
import { casualKey } from '../players/results';
import { readResults, tallyBy, totalOf } from './ownResults';

type Partner = NamedPlayer & { clubId: string };

/** By key, without guests and deleted accounts. A member is the same one in all their clubs. */
async function readPartners(
  db: Database,
  keys: number[],
  sport: Sport,
): Promise<Map<number | null, Partner>> {
  const partners = db
    .selectFrom('results')
    .select('partner')
    .where('player', 'in', keys)
    .where('sport', '=', sport);
  const rows = await db
    .selectFrom('players')
    .leftJoin('users', 'users.id', 'players.userId')
    .select([
      'resultKey',
      'players.clubId',
      'players.id as playerId',
      'userId',
      'shownName as name',
    ])
    .where('resultKey', 'in', partners)
    .where('players.kind', '!=', 'guest')
    .where('deletedAt', 'is', null)
    .orderBy('shownName')
    .execute();
  const byId = new Map(rows.map(({ resultKey, ...player }) => [player.playerId, player]));
  return new Map(rows.map((row) => [row.resultKey, byId.get(row.playerId) ?? row]));
}

/** Over all the account's clubs and casual matches. */
export async function readMyStats(context: Context, userId: string): Promise<Stats> {
  const { db } = context;
  const inClubs = await db
    .selectFrom('players')
    .select(['resultKey', 'shownName'])
    .where((eb) => eb.and({ id: userId, userId }))
    .orderBy('shownName', 'desc')
    .execute();
  const name = inClubs[0]?.shownName ?? shownName((await readUser(context, userId)).displayName);
  const me = { playerId: userId, userId, name };
  const keys = [casualKey(userId), ...inClubs.map(({ resultKey }) => resultKey)];

  const inSport = async (sport: Sport): Promise<SportStats> => {
    const partners = await readPartners(db, keys, sport);
    const results = await readResults(db, keys, sport);
    const pairs = [...tallyBy(results, ({ partner }) => [partners.get(partner)])]
      .filter(([, { wins, losses }]) => wins + losses >= CHEMISTRY_MIN_MATCHES)
      .sort(([first], [second]) => (first.playerId < second.playerId ? -1 : 1))
      .map(([{ clubId, ...partner }, tally]) => ({ ...tally, clubId, players: [me, partner] }))
      .sort(byWinRate);
    return {
      players: results.length > 0 ? [{ ...me, ...totalOf(results) }] : [],
      pairs: pairs.slice(0, CHEMISTRY_PAIRS),
    };
  };
  return { tt: await inSport('tt'), carrom: await inSport('carrom') };
}
