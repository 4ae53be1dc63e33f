import { BEST_OF, checkEntries, type Entry, type Queen, type Setup } from '@club-scoreboard/core';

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
  if (sport === 'carrom') {
    const base = { sport, mode: 'simple', teamSize } as const;
    const target = Math.max(...highs) > 25 ? 29 : 25;
    const points: Setup = { ...base, format: 'points', target, bestOf: bestOf > 1 ? 3 : 1 };
    return [highs.length === 1 && Math.max(...highs) >= 29 ? { ...base, format: 'pts29' } : points];
  }
  const base = { sport, mode: 'quick', teamSize, bestOf } as const;
  const isLong = games.length > 0 && Math.min(...highs) >= 20;
  return [
    { ...base, format: isLong ? 'tt21' : 'tt11' },
    { ...base, format: isLong ? 'tt20' : 'tt10' },
  ];
}

/** A result as the format that it fits would store it, or else as it is written. */
export function inFormat(result: RowResult): Pick<Result, 'setup' | 'entries' | 'marks'> {
  const { sport, games, winner, queen } = result;
  const marks = queen === null ? [QUEEN_UNKNOWN] : [];
  const written = games.map(([scoreA, scoreB], index) => {
    const by: Queen = (index === games.length - 1 && queen) || 'none';
    return { scoreA, scoreB, ...(sport === 'carrom' && { queen: by }) };
  });
  const entries = written.flatMap(({ queen: by, ...score }): Entry[] =>
    by
      ? [
          { type: 'queen', by },
          { type: 'final', ...score },
        ]
      : [{ type: 'final', ...score }],
  );
  const setups = setupsFor(result);
  // A points game would write a total past its target as the target.
  const fits = (setup: Setup): boolean =>
    Math.max(...games.flat()) <= (setup.target ?? Infinity) && !checkEntries(setup, entries);
  const setup = leader(gamesWon(games)) === winner ? setups.find(fits) : undefined;
  if (setup) return { setup, entries, marks };
  if (games.length > 0) marks.push(AS_WRITTEN);
  return { setup: setups[0], entries: [{ type: 'written', winner, games: written }], marks };
}
