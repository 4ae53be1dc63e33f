import { checkInIdsOf, isHere, queuedIds } from '@club-scoreboard/core';

import { useTask, type Task } from '@/hooks/shared/useTask';
import type { DeviceMatch } from '@/stores/matches';
import { joinQueue } from '@/stores/nightActions';
import { showFailure } from '@/stores/toast';

import { loserIds } from './afterMatch';
import { useAttemptId } from './useAttemptId';
import type { Night } from './useNight';

export interface Rejoin extends Task<[]> {
  /** The losers who are in the queue. */
  queued: string[];
  /** Those who are still here and are not: `run` queues them. */
  unqueued: string[];
}

/** Puts the losers of a match at the back of the queue. */
export function useRejoin(night: Night, match: DeviceMatch): Rejoin {
  const idFor = useAttemptId();
  const { sport } = match.setup;
  const here = checkInIdsOf(night.people.filter(isHere));
  const losers = loserIds(match).filter((id) => here.includes(id));
  const queued = losers.filter((id) => queuedIds(night, sport).includes(id));
  const unqueued = losers.filter((id) => !queued.includes(id));
  const team = { sport, checkInIds: unqueued, afterMatchId: match.id };
  const task = useTask(() => joinQueue(night.club.id, { ...team, id: idFor(team) }), showFailure);
  return { ...task, queued, unqueued };
}
