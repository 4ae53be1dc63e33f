import { z } from 'zod';

import { LIMITS } from '../limits';

export const idSchema = z.uuid({ abort: true }).toLowerCase();

/** Epoch milliseconds, up to the last instant that a `Date` can hold. */
export const timeSchema = z.int().min(0).max(8.64e15);

export const okSchema = z.object({ ok: z.literal(true) });

export const clubParams = z.object({ clubId: idSchema });

// Control characters, lone surrogates and direction overrides; joiners stay, as emoji need them.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069\u200B\uFEFF]/gu;

// Normalising a run of marks takes quadratic time. No script has over 30 in a row (Unicode TR 15).
const SURPLUS_MARKS = /(\p{M}{1,30})\p{M}*/gu;

// Joiners, fillers and the blank Braille cell draw nothing, and a mark needs a letter to sit on.
const VISIBLE =
  /[^\s\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0\uFFFC\u2065\u{1D159}\u{E0000}-\u{E0FFF}]/u;

/** Pasted text may be this many times its limit, plus padding, before it is cleaned. */
const UNCLEANED_FACTOR = 3;
const UNCLEANED_PADDING = 200;

/** Text whose length is checked before any step that follows, such as normalising it. */
export function boundedText(max: number, error?: string): z.ZodString {
  return z.string().max(max, { error, abort: true });
}

function cleanText(typed: string): string {
  const text = typed
    .replace(/\r\n?/g, '\n')
    .replace(UNPRINTABLE, '')
    .replace(SURPLUS_MARKS, '$1')
    .normalize('NFC')
    .trim();
  return VISIBLE.test(text) ? text : '';
}

/** Counts code points, so that an emoji costs one character and not two. */
function textSchema(
  clean: (typed: string) => string,
  noun: string,
  min: number,
  max: number,
): z.ZodString {
  const tooShort = min > 1 ? `The ${noun} needs at least ${min} characters` : `Enter the ${noun}`;
  const tooLong = `The ${noun} can be ${max} characters at most`;
  return boundedText(max * UNCLEANED_FACTOR + UNCLEANED_PADDING, tooLong)
    .overwrite(clean)
    .refine((value) => [...value].length >= min, tooShort)
    .refine((value) => [...value].length <= max, tooLong);
}

/** One line of text, as people type or paste it. */
export function lineSchema(noun: string, min: number, max: number): z.ZodString {
  return textSchema((typed) => cleanText(typed).replace(/\s+/g, ' '), noun, min, max);
}

export function paragraphsSchema(noun: string, min: number, max: number): z.ZodString {
  return textSchema(cleanText, noun, min, max);
}

export const personNameSchema = lineSchema('name', 1, LIMITS.personName);
