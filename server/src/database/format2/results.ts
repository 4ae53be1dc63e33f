import { type Kysely, sql } from 'kysely';
import { createHash } from 'node:crypto';

import type { MigrationStep } from '../migrationStep';

const CASUAL_NAME = `case when seat."userId" is null then "typedName" else '' end`;
const QUEEN = `'"queen":"' || seat || '"'`;

async function keyCasualNames(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ ownerId: string; name: string }>`
    select distinct "ownerId", ${sql.raw(CASUAL_NAME)} as name
    from matches join "matchPlayers" as seat on "matchId" = matches.id
    where "ownerId" is not null`.execute(db);
  for (const { ownerId, name } of rows) {
    const digest = createHash('sha256').update(`${ownerId}${name.toLowerCase()}`).digest();
    const key = -1 - digest.readUIntBE(0, 6);
    await sql`insert into "resultKeys" values (${ownerId}, ${name}, ${key})`.execute(db);
  }
}

/** The key in each seat's place of `order`, for the seats A1, A2, B1 and B2. */
function keyIn(order: string): string {
  const [a1, a2, b1, b2] = order.split(' ');
  return `case seat when 'A1' then ${a1} when 'A2' then ${a2} when 'B1' then ${b1} else ${b2} end`;
}

export const RESULT_STEPS: MigrationStep[] = [
  `drop table tallies`,
  `drop table appearances`,

  `create table "resultKeys" (
    home text not null, who text not null, key bigint not null, primary key (home, who)
  ) without rowid`,
  `insert into "resultKeys" select "clubId", id, "resultKey" from players`,
  keyCasualNames,

  `create table results (
    "matchId" text not null references matches on delete cascade,
    player bigint not null,
    partner bigint,
    opponent bigint not null,
    "secondOpponent" bigint,
    date text,
    sport text not null,
    won integer not null,
    queens integer not null
  )`,
  `insert into results
    select counted.id, ${keyIn('a1 a2 b1 b2')}, ${keyIn('a2 a1 b2 b1')},
      ${keyIn('b1 b1 a1 a1')}, ${keyIn('b2 b2 a2 a2')}, date, sport,
      case when substr(seat, 1, 1) = winner then 1 else 0 end,
      (length(games) - length(replace(games, ${QUEEN}, ''))) / length(${QUEEN})
    from (
      select matches.id, sport, winner, games,
        (select date from sessions where id = "sessionId") as date,
        max(case seat when 'A1' then key end) as a1, max(case seat when 'A2' then key end) as a2,
        max(case seat when 'B1' then key end) as b1, max(case seat when 'B2' then key end) as b2
      from matches
      join "matchPlayers" as seat on "matchId" = matches.id
      join "resultKeys" on home = coalesce("clubId", "ownerId")
        and who = coalesce("playerId", ${CASUAL_NAME})
      where status in ('finished', 'corrected')
      group by matches.id
    ) as counted
    join "matchPlayers" on "matchId" = counted.id`,
  `drop table "resultKeys"`,

  `create index "resultsByMatch" on results ("matchId")`,
  // The leaderboard, King of Queen and Chemistry each read one of these, and never the table.
  `create index "resultsWithQueens" on results (player, queens, date) where queens > 0`,
  // An index for each sport spares a comparison of text at every row.
  ...['tt', 'carrom'].flatMap((sport) => [
    `create index "${sport}ResultsByPlayer" on results (player, won, date) where sport = '${sport}'`,
    `create index "${sport}ResultsByPair" on results (player, partner, date, won)
      where sport = '${sport}' and player < partner`,
  ]),
];
