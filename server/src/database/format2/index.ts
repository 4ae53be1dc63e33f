import { ACCOUNT_STEPS } from './accounts';
import { CLUB_STEPS } from './clubs';
import { GROUP_STEPS } from './groups';
import { HEALTH_STEPS } from './health';
import { IMPORT_STEPS } from './imports';
import { MATCH_STEPS } from './matches';
import { NIGHT_STEPS } from './nights';
import { PLAYER_STEPS } from './players';
import { RESULT_STEPS } from './results';
import { SCREEN_STEPS } from './screens';

export const FORMAT_2 = [
  ...ACCOUNT_STEPS,
  ...CLUB_STEPS,
  ...PLAYER_STEPS,
  ...NIGHT_STEPS,
  ...MATCH_STEPS,
  ...RESULT_STEPS,
  ...GROUP_STEPS,
  ...SCREEN_STEPS,
  ...IMPORT_STEPS,
  ...HEALTH_STEPS,
];
