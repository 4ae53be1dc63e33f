import {
  BEST_OF,
  checkEntries,
  type Entry,
  type Format,
  type Queen,
  type Setup,
} from '@club-scoreboard/core';

import type { Result } from './reading';
import type { RowResult } from './RowReader';
import { gamesWon, leader } from './scores';

const AS_WRITTEN = 'Fits no format: kept as written';
const QUEEN_UNKNOWN = 'The queen names none of its players: saved as "Not covered"';

/** The setups that a result may have been played by, the likeliest first. */
function setupsFor({ sport, sides, games }: RowResult): [Setup, ...Setup[]] {
  const teamSize = sides.A.length === 2 ? 2 : 1;
  const won = Math.max(...gamesWon(games));
  const bestOf = BEST_OF.find((count) => count >= 2 * won - 1) ?? 7;
  const highs = games.map((game) => Math.max(...game));
  const highest = Math.max(...highs);
  if (sport === 'tt') {
    const to = (format: Format): Setup => ({ sport, format, mode: 'quick', teamSize, bestOf });
    const isLong = games.length > 0 && Math.min(...highs) >= 20;
    return isLong ? [to('tt21'), to('tt20')] : [to('tt11'), to('tt10')];
  }
  if (games.length === 1 && highest >= 29)
    return [{ sport, format: 'pts29', mode: 'simple', teamSize }];
  const target = highest > 25 ? 29 : 25;
  return [
    { sport, format: 'points', mode: 'simple', teamSize, target, bestOf: bestOf > 1 ? 3 : 1 },
  ];
}

/** A result as the format that it fits would store it, or else as it is written. */
export function inFormat(result: RowResult): Pick<Result, 'setup' | 'entries' | 'marks'> {
  const { sport, games, winner, queen } = result;
  const marks = queen === null ? [QUEEN_UNKNOWN] : [];
  const queenOf = (game: number): Queen | undefined =>
    sport === 'tt' ? undefined : (game === games.length - 1 && queen) || 'none';
  const written = games.map(([scoreA, scoreB], game) => ({ scoreA, scoreB, queen: queenOf(game) }));
  const entries: Entry[] = [];
  for (const { scoreA, scoreB, queen: by } of written) {
    if (by) entries.push({ type: 'queen', by });
    entries.push({ type: 'final', scoreA, scoreB });
  }
  const setups = setupsFor(result);
  // A points game would write a total past its target as the target.
  const fits = (setup: Setup): boolean =>
    Math.max(...games.flat()) <= (setup.target ?? Infinity) && !checkEntries(setup, entries);
  const setup = leader(gamesWon(games)) === winner ? setups.find(fits) : undefined;
  if (setup) return { setup, entries, marks };
  if (games.length > 0) marks.push(AS_WRITTEN);
  return { setup: setups[0], entries: [{ type: 'written', winner, games: written }], marks };
}
