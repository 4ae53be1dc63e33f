import type { CasualMatch, CasualResultEdit, Seat } from '@club-scoreboard/core';

import type { Transaction } from '../context';
import type { Database } from '../database/open';
import type { MatchRow } from '../database/tables';
import { refuseIfRemoved } from '../http/removedMatches';
import { countCasualUsage, sizeOf } from './casualQuota';
import { correctMatch } from './correct';
import { insertMatch } from './insert';
import { lockOwnMatch } from './rows';
import type { Scorer } from './scorer';
import { updateMatch } from './update';

const LIVE_MATCHES_LISTED = 20;

export async function createCasualMatch(
  tx: Transaction,
  id: string,
  { userId, deviceId }: Required<Scorer>,
  { setup, players, startedAt = Infinity, correction }: CasualMatch,
): Promise<MatchRow> {
  await refuseIfRemoved(tx.db, id);
  const created = await insertMatch(tx, {
    id,
    setup,
    ownerId: userId,
    scorerId: userId,
    scorerDevice: deviceId,
    startedAt: Math.min(startedAt, tx.now()),
    players: players.map(({ seat, name, isMe }) => ({
      seat,
      typedName: name,
      userId: isMe ? userId : null,
    })),
  });
  if (!created) return lockOwnMatch(tx, userId, id);
  await countCasualUsage(tx, userId, { matches: 1 });
  return correction ? correctCasualMatch(tx, userId, id, correction) : created;
}

export async function correctCasualMatch(
  tx: Transaction,
  userId: string,
  id: string,
  { names = [], ...edit }: CasualResultEdit,
): Promise<MatchRow> {
  const before = await lockOwnMatch(tx, userId, id);
  const seats = names.map(({ seat, name }) => ({ seat, typedName: name }));
  const after = await correctMatch(tx, before, { ...edit, seats });
  await countCasualUsage(tx, userId, { events: sizeOf(after) - sizeOf(before) });
  return after;
}

export async function markMySeat(
  tx: Transaction,
  userId: string,
  id: string,
  seat: Seat | null,
): Promise<MatchRow> {
  const match = await lockOwnMatch(tx, userId, id);
  const seats = tx.db.updateTable('matchPlayers').where('matchId', '=', id);
  await seats.set({ userId: null }).execute();
  if (seat) await seats.set({ userId }).where('seat', '=', seat).execute();
  return updateMatch(tx, match);
}

export function listLiveCasualMatches(db: Database, ownerId: string): Promise<MatchRow[]> {
  return db
    .selectFrom('matches')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('status', '=', 'live')
    .orderBy('startedAt', 'desc')
    .limit(LIVE_MATCHES_LISTED)
    .execute();
}
