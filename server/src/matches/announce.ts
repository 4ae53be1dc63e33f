import type { Transaction } from '../context';
import type { MatchRow } from '../database/tables';
import type { Live } from '../live/rooms';

export function audienceOf(live: Live, match: MatchRow): ReturnType<Live['toClub']> {
  return match.clubId ? live.toClub(match.clubId) : live.toUser(match.ownerId ?? '');
}

/** Tells those who hold the match to fetch it again. */
export function announceChange(tx: Transaction, match: MatchRow): void {
  const { id: matchId, clubId, version } = match;
  tx.afterCommit(() =>
    audienceOf(tx.live, match).emit('match:changed', { matchId, clubId, version }),
  );
}
