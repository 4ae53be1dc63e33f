import { freePeople, isStaff, queuedIds, type Tonight } from '@club-scoreboard/core';

import type { Transaction } from '../../context';
import type { MatchRow } from '../../database/tables';
import type { Membership } from '../../http/access';
import { readMatch } from '../../matches/rows';
import { Refusal } from '../../Refusal';
import { sendHome } from '../checkIns';
import { lockNight, requireOpen } from '../sessions';
import { publishTonight, readTonight } from '../tonight';

/** A scorer calls teams from a match's finish until its station is freed or seated again. */
async function isCalling(
  { db }: Transaction,
  actor: Membership,
  match: MatchRow,
): Promise<boolean> {
  if (match.scorerId !== actor.userId || match.status !== 'finished') return false;
  const uses = db.selectFrom('stationUses').select('stationId').where('matchId', '=', match.id);
  return (await uses.executeTakeFirst()) !== undefined;
}

/** Checks out those of a team who still wait for the match's sport, and are not playing. */
export async function markGone(
  tx: Transaction,
  actor: Membership,
  matchId: string,
  team: string[],
): Promise<Tonight> {
  requireOpen(await lockNight(tx, actor.clubId));
  const match = await readMatch(tx.db, matchId);
  if (!isStaff(actor.role) && !(await isCalling(tx, actor, match))) {
    throw new Refusal(
      'forbidden',
      'Only club staff, or the scorer who calls a team, can mark it as gone',
    );
  }
  const tonight = await readTonight(tx, actor.clubId);
  const waiting = queuedIds(tonight, match.sport);
  for (const { checkInId } of freePeople(tonight)) {
    if (team.includes(checkInId) && waiting.includes(checkInId)) await sendHome(tx, checkInId);
  }
  return publishTonight(tx, actor.clubId);
}
