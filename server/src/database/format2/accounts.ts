import type { MigrationStep } from '../migrationStep';

export const ACCOUNT_STEPS: MigrationStep[] = [
  `alter table "signInCodes" add column "deviceId" text not null default ''`,
  `alter table "signInCodes" add column "triesElsewhere" integer not null default 0`,
  `create table "knownDevices" (
    "userId" text not null references users,
    "deviceId" text not null,
    "seenAt" bigint not null,
    primary key ("userId", "deviceId")
  )`,
  // Format 1 recorded a device only when it scored.
  `insert into "knownDevices" ("userId", "deviceId", "seenAt")
    select "scorerId", "scorerDevice", 0
    from matches join users on users.id = matches."scorerId"
    where "scorerDevice" is not null and users."deletedAt" is null
    group by "scorerId", "scorerDevice"`,
];
