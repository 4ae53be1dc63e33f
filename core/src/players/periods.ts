import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';

import type { Period } from '../api/stats';

export const PERIOD_LABELS = {
  tonight: 'Tonight',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  thisYear: 'This year',
  allTime: 'All time',
} as const;
export type PeriodName = keyof typeof PERIOD_LABELS;

function monthOf(day: Date): Period {
  return { from: format(day, 'yyyy-MM-01'), to: format(endOfMonth(day), 'yyyy-MM-dd') };
}

function yearOf(day: Date): Period {
  return { from: format(day, 'yyyy-01-01'), to: format(day, 'yyyy-12-31') };
}

/** `today` is the open night's date, if there is one: a night keeps its date after midnight. */
export function periodNamed(name: PeriodName, today: string): Period {
  const day = parseISO(today);
  return {
    tonight: { from: today, to: today },
    thisMonth: monthOf(day),
    lastMonth: monthOf(subMonths(day, 1)),
    thisYear: yearOf(day),
    allTime: {},
  }[name];
}

/** Such as "January 2027" or "5 Jan 2027 – 2 Feb 2027": it stays true when it is read later. */
export function periodLabel({ from, to }: Period): string {
  const written = (date: string, pattern = 'd MMM yyyy'): string => format(parseISO(date), pattern);
  if (!from) return to ? `Until ${written(to)}` : PERIOD_LABELS.allTime;
  if (!to) return `Since ${written(from)}`;
  const is = (period: Period): boolean => period.from === from && period.to === to;
  if (is(yearOf(parseISO(from)))) return written(from, 'yyyy');
  if (is(monthOf(parseISO(from)))) return written(from, 'MMMM yyyy');
  return from === to ? written(from) : `${written(from)} – ${written(to)}`;
}
