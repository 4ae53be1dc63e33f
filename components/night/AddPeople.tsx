import { isHere, personNameSchema, type Member, type Person } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import {
  DialogFailure,
  FormDialog,
  FormField,
  PeopleChips,
  QueryState,
  toggled,
  type Candidate,
} from '@/components/shared';
import { Button, Dialog, Text } from '@/components/ui';
import { useAttemptId } from '@/hooks/night/useAttemptId';
import type { Night } from '@/hooks/night/useNight';
import { useMembers } from '@/hooks/club/useClubs';
import { useTask } from '@/hooks/shared/useTask';
import { checkIn, checkInGuest } from '@/stores/nightActions';

interface AddDialogProps {
  night: Night;
  onClose: () => void;
}

/** Staff's two ways to bring people into the night. */
export function AddPeople({ night }: { night: Night }): ReactElement {
  const [adding, setAdding] = useState<'members' | 'guest' | null>(null);
  const close = (): void => setAdding(null);
  return (
    <View className="flex-row gap-2">
      <Button
        variant="outline"
        icon="group-add"
        label="Add members"
        className="shrink grow px-2"
        onPress={() => setAdding('members')}
      />
      <Button
        variant="outline"
        icon="person-add-alt"
        label="Add guest"
        className="shrink grow px-2"
        onPress={() => setAdding('guest')}
      />
      {adding === 'members' && <MembersDialog night={night} onClose={close} />}
      {adding === 'guest' && <GuestDialog night={night} onClose={close} />}
    </View>
  );
}

function absentMembers(members: readonly Member[], people: readonly Person[]): Candidate[] {
  const here = new Set(people.filter(isHere).map((person) => person.userId));
  return members
    .filter((member) => member.status === 'active' && !here.has(member.userId))
    .map(({ userId, name }) => ({ id: userId, name }));
}

function MembersDialog({ night, onClose }: AddDialogProps): ReactElement {
  const clubId = night.club.id;
  const members = useMembers(clubId);
  const [picked, setPicked] = useState<string[]>([]);
  const goneGuests = night.people.filter((person) => !person.userId && !isHere(person));

  const { run, busy, error } = useTask(async () => {
    const guests = goneGuests.filter((guest) => picked.includes(guest.checkInId));
    const userIds = picked.filter((id) => !night.people.some(({ checkInId }) => checkInId === id));
    if (userIds.length > 0) await checkIn(clubId, userIds);
    // A returning guest keeps the stored name. The shown one may be too long, with its "(2)".
    for (const guest of guests) await checkInGuest(clubId, guest.checkInId, 'Guest');
    onClose();
  });

  return (
    <Dialog
      open
      title="Who is here?"
      onClose={onClose}
      footer={
        <>
          <DialogFailure text={error} />
          <Button variant="outline" label="Cancel" onPress={onClose} />
          <Button
            label={picked.length > 0 ? `Check in ${picked.length}` : 'Check in'}
            disabled={picked.length === 0}
            busy={busy}
            onPress={run}
          />
        </>
      }
    >
      <QueryState query={members}>
        {(loaded) => {
          const candidates = [
            ...absentMembers(loaded, night.people),
            ...goneGuests.map(({ checkInId, name }) => ({
              id: checkInId,
              name: `${name} · guest`,
            })),
          ];
          if (candidates.length === 0) return <Text>Every member is checked in.</Text>;
          return (
            <PeopleChips
              searchFrom={8}
              candidates={candidates}
              picked={picked}
              onToggle={(id) => setPicked(toggled(picked, id))}
            />
          );
        }}
      </QueryState>
    </Dialog>
  );
}

const guestSchema = z.object({ name: personNameSchema });

function GuestDialog({ night, onClose }: AddDialogProps): ReactElement {
  const idFor = useAttemptId();
  return (
    <FormDialog
      open
      title="Check in a guest"
      submitLabel="Check in guest"
      schema={guestSchema}
      defaultValues={{ name: '' }}
      onSubmit={({ name }) => checkInGuest(night.club.id, idFor(name), name)}
      onClose={onClose}
    >
      {(form) => (
        <FormField
          autoFocus
          control={form.control}
          name="name"
          label="Guest's name"
          hint="For tonight only. A guest needs no account."
          autoCapitalize="words"
          autoCorrect={false}
          onSubmitEditing={form.submit}
        />
      )}
    </FormDialog>
  );
}
