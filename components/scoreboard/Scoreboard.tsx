import { useState, type ReactElement } from 'react';

import type { MatchFacts } from '@/hooks/scoreboard/useMatchFacts';
import { useDeviceMatchIds } from '@/hooks/device/useDeviceMatches';

import { AdvanceScoreboard } from './carrom/AdvanceScoreboard';
import { TypedScoreboard } from './typed/TypedScoreboard';
import { TableTennisScoreboard } from './tableTennis/TableTennisScoreboard';
import { useScoreboardLayout } from './frame/useScoreboardLayout';

const SCOREBOARDS = {
  player: TableTennisScoreboard,
  advance: AdvanceScoreboard,
  quick: TypedScoreboard,
  simple: TypedScoreboard,
} as const;

export function Scoreboard({
  match,
  focused,
}: {
  match: MatchFacts;
  focused: boolean;
}): ReactElement {
  const scoresOthers = useDeviceMatchIds('unfinished').some((id) => id !== match.id);
  // Once there, the strip stays: its going would move the halves under a thumb.
  const [switcher, setSwitcher] = useState(scoresOthers);
  if (scoresOthers && !switcher) setSwitcher(true);
  const layout = useScoreboardLayout(match.setup, switcher);
  const ModeScoreboard = SCOREBOARDS[match.setup.mode];
  return <ModeScoreboard match={match} layout={layout} focused={focused} switcher={switcher} />;
}
