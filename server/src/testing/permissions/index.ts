import { accountPermissions } from './accounts';
import { announcementPermissions } from './announcements';
import { clubPermissions } from './clubs';
import { groupPermissions } from './groups';
import { importPermissions } from './imports';
import { matchPermissions } from './matches';
import { nightPermissions } from './nights';
import { playerPermissions } from './players';
import { recordPermissions } from './records';
import { screenPermissions } from './screens';
import { statsPermissions } from './stats';

export * from './shared';

/** Written from the club's rules, and not from the routes' `access`, which it checks. */
export const PERMISSIONS = {
  ...accountPermissions,
  ...announcementPermissions,
  ...clubPermissions,
  ...groupPermissions,
  ...importPermissions,
  ...matchPermissions,
  ...nightPermissions,
  ...playerPermissions,
  ...recordPermissions,
  ...screenPermissions,
  ...statsPermissions,
};
