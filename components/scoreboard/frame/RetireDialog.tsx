import { applyAction, endingOf, otherSide, winnerLabel, type Side } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { RETIRED_NEEDED } from '@/components/scoreForms';
import { SIDE_COLORS, sideOptions } from '@/components/setup';
import { ChoiceChips, ConfirmDialog } from '@/components/shared';
import { useMatch } from '@/hooks/device/useMatch';
import { playOrThrow } from '@/hooks/scoreboard/play';
import type { MatchDialogProps } from '@/hooks/scoreboard/useMatchFacts';

export function RetireDialog({ match, onClose }: MatchDialogProps): ReactElement {
  const { id, setup, players } = match;
  const [side, setSide] = useState<Side | null>(null);
  const walkover = useMatch(id, ({ state }) => {
    const { games } = applyAction(setup, state, { type: 'retire', side: 'A' });
    return endingOf(games) === 'walkover';
  });
  const retire = (): void => {
    if (!side) throw new Error(RETIRED_NEEDED);
    playOrThrow(id, { type: 'retire', side });
  };
  return (
    <ConfirmDialog
      open
      title="Retire or walkover"
      message={
        walkover
          ? 'Nothing was played, so the other side wins by walkover.'
          : 'The other side wins. The record keeps the score as it stands.'
      }
      confirmLabel={walkover ? 'Give a walkover' : 'Retire'}
      onConfirm={retire}
      onClose={onClose}
    >
      <ChoiceChips
        label="Who gives up"
        hint={side ? `${winnerLabel(setup, players, otherSide(side))}.` : 'Undo takes it back.'}
        color={SIDE_COLORS[side ?? 'A']}
        options={sideOptions(players)}
        value={side}
        onChange={setSide}
      />
    </ConfirmDialog>
  );
}
