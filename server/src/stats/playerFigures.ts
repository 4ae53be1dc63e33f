import {
  CHEMISTRY_MIN_MATCHES,
  type Period,
  type Sport,
  SPORTS,
  type Tally,
} from '@club-scoreboard/core';
import { type RawBuilder, sql } from 'kysely';
import { LRUCache } from 'lru-cache';

import { batches } from '../database/batches';
import type { Database } from '../database/open';

interface Versioned {
  resultKey: number;
  resultsVersion?: number;
}

export interface PairTally extends Tally {
  sport: Sport;
  player: number;
  partner: number;
}

export interface PlayerFigures extends Versioned, Record<`${Sport}${'Wins' | 'Losses'}`, number> {
  queens: number | null;
  /** Those with enough matches for Chemistry. A pair belongs to the lower of its two keys. */
  pairs: PairTally[];
}

type FiguresByKey = Map<number, PlayerFigures>;

const PERIODS_KEPT = 50;
const counted = new WeakMap<Database, LRUCache<string, FiguresByKey>>();

async function countFigures(
  db: Database,
  keys: number[],
  { from, to }: Period,
): Promise<FiguresByKey> {
  const inPeriod = sql`${from ? sql`and date >= ${from}` : sql``} ${to ? sql`and date <= ${to}` : sql``}`;
  const ownResults = sql`from results where player = "resultKey" ${inPeriod}`;
  // Counting a range of the index for each figure takes half the time of grouping the same rows.
  const count = (sport: Sport, won: number): RawBuilder<number> =>
    sql`(select count(*) ${ownResults} and sport = ${sql.lit(sport)} and won = ${sql.lit(won)})`;
  const rows = await db
    .selectFrom('players')
    .select(['resultKey', 'resultsVersion'])
    .select([count('tt', 1).as('ttWins'), count('tt', 0).as('ttLosses')])
    .select([count('carrom', 1).as('carromWins'), count('carrom', 0).as('carromLosses')])
    .select(sql<number | null>`(select sum(queens) ${ownResults} and queens > 0)`.as('queens'))
    .where('resultKey', 'in', keys)
    .execute();
  const figures: FiguresByKey = new Map(rows.map((row) => [row.resultKey, { pairs: [], ...row }]));
  for (const sport of SPORTS) {
    const pairs = await sql<PairTally>`
      select ${sql.lit(sport)} as sport, player, partner, sum(won) as wins, count(*) - sum(won) as losses
      from results
      where sport = ${sql.lit(sport)} and player in (${sql.join(keys)}) and player < partner ${inPeriod}
      group by player, partner having count(*) >= ${CHEMISTRY_MIN_MATCHES}`.execute(db);
    for (const pair of pairs.rows) figures.get(pair.player)?.pairs.push(pair);
  }
  return figures;
}

/**
 * Every open leaderboard is fetched again after each finish, and counting a large club holds up
 * live points. So only those players are counted again whose results have changed.
 */
export async function readPlayerFigures(
  db: Database,
  clubId: string,
  players: readonly Versioned[],
  period: Period,
): Promise<FiguresByKey> {
  const periods =
    counted.get(db) ??
    new LRUCache<string, FiguresByKey>({ max: PERIODS_KEPT, memoMethod: () => new Map() });
  counted.set(db, periods);
  const known = periods.memo([clubId, period.from, period.to].join());
  const changed = players
    .filter(
      ({ resultKey, resultsVersion }) => known.get(resultKey)?.resultsVersion !== resultsVersion,
    )
    .map(({ resultKey }) => resultKey);
  for (const keys of batches(changed)) {
    for (const [key, figures] of await countFigures(db, keys, period)) known.set(key, figures);
  }
  return known;
}
