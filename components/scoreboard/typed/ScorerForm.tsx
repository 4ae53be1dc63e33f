import { rulesOf } from '@club-scoreboard/core';
import type { ReactElement, ReactNode } from 'react';

import { GameForm } from '@/components/scoreForms';
import { useMatch } from '@/hooks/device/useMatch';
import { playGame } from '@/hooks/scoreboard/play';
import type { MatchFacts } from '@/hooks/scoreboard/useMatchFacts';

import { TimeUpKey } from '../carrom/TimeUp';
import { useGameDraft } from './useGameDraft';

interface ScorerFormProps {
  match: MatchFacts;
  /** Given where the form is wide. */
  keySize?: number;
  undoKey: ReactNode;
}

export function ScorerForm({ match, keySize, undoKey }: ScorerFormProps): ReactElement | null {
  const { id, setup, players } = match;
  const state = useMatch(id, (held) => held.state);
  const draft = useGameDraft(match);
  const { addsUp, minutes } = rulesOf(setup);
  if (!state) return null;
  return (
    <GameForm
      resetKey={draft.since}
      setup={setup}
      players={players}
      before={state}
      initial={draft.values}
      wide={keySize !== undefined}
      keySize={keySize}
      submitLabel={({ kind }) => (kind === 'final' ? 'Save' : 'Save game')}
      besideSave={
        <>
          {undoKey}
          {addsUp && minutes === null && <TimeUpKey match={match} tone="light" />}
        </>
      }
      onDraft={draft.keep}
      onSave={(actions) => playGame(id, actions)}
    />
  );
}
