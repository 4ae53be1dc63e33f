import { applyAction, scoresLabel, winnerLabel } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/shared';
import { Button } from '@/components/ui';
import { useMatch } from '@/hooks/device/useMatch';
import { play, playOrThrow } from '@/hooks/scoreboard/play';
import type { MatchDialogProps, MatchFacts } from '@/hooks/scoreboard/useMatchFacts';
import { showFailure } from '@/stores/toast';

import { BarKey, type KeyLook } from '../frame/BarKey';

export const TIME_UP = "Time's up";

/** Says what calling time would decide, and offers to finish the board in play first. */
export function TimeUpDialog({ match, onClose }: MatchDialogProps): ReactElement | null {
  const { id, setup, players } = match;
  const state = useMatch(id, (held) => held.state);
  if (!state) return null;

  const after = applyAction(setup, state, { type: 'time' });
  const set = after.sets[state.sets.length - 1];
  const decided =
    set?.winner &&
    `${winnerLabel(setup, players, set.winner)}${after.finished ? '' : ' the set'} at ${scoresLabel(set)}.`;
  const finishBoardFirst = (): void => {
    const refusal = play(id, { type: 'time', afterBoard: true });
    if (refusal) showFailure(refusal);
    onClose();
  };
  return (
    <ConfirmDialog
      open
      title={`${TIME_UP}?`}
      message={
        decided ?? 'The side ahead after this board wins. While the sides are level, play goes on.'
      }
      confirmLabel={decided ? 'End now' : 'Make this the last board'}
      onConfirm={() => playOrThrow(id, { type: 'time' })}
      onClose={onClose}
    >
      {decided && (
        <Button variant="outline" label="Finish this board first" onPress={finishBoardFirst} />
      )}
    </ConfirmDialog>
  );
}

export function TimeUpKey({ match, ...look }: KeyLook & { match: MatchFacts }): ReactElement {
  const [open, setOpen] = useState(false);
  const called = useMatch(match.id, ({ state }) => state.timeUp || state.game.winner !== null);
  return (
    <>
      <BarKey label={TIME_UP} disabled={called} onPress={() => setOpen(true)} {...look} />
      {open && <TimeUpDialog match={match} onClose={() => setOpen(false)} />}
    </>
  );
}
