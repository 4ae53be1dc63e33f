import {
  byWins,
  CHEMISTRY_MIN_MATCHES,
  distinctName,
  type PairStats,
  type PlayerStats,
  type Sport,
  type SportStats,
  type Stats,
} from '@club-scoreboard/core';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/open';

const TOP_PAIRS = 10;

// Spelled as in the index "pairsByChemistry", so that the top pairs are read without a sort.
const WIN_RATE = sql`wins * 1.0 / (wins + losses)`;
const HAS_CHEMISTRY = sql<boolean>`kind = 'pair' and wins + losses >= ${sql.lit(CHEMISTRY_MIN_MATCHES)}`;

/** A club's totals list its present members; an account's list anyone who still has an account. */
export type Scope = { clubId: string } | { userId: string };

const idOf = (scope: Scope): string => ('clubId' in scope ? scope.clubId : scope.userId);

function isListed(scope: Scope, column: 'first' | 'second'): RawBuilder<boolean> {
  const person = sql.ref(`tallies.${column}`);
  return 'clubId' in scope
    ? sql`exists (select 1 from memberships
        where "clubId" = ${scope.clubId} and "userId" = ${person} and status = 'active')`
    : sql`exists (select 1 from users where id = ${person} and "deletedAt" is null)`;
}

/** A person's number in the club, or in a club that they share with the account. */
function namesakeOf(scope: Scope, column: string): RawBuilder<number | null> {
  const clubs =
    'clubId' in scope
      ? scope.clubId
      : sql`select "clubId" from memberships where "userId" = ${scope.userId}`;
  return sql`(select max(namesake) from memberships
    where "userId" = ${sql.ref(column)} and "clubId" in (${clubs}))`;
}

async function readPlayers(db: Database, scope: Scope, sport: Sport): Promise<PlayerStats[]> {
  const rows = await db
    .selectFrom('tallies')
    .innerJoin('users', 'users.id', 'tallies.first')
    .select(['first as userId', 'displayName as name', 'wins', 'losses', 'queens'])
    .select(namesakeOf(scope, 'tallies.first').as('namesake'))
    .where((eb) => eb.and({ scopeId: idOf(scope), kind: 'player', sport }))
    .where(sql`wins + losses`, '>', 0)
    .where(isListed(scope, 'first'))
    .orderBy('displayName')
    .execute();
  return rows
    .map(({ namesake, ...row }) => ({ ...row, name: distinctName(row.name, namesake) }))
    .sort(byWins);
}

async function readPairs(db: Database, scope: Scope, sport: Sport): Promise<PairStats[]> {
  const nameOf = (column: string): RawBuilder<string> =>
    sql`(select "displayName" from users where id = ${sql.ref(`top.${column}`)})`;
  const top = db
    .selectFrom('tallies')
    .select(['first', 'second', 'wins', 'losses'])
    .where((eb) => eb.and({ scopeId: idOf(scope), sport }))
    .where(HAS_CHEMISTRY)
    .where(isListed(scope, 'first'))
    .where(isListed(scope, 'second'))
    .orderBy(WIN_RATE, 'desc')
    .orderBy('wins', 'desc')
    .orderBy('first')
    .orderBy('second')
    .limit(TOP_PAIRS);
  const rows = await db
    .selectFrom(top.as('top'))
    .selectAll()
    .select([nameOf('first').as('firstName'), nameOf('second').as('secondName')])
    .select(namesakeOf(scope, 'top.first').as('firstNamesake'))
    .select(namesakeOf(scope, 'top.second').as('secondNamesake'))
    .orderBy(WIN_RATE, 'desc')
    .orderBy('wins', 'desc')
    .orderBy('first')
    .orderBy('second')
    .execute();
  return rows.map(({ wins, losses, ...row }) => ({
    wins,
    losses,
    players: [
      { userId: row.first, name: distinctName(row.firstName, row.firstNamesake) },
      { userId: row.second, name: distinctName(row.secondName, row.secondNamesake) },
    ],
  }));
}

export async function readStats(db: Database, scope: Scope): Promise<Stats> {
  const inSport = async (sport: Sport): Promise<SportStats> => ({
    players: await readPlayers(db, scope, sport),
    pairs: await readPairs(db, scope, sport),
  });
  return { tt: await inSport('tt'), carrom: await inSport('carrom') };
}
