import { z } from 'zod';

import { LIMITS } from '../limits';

export const idSchema = z.uuid().toLowerCase();

/** Epoch milliseconds, up to the last instant that a `Date` can hold. */
export const timeSchema = z.int().min(0).max(8.64e15);

export const okSchema = z.object({ ok: z.literal(true) });

export const clubParams = z.object({ clubId: idSchema });

// Control characters, lone surrogates and direction overrides; joiners stay, as emoji need them.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069\u200B\uFEFF]/gu;

function cleanText(typed: string): string {
  return typed.replace(/\r\n?/g, '\n').replace(UNPRINTABLE, '').normalize('NFC').trim();
}

/** Counts code points, so that an emoji costs one character and not two. */
function withLength(text: z.ZodString, noun: string, min: number, max: number): z.ZodString {
  const tooShort = min > 1 ? `The ${noun} needs at least ${min} characters` : `Enter the ${noun}`;
  return text
    .refine((value) => [...value].length >= min, tooShort)
    .refine((value) => [...value].length <= max, `The ${noun} can be ${max} characters at most`);
}

/** One line of text, as people type or paste it. */
export function lineSchema(noun: string, min: number, max: number): z.ZodString {
  const line = z.string().overwrite((typed) => cleanText(typed).replace(/\s+/g, ' '));
  return withLength(line, noun, min, max);
}

export function paragraphsSchema(noun: string, min: number, max: number): z.ZodString {
  return withLength(z.string().overwrite(cleanText), noun, min, max);
}

export const personNameSchema = lineSchema('name', 1, LIMITS.personName);
