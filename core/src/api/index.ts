import { accountApi } from './accounts';
import { announcementApi } from './announcements';
import { clubApi } from './clubs';
import { groupApi } from './groups';
import { importApi } from './imports';
import { matchApi } from './matches';
import { nightApi } from './nights';
import { playerApi } from './players';
import { recordApi } from './records';
import { screenApi } from './screens';
import { statsApi } from './stats';

export * from './accounts';
export * from './announcements';
export * from './clubs';
export * from './endpoint';
export * from './errors';
export * from './fields';
export * from './groups';
export * from './imports';
export * from './live';
export * from './matches';
export * from './nights';
export * from './players';
export * from './records';
export * from './screens';
export * from './stats';
export * from './tonight';

/** Every HTTP route. The server serves this table, and the app calls it. */
export const api = {
  ...accountApi,
  ...announcementApi,
  ...clubApi,
  ...matchApi,
  ...nightApi,
  ...recordApi,
  ...groupApi,
  ...importApi,
  ...playerApi,
  ...screenApi,
  ...statsApi,
};
