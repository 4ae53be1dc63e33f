import { nameAt, seatsFor, startState } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { withNames } from '@/components/night/wording';
import { ServePicker } from '@/components/setup';
import { Button, Dialog } from '@/components/ui';

import type { DraftProps } from './Seats';

const WORDING = {
  tt: { title: 'First serve', verb: 'serves', icon: 'sports-tennis' },
  carrom: { title: 'First break', verb: 'breaks', icon: 'adjust' },
} as const;

/** Says who serves or breaks first, beside Start, and opens the choice and the toss. */
export function ServeButton({ night, draft }: DraftProps): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const { setup, players } = draft;
  const full = players.length === seatsFor(setup.teamSize).length;
  const { title, verb, icon } = WORDING[setup.sport];
  const named = withNames(night.people, players);
  return (
    <>
      <Button
        variant="outline"
        icon={icon}
        label={full ? `${nameAt(named, startState(setup).server)} ${verb}` : title}
        className="flex-1 px-2"
        disabled={!full}
        onPress={() => setOpen(true)}
      />
      <Dialog
        open={open}
        title={title}
        onClose={close}
        footer={<Button label="Done" onPress={close} />}
      >
        <ServePicker value={setup} onChange={draft.setSetup} players={named} />
      </Dialog>
    </>
  );
}
