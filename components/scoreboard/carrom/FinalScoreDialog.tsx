import { useState, type ReactElement } from 'react';

import { GameForm, valuesOf } from '@/components/scoreForms';
import { DiscardDialog } from '@/components/shared';
import { Button, Dialog } from '@/components/ui';
import { useMatch } from '@/hooks/device/useMatch';
import { playGame } from '@/hooks/scoreboard/play';
import type { MatchDialogProps } from '@/hooks/scoreboard/useMatchFacts';

/** For a set of an Advance match that was played away from the device. */
export function FinalScoreDialog({ match, onClose }: MatchDialogProps): ReactElement | null {
  const { id, setup, players } = match;
  const state = useMatch(id, (held) => held.state);
  const [typed, setTyped] = useState(false);
  const [asking, setAsking] = useState(false);
  if (!state) return null;

  const cancel = (): void => (typed ? setAsking(!asking) : onClose());
  return (
    <>
      <Dialog open title="Final score alone" onClose={cancel}>
        <GameForm
          oneKind
          setup={setup}
          players={players}
          before={state}
          initial={{ ...valuesOf(setup), kind: 'final' }}
          submitLabel={() => 'Save'}
          besideSave={<Button variant="outline" label="Cancel" onPress={cancel} />}
          onDraft={() => setTyped(true)}
          onSave={(actions) => {
            playGame(id, actions);
            onClose();
          }}
        />
      </Dialog>
      <DiscardDialog open={asking} onConfirm={onClose} onClose={() => setAsking(false)} />
    </>
  );
}
