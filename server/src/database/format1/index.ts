import { ACCOUNT_TABLES } from './accounts';
import { CLUB_TABLES } from './clubs';
import { MATCH_TABLES } from './matches';
import { NIGHT_TABLES, SEATING_TABLES } from './nights';
import { RECORD_TABLES } from './records';

/** A table comes after those that it refers to. */
export const FORMAT_1 = [
  ...ACCOUNT_TABLES,
  ...CLUB_TABLES,
  ...NIGHT_TABLES,
  ...MATCH_TABLES,
  ...SEATING_TABLES,
  ...RECORD_TABLES,
];
