import { largestHeadStart, setupSchema, type Players, type Side } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { ChoiceChips, ConfirmDialog, Stepper } from '@/components/shared';
import { Button } from '@/components/ui';

import { sideOptions, type SetupProps } from './sides';

type HeadStartProps = SetupProps & { players: Players };

function HeadStartDialog({
  value,
  onChange,
  players,
  onClose,
}: HeadStartProps & { onClose: () => void }): ReactElement {
  const { headStart, ...level } = value;
  const [side, setSide] = useState<Side | 'none'>(headStart?.side ?? 'none');
  const [points, setPoints] = useState(headStart?.points ?? 1);
  const use = (): void => {
    const changed = side === 'none' ? level : { ...level, headStart: { side, points } };
    const problem = setupSchema.safeParse(changed).error?.issues[0];
    if (problem) throw new Error(problem.message);
    onChange(changed);
  };
  return (
    <ConfirmDialog
      open
      title="Head start"
      message="One side begins every game with these points."
      confirmLabel="Save"
      onConfirm={use}
      onClose={onClose}
    >
      <ChoiceChips<typeof side>
        label="Who gets it"
        options={[...sideOptions(players), { value: 'none', label: 'Nobody' }]}
        value={side}
        onChange={setSide}
      />
      <Stepper
        label="Points"
        min={1}
        max={largestHeadStart(value)}
        value={points}
        onChange={setPoints}
      />
    </ConfirmDialog>
  );
}

export function HeadStartButton(props: HeadStartProps): ReactElement | null {
  const [open, setOpen] = useState(false);
  const { sport, headStart } = props.value;
  if (sport !== 'tt') return null;

  const favoured = sideOptions(props.players).find(({ value }) => value === headStart?.side);
  return (
    <>
      <Button
        variant="text"
        icon="tune"
        className="-ml-3 self-start"
        label={favoured ? `Head start: ${headStart?.points} for ${favoured.label}` : 'Head start'}
        onPress={() => setOpen(true)}
      />
      {open && <HeadStartDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
