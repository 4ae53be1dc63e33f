import { standingSteps } from '../match/replay';
import type { MatchState } from '../match/state';

/** Whether anything has been scored. Until then, a seating can be cancelled. */
export function hasStarted(state: MatchState): boolean {
  return standingSteps(state).some(
    ({ action }) => action.type !== 'serve' && action.type !== 'queen',
  );
}
