export const ACCOUNT_TABLES = [
  `create table users (
    id text not null primary key,
    email text unique,
    phone text unique,
    "displayName" text not null,
    "avatarUrl" text,
    "createdAt" bigint not null,
    "deletedAt" bigint
  )`,
  `create table "signIns" (
    id text not null primary key,
    "userId" text not null references users,
    "expiresAt" bigint not null
  )`,
  `create index "signInsByUser" on "signIns" ("userId")`,
  `create table "signInCodes" (
    "linkHash" text not null primary key,
    "codeHash" text not null,
    address text not null,
    tries integer not null,
    "expiresAt" bigint not null
  )`,
  `create index "signInCodesByAddress" on "signInCodes" (address)`,
  `create table allowances (
    id text not null primary key,
    used integer not null,
    "expiresAt" bigint not null
  )`,
];
