import { applyAction, type Seat, type Setup } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { ServeChoices } from '@/components/setup';
import { ConfirmDialog } from '@/components/shared';
import { playOrThrow } from '@/hooks/scoreboard/play';
import { useMatch } from '@/hooks/device/useMatch';
import type { MatchDialogProps } from '@/hooks/scoreboard/useMatchFacts';

export function serveCorrectionLabel({ sport }: Setup): string {
  return sport === 'tt' ? 'Correct the serve' : 'Correct the break';
}

/** Choosing a server proposes the receiver who keeps the order of play. */
export function ServeDialog({ match, onClose }: MatchDialogProps): ReactElement | null {
  const { id, setup, players } = match;
  const state = useMatch(id, (held) => held.state);
  const [choice, setChoice] = useState<{ server: Seat; receiver?: Seat } | null>(null);
  if (!state) return null;

  const pair = choice ? applyAction(setup, state, { type: 'serve', ...choice }) : state;
  const save = (): void => {
    const changed = pair.server !== state.server || pair.receiver !== state.receiver;
    if (choice && changed) playOrThrow(id, { type: 'serve', ...choice });
  };
  return (
    <ConfirmDialog
      open
      title={serveCorrectionLabel(setup)}
      message="The points stand."
      confirmLabel="Save"
      onConfirm={save}
      onClose={onClose}
    >
      <ServeChoices
        when={setup.sport === 'tt' ? 'next' : 'this board'}
        pair={pair}
        setup={setup}
        players={players}
        onServer={(server) => setChoice({ server })}
        onReceiver={(receiver) => setChoice({ server: pair.server, receiver })}
      />
    </ConfirmDialog>
  );
}
