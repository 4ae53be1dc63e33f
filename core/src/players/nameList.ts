import { z } from 'zod';

import { personNameSchema } from '../api/fields';
import { PLAYER_LIMITS } from '../api/players';
import { nameKey } from './names';

// Chat apps put these around numbers and mentions.
const INVISIBLE = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const HEADING = /:[*_\s]*$|^((first |last |full |player )?names?\s*)+$|^(player|member)s?$/i;
const BETWEEN_NAMES = /[,;\t，、،]| (?:and|&) /;
const NUMBERING = /^[#(]?\p{Nd}+\s*[.):–-]|^(\d\uFE0F?\u20E3)+\.?|^🔟/u;
const BARE_NUMBER = /^#?\p{Nd}+(\s|$)/u;
const DECORATION = /^[\s"“*_~@•·▪◦>–—✅✔☑\uFE0F-]+|[\s"”*_]+$/gu;

/** Joins a first and a last name, and leaves out row numbers, phone numbers and addresses. */
function nameInRow(row: string): string {
  if (!row.includes('\t')) return row;
  const cells = row.split('\t').map((cell) => cell.trim());
  if (cells.some((cell) => HEADING.test(cell))) return '';
  return cells.filter((cell) => /\p{L}/u.test(cell) && !/.@/.test(cell)).join(' ');
}

/** The names in a list as it comes from a chat or a spreadsheet, each once. */
export function readNameList(text: string): string[] {
  const lines = text
    .replace(INVISIBLE, '')
    .split(/[\r\n]+/)
    .filter((line) => line.trim());
  const items = (lines.length > 1 ? lines.map(nameInRow) : lines)
    .filter((line) => lines.length === 1 || !HEADING.test(line.trim()))
    .flatMap((line) => line.split(BETWEEN_NAMES))
    .map((item) => item.replace(DECORATION, '').replace(NUMBERING, '').trim());
  // One name may start with a number. Where several do, it is numbering.
  const numbered = items.filter((item) => BARE_NUMBER.test(item)).length > 1;
  const names = new Map<string, string>();
  for (const item of items) {
    const bare = numbered ? item.replace(BARE_NUMBER, '') : item;
    const name = bare.replace(DECORATION, '').replace(/\s+/g, ' ');
    if (name && !names.has(nameKey(name))) names.set(nameKey(name), name);
  }
  return [...names.values()];
}

/** Gives every name of the list, and checks those that are to be added. */
export function nameListSchema(isAdded: (name: string) => boolean): z.ZodType<string[], string> {
  return z
    .string()
    .transform(readNameList)
    .superRefine((names, context) => {
      const most = PLAYER_LIMITS.namesPerList;
      if (names.length === 0) context.addIssue('Enter a name');
      if (names.length > most) context.addIssue(`Add ${most} names at most at a time`);
      for (const name of names.filter(isAdded)) {
        const problem = personNameSchema.safeParse(name).error?.issues[0];
        if (problem) context.addIssue(`${problem.message}: “${name}”`);
      }
    });
}
