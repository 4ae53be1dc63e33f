import type { PlayerStats, Tally } from '../api/stats';

export const CHEMISTRY_MIN_MATCHES = 3;
export const CHEMISTRY_PAIRS = 10;

/** From 0 to 1, or null with no finished match. */
function winRate({ wins, losses }: Tally): number | null {
  return wins + losses === 0 ? null : wins / (wins + losses);
}

/** Such as "67%". Only an unbeaten record reads 100%, and only a winless one 0%. */
export function winRateLabel(tally: Tally): string {
  const rate = winRate(tally);
  if (rate === null) return '—';
  const [lowest, highest] = [tally.wins > 0 ? 1 : 0, tally.losses > 0 ? 99 : 100];
  return `${Math.min(highest, Math.max(lowest, Math.round(rate * 100)))}%`;
}

/** The leaderboard's order: most wins first, then the higher win rate. */
export function byWins(first: Tally, second: Tally): number {
  return second.wins - first.wins || (winRate(second) ?? 0) - (winRate(first) ?? 0);
}

export function byWinRate(first: Tally, second: Tally): number {
  return (winRate(second) ?? 0) - (winRate(first) ?? 0) || second.wins - first.wins;
}

export type Ranked<Row> = Row & { rank: number };

/** Sorts rows and numbers them. Rows that tie share a rank and keep their order: 1, 2, 2, 4. */
export function ranked<Row>(
  rows: readonly Row[],
  compare: (first: Row, second: Row) => number,
): Ranked<Row>[] {
  const table: Ranked<Row>[] = [];
  for (const row of [...rows].sort(compare)) {
    const above = table[table.length - 1];
    table.push({
      ...row,
      rank: above && compare(above, row) === 0 ? above.rank : table.length + 1,
    });
  }
  return table;
}

export function kingsOfQueen(players: readonly PlayerStats[]): Ranked<PlayerStats>[] {
  const covered = players.filter((player) => player.queens > 0);
  return ranked(covered, (first, second) => second.queens - first.queens);
}
