import { isStaff, type OfflineMatch } from '@club-scoreboard/core';
import { millisecondsInDay } from 'date-fns/constants';

import type { Transaction } from '../../context';
import type { MatchRow } from '../../database/tables';
import type { Membership } from '../../http/access';
import { refuseIfRemoved } from '../../http/removedMatches';
import { findMatch, lockClubMatch } from '../../matches/rows';
import { lockNight } from '../../night/sessions';
import { findPlayers } from '../../players/find';
import { selectPeople } from '../../players/people';
import { joinNight } from './join';
import { findNightPlayed, findOrMakeNight } from './nightPlayed';
import { byServerClock, type TimedMatch } from './sentMatch';
import { keepWaiting, stopWaiting } from './waiting';

/** Why a match that staff did not send cannot count by itself, or null if it can. */
async function reasonToWait(
  { db, now }: Transaction,
  { clubId, userId, screen }: Membership,
  sent: TimedMatch,
): Promise<string | null> {
  const night = await findNightPlayed(db, clubId, sent);
  if (!night) return 'No night was open';
  if (now() > (night.closedAt ?? Infinity) + millisecondsInDay)
    return 'It came over a day after closing';
  const people = await selectPeople(db).where('checkIns.sessionId', '=', night.id).execute();
  const came = (id?: string): boolean => people.some(({ playerId }) => playerId === id);
  if (!screen && !came(userId)) return 'The sender was not checked in';
  const ids = sent.players.map(({ playerId }) => playerId);
  const players = await findPlayers(db, clubId, ids);
  return ids.every((id) => came(players.get(id)?.id)) ? null : 'A player was not checked in';
}

/** Gives null while the match waits for staff. One that the server has is never changed. */
export async function receiveOfflineMatch(
  tx: Transaction,
  sender: Membership & { deviceId: string },
  id: string,
  match: OfflineMatch,
): Promise<MatchRow | null> {
  await lockNight(tx, sender.clubId);
  if (await findMatch(tx.db, id)) return lockClubMatch(tx, sender.clubId, id);
  await refuseIfRemoved(tx.db, id);
  await stopWaiting(tx, sender, id);

  const sent = byServerClock(match, tx.now());
  const reason = isStaff(sender.role) ? null : await reasonToWait(tx, sender, sent);
  if (!reason) return joinNight(tx, await findOrMakeNight(tx, sender, sent), sender, id, sent);
  await keepWaiting(tx, sender, id, sent, reason);
  return null;
}
