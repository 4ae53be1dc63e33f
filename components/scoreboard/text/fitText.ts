export interface Box {
  width: number;
  height: number;
}

export const LINE_HEIGHT = 1.25;
const SMALLEST = 11;
const SPACE = 0.3;
/** Text may shrink to this part of its size to keep its words whole. */
const LEAST_UNBROKEN = 0.6;
/** A usual word's width, as a part of the generous guess. */
const USUAL_WIDTH = 0.88;

/** A generous guess at a bold character's width, in ems, so that no measuring pass is needed. */
function widthOf(character: string): number {
  if (/[\p{Mn}\p{Cf}]/u.test(character)) return 0;
  if (/\p{Extended_Pictographic}/u.test(character)) return 1.3;
  if (/[ijlrtfI.,']/.test(character)) return 0.48;
  if (/[^mw]/.test(character) && /[a-z\d]/.test(character)) return 0.68;
  if (/[^MW]/.test(character) && /[A-Z]/.test(character)) return 0.8;
  return character < '\u0800' && /[^MWmw]/.test(character) ? 0.78 : 1.1;
}

function wordWidths(text: string): number[] {
  return text.split(' ').map((word) => [...word].reduce((sum, each) => sum + widthOf(each), 0));
}

function linesNeeded(words: readonly number[], lineWidth: number): number {
  let lines = 0;
  let left = 0;
  for (const word of words) {
    if (word + SPACE <= left) {
      left -= word + SPACE;
    } else {
      // A word that breaks leaves up to a character unused on each line.
      const spanned = word <= lineWidth ? 1 : Math.ceil(word / Math.max(1, lineWidth - 1));
      lines += spanned;
      left = Math.max(0, spanned * (spanned > 1 ? lineWidth - 1 : lineWidth) - word);
    }
  }
  return lines;
}

/** The largest font size, up to `largest`, at which each of `texts` wraps inside the box. */
export function fitText(texts: readonly string[], box: Box, largest: number): number {
  const measured = texts.map(wordWidths);
  const fits = (size: number): boolean =>
    measured.every(
      (words) => linesNeeded(words, box.width / size) * size * LINE_HEIGHT <= box.height,
    );
  let size = Math.floor(largest);
  while (size > SMALLEST && !fits(size)) size -= 1;
  const longestWord = Math.max(...measured.flat()) * USUAL_WIDTH;
  const unbroken = Math.min(size, Math.floor(box.width / longestWord));
  return unbroken >= Math.max(SMALLEST, size * LEAST_UNBROKEN) ? unbroken : size;
}

/** The largest font size at which the text stays on one line. */
export function fitLine(text: string, width: number): number {
  return Math.floor(width / wordWidths(text).reduce((sum, word) => sum + word + SPACE, 0));
}

export function linesIn(height: number, size: number): number {
  return Math.max(1, Math.floor(height / (size * LINE_HEIGHT)));
}

export function linesOf(text: string, width: number, size: number): number {
  return linesNeeded(wordWidths(text), width / size);
}
