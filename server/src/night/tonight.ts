import {
  closingTime,
  type MatchSummary,
  type Tonight,
  type TonightStation,
} from '@club-scoreboard/core';

import type { Context, Transaction } from '../context';
import { presentSummaries } from '../matches/present';
import { listQueue } from './queue/entries';
import { findOpenSession } from '../clubs/openSession';
import { listPeople } from './people';
import { pushTonight } from './push';
import { listStations } from './stations';

async function listMatches(
  { db }: Context,
  sessionId: string,
  stations: TonightStation[],
): Promise<MatchSummary[]> {
  const holding = stations.flatMap(({ matchId, heldUntil }) => (heldUntil && matchId) || []);
  const matches = db.selectFrom('matches').selectAll();
  const live = await matches
    .where('sessionId', '=', sessionId)
    .where('status', '=', 'live')
    .orderBy('startedAt')
    .orderBy('id')
    .execute();
  const held = holding.length > 0 ? await matches.where('id', 'in', holding).execute() : [];
  return presentSummaries(db, [...live, ...held]);
}

export async function readVersion({ db }: Context, clubId: string): Promise<number> {
  const { version } = await db
    .selectFrom('clubs')
    .select('version')
    .where('id', '=', clubId)
    .executeTakeFirstOrThrow();
  return version;
}

/**
 * A fixed number of queries, none of which reads a past night. The version is read first: a change
 * that lands halfway through is then pushed under a higher one, and replaces this.
 */
export async function readTonight(context: Context, clubId: string): Promise<Tonight> {
  const { db } = context;
  const version = await readVersion(context, clubId);
  const session = await findOpenSession(db, clubId);
  const stations = await listStations(context, clubId);
  const hall = { clubId, version, serverTime: context.now(), stations };
  if (!session) return { ...hall, session: null, people: [], matches: [], queue: [] };
  const { id, date, openedAt } = session;
  return {
    ...hall,
    session: { id, date, openedAt, closesAt: closingTime(openedAt) },
    people: await listPeople(db, id),
    matches: await listMatches(context, id, stations),
    queue: await listQueue(db, id),
  };
}

/** Gives the panel a new version, and sends it to the club once the transaction commits. */
export async function publishTonight(tx: Transaction, clubId: string): Promise<Tonight> {
  await tx.db
    .updateTable('clubs')
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .where('id', '=', clubId)
    .execute();
  const tonight = await readTonight(tx, clubId);
  tx.afterCommit(() => pushTonight(tx.live, tonight));
  return tonight;
}
