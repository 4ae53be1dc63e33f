import { accounts } from './accounts/routes';
import { announcements } from './announcements/routes';
import { clubs } from './clubs/routes';
import type { Feature } from './http/serve';
import { matches } from './matches/routes';

export const features: Feature[] = [
  accounts,
  announcements,
  clubs,

  matches,

  // nights, seating, queue

  // records, stats
];
