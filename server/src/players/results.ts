import { COUNTED_STATUSES, type Game, queensCovered, sideOf } from '@club-scoreboard/core';

import { batches } from '../database/batches';
import type { Database } from '../database/open';
import type { MatchPlayerRow, MatchRow, ResultRow } from '../database/tables';

/** The partner in doubles of someone whose own partner counts for nothing. */
const NOBODY = '';

type Who = Pick<MatchPlayerRow, 'userId'> & { playerId?: string | null; name: string | null };

interface CountedSeat
  extends
    Who,
    Pick<MatchPlayerRow, 'matchId' | 'seat'>,
    Pick<MatchRow, 'clubId' | 'ownerId' | 'sport' | 'winner' | 'games'> {
  keptId: string | null;
  date: string | null;
}

/** A seat's `playerId` in the results. In a casual match, people are told apart by name. */
export function resultKey({ playerId, userId, name }: Who): string {
  return playerId ?? userId ?? `"${name?.toLowerCase()}"`;
}

function readCountedSeats(db: Database, matchIds: string[]): Promise<CountedSeat[]> {
  return db
    .selectFrom('matches')
    .innerJoin('matchPlayers as seat', 'seat.matchId', 'matches.id')
    .leftJoin('sessions', 'sessions.id', 'matches.sessionId')
    .leftJoin('players', (join) =>
      join.onRef('players.clubId', '=', 'matches.clubId').onRef('players.id', '=', 'seat.playerId'),
    )
    .select(['matchId', 'seat', 'seat.playerId', 'seat.userId', 'typedName as name', 'keptId'])
    .select(['matches.clubId', 'ownerId', 'sport', 'winner', 'games', 'date'])
    .where('matches.id', 'in', matchIds)
    .where('status', 'in', COUNTED_STATUSES)
    .execute();
}

function rowsOfMatch(seats: CountedSeat[]): ResultRow[] {
  // A match that arrives after two of its players were merged counts for neither of them.
  const counts = (seat: CountedSeat): boolean =>
    !seat.keptId || !seats.some((other) => other !== seat && other.keptId === seat.keptId);
  const games = JSON.parse(seats[0]?.games ?? '[]') as Game[];
  return seats.filter(counts).map((own) => {
    const side = sideOf(own.seat);
    const partner = seats.find((other) => other !== own && sideOf(other.seat) === side);
    return {
      matchId: own.matchId,
      homeId: own.clubId ?? own.ownerId ?? '',
      playerId: resultKey(own),
      partnerId: partner ? (counts(partner) ? resultKey(partner) : NOBODY) : null,
      date: own.date ?? '',
      sport: own.sport,
      won: side === own.winner ? 1 : 0,
      queens: queensCovered(games, own.seat),
    };
  });
}

/** Rewrites these matches' result rows from the matches and seats as they are stored. */
export async function storeResults(db: Database, matchIds: readonly string[]): Promise<void> {
  for (const ids of batches(matchIds)) {
    await db.deleteFrom('results').where('matchId', 'in', ids).execute();
    const seats = new Map(ids.map((id) => [id, [] as CountedSeat[]]));
    for (const seat of await readCountedSeats(db, ids)) seats.get(seat.matchId)?.push(seat);
    for (const rows of batches([...seats.values()].flatMap(rowsOfMatch))) {
      await db.insertInto('results').values(rows).execute();
    }
  }
}

export async function redateResults(db: Database, sessionId: string, date: string): Promise<void> {
  const matches = db.selectFrom('matches').select('id').where('sessionId', '=', sessionId);
  await db.updateTable('results').set({ date }).where('matchId', 'in', matches).execute();
}
