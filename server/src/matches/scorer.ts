import { isStaff } from '@club-scoreboard/core';

import type { Transaction } from '../context';
import type { MatchRow } from '../database/tables';
import { type Membership, requirePlayer } from '../http/access';
import { Refusal } from '../Refusal';
import { lockMatch } from './rows';
import { updateMatch } from './update';

/** An account on one device: two devices on one account are two scorers. */
export interface Scorer {
  userId: string;
  deviceId?: string;
}

export function isScoredBy(match: MatchRow, { userId, deviceId }: Scorer): boolean {
  return match.scorerId === userId && match.scorerDevice === deviceId;
}

export function scoredElsewhere(): Refusal {
  return new Refusal('scored_elsewhere', 'Scored elsewhere');
}

async function requireRightToTake(
  tx: Transaction,
  match: MatchRow,
  membership: Membership,
): Promise<void> {
  if (match.scorerId === null) return requirePlayer(tx, membership);
  if (match.scorerId !== membership.userId && !isStaff(membership.role)) {
    throw new Refusal('forbidden', 'Only club staff, or the same account, can take over a match');
  }
}

/** Claims an open match or takes one from its scorer, unless someone else did since `seenTurn`. */
export async function takeOver(
  tx: Transaction,
  id: string,
  taker: Required<Scorer>,
  membership: Membership | null,
  seenTurn: number,
): Promise<MatchRow> {
  const match = await lockMatch(tx, id);
  if (isScoredBy(match, taker)) return match;
  if (match.scorerTurn !== seenTurn) throw scoredElsewhere();
  if (membership) await requireRightToTake(tx, match, membership);
  if (match.status !== 'live' && match.status !== 'abandoned') {
    throw new Refusal('match_not_live', 'This match is over');
  }
  return updateMatch(tx, match, {
    scorerId: taker.userId,
    scorerDevice: taker.deviceId,
    scorerTurn: match.scorerTurn + 1,
  });
}
