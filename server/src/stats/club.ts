import {
  byWins,
  CHEMISTRY_MIN_MATCHES,
  CHEMISTRY_PAIRS,
  type NamedPlayer,
  type Period,
  type Sport,
  type SportStats,
  type Stats,
  type Tally,
} from '@club-scoreboard/core';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../database/open';
import type { Tables } from '../database/tables';
import { isActive } from '../players/find';

function inPeriod({ from, to }: Period): RawBuilder<unknown> {
  return sql`${from ? sql`and date >= ${from}` : sql``} ${to ? sql`and date <= ${to}` : sql``}`;
}

/** The club's present members and regulars. */
function listed(db: Database, clubId: string): SelectQueryBuilder<Tables, 'players', object> {
  return db
    .selectFrom('players')
    .where('clubId', '=', clubId)
    .where('kind', '!=', 'guest')
    .where(isActive('players'));
}

async function readTopPairs(
  db: Database,
  clubId: string,
  sport: Sport,
  period: Period,
): Promise<(Tally & { player: number; partner: number })[]> {
  // Without the `case`, SQLite would test the partner first, by looking up every possible pair.
  const { rows } = await sql<Tally & { player: number; partner: number }>`
    with listed as ${listed(db, clubId).select('resultKey')}
    select player, partner, sum(won) as wins, count(*) - sum(won) as losses from results
    where sport = ${sql.lit(sport)} and player in (select * from listed) and player < partner
      ${inPeriod(period)}
    group by player, partner
    having case when count(*) >= ${CHEMISTRY_MIN_MATCHES} then partner in (select * from listed) end
    order by sum(won) * 1.0 / count(*) desc, wins desc, player, partner
    limit ${CHEMISTRY_PAIRS}`.execute(db);
  return rows;
}

export async function readClubStats(db: Database, clubId: string, period: Period): Promise<Stats> {
  const ownResults = sql`from results where player = "resultKey" ${inPeriod(period)}`;
  // Counting a range of the index for each figure takes half the time of grouping the same rows.
  const count = (sport: Sport, won: number): RawBuilder<number> =>
    sql`(select count(*) ${ownResults} and sport = ${sql.lit(sport)} and won = ${sql.lit(won)})`;
  const rows = await listed(db, clubId)
    .select(['id as playerId', 'userId', 'shownName', 'resultKey'])
    .select([count('tt', 1).as('ttWins'), count('tt', 0).as('ttLosses')])
    .select([count('carrom', 1).as('carromWins'), count('carrom', 0).as('carromLosses')])
    .select(sql<number | null>`(select sum(queens) ${ownResults} and queens > 0)`.as('queens'))
    .orderBy('name')
    .orderBy('id')
    .execute();
  const named = ({ playerId, userId, shownName }: (typeof rows)[number]): NamedPlayer => ({
    playerId,
    userId,
    name: shownName,
  });

  const inSport = async (sport: Sport): Promise<SportStats> => ({
    players: rows
      .map((row) => ({
        wins: row[`${sport}Wins`],
        losses: row[`${sport}Losses`],
        queens: sport === 'carrom' ? (row.queens ?? 0) : 0,
        ...named(row),
      }))
      .filter(({ wins, losses }) => wins + losses > 0)
      .sort(byWins),
    pairs: (await readTopPairs(db, clubId, sport, period)).map(({ player, partner, ...tally }) => ({
      ...tally,
      players: [player, partner]
        .flatMap((key) => rows.find(({ resultKey }) => resultKey === key) ?? [])
        .map(named),
    })),
  });
  return { tt: await inSport('tt'), carrom: await inSport('carrom') };
}
