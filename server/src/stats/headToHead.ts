import { type MatchPlayer, type Side, sideOf, type Tally } from '@club-scoreboard/core';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/open';
import type { MatchRow } from '../database/tables';
import { resultKey } from '../players/results';

/** Side A's record against side B, in the match's sport and club, or among its owner's games. */
export async function readHeadToHead(
  db: Database,
  { clubId, ownerId, sport }: Pick<MatchRow, 'clubId' | 'ownerId' | 'sport'>,
  players: readonly MatchPlayer[],
): Promise<Tally> {
  const idsOf = (player: MatchPlayer): RawBuilder<unknown> =>
    clubId
      ? sql`(select id from players where "clubId" = ${clubId} and "keptId" = ${resultKey(player)})`
      : sql`(${resultKey(player)})`;
  const isTeam = (table: string, side: Side): RawBuilder<boolean> => {
    const [first, second] = players.filter(({ seat }) => sideOf(seat) === side).map(idsOf);
    const row = sql.table(table);
    return sql`${row}."playerId" in ${first}
      and ${row}."partnerId" ${second ? sql`in ${second}` : sql`is null`}`;
  };
  const rows = await db
    .selectFrom('results as ours')
    .select((eb) => ['won', eb.fn.count<number>('matchId').distinct().as('matches')])
    .where((eb) => eb.and({ homeId: clubId ?? ownerId ?? '', sport }))
    .where(isTeam('ours', 'A'))
    .where(
      sql<boolean>`exists (select 1 from results as theirs where theirs."matchId" = ours."matchId"
        and theirs.won <> ours.won and ${isTeam('theirs', 'B')})`,
    )
    .groupBy('won')
    .execute();
  const count = (won: number): number => rows.find((row) => row.won === won)?.matches ?? 0;
  return { wins: count(1), losses: count(0) };
}
