import { accounts } from './accounts/routes';
import { announcements } from './announcements/routes';
import { clubs } from './clubs/routes';
import type { Feature } from './http/serve';
import { matches } from './matches/routes';
import { nights } from './nights/routes';
import { queue } from './queue/routes';
import { records } from './records/routes';
import { seating } from './seating/routes';
import { stats } from './stats/routes';

export const features: Feature[] = [
  accounts,
  announcements,
  clubs,

  matches,

  nights,
  queue,
  seating,

  records,
  stats,
];
