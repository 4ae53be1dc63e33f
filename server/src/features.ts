import { accounts } from './accounts/routes';
import { announcements } from './announcements/routes';
import { clubs } from './clubs/routes';
import type { Feature } from './http/serve';

export const features: Feature[] = [
  accounts,
  announcements,
  clubs,

  // matches

  // nights, seating, queue

  // records, stats
];
