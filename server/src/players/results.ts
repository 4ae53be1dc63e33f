import { COUNTED_STATUSES, type Game, queensCovered, sideOf } from '@club-scoreboard/core';
import { createHash, randomInt } from 'node:crypto';

import { batches } from '../database/batches';
import { insertRows } from '../database/insertRows';
import type { Database } from '../database/open';
import type { MatchPlayerRow, MatchRow, ResultRow } from '../database/tables';

// Result rows name people by integer keys, which an index counts twice as fast as it does ids.

/** In place of a partner or an opponent for whom the match does not count. */
const NOBODY = 0;

export function newResultKey(): number {
  return randomInt(1, 2 ** 48);
}

/** Of a name typed into an account's casual matches, or with no name, of the account itself. */
export function casualKey(ownerId: string, typedName = ''): number {
  const digest = createHash('sha256').update(`${ownerId}${typedName.toLowerCase()}`).digest();
  // Negative, so that no name can be chosen to match a club's player.
  return -1 - digest.readUIntBE(0, 6);
}

type Played = Pick<MatchRow, 'id' | 'sport' | 'status' | 'winner' | 'games'>;

interface KeyedSeat extends Pick<MatchPlayerRow, 'seat'> {
  key: number;
}

interface KeyedMatch extends Pick<ResultRow, 'date'> {
  match: Played;
  seats: KeyedSeat[];
}

/** Each seat of the matches, with the key of whoever it stands for after merges. */
export async function readKeyedSeats(
  db: Database,
  matchIds: string[],
): Promise<(KeyedSeat & Played & Pick<ResultRow, 'date'>)[]> {
  const rows = await db
    .selectFrom('matches')
    .leftJoin('sessions', 'sessions.id', 'matches.sessionId')
    .innerJoin('matchPlayers as seat', 'seat.matchId', 'matches.id')
    .leftJoin('players', (join) =>
      join.onRef('players.clubId', '=', 'matches.clubId').onRef('players.id', '=', 'seat.playerId'),
    )
    .leftJoin('players as kept', (join) =>
      join.onRef('kept.clubId', '=', 'players.clubId').onRef('kept.id', '=', 'players.keptId'),
    )
    .select(['matches.id', 'seat', 'seat.userId', 'typedName', 'kept.resultKey', 'ownerId'])
    .select(['sport', 'status', 'winner', 'games', 'date'])
    .where('matches.id', 'in', matchIds)
    .execute();
  return rows.map((row) => {
    const typedName = row.userId ? '' : (row.typedName ?? '');
    return Object.assign(row, { key: row.resultKey ?? casualKey(row.ownerId ?? '', typedName) });
  });
}

function rowsOfMatch({ match, date, seats }: KeyedMatch): ResultRow[] {
  if (!COUNTED_STATUSES.includes(match.status)) return [];
  const { id: matchId, sport, winner } = match;
  const boards = sport === 'carrom' ? (JSON.parse(match.games) as Game[]) : [];
  // A match that arrives after two of its players were merged counts for neither of them.
  const counts = (seat: KeyedSeat): boolean =>
    !seats.some((other) => other !== seat && other.key === seat.key);
  const keyOf = (seat: KeyedSeat): number => (counts(seat) ? seat.key : NOBODY);

  return seats.filter(counts).map((own) => {
    const isOwnSide = ({ seat }: KeyedSeat): boolean => sideOf(seat) === sideOf(own.seat);
    const [partner = null] = seats.filter((seat) => seat !== own && isOwnSide(seat)).map(keyOf);
    const [opponent = NOBODY, secondOpponent = null] = seats
      .filter((seat) => !isOwnSide(seat))
      .map(keyOf);
    const won = sideOf(own.seat) === winner ? 1 : 0;
    const queens = queensCovered(boards, own.seat);
    return {
      matchId,
      player: own.key,
      partner,
      opponent,
      secondOpponent,
      date,
      sport,
      won,
      queens,
    };
  });
}

/** Every change to result rows ends here, or the leaderboard would keep old figures. */
async function markChanged(db: Database, rows: Pick<ResultRow, 'player'>[]): Promise<void> {
  for (const keys of batches([...new Set(rows.map(({ player }) => player))])) {
    await db
      .updateTable('players')
      .set((eb) => ({ resultsVersion: eb('resultsVersion', '+', 1) }))
      .where('resultKey', 'in', keys)
      .execute();
  }
}

export async function dropResults(db: Database, matchIds: string[]): Promise<void> {
  await markChanged(
    db,
    await db.deleteFrom('results').where('matchId', 'in', matchIds).returning('player').execute(),
  );
}

/** For matches that have no result rows. */
export async function addResults(db: Database, matches: KeyedMatch[]): Promise<void> {
  const rows = matches.flatMap(rowsOfMatch);
  await insertRows(db, 'results', rows);
  await markChanged(db, rows);
}

/** Rewrites these matches' result rows from the matches and seats as they are stored. */
export async function storeResults(db: Database, matchIds: readonly string[]): Promise<void> {
  for (const ids of batches(matchIds)) {
    await dropResults(db, ids);
    const matches = new Map<string, KeyedMatch>();
    for (const row of await readKeyedSeats(db, ids)) {
      const seats = [...(matches.get(row.id)?.seats ?? []), row];
      matches.set(row.id, { match: row, date: row.date, seats });
    }
    await addResults(db, [...matches.values()]);
  }
}

export async function redateResults(db: Database, sessionId: string, date: string): Promise<void> {
  const matches = db.selectFrom('matches').select('id').where('sessionId', '=', sessionId);
  await markChanged(
    db,
    await db
      .updateTable('results')
      .set({ date })
      .where('matchId', 'in', matches)
      .returning('player')
      .execute(),
  );
}
