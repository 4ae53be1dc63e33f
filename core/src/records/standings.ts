import type { MatchPlayer, MatchSummary } from '../api/matches';
import type { Tally } from '../api/stats';
import type { Game } from '../match/game';
import { sideName } from '../match/labels';
import { matchPoints, matchWinner, playerPoints } from '../match/outcome';
import { otherSide, sideOf, SIDES, type Seat, type Side } from '../match/seats';
import { countsInStats } from '../match/status';
import { byWins, ranked, type Ranked } from './ranking';

export interface PlayedMatch extends Pick<MatchSummary, 'setup' | 'players' | 'status'> {
  games: readonly Game[];
}

export type Seated = Pick<MatchPlayer, 'seat' | 'playerId' | 'name'>;

/** A casual match has no players, so its seats are told apart by name. */
function playerKey({ playerId, name }: Seated): string {
  return playerId ?? `"${name.toLowerCase()}"`;
}

export function playersOfSide<Player extends { seat: Seat }>(
  players: readonly Player[],
  side: Side,
): Player[] {
  return players.filter((player) => sideOf(player.seat) === side);
}

/** The same for the same set of people, whichever seats they take. */
export function teamKey(players: readonly Seated[], side: Side): string {
  return playersOfSide(players, side).map(playerKey).sort().join('+');
}

/** Who won, if the match counts. */
export function countedWinner(match: Omit<PlayedMatch, 'players'>): Side | null {
  return countsInStats(match.status) ? matchWinner(match.setup, match.games) : null;
}

export function queensCovered(games: readonly Game[], seat: Seat): number {
  return games.filter((game) => game.queen === seat).length;
}

export interface Standing extends Tally {
  key: string;
  name: string;
  players: Seated[];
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
    ({ setup, players, games }, tallyOf) =>
      SIDES.map((side) => ({
        key: teamKey(players, side),
        name: sideName(players, side),
        players: playersOfSide(players, side),
        ...tallyOf(side),
        points: matchPoints(setup, games, side),
        pointsAgainst: matchPoints(setup, games, otherSide(side)),
      })),
    (total, row) => ({ pointsAgainst: total.pointsAgainst + row.pointsAgainst }),
  );
  const margin = (team: TeamStanding): number => team.points - team.pointsAgainst;
  return ranked(teams, (first, second) => byWins(first, second) || margin(second) - margin(first));
}

/** Ranked as the leaderboard is, and then by points. */
export function playerStandings(matches: readonly PlayedMatch[]): Ranked<PlayerStanding>[] {
  const players = summed<PlayerStanding>(
    matches,
    (match, tallyOf) =>
      match.players.map((player) => ({
        key: playerKey(player),
        name: player.name,
        players: [player],
        guest: player.guest,
        ...tallyOf(sideOf(player.seat)),
        points: playerPoints(match.setup, match.games, player.seat),
        queens: queensCovered(match.games, player.seat),
      })),
    (total, row) => ({ queens: total.queens + row.queens }),
  );
  return ranked(players, (first, second) => byWins(first, second) || second.points - first.points);
}

/** Matches of the same sport and sides that have no result: a late result may belong to one. */
export function unfinishedBetween<Played extends PlayedMatch>(
  matches: readonly Played[],
  sport: PlayedMatch['setup']['sport'],
  players: readonly Seated[],
): Played[] {
  const pairing = (seated: readonly Seated[]): string =>
    SIDES.map((side) => teamKey(seated, side))
      .sort()
      .join();
  return matches.filter(
    (match) =>
      match.setup.sport === sport &&
      (match.status === 'live' || match.status === 'abandoned') &&
      pairing(match.players) === pairing(players),
  );
}
