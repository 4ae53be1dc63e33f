import {
  gameNoun,
  leaderOf,
  liveScore,
  queenBonus,
  scoreOf,
  scoresLabel,
  type Side,
} from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { WINNER_NEEDED } from '@/components/scoreForms';
import { SIDE_COLORS, sideOptions } from '@/components/setup';
import { ChoiceChips, ConfirmDialog } from '@/components/shared';
import { playOrThrow } from '@/hooks/scoreboard/play';
import type { MatchDialogProps } from '@/hooks/scoreboard/useMatchFacts';
import { useMatch } from '@/hooks/device/useMatch';

/** Proposes the higher total as the board's winner, and asks on a tie. */
export function EndGameDialog({ match, onClose }: MatchDialogProps): ReactElement | null {
  const state = useMatch(match.id, (held) => held.state);
  const [chosen, setChosen] = useState<Side | null>(null);
  if (!state) return null;

  const { setup } = match;
  const { game } = state;
  const leader = leaderOf(game);
  const winner = chosen ?? leader;
  const points = winner ? scoreOf(game, winner) : 0;
  const bonus = winner ? queenBonus(setup, state, winner) : 0;
  const save = (): void => {
    if (!winner) throw new Error(WINNER_NEEDED);
    playOrThrow(match.id, { type: 'end', winner });
  };
  return (
    <ConfirmDialog
      open
      title={`End ${gameNoun(setup).toLowerCase()} ${liveScore(setup, state).gameNumber} at ${scoresLabel(game)}?`}
      message={leader ? undefined : 'The points are level. Who won?'}
      confirmLabel="Save game"
      onConfirm={save}
      onClose={onClose}
    >
      <ChoiceChips
        label="Winner"
        hint={bonus > 0 ? `${points} + queen ${bonus} = ${points + bonus}` : undefined}
        color={winner ? SIDE_COLORS[winner] : undefined}
        options={sideOptions(match.players)}
        value={winner}
        onChange={setChosen}
      />
    </ConfirmDialog>
  );
}
