export const RECORD_TABLES = [
  `create table appearances (
    "matchId" text not null references matches on delete cascade,
    "userId" text not null references users,
    "clubId" text,
    "sessionId" text,
    sport text not null,
    "startedAt" bigint not null,
    primary key ("matchId", "userId")
  ) without rowid`,
  `create index "appearancesByTime" on appearances ("userId", "startedAt", "matchId", sport, "clubId")`,
  `create index "appearancesByNight" on appearances ("sessionId", "userId", sport)`,
  `create table tallies (
    "scopeId" text not null,
    kind text not null,
    sport text not null,
    first text not null,
    second text not null,
    wins integer not null,
    losses integer not null,
    queens integer not null,
    primary key ("scopeId", kind, sport, first, second)
  ) without rowid`,
  `create index "pairsByChemistry"
    on tallies ("scopeId", sport, (wins * 1.0 / (wins + losses)) desc, wins desc, first, second)
    where kind = 'pair' and wins + losses >= 3`,
  `create table "matchChanges" (
    "matchId" text not null references matches on delete cascade,
    version integer not null,
    kind text not null,
    "userId" text not null references users,
    at bigint not null,
    before text,
    after text not null,
    primary key ("matchId", version)
  ) without rowid`,
];
