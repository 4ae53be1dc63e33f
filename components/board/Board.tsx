import { useState, type ReactElement } from 'react';

import type { MatchFacts } from '@/hooks/board/useMatchFacts';
import { useDeviceMatchIds } from '@/hooks/useDeviceMatches';

import { AdvanceBoard } from './AdvanceBoard';
import { EntryBoard } from './EntryBoard';
import { TableTennisBoard } from './TableTennisBoard';
import { useBoardLayout } from './useBoardLayout';

const BOARDS = {
  player: TableTennisBoard,
  advance: AdvanceBoard,
  quick: EntryBoard,
  simple: EntryBoard,
} as const;

export function Board({ match, focused }: { match: MatchFacts; focused: boolean }): ReactElement {
  const scoresOthers = useDeviceMatchIds('unfinished').some((id) => id !== match.id);
  // Once there, the strip stays: its going would move the halves under a thumb.
  const [switcher, setSwitcher] = useState(scoresOthers);
  if (scoresOthers && !switcher) setSwitcher(true);
  const layout = useBoardLayout(match.setup.sport, switcher);
  const ModeBoard = BOARDS[match.setup.mode];
  return <ModeBoard match={match} layout={layout} focused={focused} switcher={switcher} />;
}
