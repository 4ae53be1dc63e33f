import type { Side } from '@club-scoreboard/core';
import { z } from 'zod';

import { definePreference } from '@/stores/preference';

import { useMatch } from '../device/useMatch';

const REMEMBERED_MATCHES = 60;
const swappedMatches = definePreference('swappedEnds', z.array(z.string()), []);

export function swapEnds(matchId: string): void {
  const swapped = swappedMatches.get();
  swappedMatches.set(
    swapped.includes(matchId)
      ? swapped.filter((id) => id !== matchId)
      : [...swapped, matchId].slice(-REMEMBERED_MATCHES),
  );
}

/** The side drawn at the left, or on top: it follows the players, and this screen's own swap. */
export function useFirstSide(matchId: string): Side {
  const swapped = swappedMatches.useValue().includes(matchId);
  const changed = useMatch(matchId, (match) => match.state.endsChanged) ?? false;
  return swapped === changed ? 'A' : 'B';
}
