import { LIMITS, newClubSchema, STATION_NOUNS, type Club } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';
import type { z } from 'zod';

import { FormDialog, FormField, Stepper } from '@/components/shared';
import { Button, Dialog } from '@/components/ui';
import { createClub, newId, openClub } from '@/hooks/club/actions';

import { Invitation } from './Invitation';
import { SportChips } from './SportChips';

const COUNT_FIELDS = { tt: 'tableCount', carrom: 'boardCount' } as const;

function ClubFields({
  control,
}: {
  control: Control<z.infer<typeof newClubSchema>>;
}): ReactElement {
  const sports = useController({ control, name: 'sports' });
  return (
    <>
      <FormField control={control} name="name" label="Club name" autoFocus autoCapitalize="words" />
      <SportChips
        value={sports.field.value}
        onChange={sports.field.onChange}
        error={sports.fieldState.error?.message}
      />
      {sports.field.value.map((sport) => (
        <Controller
          key={sport}
          control={control}
          name={COUNT_FIELDS[sport]}
          defaultValue={2}
          shouldUnregister
          render={({ field, fieldState }) => (
            <Stepper
              label={`${STATION_NOUNS[sport]}s`}
              min={1}
              max={LIMITS.stationsPerSport}
              value={field.value ?? 0}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
    </>
  );
}

/** Asks for the club's details, then shows its invitation code. */
export function CreateClubDialog({
  open,
  onClose,
}: {
  open: boolean;
  onClose: () => void;
}): ReactElement {
  const [created, setCreated] = useState<Club | null>(null);
  const [id, setId] = useState(newId);
  const close = (): void => {
    setId(newId());
    onClose();
  };
  const enter = (club: Club): void => {
    setCreated(null);
    openClub(club.id);
  };
  return (
    <>
      <FormDialog
        open={open}
        title="Create a club"
        submitLabel="Create"
        schema={newClubSchema}
        defaultValues={{ name: '', sports: ['tt', 'carrom'], tableCount: 2, boardCount: 2 }}
        onSubmit={async (club) => setCreated(await createClub({ ...club, id }))}
        needsConnection
        onClose={close}
      >
        {({ control }) => <ClubFields control={control} />}
      </FormDialog>
      {created && !open && (
        <Dialog
          open
          title={`${created.name} is ready`}
          onClose={() => setCreated(null)}
          footer={<Button label="Open club" onPress={() => enter(created)} />}
        >
          <Invitation club={created} />
        </Dialog>
      )}
    </>
  );
}
