import { useAccount } from '@/stores/account';

import { useIsStaff } from '../club/useClubs';
import { useMatch } from '../device/useMatch';
import type { MatchFacts } from './useMatchFacts';

/** Whether to offer a take-over: to staff, and to the scorer's own account. The server decides. */
export function useMayTakeOver({ id, club, role }: MatchFacts): boolean {
  const elsewhere = role === 'watcher' || role === 'lost';
  const userId = useAccount((account) => account.user?.id);
  const isOwn = useMatch(id, (match) => match.scorer?.userId === userId) ?? false;
  const staff = useIsStaff(club && elsewhere ? club.id : null);
  return elsewhere && (!club || isOwn || staff);
}
