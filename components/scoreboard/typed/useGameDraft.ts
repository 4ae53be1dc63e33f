import type { MatchEvent, TypedAction } from '@club-scoreboard/core';
import { useMemo } from 'react';
import { create } from 'zustand';

import { valuesOf, type GameValues } from '@/components/scoreForms';
import { useMatch } from '@/hooks/device/useMatch';
import type { MatchFacts } from '@/hooks/scoreboard/useMatchFacts';

interface GameDraft {
  /** The `seq` of the event that last saved a game or took one back; each starts a new form. */
  since: number;
  values: GameValues;
}

/** By match. They outlive the scoreboard, so that switching match loses nothing. */
const useDrafts = create<Record<string, GameDraft | undefined>>(() => ({}));

/** When the form last started afresh and, if an Undo did that, the game that it took back. */
function formStart(events: readonly MatchEvent[]): { since: number; undone: TypedAction[] } {
  const standing: MatchEvent[] = [];
  let start: ReturnType<typeof formStart> = { since: 0, undone: [] };
  for (const event of events) {
    const undoes = event.type === 'undo';
    const subject = undoes ? standing.pop() : event;
    if (!undoes) standing.push(event);
    if (subject?.type !== 'board' && subject?.type !== 'final') continue;
    const queen = standing.findLast((earlier) => earlier.type === 'queen');
    start = { since: event.seq, undone: undoes ? [...(queen ? [queen] : []), subject] : [] };
  }
  return start;
}

/** What the form of a Quick or Simple match holds. */
export function useGameDraft({
  id,
  setup,
}: MatchFacts): GameDraft & { keep: (values: GameValues) => void } {
  const events = useMatch(id, (match) => match.events);
  const fresh = useMemo(() => {
    const { since, undone } = formStart(events ?? []);
    return { since, values: valuesOf(setup, undone) };
  }, [events, setup]);
  const kept = useDrafts((drafts) => drafts[id]);
  return {
    ...(kept?.since === fresh.since ? kept : fresh),
    keep: (values) => useDrafts.setState({ [id]: { since: fresh.since, values } }),
  };
}
