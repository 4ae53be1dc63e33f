import {
  isHere,
  nightLabel,
  personNameSchema,
  unnumbered,
  withSameName,
  type Player,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { ChoiceChips, FormDialog, FormField } from '@/components/shared';
import { useAttemptId } from '@/hooks/night/useAttemptId';
import type { Night } from '@/hooks/night/useNight';
import { savePlayer, setArchived } from '@/hooks/players/actions';
import { usePlayers } from '@/hooks/players/usePlayers';
import { checkIn, checkInGuest } from '@/stores/nightActions';

const SOMEONE_NEW = { value: 'new', label: 'Someone new' };

interface Namesake {
  /** The player's id. */
  value: string;
  label: string;
  hint?: string;
  /** What has to happen before they can be checked in. */
  prepare?: () => Promise<unknown>;
}

function offerOf(clubId: string, { playerId, name, kind, archived, guestOn }: Player): Namesake {
  if (kind !== 'guest') {
    const prepare = archived ? () => setArchived(clubId, playerId, false) : undefined;
    return {
      value: playerId,
      label: `${kind === 'member' ? 'Member' : 'Regular'}: ${name}`,
      prepare,
    };
  }
  return {
    value: playerId,
    label: guestOn ? `The guest of ${nightLabel(guestOn)}` : 'An earlier guest',
    hint: 'They become a regular, and keep their results.',
    prepare: () => savePlayer(clubId, playerId, unnumbered(name)),
  };
}

/** Who is not here and has this name: tonight's people, lasting players, and the latest guest. */
function namesakesOf(typed: string, night: Night, players: readonly Player[]): Namesake[] {
  const left = withSameName(typed, night.people).filter((person) => !isHere(person));
  const others = withSameName(typed, players).filter(
    ({ playerId, kind, archived }) =>
      !(kind === 'member' && archived) &&
      !night.people.some((person) => person.playerId === playerId),
  );
  const guests = others
    .filter(({ kind }) => kind === 'guest')
    .sort((first, second) => (second.guestOn ?? '').localeCompare(first.guestOn ?? ''));
  const lasting = others.filter(({ kind }) => kind !== 'guest');
  return [
    ...left.map(({ playerId, name }) => ({ value: playerId, label: `Back again: ${name}` })),
    ...[...lasting, ...guests.slice(0, 1)].map((player) => offerOf(night.club.id, player)),
  ];
}

/** Checks in a guest. Where the club knows the name, it first asks who is meant. */
export function GuestDialog({
  night,
  onClose,
}: {
  night: Night;
  onClose: () => void;
}): ReactElement {
  const clubId = night.club.id;
  const idFor = useAttemptId();
  const players = usePlayers(clubId).data ?? [];
  const choicesFor = (name: string): Namesake[] => {
    const namesakes = namesakesOf(name, night, players);
    return namesakes.length > 0 ? [...namesakes, SOMEONE_NEW] : [];
  };
  const schema = z.object({ name: personNameSchema, who: z.string() }).refine(
    ({ name, who }) => {
      const choices = choicesFor(name);
      return choices.length === 0 || choices.some(({ value }) => value === who);
    },
    { path: ['who'], error: 'Choose who this is' },
  );

  const submit = async ({ name, who }: z.infer<typeof schema>): Promise<void> => {
    const known = namesakesOf(name, night, players).find(({ value }) => value === who);
    if (!known) return checkInGuest(clubId, idFor(name), name);
    await known.prepare?.();
    await checkIn(clubId, [who]);
  };

  return (
    <FormDialog
      open
      needsConnection
      title="Check in a guest"
      submitLabel="Check in guest"
      schema={schema}
      defaultValues={{ name: '', who: '' }}
      onSubmit={submit}
      onClose={onClose}
    >
      {(form) => {
        const { name, who } = form.watch();
        const choices = choicesFor(name);
        const present = withSameName(name, night.people).find(isHere);
        return (
          <>
            <FormField
              autoFocus
              control={form.control}
              name="name"
              label="Guest's name"
              hint={
                present
                  ? `${present.name} is here already. Another gets a number after the name.`
                  : 'For tonight only. A guest needs no account.'
              }
              autoCapitalize="words"
              autoCorrect={false}
              onSubmitEditing={form.submit}
            />
            {choices.length > 0 && (
              <ChoiceChips
                label="The club knows this name. Who is it?"
                hint={choices.find(({ value }) => value === who)?.hint}
                error={form.formState.errors.who?.message}
                options={choices}
                value={who}
                onChange={(value) => form.setValue('who', value, { shouldValidate: true })}
              />
            )}
          </>
        );
      }}
    </FormDialog>
  );
}
