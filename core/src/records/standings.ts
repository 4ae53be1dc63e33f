import type { MatchPlayer, MatchSummary } from '../api/matches';
import type { Tally } from '../api/stats';
import { matchWinner } from '../match/formats';
import { sideName } from '../match/labels';
import { otherSide, sideOf, SIDES, type Seat, type Side } from '../match/seats';
import { totalPoints, type Game } from '../match/state';
import { countsInStats } from '../match/status';
import { byWins, ranked, type Ranked } from './ranking';

export interface PlayedMatch extends Pick<MatchSummary, 'setup' | 'players' | 'status'> {
  games: readonly Game[];
}

export type Seated = Pick<MatchPlayer, 'seat' | 'userId' | 'checkInId'> & { name: string | null };

/** A member is their account, a guest their check-in, and a typed player their name. */
function personKey({ userId, checkInId, name }: Seated): string {
  return userId ?? checkInId ?? `"${name?.toLowerCase()}"`;
}

/** The same for the same set of people, whichever seats they take. */
export function teamKey(players: readonly Seated[], side: Side): string {
  const team = players.filter((player) => sideOf(player.seat) === side);
  return team.map(personKey).sort().join('+');
}

/** Who won, if the match counts. */
export function countedWinner(match: Omit<PlayedMatch, 'players'>): Side | null {
  return countsInStats(match.status) ? matchWinner(match.setup, match.games) : null;
}

export function queensCovered(games: readonly Game[], seat: Seat): number {
  return games.filter((game) => game.queen === seat).length;
}

/** Their side's points, or their own in Advance mode, unless a correction replaced those. */
function playerPoints({ setup, status, games }: PlayedMatch, seat: Seat): number {
  return setup.mode === 'advance' && status !== 'corrected'
    ? games.reduce((total, game) => total + (game.seatPoints[seat] ?? 0), 0)
    : totalPoints(games, sideOf(seat));
}

export interface Standing extends Tally {
  key: string;
  name: string;
  points: number;
}

export interface TeamStanding extends Standing {
  pointsAgainst: number;
}

export interface PlayerStanding extends Standing {
  guest: boolean;
  queens: number;
}

/** Adds up the rows that each counted match gives, by their key. */
function summed<Row extends Standing>(
  matches: readonly PlayedMatch[],
  rowsOf: (match: PlayedMatch, tallyOf: (side: Side) => Tally) => Row[],
  add: (total: Row, row: Row) => Partial<Row>,
): Row[] {
  const totals = new Map<string, Row>();
  for (const match of matches) {
    const winner = countedWinner(match);
    if (!winner) continue;
    const tallyOf = (side: Side): Tally =>
      side === winner ? { wins: 1, losses: 0 } : { wins: 0, losses: 1 };
    for (const row of rowsOf(match, tallyOf)) {
      const total = totals.get(row.key);
      totals.set(
        row.key,
        total
          ? {
              ...total,
              ...add(total, row),
              wins: total.wins + row.wins,
              losses: total.losses + row.losses,
              points: total.points + row.points,
            }
          : row,
      );
    }
  }
  return [...totals.values()];
}

/** Ranked as the leaderboard is, and then by points won less points lost. */
export function teamStandings(matches: readonly PlayedMatch[]): Ranked<TeamStanding>[] {
  const teams = summed<TeamStanding>(
    matches,
    ({ players, games }, tallyOf) =>
      SIDES.map((side) => ({
        key: teamKey(players, side),
        name: sideName(players, side),
        ...tallyOf(side),
        points: totalPoints(games, side),
        pointsAgainst: totalPoints(games, otherSide(side)),
      })),
    (total, row) => ({ pointsAgainst: total.pointsAgainst + row.pointsAgainst }),
  );
  const margin = (team: TeamStanding): number => team.points - team.pointsAgainst;
  return ranked(teams, (first, second) => byWins(first, second) || margin(second) - margin(first));
}

/** Ranked by points. */
export function playerStandings(matches: readonly PlayedMatch[]): Ranked<PlayerStanding>[] {
  const players = summed<PlayerStanding>(
    matches,
    (match, tallyOf) =>
      match.players.map((player) => ({
        key: personKey(player),
        name: player.name,
        guest: player.userId === null,
        ...tallyOf(sideOf(player.seat)),
        points: playerPoints(match, player.seat),
        queens: queensCovered(match.games, player.seat),
      })),
    (total, row) => ({ queens: total.queens + row.queens }),
  );
  return ranked(players, (first, second) => second.points - first.points);
}

/** Matches of the same sport and people that have no result: a late result may belong to one. */
export function unfinishedAmong<Played extends PlayedMatch>(
  matches: readonly Played[],
  sport: PlayedMatch['setup']['sport'],
  checkInIds: readonly string[],
): Played[] {
  return matches.filter(
    ({ setup, status, players }) =>
      setup.sport === sport &&
      (status === 'live' || status === 'abandoned') &&
      players.length === checkInIds.length &&
      players.every(({ checkInId }) => checkInId !== null && checkInIds.includes(checkInId)),
  );
}
