import { turnLabel, turnOf, type Tonight } from '@club-scoreboard/core';

import { accountStore } from './account';
import { showToast } from './toast';
import { followTonight, useTonight } from './tonight';

const followed = new Set<string>();

/** What this account should hear at once. Whoever seats their own match knows already. */
function alertIn(tonight: Tonight): string | null {
  const userId = accountStore.getState().user?.id;
  const me = tonight.people.find((person) => person.userId === userId);
  const turn = me && turnOf(tonight, me);
  const scorer = tonight.matches.find(({ id }) => id === me?.matchId)?.scorer;
  return turn && turn.kind !== 'waiting' && scorer?.userId !== userId ? turnLabel(turn) : null;
}

export function followMyTurn(clubId: string): void {
  followTonight(clubId);
  if (followed.has(clubId)) return;
  followed.add(clubId);
  useTonight.subscribe((state, earlier) => {
    const [now, before] = [state.feeds[clubId]?.tonight, earlier.feeds[clubId]?.tonight];
    if (!now || !before || now.version === before.version) return;
    const alert = alertIn(now);
    if (alert && alert !== alertIn(before)) showToast(alert, 'announcement');
  });
}
