import { CHEMISTRY_MIN_MATCHES, type Period, type Sport, SPORTS } from '@club-scoreboard/core';
import { type RawBuilder, sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { setImmediate } from 'node:timers/promises';

import { batches } from '../database/batches';
import type { Database } from '../database/open';

/** The date of each result, as a number: 20261103. */
type Days = number[];

export interface Outcomes {
  won: Days;
  lost: Days;
}

interface Versioned {
  resultKey: number;
  resultsVersion?: number;
}

interface ResultDays extends Versioned {
  sports: Record<Sport, Outcomes>;
  /** Of the matches in which they covered that many. */
  queens: { queens: number; days: Days }[];
  /** Those with enough matches for Chemistry. A pair belongs to the lower of its two keys. */
  pairs: (Outcomes & { sport: Sport; partner: number })[];
}

type DaysByKey = Map<number, ResultDays>;

/** About 25 MB. */
const RESULTS_KEPT = 2_000_000;
/** What a player costs beside their results, in results. */
const PLAYER_SIZE = 50;
/** A SQLite query blocks the process, so live points get a turn after each of these. */
const PLAYERS_PER_TURN = 50;

const caches = new WeakMap<Database, LRUCache<number, ResultDays>>();

function daysOf(date = sql`date`): RawBuilder<string | null> {
  return sql`replace(string_agg(${date}, ','), '-', '')`;
}

function parseDays(days: string | null): Days {
  return JSON.parse(`[${days ?? ''}]`) as Days;
}

async function readDays(db: Database, keys: number[]): Promise<DaysByKey> {
  const own = (sport: Sport, won: number): RawBuilder<string | null> =>
    sql`(select ${daysOf()} from results
      where player = "resultKey" and sport = ${sql.lit(sport)} and won = ${sql.lit(won)})`;
  const players = await db
    .selectFrom('players')
    .select(['resultKey', 'resultsVersion'])
    .select([own('tt', 1).as('ttWon'), own('tt', 0).as('ttLost')])
    .select([own('carrom', 1).as('carromWon'), own('carrom', 0).as('carromLost')])
    .where('resultKey', 'in', keys)
    .execute();
  const byKey: DaysByKey = new Map();
  for (const { resultKey, resultsVersion, ...days } of players) {
    const sports = {
      tt: { won: parseDays(days.ttWon), lost: parseDays(days.ttLost) },
      carrom: { won: parseDays(days.carromWon), lost: parseDays(days.carromLost) },
    };
    byKey.set(resultKey, { resultKey, resultsVersion, sports, queens: [], pairs: [] });
  }

  const results = db.selectFrom('results').select('player').where('player', 'in', keys);
  const withQueens = await results
    .select(['queens', daysOf().as('days')])
    .where('queens', '>', sql.lit(0))
    .groupBy(['player', 'queens'])
    .execute();
  for (const { player, queens, days } of withQueens) {
    byKey.get(player)?.queens.push({ queens, days: parseDays(days) });
  }

  for (const sport of SPORTS) {
    const pairs = await results
      .select('partner')
      .select(daysOf(sql`case won when 1 then date end`).as('won'))
      .select(daysOf(sql`case won when 0 then date end`).as('lost'))
      .where('sport', '=', sql.lit(sport))
      .whereRef('player', '<', 'partner')
      .groupBy(['player', 'partner'])
      .having((eb) => eb.fn.countAll(), '>=', CHEMISTRY_MIN_MATCHES)
      .$narrowType<{ partner: number }>()
      .execute();
    for (const { player, partner, won, lost } of pairs) {
      byKey.get(player)?.pairs.push({ sport, partner, won: parseDays(won), lost: parseDays(lost) });
    }
  }
  return byKey;
}

function sizeOf({ sports }: ResultDays): number {
  return Object.values(sports).reduce(
    (sum, { won, lost }) => sum + won.length + lost.length,
    PLAYER_SIZE,
  );
}

/**
 * Every open leaderboard is fetched again after each finish, and reading all of a large club's
 * results is slow. So they are kept, and only those players are read again whose results changed.
 */
export async function readResultDays(
  db: Database,
  players: readonly Versioned[],
): Promise<DaysByKey> {
  const kept = caches.get(db) ?? new LRUCache({ maxSize: RESULTS_KEPT, sizeCalculation: sizeOf });
  caches.set(db, kept);
  const found: DaysByKey = new Map();
  const isUnread = ({ resultKey, resultsVersion }: Versioned): boolean => {
    const days = kept.get(resultKey);
    if (days && days.resultsVersion === resultsVersion) found.set(resultKey, days);
    return !found.has(resultKey);
  };
  for (const some of batches(players.filter(isUnread), PLAYERS_PER_TURN)) {
    await setImmediate();
    // Another request may have read them meanwhile.
    const keys = some.filter(isUnread).map(({ resultKey }) => resultKey);
    if (keys.length === 0) continue;
    for (const [key, days] of await readDays(db, keys)) {
      found.set(key, days);
      kept.set(key, days);
    }
  }
  return found;
}

/** Gives a function that counts the days which lie in the period. */
export function countIn({ from = '0', to = '9999-12-31' }: Period): (days: Days) => number {
  const [first = 0, last = 0] = [from, to].map((date) => Number(date.replaceAll('-', '')));
  return (days) => days.reduce((count, day) => count + Number(day >= first && day <= last), 0);
}
