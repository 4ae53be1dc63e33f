import { accountApi } from './accounts';
import { announcementApi } from './announcements';
import { clubApi } from './clubs';
import { matchApi } from './matches';
import { nightApi } from './nights';
import { recordApi } from './records';
import { statsApi } from './stats';

export * from './accounts';
export * from './announcements';
export * from './clubs';
export * from './endpoint';
export * from './errors';
export * from './fields';
export * from './live';
export * from './matches';
export * from './nights';
export * from './records';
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
  ...statsApi,
};
