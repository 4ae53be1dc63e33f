import type { DeviceMatch } from '@/stores/matches';

import { useMatch } from '../device/useMatch';

/** What no point changes. A scoreboard is drawn from these, and only its leaves follow the score. */
export type MatchFacts = Pick<DeviceMatch, 'id' | 'setup' | 'players' | 'club' | 'role'> & {
  over: boolean;
};

export interface MatchDialogProps {
  match: MatchFacts;
  onClose: () => void;
}

function isOver({ role, state, status }: DeviceMatch): boolean {
  // Freeing a station or closing the night marks a match abandoned, but its scorer plays on.
  return role === 'scorer' && status === 'abandoned' ? state.abandoned : status !== 'live';
}

export function useMatchFacts(matchId: string): MatchFacts | undefined {
  return useMatch(matchId, (match) => {
    const { id, setup, players, club, role } = match;
    return { id, setup, players, club, role, over: isOver(match) };
  });
}
