import { gamesWon, leaderOf, scoreOf, totalPoints, type Scores } from '../match/game';
import { rulesOf } from '../match/rules';
import { otherSide, type Side } from '../match/seats';
import type { Setup } from '../match/setup';

export interface GroupResult {
  /** The entrants on sides A and B. */
  a: string;
  b: string;
  setup: Setup;
  /** In a carrom points game, its sets. Without a `winner`, the score says who won. */
  games: readonly (Scores & { winner?: Side | null })[];
  winner: Side;
  /** It was not played out: a retirement or a walkover. */
  retired?: boolean;
}

type WonGame = Scores & { winner: Side | null };

/** The games as they would stand had the winner won every remaining point. */
function playedOut({ setup, games, winner, retired }: GroupResult): WonGame[] {
  const played = games.map((game): WonGame => ({ ...game, winner: game.winner ?? leaderOf(game) }));
  if (!retired) return played;

  const { target, bestOf, headStart } = rulesOf(setup);
  const margin = setup.sport === 'tt' ? 2 : 1;
  const toWin = (game: Scores, side: Side): number =>
    target === null ? 0 : Math.max(target, scoreOf(game, otherSide(side)) + margin);
  const finish = (game: Scores): WonGame => ({
    ...game,
    winner,
    [`score${winner}`]: Math.max(scoreOf(game, winner), toWin(game, winner)),
  });
  const isOver = (game: GroupResult['games'][number]): boolean => {
    if (game.winner !== undefined) return game.winner !== null;
    const leader = leaderOf(game);
    return leader !== null && scoreOf(game, leader) >= toWin(game, leader);
  };

  const last = games[games.length - 1];
  if (last && !isOver(last)) played.splice(-1, 1, finish(last));
  while (gamesWon(played, winner) < bestOf / 2) {
    played.push(finish({ scoreA: headStart.A, scoreB: headStart.B }));
  }
  return played;
}

/** An entrant's results, each with the side that they were on. */
function resultsOf(id: string, results: readonly GroupResult[]): (GroupResult & { side: Side })[] {
  return results
    .filter(({ a, b }) => a === id || b === id)
    .map((result) => ({ ...result, side: result.a === id ? 'A' : 'B' }));
}

/** A win gives 2 match points, a loss that was played out 1, and any other loss 0. */
export function groupRecord(
  id: string,
  results: readonly GroupResult[],
): Record<'played' | 'won' | 'lost' | 'matchPoints', number> {
  const own = resultsOf(id, results);
  const losses = own.filter(({ winner, side }) => winner !== side);
  const won = own.length - losses.length;
  const matchPoints = 2 * won + losses.filter(({ retired }) => !retired).length;
  return { played: own.length, won, lost: losses.length, matchPoints };
}

type Measure = (id: string, results: readonly GroupResult[]) => number;

/** Won out of all played. It orders as the ratio of won to lost does, also when nothing was lost. */
function shareOf(count: (games: WonGame[], side: Side) => number): Measure {
  return (id, results) => {
    let [won, all] = [0, 0];
    for (const result of resultsOf(id, results)) {
      const games = playedOut(result);
      won += count(games, result.side);
      all += count(games, 'A') + count(games, 'B');
    }
    return all === 0 ? 0 : won / all;
  };
}

const MEASURES: Measure[] = [
  (id, results) => groupRecord(id, results).matchPoints,
  shareOf(gamesWon),
  shareOf(totalPoints),
];

/** Best first, in tiers that cannot be split. Only their matches with each other count. */
function rank(ids: readonly string[], results: readonly GroupResult[]): (readonly string[])[] {
  const among = results.filter(({ a, b }) => ids.includes(a) && ids.includes(b));
  for (const measure of MEASURES) {
    const values = ids.map((id) => measure(id, among));
    const levels = [...new Set(values)].sort((first, second) => second - first);
    if (levels.length < 2) continue;
    const tiers = levels.map((level) => ids.filter((_, index) => values[index] === level));
    return tiers.flatMap((tier) => rank(tier, among));
  }
  return [ids];
}

/** The order of a round robin by ITTF regulation 3.7.5, best first. */
export function groupTable(
  ids: readonly string[],
  results: readonly GroupResult[],
): { id: string; place: number }[] {
  const table: { id: string; place: number }[] = [];
  for (const tier of rank(ids, results)) {
    const place = table.length + 1;
    table.push(...tier.map((id) => ({ id, place })));
  }
  return table;
}
