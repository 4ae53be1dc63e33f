import { type Side, sideOf, type Tally } from '@club-scoreboard/core';

import type { Database } from '../database/open';
import type { MatchRow } from '../database/tables';
import { readKeyedSeats } from '../players/results';

/** Side A's record against side B, in the match's sport and club, or among its owner's games. */
export async function readHeadToHead(
  db: Database,
  { id, sport }: Pick<MatchRow, 'id' | 'sport'>,
): Promise<Tally> {
  const seats = await readKeyedSeats(db, [id]);
  const keysOf = (side: Side): number[] =>
    seats.filter(({ seat }) => sideOf(seat) === side).map(({ key }) => key);
  const [player, partner = null] = keysOf('A');
  const rows = await db
    .selectFrom('results')
    .select((eb) => ['won', eb.fn.countAll<number>().as('matches')])
    .where((eb) => eb.and({ player, partner, sport }))
    .where('opponent', 'in', keysOf('B'))
    .$if(partner !== null, (doubles) => doubles.where('secondOpponent', 'in', keysOf('B')))
    .groupBy('won')
    .execute();
  const count = (won: number): number => rows.find((row) => row.won === won)?.matches ?? 0;
  return { wins: count(1), losses: count(0) };
}
