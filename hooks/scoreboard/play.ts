import { isLeftoverQueen, type MatchAction, type TypedAction } from '@club-scoreboard/core';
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

/** Records what a game's form gives. A queen that stands already is not answered twice. */
export function playGame(matchId: string, actions: readonly TypedAction[]): void {
  for (const action of actions) {
    const stands = action.type === 'queen' && action.by === getMatch(matchId)?.state.game.queen;
    if (!stands && action.type !== 'written') playOrThrow(matchId, action);
  }
}

/** Takes back the last thing that the scorer can see. */
export function undoOnce(matchId: string): void {
  for (let match = getMatch(matchId); match; match = getMatch(matchId)) {
    const unseen = isLeftoverQueen(match.setup, match.state);
    if (play(matchId, { type: 'undo' }) || !unseen) return;
  }
}
