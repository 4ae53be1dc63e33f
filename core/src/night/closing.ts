import { addHours } from 'date-fns';

import { SESSION_HOURS } from '../limits';

/** When a night closes by itself: elapsed hours, whatever the clocks on the wall do. */
export function closingTime(openedAt: number): number {
  return addHours(openedAt, SESSION_HOURS).getTime();
}
