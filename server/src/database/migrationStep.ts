import { type Kysely, sql } from 'kysely';

export type Engine = 'sqlite' | 'postgres';

/**
 * A statement that is valid on both engines, or code, which sees the tables as they are at its
 * step. SQLite checks foreign keys only after the last step, so there a delete does not cascade.
 */
export type MigrationStep = string | ((db: Kysely<unknown>, engine: Engine) => Promise<void>);

export async function runStep(
  db: Kysely<unknown>,
  engine: Engine,
  step: MigrationStep,
): Promise<void> {
  if (typeof step !== 'string') return step(db, engine);
  // PostgreSQL has no such clause, and SQLite writes one tree fewer with it.
  await sql.raw(engine === 'postgres' ? step.replace(/ without rowid$/, '') : step).execute(db);
}
