import { type Context, type Transaction, write } from '../context';
import { noteRemoved } from '../http/removedMatches';
import { announceChange } from './announce';
import { countCasualUsage, sizeOf } from './casualQuota';
import { findMatch, lockOwnMatch } from './rows';

// A SQLite write blocks the process, so one step is as long as a point may have to wait.
const MATCHES_PER_STEP = 25;
const EVENTS_PER_STEP = 1000;

export async function deleteCasualMatch(
  tx: Transaction,
  userId: string,
  id: string,
): Promise<void> {
  if (!(await findMatch(tx.db, id))) return;
  const match = await lockOwnMatch(tx, userId, id);
  await tx.db.deleteFrom('matches').where('id', '=', id).execute();
  await countCasualUsage(tx, userId, { matches: -1, events: -sizeOf(match) });
  await noteRemoved(tx, id);
  announceChange(tx, { ...match, version: match.version + 1 });
}

/** Gives whether anything may be left. */
async function deleteStep({ db }: Transaction, ownerId: string): Promise<boolean> {
  const matches = await db
    .selectFrom('matches')
    .select(['id', 'lastSeq'])
    .where('ownerId', '=', ownerId)
    .orderBy('startedAt')
    .limit(MATCHES_PER_STEP)
    .execute();
  const [first] = matches;
  if (!first) {
    await db.deleteFrom('casualUsage').where('userId', '=', ownerId).execute();
    return false;
  }
  if (first.lastSeq > EVENTS_PER_STEP) {
    const lastSeq = first.lastSeq - EVENTS_PER_STEP;
    await db
      .deleteFrom('matchEvents')
      .where('matchId', '=', first.id)
      .where('seq', '>', lastSeq)
      .execute();
    await db.updateTable('matches').set({ lastSeq }).where('id', '=', first.id).execute();
    return true;
  }
  let events = 0;
  const ids = matches
    .filter(({ lastSeq }) => (events += lastSeq) <= EVENTS_PER_STEP)
    .map(({ id }) => id);
  await db.deleteFrom('matches').where('id', 'in', ids).execute();
  return true;
}

/** Each step is a transaction of its own. As a job, this finishes what a restart cut short. */
export async function deleteMatchesOfDeletedAccounts(context: Context): Promise<void> {
  const owners = await context.db
    .selectFrom('casualUsage')
    .innerJoin('users', 'users.id', 'casualUsage.userId')
    .select('userId')
    .where('deletedAt', 'is not', null)
    .execute();
  for (const { userId } of owners) {
    while (await write(context, (tx) => deleteStep(tx, userId)));
  }
}
