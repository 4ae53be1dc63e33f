import type { Side, Sport } from '@club-scoreboard/core';

import { LONGEST_VALUE, numberOf, plain } from './cells';
import { readHeading, sideIn } from './headings';

export type Outcome = Side | 'draw';

/** As told of side A. */
const OUTCOMES: [Outcome, RegExp][] = [
  ['A', /^(w|h|win|wins|won|winner|victory|y|yes|true|beats?|bt|def|defeat(s|ed)|sieg|✓|>)$/],
  ['B', /^(l|loss|loses?|loser|lost|(lost|loses) to|defeat|n|no|false|niederlage|<)$/],
  ['draw', /^(d|draw|drawn|drew|tie|tied)$/],
];

const SIDE_LABEL =
  /^((player|team|side|pair|p|t)[ _-]?)?(a|b|1|2|one|two|home|away|left|right)( (team|wins?|won))?$/;

/** Reads a column that says who won without a name: W or L, 1 or 2, "Home", "Team B". */
export function outcomeReader(cells: string[]): (cell: string) => Outcome | undefined {
  const wordOf = (cell: string): string =>
    Number.isNaN(numberOf(cell)) ? plain(cell).replace(/\.$/, '') : String(numberOf(cell));
  const used = new Set(cells.filter(({ length }) => length < 5).map(wordOf));
  return (cell) => {
    if (cell.length > LONGEST_VALUE) return undefined;
    const word = wordOf(cell);
    if (word === '0') return used.has('2') || used.has('-1') ? 'draw' : 'B';
    if (word === '-1' || (word === 'a' && used.has('h'))) return 'B';
    if (SIDE_LABEL.test(word)) return sideIn(readHeading(word).words);
    return OUTCOMES.find(([, pattern]) => pattern.test(word))?.[0];
  };
}

export function sportNamed(cell: string): Sport | undefined {
  const word = plain(cell).replace(/[^a-z]/g, '');
  if (/^[ck]arr?[oa]m$/.test(word)) return 'carrom';
  return /^(tt|tabletennis|pingpong|tischtennis)$/.test(word) ? 'tt' : undefined;
}
