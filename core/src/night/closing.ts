import { addHours } from 'date-fns/addHours';
import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

import { SESSION_HOURS } from '../limits';

/** When a night closes by itself: elapsed hours, whatever the clocks on the wall do. */
export function closingTime(openedAt: number): number {
  return addHours(openedAt, SESSION_HOURS).getTime();
}

/** In no time zone is the date further than that from the date in UTC. */
export function isWithinADay(date: string, now: number): boolean {
  const days = Date.parse(date) / millisecondsInDay - Math.floor(now / millisecondsInDay);
  return Math.abs(days) <= 1;
}

/** The date where the code runs, as a check-in sends it. */
export function localDateOf(time: number): string {
  return lightFormat(time, 'yyyy-MM-dd');
}
