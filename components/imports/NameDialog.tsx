import { personNameSchema } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { SamePersonPicker } from '@/components/players/SamePersonPicker';
import { FormDialog, FormField, Labelled } from '@/components/shared';
import { usePlayers } from '@/hooks/players/usePlayers';

import type { ChangeDialogProps } from './dialogProps';
import type { PreviewName } from './wording';

const choiceSchema = z.discriminatedUnion('isKnown', [
  z.object({ isKnown: z.literal(true), playerId: z.string() }),
  z.object({ isKnown: z.literal(false), name: personNameSchema }),
]);

interface NameDialogProps extends ChangeDialogProps {
  clubId: string;
  name: PreviewName;
}

export function NameDialog({
  clubId,
  name: { key, written, name, playerId },
  changes,
  onChange,
  onClose,
}: NameDialogProps): ReactElement {
  const players = usePlayers(clubId).data ?? [];
  const others = changes.names?.filter((change) => change.key !== key) ?? [];
  const opening = {
    isKnown: playerId !== null,
    playerId: playerId ?? '',
    name: playerId ? written : name,
  };
  return (
    <FormDialog
      open
      title={`Who is "${written}"?`}
      submitLabel="Done"
      schema={choiceSchema}
      defaultValues={opening}
      onSubmit={({ isKnown, ...choice }) => onChange({ names: [...others, { key, ...choice }] })}
      onClose={onClose}
    >
      {({ control, watch, setValue }) => (
        <>
          <Labelled label="One of the club's players">
            <SamePersonPicker
              name={written}
              candidates={players.filter(({ kind }) => kind !== 'guest')}
              value={watch('playerId') || null}
              onChange={(chosen) => {
                setValue('isKnown', chosen !== null);
                setValue('playerId', chosen ?? '');
              }}
            />
          </Labelled>
          {!watch('isKnown') && (
            <FormField
              control={control}
              name="name"
              label="Or a new regular called"
              hint="Two spellings that are given one name become one player."
              autoCapitalize="words"
              autoCorrect={false}
            />
          )}
        </>
      )}
    </FormDialog>
  );
}
