import { laterSetStartedAt, rulesOf } from '@club-scoreboard/core';
import { useMemo } from 'react';

import { useTonight } from '@/stores/tonight';

import { useMatch } from '../device/useMatch';
import { useServerNow } from '../night/useServerNow';
import type { MatchFacts } from './useMatchFacts';

/** Of the set in play. It follows from the times in the log, so a restart does not affect it. */
export function useSecondsLeft({ id, setup, club }: MatchFacts): number {
  const events = useMatch(id, (match) => match.events);
  const startedAt = useMatch(id, (match) => match.startedAt) ?? 0;
  const laterStart = useMemo(() => laterSetStartedAt(setup, events ?? []), [setup, events]);
  const serverNow = useServerNow(500);
  const deviceNow = serverNow - useTonight((tonight) => tonight.clockOffset);
  // The server dates a club match's start, and the device everything else.
  const elapsed =
    laterStart === null && club ? serverNow - startedAt : deviceNow - (laterStart ?? startedAt);
  const allowed = (rulesOf(setup).minutes ?? 0) * 60;
  return Math.max(0, allowed - Math.floor(Math.max(0, elapsed) / 1000));
}
