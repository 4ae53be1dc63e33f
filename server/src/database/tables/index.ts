import type { AccountTables } from './accounts';
import type { ClubTables } from './clubs';
import type { GroupTables } from './groups';
import type { ImportTables } from './imports';
import type { MatchTables } from './matches';
import type { NightTables } from './nights';
import type { PlayerTables } from './players';
import type { ResultTables } from './results';
import type { ScreenTables } from './screens';

export type * from './accounts';
export type * from './clubs';
export type * from './groups';
export type * from './imports';
export type * from './matches';
export type * from './nights';
export type * from './players';
export type * from './results';
export type * from './screens';

/** One row. Its shape is the same in every format, so that any version can read it. */
export interface MetaRow {
  format: number;
  mode: 'real' | 'demo';
  secret: string;
}

export interface Tables
  extends
    AccountTables,
    ClubTables,
    PlayerTables,
    NightTables,
    MatchTables,
    ResultTables,
    GroupTables,
    ScreenTables,
    ImportTables {
  meta: MetaRow;
  /** One row, which the health check rewrites. */
  writeCheck: { filler: string };
}
