import { freePeople, personNameSchema, withSameName, type Person } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';

import { FreePeople } from '@/components/seating/SeatFillers';
import type { DraftProps } from '@/components/seating/Seats';
import { FormDialog, FormField } from '@/components/shared';
import { Button } from '@/components/ui';
import { newGuest } from '@/hooks/offline/playOffline';
import { useAbsentPeople } from '@/hooks/offline/useOfflineNight';

interface OfflinePeopleProps extends DraftProps {
  clubId: string;
  /** Someone who was not known to be here is to be seated. */
  onArrive: (person: Person) => void;
}

/** Everyone whom this device has seen in the club, and a way to add a name. */
export function OfflinePeople({
  clubId,
  night,
  draft,
  onArrive,
}: OfflinePeopleProps): ReactElement {
  const [naming, setNaming] = useState(false);
  const absent = useAbsentPeople(clubId, night);
  const everyone = [...freePeople(night), ...absent];
  const togglePerson = (id: string): void => {
    const arrival = absent.find(({ checkInId }) => checkInId === id);
    if (arrival) onArrive(arrival);
    else draft.togglePerson(id);
  };
  const name = personNameSchema.refine(
    (typed) => withSameName(typed, everyone).length === 0,
    'That name is in the list already. Pick it there, or add an initial.',
  );

  return (
    <>
      <FreePeople
        night={{ ...night, people: everyone, staff: false }}
        draft={{ ...draft, togglePerson }}
      />
      <Button
        variant="outline"
        icon="person-add"
        label="New name"
        onPress={() => setNaming(true)}
      />
      <FormDialog
        open={naming}
        title="New name"
        submitLabel="Add"
        schema={z.object({ name })}
        defaultValues={{ name: '' }}
        onSubmit={(values) => onArrive(newGuest(values.name))}
        onClose={() => setNaming(false)}
      >
        {({ control, submit }) => (
          <FormField
            control={control}
            name="name"
            label="Name"
            hint="They play as a guest."
            autoFocus
            autoCapitalize="words"
            onSubmitEditing={submit}
          />
        )}
      </FormDialog>
    </>
  );
}
