import { shownName } from '@club-scoreboard/core';
import { createHash } from 'node:crypto';

import type { Transaction } from '../../context';
import type { MatchRow, SessionRow } from '../../database/tables';
import { announceChange } from '../../matches/announce';
import { logChange } from '../../matches/changes';
import type { Scorer } from '../../matches/scorer';
import { addPlayers } from '../../players/add';
import { findPlayers } from '../../players/find';
import { addUnseatedMatches } from '../unseated';
import { checkedPlay, type TimedMatch } from './sentMatch';

/** The same for each of their matches, so that they stay one person. */
function guestIdOf(accountId: string): string {
  const digits = createHash('sha256').update(accountId).digest('hex');
  return digits.replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** Whoever the club does not know becomes a guest, also an account whose joining a restore undid. */
async function knownPlayers(
  { db }: Transaction,
  clubId: string,
  players: TimedMatch['players'],
): Promise<TimedMatch['players']> {
  const ids = players.map(({ playerId }) => playerId);
  const known = await findPlayers(db, clubId, ids);
  const accounts = await db.selectFrom('users').select('id').where('id', 'in', ids).execute();
  const seated = players.map(({ seat, playerId, name }) => {
    const isOutsider = !known.has(playerId) && accounts.some(({ id }) => id === playerId);
    return { seat, playerId: isOutsider ? guestIdOf(playerId) : playerId, name: shownName(name) };
  });
  await addPlayers(db, clubId, 'guest', seated);
  return seated;
}

/** The sender stays its scorer, so that the rest of an unfinished match still lands. */
export async function joinNight(
  tx: Transaction,
  night: SessionRow,
  sender: Required<Scorer>,
  id: string,
  sent: TimedMatch,
): Promise<MatchRow> {
  const { clubId, closedAt } = night;
  const [match] = (await addUnseatedMatches(
    tx,
    { clubId, origin: sent.sessionId ? 'resent' : 'offline' },
    [
      {
        ...checkedPlay(sent),
        id,
        night,
        players: await knownPlayers(tx, clubId, sent.players),
        stationLabel: sent.stationLabel ?? null,
        scorerId: sender.userId,
        scorerDevice: sender.deviceId,
        scorerTurn: sent.scorerTurn ?? 0,
        releasedAt: closedAt ?? (sent.voided ? tx.now() : null),
        correctedAt: sent.correction ? tx.now() : null,
        finishArrivedAt: tx.now(),
      },
    ],
  )) as [MatchRow];
  await logChange(tx, { kind: 'sent', userId: sender.userId, before: null, after: match });
  announceChange(tx, match);
  return match;
}
