import type { MatchState } from '../match/state';

/** Whether anything has been scored. Until then, a seating can be cancelled. */
export function hasStarted(state: MatchState): boolean {
  // Newest first, since a board asks at every point.
  for (let step = state.last; step; step = step.before.last) {
    if (step.action.type !== 'serve' && step.action.type !== 'queen') return true;
  }
  return false;
}
