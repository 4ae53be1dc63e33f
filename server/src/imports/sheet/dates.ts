import { addDays, isExists } from 'date-fns';

import { LONGEST_VALUE, numberOf, plain } from './cells';

/** A date as far as its cell tells it. */
export interface WrittenDate {
  year: number | null;
  month: number;
  day: number;
  /** For numbers such as 3/11/2026: the one order that they can have, or `either` (read as dmy). */
  order?: 'dmy' | 'mdy' | 'either';
}

const LANGUAGES = 'en de fr es it pt nl sv da nb fi pl cs hu ro tr id ru uk hi bn ta ar'.split(' ');
const LEAP_YEAR = 2000;
export const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const ENGLISH_MONTH = new RegExp(MONTHS.join('|'), 'i');

let monthNames: Map<string, number> | undefined;

/** Built on first use, since loading the languages takes a while. The earlier language wins. */
function listMonthNames(): Map<string, number> {
  const names = new Map([['sept', 9]]);
  for (const language of LANGUAGES.toReversed()) {
    for (const style of ['long', 'short'] as const) {
      const format = new Intl.DateTimeFormat(language, { day: 'numeric', month: style });
      for (let month = 1; month <= 12; month += 1) {
        const parts = format.formatToParts(new Date(LEAP_YEAR, month - 1));
        const name = parts.find(({ type }) => type === 'month')?.value ?? '';
        names.set(plain(name).replace(/[.॰]$/, ''), month);
      }
    }
  }
  return names;
}

export function monthNamed(word: string): number | undefined {
  return (monthNames ??= listMonthNames()).get(plain(word));
}

function dateOf(written: number | undefined, month = 0, day = 0): WrittenDate | null {
  const century = written === undefined || written >= 100 ? 0 : written < 70 ? 2000 : 1900;
  const year = written === undefined ? null : written + century;
  const known = year ?? LEAP_YEAR;
  return known >= 1900 && known < 2100 && isExists(known, month - 1, day)
    ? { year, month, day }
    : null;
}

function inEitherOrder([first, second, year]: number[]): WrittenDate | null {
  const dmy = dateOf(year, second, first);
  const mdy = dateOf(year, first, second);
  if (dmy && mdy) return first === second ? dmy : { ...dmy, order: 'either' };
  return dmy ? { ...dmy, order: 'dmy' } : mdy && { ...mdy, order: 'mdy' };
}

function numbersIn(text: string, pattern: RegExp): number[] | undefined {
  return pattern.exec(text)?.slice(1).filter(Boolean).map(Number);
}

/** 20261103, 03112026, a spreadsheet's count of days, or a Unix time. */
function fromNumber(value: number, text: string): WrittenDate | null {
  if (value >= 25_000 && value < 60_000) {
    const date = addDays(new Date(1899, 11, 30), Math.floor(value));
    return dateOf(date.getFullYear(), date.getMonth() + 1, date.getDate());
  }
  const seconds = value >= 1e12 ? value / 1000 : value;
  if (seconds >= 1e9 && seconds < 2e9) {
    return readDate(new Date(seconds * 1000).toISOString());
  }
  const [year, month, day] =
    numbersIn(String(value), /^(\d{4})(\d\d)(\d\d)(?:\d{4}|\d{6})?$/) ?? [];
  return dateOf(year, month, day) ?? inEitherOrder(numbersIn(text, /^(\d\d)(\d\d)(\d{4})$/) ?? []);
}

function withMonthName(text: string): WrittenDate | null {
  const numbers = text.match(/\d+/g) ?? [];
  if (numbers.length < 1 || numbers.length > 2) return null;
  // Only English puts the month first, so "Set 1" is no day of an Italian September.
  if (/^\D+\d+$/.test(text) && !ENGLISH_MONTH.test(text)) return null;
  // The last, since a weekday comes first and may look like a month: "mar. 3 nov."
  const month = (text.match(/[\p{L}\p{M}]{2,}/gu) ?? []).map(monthNamed).findLast(Boolean);
  const [day, year] = (numbers[0]?.length === 4 ? [numbers[1], numbers[0]] : numbers).map(Number);
  return dateOf(year, month, day);
}

const TIME_OF_DAY =
  /(?<!\d)\d\d?[:h]\d\d(:\d\d([.,]\d+)?)? ?([ap]\.?m\.?)?( ?(gmt|utc)?[+-][\d:]+)?/;
const YEAR_FIRST = /(?<!\d)(\d{4}) ?[-/._ 年년] ?(\d\d?) ?[-/._ 月월] ?(\d\d?)(?!\d)/;
const YEAR_LAST =
  /^(?:\p{L}+\.?,? )?(\d\d?) ?[-/._ \\] ?(\d\d?) ?[-/._ \\] ?'?(\d{4}|\d\d)\.?(?:$|,? \D*$| \d\d?\.\d\d)/u;
const NO_YEAR = /^(?:\p{L}+\.?,? )?(\d\d?)[-/.] ?(\d\d?)\.?$/u;

/** The day as it is written: a time and its zone are dropped. */
export function readDate(cell: string): WrittenDate | null {
  if (cell.length > LONGEST_VALUE) return null;
  const whole = plain(cell).normalize('NFC').replace(/^'/, '');
  const text = whole
    .replace(TIME_OF_DAY, '')
    .replace(/(?<=^\d{8})[t_ -]\d{4,6}z?$/, '')
    .replace(/^[ ,]+|[ ,]+$/g, '');
  const value = numberOf(text.replace(/^(\d\d)[,. ](\d{3})[,. ](\d{3})$/, '$1$2$3'));
  if (!Number.isNaN(value)) return fromNumber(value, text);
  const yearLast = numbersIn(text, YEAR_LAST) ?? numbersIn(text, NO_YEAR);
  if (yearLast) return inEitherOrder(yearLast);
  const [year, month, day] = numbersIn(text, YEAR_FIRST) ?? [];
  return year ? dateOf(year, month, day) : withMonthName(text);
}

/** Null for a day that the year lacks. */
export function isoDate(year: number, month: number, day: number): string | null {
  if (!isExists(year, month - 1, day)) return null;
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}
