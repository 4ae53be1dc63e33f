import { api, isStaff } from '@club-scoreboard/core';

import { useAccount } from '@/stores/account';

import { useApiQuery } from '../useApiQuery';
import { useMatch } from '../useMatch';
import type { MatchFacts } from './useMatchFacts';

/** Whether to offer a take-over: to staff, and to the scorer's own account. The server decides. */
export function useMayTakeOver({ id, club, role }: MatchFacts): boolean {
  const elsewhere = role === 'watcher' || role === 'lost';
  const userId = useAccount((account) => account.user?.id);
  const isOwn = useMatch(id, (match) => match.scorer?.userId === userId) ?? false;
  const { data } = useApiQuery(
    api.getClub,
    club && elsewhere ? { params: { clubId: club.id } } : null,
  );
  return elsewhere && (!club || isOwn || (data !== undefined && isStaff(data.myRole)));
}
