import type { Transaction } from '../context';
import type { Database } from '../database/open';
import { prepared } from '../database/prepared';
import type { MatchRow } from '../database/tables';
import { Refusal } from '../Refusal';

type ById = { id: string };

const selectMatch = prepared((db, { id }: ById) =>
  db.selectFrom('matches').selectAll().where('id', '=', id),
);

// An update that changes nothing is the row lock that both engines have.
const lockClubOfMatch = prepared((db, { id }: ById) =>
  db
    .updateTable('clubs')
    .set((row) => ({ version: row.ref('version') }))
    .where('id', '=', db.selectFrom('matches').select('clubId').where('id', '=', id)),
);

const lockRow = prepared((db, { id }: ById) =>
  db
    .updateTable('matches')
    .set((row) => ({ version: row.ref('version') }))
    .where('id', '=', id)
    .returningAll(),
);

function found(match: MatchRow | undefined): MatchRow {
  if (!match) throw new Refusal('not_found', 'Match not found');
  return match;
}

export async function findMatch(db: Database, id: string): Promise<MatchRow | undefined> {
  return (await selectMatch(db, { id }))[0];
}

export async function readMatch(db: Database, id: string): Promise<MatchRow> {
  return found(await findMatch(db, id));
}

/** Locks the match's club first, as seating does, so that the two cannot deadlock. */
export async function lockMatch(tx: Transaction, id: string): Promise<MatchRow> {
  // A transaction on SQLite holds the whole database already.
  if (!tx.settings.databaseUrl) return readMatch(tx.db, id);
  await lockClubOfMatch(tx.db, { id });
  return found((await lockRow(tx.db, { id }))[0]);
}

export async function lockOwnMatch(tx: Transaction, userId: string, id: string): Promise<MatchRow> {
  const match = await lockMatch(tx, id);
  return found(match.ownerId === userId ? match : undefined);
}

/** The access check lets a PUT name an unused id, which another club could take before the lock. */
export async function lockClubMatch(
  tx: Transaction,
  clubId: string,
  id: string,
): Promise<MatchRow> {
  const match = await lockMatch(tx, id);
  return found(match.clubId === clubId ? match : undefined);
}
