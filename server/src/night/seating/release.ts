import { isStaff, type Tonight } from '@club-scoreboard/core';

import type { Transaction } from '../../context';
import type { Membership } from '../../http/access';
import { lockMatch } from '../../matches/rows';
import { updateMatch } from '../../matches/update';
import { lockNight } from '../sessions';
import { publishTonight, readTonight } from '../tonight';
import { Refusal } from '../../Refusal';
import { vacateStation } from './occupancy';

/** A live match becomes abandoned but keeps its scorer, so a finish made offline still lands. */
export async function freeStation(
  tx: Transaction,
  actor: Membership,
  matchId: string,
): Promise<Tonight> {
  await lockNight(tx, actor.clubId);
  const match = await lockMatch(tx, matchId);
  const isLive = match.status === 'live';
  if (!isStaff(actor.role) && (isLive || match.scorerId !== actor.userId)) {
    throw new Refusal('forbidden', 'Only club staff can free a station that is in use');
  }
  if (isLive) {
    await updateMatch(tx, match, { releasedAt: tx.now() });
    return readTonight(tx, actor.clubId);
  }
  await vacateStation(tx, matchId);
  return publishTonight(tx, actor.clubId);
}
