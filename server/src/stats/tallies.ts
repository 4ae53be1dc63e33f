import {
  countsInStats,
  type Game,
  queensCovered,
  type Seated,
  type Side,
  sideOf,
  type Tally,
  teamKey,
} from '@club-scoreboard/core';
import { createHash } from 'node:crypto';

import type { Database } from '../database/open';
import type { MatchRow, TallyRow } from '../database/tables';

type TallyKey = Omit<TallyRow, keyof Tally | 'queens'>;
type Home = Pick<MatchRow, 'clubId' | 'ownerId' | 'sport'>;
type Result = Home & Pick<MatchRow, 'status' | 'winner' | 'games'>;

const KEY_COLUMNS = ['scopeId', 'kind', 'sport', 'first', 'second'] as const;

/** The row that holds two teams' record against each other, and the side that it counts for. */
function rivalryOf(match: Home, players: readonly Seated[]): { key: TallyKey; side: Side } {
  const digest = (side: Side): string =>
    createHash('sha256').update(teamKey(players, side)).digest('base64url').slice(0, 22);
  const [a, b] = [digest('A'), digest('B')];
  const scopeId = match.clubId ?? match.ownerId ?? '';
  const shared = { scopeId, kind: 'rivalry', sport: match.sport } as const;
  return a <= b
    ? { key: { ...shared, first: a, second: b }, side: 'A' }
    : { key: { ...shared, first: b, second: a }, side: 'B' };
}

/** What one match adds to the running totals. */
export function talliesOf(match: Result, players: readonly Seated[]): TallyRow[] {
  const { clubId, sport, winner } = match;
  if (!countsInStats(match.status)) return [];
  const games = JSON.parse(match.games) as Game[];
  const outcome = (side: Side): Tally =>
    side === winner ? { wins: 1, losses: 0 } : { wins: 0, losses: 1 };

  const rivalry = rivalryOf(match, players);
  const rows: TallyRow[] = [{ ...rivalry.key, ...outcome(rivalry.side), queens: 0 }];
  for (const { seat, userId } of players) {
    if (!userId) continue;
    const side = sideOf(seat);
    const own = { sport, first: userId, ...outcome(side) };
    const partnerId = players.find(
      (other) => other.seat !== seat && sideOf(other.seat) === side,
    )?.userId;
    for (const scopeId of clubId ? [userId, clubId] : [userId]) {
      rows.push({
        ...own,
        scopeId,
        kind: 'player',
        second: '',
        queens: queensCovered(games, seat),
      });
      // A club holds a pair once; each partner's account holds it from their own side.
      if (partnerId && (scopeId === userId || userId < partnerId)) {
        rows.push({ ...own, scopeId, kind: 'pair', second: partnerId, queens: 0 });
      }
    }
  }
  return rows;
}

export function negated({ wins, losses, queens, ...key }: TallyRow): TallyRow {
  return { ...key, wins: 0 - wins, losses: 0 - losses, queens: 0 - queens };
}

/** One row per key, in key order, so that two transactions lock their rows in the same order. */
export function mergeTallies(rows: readonly TallyRow[]): TallyRow[] {
  const totals = new Map<string, TallyRow>();
  for (const row of rows) {
    const key = KEY_COLUMNS.map((column) => row[column]).join();
    const { wins = 0, losses = 0, queens = 0 } = totals.get(key) ?? {};
    totals.set(key, {
      ...row,
      wins: wins + row.wins,
      losses: losses + row.losses,
      queens: queens + row.queens,
    });
  }
  return [...totals].sort(([first], [second]) => (first < second ? -1 : 1)).map(([, row]) => row);
}

export async function addTallies(db: Database, rows: readonly TallyRow[]): Promise<void> {
  if (rows.length === 0) return;
  await db
    .insertInto('tallies')
    .values(mergeTallies(rows))
    .onConflict((conflict) =>
      conflict.columns(KEY_COLUMNS).doUpdateSet((eb) => ({
        wins: eb('tallies.wins', '+', eb.ref('excluded.wins')),
        losses: eb('tallies.losses', '+', eb.ref('excluded.losses')),
        queens: eb('tallies.queens', '+', eb.ref('excluded.queens')),
      })),
    )
    .execute();
}

/** Side A's record against side B. */
export async function readHeadToHead(
  db: Database,
  match: Home,
  players: readonly Seated[],
): Promise<Tally> {
  const { key, side } = rivalryOf(match, players);
  const { wins = 0, losses = 0 } =
    (await db
      .selectFrom('tallies')
      .select(['wins', 'losses'])
      .where((eb) => eb.and(key))
      .executeTakeFirst()) ?? {};
  return side === 'A' ? { wins, losses } : { wins: losses, losses: wins };
}

/** They are keyed by the names typed into an account's casual matches, so they go with those. */
export async function forgetCasualRivalries(db: Database, userId: string): Promise<void> {
  await db
    .deleteFrom('tallies')
    .where('scopeId', '=', userId)
    .where('kind', '=', 'rivalry')
    .execute();
}
