import type { CasualMatch } from '@club-scoreboard/core';

import type { Transaction } from '../context';
import type { Database } from '../database/open';
import type { MatchRow } from '../database/tables';
import { Refusal } from '../Refusal';
import { insertMatch } from './insert';
import { readMatch } from './rows';
import type { Scorer } from './scorer';

const LIVE_MATCHES_LISTED = 20;

export async function createCasualMatch(
  tx: Transaction,
  id: string,
  { userId, deviceId }: Required<Scorer>,
  { setup, players, startedAt = Infinity }: CasualMatch,
): Promise<MatchRow> {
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
  const match = created ?? (await readMatch(tx.db, id));
  if (match.ownerId !== userId) throw new Refusal('not_found', 'Match not found');
  return match;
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
