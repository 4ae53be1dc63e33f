import { lineSchema, nameKey } from '@club-scoreboard/core';
import { LRUCache } from 'lru-cache';
import { stripVTControlCharacters } from 'node:util';

import { share } from './cells';
import type { Named } from './reading';

/** Longer than a player's name may be: such a name is shortened, and its results are kept. */
const writtenNameSchema = lineSchema('name', 1, 80);

// "A/L" and "S/O" are part of many Malaysian and Indian names.
const PARTNERS = /[&+|;＆、]|\/(?!(?<= [adsw]\/)[lop] )| (?:and|und|et|och|og|with) /i;
/** These also occur within one name: "Lee, Ann", "Jean-Luc". */
const DOUBTFUL_PARTNERS = [/, ?/, / ?\p{Pd} ?/u, /\n/];

export const VERSUS = / (?:vs?\.?|v\/s|versus|gegen|contre|contra) /i;
export const BEAT = / (?:beats?|bt\.?|def\.?|defeat(?:s|ed)) /i;
export const DASH = / \p{Pd} /u;

// A sheet has few names, and each fills hundreds of cells.
const cleaned = new LRUCache<string, Named>({
  max: 20_000,
  memoMethod: (written) => {
    const name = writtenNameSchema.safeParse(stripVTControlCharacters(written)).data ?? '';
    return { written: name, key: nameKey(name).replace(/\.$/, '').replaceAll('’', "'") };
  },
});

/** Empty for text that cannot be a name. */
export function cleanName(written: string): string {
  return cleaned.memo(written).written;
}

export function named(written: string): Named {
  return cleaned.memo(written);
}

/** The same for each way in which one name is typed. */
export function keyOf(written: string): string {
  return cleaned.memo(written).key;
}

/** Who "Ann's score" is about. */
export function playerInHeading(heading: string): string {
  return cleanName(
    heading.replace(/(['’]s)?[ _]*\(?(?<!\p{L})(scores?|points|pts)(?!\p{L})[)_]?/iu, ''),
  );
}

/** The one or two names in a side's cell. */
export function namesIn(cell: string, separator = PARTNERS): string[] {
  const parts = cell.split(PARTNERS.test(cell) ? PARTNERS : separator);
  return parts.map(cleanName).filter(Boolean);
}

/** A doubtful separator parts two people if the same names turn up both before and after it. */
export function partnerSeparator(cells: string[], headedAsPairs: boolean): RegExp | undefined {
  const distinct = [...new Set(cells)];
  return DOUBTFUL_PARTNERS.find((separator) => {
    const pairs = distinct
      .map((cell) => cell.split(separator))
      .filter(({ length }) => length === 2)
      .map((parts) => parts.map(keyOf));
    if (headedAsPairs && pairs.length > 0.8 * distinct.length) return true;
    const seconds = new Set(pairs.map(([, second]) => second));
    return share(pairs, ([first]) => seconds.has(first)) >= 0.25;
  });
}
