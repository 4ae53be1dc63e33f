import type { Period, PlayerStats } from '../api/stats';
import { SPORT_LABELS } from '../match/labels';
import type { Sport } from '../match/setup';
import { byWinRate, byWins, ranked, type Ranked, winRateLabel } from '../records/ranking';
import { isolated } from '../text';
import { periodLabel } from './periods';

export const WIN_RATE_MIN_MATCHES = 5;

export type LeaderboardOrder = 'wins' | 'winRate';

export function leaderboard(
  players: readonly PlayerStats[],
  order: LeaderboardOrder,
): Ranked<PlayerStats>[] {
  if (order === 'wins') return ranked(players, byWins);
  const enough = players.filter(({ wins, losses }) => wins + losses >= WIN_RATE_MIN_MATCHES);
  return ranked(enough, byWinRate);
}

/** As plain text for a group chat. */
export function leaderboardText(
  players: readonly PlayerStats[],
  view: { clubName: string; sport: Sport; period: Period; order: LeaderboardOrder },
): string {
  const { clubName, sport, period, order } = view;
  return [
    `${isolated(clubName)} · ${SPORT_LABELS[sport]} · ${periodLabel(period)}`,
    order === 'wins' ? 'By wins' : `By win rate, from ${WIN_RATE_MIN_MATCHES} matches`,
    ...leaderboard(players, order).map(
      (row) =>
        `${row.rank}. ${isolated(row.name)}: ${row.wins} won, ${row.losses} lost (${winRateLabel(row)})`,
    ),
  ].join('\n');
}
