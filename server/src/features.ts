import { accounts } from './accounts/routes';
import { announcements } from './announcements/routes';
import { clubs } from './clubs/routes';
import { groups } from './groups/routes';
import type { Feature } from './http/serve';
import { imports } from './imports/routes';
import { matches } from './matches/routes';
import { night } from './night/routes';
import { players } from './players/routes';
import { records } from './records/routes';
import { screens } from './screens/routes';
import { stats } from './stats/routes';

export const features: Feature[] = [
  accounts,
  announcements,
  clubs,

  matches,

  night,

  records,
  stats,
  screens,
  players,
  imports,
  groups,
];
