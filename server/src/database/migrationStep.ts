import type { Kysely } from 'kysely';

/** A statement that is valid on both engines, or code. Code sees the tables as they are at its step. */
export type MigrationStep = string | ((db: Kysely<unknown>) => Promise<void>);
