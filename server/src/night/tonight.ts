import {
  closingTime,
  COUNTED_STATUSES,
  type MatchSummary,
  type TonightResult,
  type Tonight,
  type TonightStation,
} from '@club-scoreboard/core';

import { NIGHT_RULE_COLUMNS, nightRulesOf } from '../clubs/nightRules';
import { findOpenSession } from '../clubs/openSession';
import type { Context, Transaction } from '../context';
import type { SessionRow } from '../database/tables';
import { presentSummaries } from '../matches/present';
import { listPeople } from './people';
import { pushTonight } from './push';
import { listQueue } from './queue/entries';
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

/** A spreadsheet's rows may be dated today, and say nothing of whose turn it is. */
async function listPlayed({ db }: Context, sessionId: string): Promise<TonightResult[]> {
  const seats = await db
    .selectFrom('matches')
    .innerJoin('matchPlayers', 'matchPlayers.matchId', 'matches.id')
    .select(['id', 'sport', 'stationId', 'winner', 'endedAt', 'seat', 'checkInId'])
    .where('sessionId', '=', sessionId)
    .where('status', 'in', COUNTED_STATUSES)
    .where('origin', 'is distinct from', 'imported')
    .orderBy('endedAt')
    .orderBy('startedAt')
    .orderBy('id')
    .orderBy('seat')
    .$narrowType<{ endedAt: number; checkInId: string }>()
    .execute();
  const played: TonightResult[] = [];
  for (const { seat, checkInId, ...match } of seats) {
    if (played.at(-1)?.id !== match.id) played.push({ ...match, players: [] });
    played.at(-1)?.players.push({ seat, checkInId });
  }
  return played;
}

function presentSession({ id, date, openedAt }: SessionRow): Tonight['session'] {
  return { id, date, openedAt, closesAt: closingTime(openedAt) };
}

async function findReopenable({ db, now }: Context, clubId: string): Promise<Tonight['session']> {
  const last = await db
    .selectFrom('sessions')
    .selectAll()
    .where('clubId', '=', clubId)
    // A night that was added afterwards was never open.
    .whereRef('closedAt', '>', 'openedAt')
    .orderBy('openedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last && now() < closingTime(last.openedAt) ? presentSession(last) : null;
}

/**
 * A fixed number of queries, none of which grows with the club's past. The version is read first: a change
 * that lands halfway through is then pushed under a higher one, and replaces this.
 */
export async function readTonight(context: Context, clubId: string): Promise<Tonight> {
  const { db } = context;
  const { version, name, ...rules } = await db
    .selectFrom('clubs')
    .select(['version', 'name', ...NIGHT_RULE_COLUMNS])
    .where('id', '=', clubId)
    .executeTakeFirstOrThrow();
  const session = await findOpenSession(db, clubId);
  const stations = await listStations(context, clubId);
  const club = {
    clubId,
    clubName: name,
    version,
    serverTime: context.now(),
    ...nightRulesOf(rules),
    stations,
  };
  if (!session) {
    const reopenable = await findReopenable(context, clubId);
    return { ...club, session: null, reopenable, people: [], matches: [], played: [], queue: [] };
  }
  const { id } = session;
  return {
    ...club,
    session: presentSession(session),
    reopenable: null,
    people: await listPeople(db, id),
    matches: await listMatches(context, id, stations),
    played: await listPlayed(context, id),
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
