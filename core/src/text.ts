const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits in a run from 0 to 9, and some runs follow one another. */
function digitValue(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return (code - zero) % 10;
}

/** The text with the digits of any script, such as "२५", written as 0 to 9. */
export function plainDigits(text: string): string {
  return text.replace(/(?!\d)\p{Nd}/gu, (digit) => String(digitValue(digit)));
}

/** The whole number that was typed, or NaN. An empty field is not 0. */
export function numberIn(typed: string): number {
  const digits = plainDigits(typed).trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** A name for use inside a line. A right-to-left one would otherwise reorder the score beside it. */
export function isolated(name: string): string {
  // The leading mark is for programs that take a line's direction from its first letter.
  return RIGHT_TO_LEFT.test(name) ? `\u200E\u2068${name}\u2069` : name;
}
