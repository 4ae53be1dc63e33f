import { queueFor } from '@club-scoreboard/core';

import { useTask, type Task } from '@/hooks/shared/useTask';
import type { DeviceMatch } from '@/stores/matches';
import { joinQueue } from '@/stores/nightActions';
import { showFailure } from '@/stores/toast';

import { loserIds } from './afterMatch';
import { useAttemptId } from './useAttemptId';
import type { Night } from './useNight';

export interface Rejoin extends Task<[]> {
  allowed: boolean;
  waiting: boolean;
}

/** Puts the losers of a match at the back of the queue. */
export function useRejoin(night: Night, match: DeviceMatch): Rejoin {
  const idFor = useAttemptId();
  const { sport } = match.setup;
  const checkInIds = loserIds(match);
  const team = { sport, checkInIds };
  const task = useTask(() => joinQueue(night.club.id, { ...team, id: idFor(team) }), showFailure);
  const mine = checkInIds.some((id) => id === night.me?.checkInId);
  return {
    ...task,
    allowed: checkInIds.length > 0 && (night.staff || mine),
    waiting: queueFor(night, sport).some((entry) =>
      entry.checkInIds.some((id) => checkInIds.includes(id)),
    ),
  };
}
