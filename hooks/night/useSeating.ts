import type { Seating } from '@club-scoreboard/core';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { useTask, type Task } from '@/hooks/shared/useTask';
import { seatPlayers } from '@/stores/nightActions';
import { matchesTonight, useTonight } from '@/stores/tonight';

import { returnToClub } from './navigation';
import { useAttemptId } from './useAttemptId';
import { useInForeground } from './useInForeground';

/** Seats a match, then puts its board in the place of the calling screen. */
export function useSeating(clubId: string, onFailure?: (message: string) => void): Task<[Seating]> {
  const idFor = useAttemptId();
  const [attempt, setAttempt] = useState<{ id: string; openScoring?: boolean }>();
  const [answered, setAnswered] = useState(false);
  const task = useTask(async (seating: Seating) => {
    const id = idFor(seating);
    setAttempt({ id, openScoring: seating.openScoring });
    await seatPlayers(clubId, id, seating);
    setAnswered(true);
  }, onFailure);

  // The reply can be lost though the seating went through. The panel then shows the match.
  const onPanel = useTonight((state) =>
    matchesTonight(state, clubId).some((match) => match.id === attempt?.id),
  );
  const seated = answered || (onPanel && !task.busy);
  const inForeground = useInForeground();
  useEffect(() => {
    if (!attempt || !seated || !inForeground) return;
    if (attempt.openScoring) returnToClub();
    else router.replace(`/match/${attempt.id}`);
  }, [attempt, seated, inForeground]);

  return { ...task, busy: task.busy || seated };
}
