import { addHours } from 'date-fns/addHours';
import { lightFormat } from 'date-fns/lightFormat';

import { SESSION_HOURS } from '../limits';

/** When a night closes by itself: elapsed hours, whatever the clocks on the wall do. */
export function closingTime(openedAt: number): number {
  return addHours(openedAt, SESSION_HOURS).getTime();
}

/** The date where the code runs, as a check-in sends it. */
export function localDateOf(time: number): string {
  return lightFormat(time, 'yyyy-MM-dd');
}
