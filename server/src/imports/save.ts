import { IMPORT_LIMITS, seatsFor } from '@club-scoreboard/core';

import { type Context, type Transaction, write } from '../context';
import { batches } from '../database/batches';
import { adjacentIds } from '../database/insertRows';
import type { ImportRow } from '../database/tables';
import type { Membership } from '../http/access';
import { lockClub, tellClub } from '../live/changes';
import { addPlayers } from '../players/add';
import { nightsOn } from '../records/pastNights';
import { addUnseatedMatches } from '../records/unseated';
import { Refusal } from '../Refusal';
import { digestOf, type ImportedName } from './earlier';
import type { Identity } from './identify';
import { forgetLastFile, type ImportRequest, namedIn, type Plan, planImport } from './plan';
import type { Result } from './sheet/reading';
import { takeBack } from './takeBack';

type NewImport = Pick<ImportRow, 'id' | 'clubId' | 'userId' | 'digest'>;

const RESULTS_PER_COMMIT = 1250;

const dateOf = ({ date }: Result): string => date.iso ?? '';

/** Two imports at once would each miss the other's rows. */
async function checkNoOtherImport({ db }: Transaction, clubId: string, plan: Plan): Promise<void> {
  const others = await db
    .selectFrom('imports')
    .select(['state', 'added'])
    .where('clubId', '=', clubId)
    .execute();
  const resultCount = others.reduce((sum, { added }) => sum + added, 0);
  if (
    others.some(({ state }) => state !== 'saved') ||
    resultCount !== plan.earlier.fingerprints.length
  ) {
    throw new Refusal('changed_elsewhere', 'Another import is under way. Try again in a minute.');
  }
}

async function begin(tx: Transaction, given: NewImport, plan: Plan): Promise<void> {
  const { clubId } = given;
  await lockClub(tx, clubId);
  await checkNoOtherImport(tx, clubId, plan);

  const keys = new Set(plan.results.flatMap(namedIn).map(({ key }) => key));
  const identities = [...plan.identities].filter(([key]) => keys.has(key));
  for (const kind of ['regular', 'guest'] as const) {
    const players = identities
      .map(([, identity]) => identity)
      .filter(({ addAs }) => addAs === kind);
    await addPlayers(tx.db, clubId, kind, players);
  }

  const addedEarlier = new Set(
    plan.earlier.names.filter(({ added }) => added).map(({ playerId }) => playerId),
  );
  const toName = ([key, { playerId, addAs }]: [string, Identity]): ImportedName => ({
    name: digestOf(key),
    playerId,
    added: Boolean(addAs) || addedEarlier.has(playerId),
  });
  const dates = plan.results.map(dateOf).sort();
  await tx.db
    .insertInto('imports')
    .values({
      ...given,
      state: 'saving',
      changedAt: tx.now(),
      added: plan.results.length,
      firstDate: dates[0] ?? '',
      lastDate: dates.at(-1) ?? '',
      players: JSON.stringify(identities.map(toName)),
      fingerprints: JSON.stringify(plan.results.map(({ fingerprint }) => fingerprint)),
    })
    .execute();
}

/** Shows that the import is still alive, and stops it if it has been taken back meanwhile. */
async function advance(
  tx: Transaction,
  { id, clubId }: NewImport,
  state: ImportRow['state'],
): Promise<void> {
  await lockClub(tx, clubId);
  const alive = await tx.db
    .updateTable('imports')
    .set({ state, changedAt: tx.now() })
    .where((eb) => eb.and({ id, state: 'saving' }))
    .returning('id')
    .executeTakeFirst();
  if (!alive) throw new Refusal('changed_elsewhere', 'This import was taken back');
}

async function addBatch(
  tx: Transaction,
  given: NewImport,
  { identities }: Plan,
  results: Result[],
): Promise<void> {
  await advance(tx, given, 'saving');
  const nights = await nightsOn(tx, given, results.map(dateOf));
  const nextId = adjacentIds();
  const matches = results.map((result) => {
    const { setup, entries } = result;
    const ids = namedIn(result).map(({ key }) => identities.get(key)?.playerId);
    const players = seatsFor(setup.teamSize).map((seat, index) => ({
      seat,
      playerId: ids[index] ?? '',
    }));
    return { id: nextId(), night: nights.get(dateOf(result))!, setup, players, entries };
  });
  await addUnseatedMatches(
    tx,
    { clubId: given.clubId, origin: 'imported', importId: given.id },
    matches,
  );
}

/**
 * Gives the number of results added. One transaction would hold up every live point for seconds,
 * so the results go in by batches, and all of them come out again if any fails.
 */
export async function saveImport(
  context: Context,
  { clubId, userId }: Membership,
  id: string,
  request: ImportRequest,
): Promise<number> {
  const given = { id, clubId, userId, digest: digestOf(JSON.stringify(request)) };
  const stored = await context.db
    .selectFrom('imports')
    .select(['digest', 'added', 'state'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (stored?.state === 'saved') {
    if (stored.digest === given.digest) return stored.added;
    throw new Refusal('changed_elsewhere', 'Another import has this id. Save it under a new one.');
  }

  const plan = await planImport(context, clubId, request);
  const [question] = plan.questions;
  if (question)
    throw new Refusal('invalid_request', `Answer "${question.id}" first. ${question.text}`);
  if (plan.results.length === 0) return 0;
  const most = IMPORT_LIMITS.resultsPerClub;
  if (plan.earlier.fingerprints.length + plan.results.length > most) {
    throw new Refusal('limit_reached', `A club can import ${most} results at most`);
  }

  forgetLastFile();
  await write(context, (tx) => begin(tx, given, plan));
  try {
    // By date, so that a batch touches few nights.
    const inOrder = plan.results.toSorted(
      (a, b) => Number(dateOf(a) > dateOf(b)) - Number(dateOf(a) < dateOf(b)),
    );
    for (const results of batches(inOrder, RESULTS_PER_COMMIT)) {
      await write(context, (tx) => addBatch(tx, given, plan, results));
    }
    await write(context, async (tx) => {
      await advance(tx, given, 'saved');
      tellClub(tx, clubId, 'members');
      tellClub(tx, clubId, 'records');
    });
  } catch (error) {
    await takeBack(context, clubId, id);
    throw error;
  }
  return plan.results.length;
}
