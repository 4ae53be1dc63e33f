import type { MatchAction } from '@club-scoreboard/core';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import { getMatch, recordAction } from '@/stores/matches';

function feel(matchId: string, action: MatchAction): Promise<void> {
  if (action.type === 'undo') return impactAsync(ImpactFeedbackStyle.Light);
  return getMatch(matchId)?.state.finished
    ? notificationAsync(NotificationFeedbackType.Success)
    : impactAsync(ImpactFeedbackStyle.Medium);
}

/** Records what the scorer did, with a tick to the hand. Gives the refusal, or null. */
export function play(matchId: string, action: MatchAction): string | null {
  const refusal = recordAction(matchId, action);
  // Not every device has a motor.
  if (!refusal) feel(matchId, action).catch(() => {});
  return refusal;
}

/** For forms and dialogs, which show what is thrown. */
export function playOrThrow(matchId: string, action: MatchAction): void {
  const refusal = play(matchId, action);
  if (refusal) throw new Error(refusal);
}
