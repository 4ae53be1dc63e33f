import {
  checkInIdsOf,
  freePeople,
  personNameSchema,
  sideOf,
  withSameName,
  type Person,
} from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';

import { Section } from '@/components/layout';
import type { DraftProps } from '@/components/seating/Seats';
import { SIDE_COLORS } from '@/components/setup';
import { FormDialog, FormField, PeopleChips } from '@/components/shared';
import { Text } from '@/components/ui';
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
  const toggle = (id: string): void => {
    const arrival = absent.find(({ checkInId }) => checkInId === id);
    if (arrival) onArrive(arrival);
    else draft.togglePerson(id);
  };
  const colorOf = (id: string): string | undefined => {
    const seat = draft.players.find(({ checkInId }) => checkInId === id)?.seat;
    return seat && SIDE_COLORS[sideOf(seat)];
  };
  const name = personNameSchema.refine(
    (typed) => withSameName(typed, everyone).length === 0,
    'That name is in the list already. Pick it there, or add an initial.',
  );

  return (
    <Section
      title="Who plays?"
      action={{ label: 'New name', icon: 'person-add', onPress: () => setNaming(true) }}
    >
      <PeopleChips
        candidates={everyone.map((person) => ({ id: person.checkInId, name: person.name }))}
        picked={checkInIdsOf(draft.players)}
        colorOf={colorOf}
        onToggle={toggle}
      />
      {everyone.length === 0 && (
        <Text variant="caption">This device knows nobody in the club yet. Add each name.</Text>
      )}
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
    </Section>
  );
}
