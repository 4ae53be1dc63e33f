import { seatsFor, sideOf, type Seat } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { numberOptions, USUAL_BOARD_POINTS } from '@/components/scoreForms';
import { seatOptions, SIDE_COLORS } from '@/components/setup';
import { Banner, ChoiceKeys, Labelled } from '@/components/shared';
import { Button, Dialog } from '@/components/ui';
import { useMatch } from '@/hooks/device/useMatch';
import { play } from '@/hooks/scoreboard/play';
import type { MatchDialogProps, MatchFacts } from '@/hooks/scoreboard/useMatchFacts';

import { BarKey, type KeyLook } from '../frame/BarKey';

const ADD_POINTS = 'Add points';

/** The points are added as soon as both the player and the number are chosen. */
function AddPointsDialog({ match, onClose }: MatchDialogProps): ReactElement {
  const [chosen, setChosen] = useState<{ seat?: Seat; count?: number }>({});
  const [refusal, setRefusal] = useState<string | null>(null);
  const choose = (choice: typeof chosen): void => {
    const { seat, count } = { ...chosen, ...choice };
    setChosen({ seat, count });
    if (!seat || !count) return;
    const problem = play(match.id, { type: 'point', side: sideOf(seat), seat, count });
    if (problem) setRefusal(problem);
    else onClose();
  };
  return (
    <Dialog
      open
      title={ADD_POINTS}
      onClose={onClose}
      footer={<Button variant="outline" label="Cancel" onPress={onClose} />}
    >
      <Labelled label="For">
        <ChoiceKeys
          label="For"
          columns={2}
          textSize={16}
          color={SIDE_COLORS[sideOf(chosen.seat ?? 'A1')]}
          options={seatOptions(match.players, seatsFor(match.setup.teamSize))}
          value={chosen.seat}
          onChange={(seat) => choose({ seat })}
        />
      </Labelled>
      <Labelled label="Points" hint="One Undo takes them back.">
        <ChoiceKeys
          label="Points"
          columns={4}
          textSize={18}
          options={numberOptions(1, USUAL_BOARD_POINTS)}
          value={chosen.count}
          onChange={(count) => choose({ count })}
        />
      </Labelled>
      <Banner tone="error" text={refusal} />
    </Dialog>
  );
}

export function AddPointsKey({
  match,
  ...look
}: KeyLook & { match: MatchFacts }): ReactElement | null {
  const [open, setOpen] = useState(false);
  const decided = useMatch(match.id, ({ state }) => state.game.winner !== null);
  if (match.role !== 'scorer') return null;
  return (
    <>
      <BarKey label={ADD_POINTS} disabled={decided} onPress={() => setOpen(true)} {...look} />
      {open && <AddPointsDialog match={match} onClose={() => setOpen(false)} />}
    </>
  );
}
