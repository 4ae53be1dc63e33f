import type { MatchEvent } from './events';
import { replay, standingSteps } from './replay';
import type { Setup } from './setup';
import { progressAt } from './state';

/** When the set in play began, by the event that ended the one before. Null in the first set. */
export function laterSetStartedAt(setup: Setup, events: readonly MatchEvent[]): number | null {
  const state = replay(setup, events);
  const setsOver = state.sets.length - 1;
  if (setsOver < 1) return null;
  const opener = standingSteps(state).find(
    ({ after }) => progressAt(setup, after).earlierSets.length === setsOver,
  );
  return events.find((event) => event === opener?.action)?.at ?? null;
}
