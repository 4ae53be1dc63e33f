import type { MigrationStep } from '../migrationStep';

export const CLUB_STEPS: MigrationStep[] = [
  `alter table clubs add column "winnerStaysCap" integer`,
  `alter table clubs add column "rejoinQueue" integer not null default 0`,
  `alter table clubs add column "usualGames" text not null default '{}'`,
  `alter table memberships add column "needsApproval" integer`,
  // Format 1 does not say whether someone who is asking again was once removed.
  `update memberships set "needsApproval" = 1 where status in ('removed', 'pending')`,
  `create table "clubNotices" (
    id text not null primary key,
    "userId" text not null references users,
    "clubId" text references clubs on delete set null,
    "clubName" text not null,
    kind text not null,
    at bigint not null
  )`,
  `create index "clubNoticesByUser" on "clubNotices" ("userId")`,
];
