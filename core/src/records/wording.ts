import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { HistoryFilter, NightRecord } from '../api/history';
import type { MatchOrigin } from '../api/matches';
import type { Game } from '../match/game';
import { SPORT_LABELS } from '../match/labels';
import { endingOf } from '../match/outcome';
import { SPORTS, type Sport } from '../match/setup';
import { countsInStats, type MatchStatus } from '../match/status';
import { isolated } from '../text';
import { playerStandings, teamStandings, type PlayedMatch } from './standings';

/** Such as "1 match" or "3 matches". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** Such as "Tue 5 Jan 2027". A night's date is the same in every time zone. */
export function nightLabel(date: string): string {
  return format(parseISO(date), 'EEE d MMM yyyy');
}

/** Leaves out the empty game that follows the last one saved in an unfinished match. */
export function gamesPlayed(games: readonly Game[]): Game[] {
  return games.filter(
    (game, index) =>
      index === 0 || game.winner || game.queen || game.ending || game.scoreA + game.scoreB > 0,
  );
}

export function hasScore(games: readonly Game[]): boolean {
  const ending = endingOf(games);
  return ending !== 'noScore' && ending !== 'walkover';
}

/** It was typed in or imported afterwards, so nobody knows where or when it was played. */
export function wasTyped({ origin }: { origin?: MatchOrigin | null }): boolean {
  return origin === 'added' || origin === 'imported';
}

export type ShownStatus = MatchStatus | 'added' | 'imported';

/** A result that was typed in or imported reads as that, until someone corrects it. */
export function shownStatus(match: {
  status: MatchStatus;
  origin?: MatchOrigin | null;
  correctedAt?: number | null;
}): ShownStatus {
  const { status, origin, correctedAt } = match;
  const asFirstSaved = countsInStats(status) && !correctedAt;
  return asFirstSaved && (origin === 'added' || origin === 'imported') ? origin : status;
}

function sportSummary(sport: Sport, matches: readonly PlayedMatch[]): string {
  const teams = teamStandings(matches).map(
    ({ rank, name, wins, losses }) => `${rank}. ${isolated(name)}: ${wins} won, ${losses} lost`,
  );
  const players = playerStandings(matches);
  const points = players.map((player) => `${isolated(player.name)} ${player.points}`);
  const queens = players
    .filter((player) => player.queens > 0)
    .sort((first, second) => second.queens - first.queens)
    .map((player) => `${isolated(player.name)} ${player.queens}`);
  return [
    `${SPORT_LABELS[sport]} · ${countOf(matches.length, 'match', 'matches')}`,
    ...teams,
    `Points: ${points.join(', ')}`,
    ...(queens.length > 0 ? [`Queens: ${queens.join(', ')}`] : []),
  ].join('\n');
}

/** A night as plain text for a group chat. */
export function nightSummary(
  night: Pick<NightRecord, 'clubName' | 'date'> & { matches: readonly PlayedMatch[] },
): string {
  const counted = night.matches.filter((match) => countsInStats(match.status));
  const sports = SPORTS.flatMap((sport) => {
    const matches = counted.filter((match) => match.setup.sport === sport);
    return matches.length > 0 ? [sportSummary(sport, matches)] : [];
  });
  const body = sports.length > 0 ? sports : ['No finished matches'];
  return [`${isolated(night.clubName)} · ${nightLabel(night.date)}`, ...body].join('\n\n');
}

/** Such as "Riverside-Club-2027-01-05.csv": nothing in it means anything to a file system. */
export function exportFileName(clubName: string, { from, to }: HistoryFilter = {}): string {
  const words = clubName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const dates = from === to ? [from ?? 'results'] : [from ?? 'start', 'to', to ?? 'now'];
  return `${[...words, ...dates].join('-')}.csv`;
}
