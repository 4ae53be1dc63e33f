import type { Sport, Tally } from '@club-scoreboard/core';

import type { Database } from '../database/open';
import type { ResultRow } from '../database/tables';

export type OwnResult = Omit<ResultRow, 'matchId' | 'player' | 'date' | 'sport'>;

export function readResults(db: Database, keys: number[], sport: Sport): Promise<OwnResult[]> {
  return db
    .selectFrom('results')
    .select(['partner', 'opponent', 'secondOpponent', 'won', 'queens'])
    .where('player', 'in', keys)
    .where('sport', '=', sport)
    .execute();
}

export function totalOf(results: readonly OwnResult[]): Tally & { queens: number } {
  const wins = results.filter(({ won }) => won).length;
  const queens = results.reduce((sum, result) => sum + result.queens, 0);
  return { wins, losses: results.length - wins, queens };
}

/** The wins and losses in the results that each other person had a part in. */
export function tallyBy<Other>(
  results: readonly OwnResult[],
  othersIn: (result: OwnResult) => (Other | undefined)[],
): Map<Other, Tally> {
  const tallies = new Map<Other, Tally>();
  for (const result of results) {
    for (const other of othersIn(result)) {
      if (other === undefined) continue;
      const tally = tallies.get(other) ?? { wins: 0, losses: 0 };
      tally[result.won ? 'wins' : 'losses'] += 1;
      tallies.set(other, tally);
    }
  }
  return tallies;
}
