import { nameKey, nameListSchema, PLAYER_LIMITS, readNameList } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { Chip, FormDialog, FormField, Labelled } from '@/components/shared';
import { useAttemptId } from '@/hooks/night/useAttemptId';
import { addRegulars } from '@/hooks/players/actions';
import { usePlayers } from '@/hooks/players/usePlayers';
import { showToast } from '@/stores/toast';

interface AddPlayersDialogProps {
  clubId: string;
  onClose: () => void;
  /** Everyone on the list: the new regulars, and those who were players already. */
  onAdded?: (playerIds: string[]) => unknown;
}

/** Adds one regular, or a pasted list, and shows first how the list was read. */
export function AddPlayersDialog({
  clubId,
  onClose,
  onAdded,
}: AddPlayersDialogProps): ReactElement {
  const lasting = usePlayers(clubId).data?.filter(({ kind }) => kind !== 'guest') ?? [];
  const known = new Map(lasting.map((player) => [nameKey(player.name), player]));
  const [choices, setChoices] = useState(new Map<string, boolean>());
  const idFor = useAttemptId();
  const isNew = (name: string): boolean => !known.has(nameKey(name));
  const isChosen = (name: string): boolean => choices.get(name) ?? isNew(name);

  const add = async ({ names }: { names: string[] }): Promise<void> => {
    const added = names.filter(isChosen).map((name) => ({ playerId: idFor(nameKey(name)), name }));
    if (added.length > 0) await addRegulars(clubId, added);
    const others = names.flatMap((name) =>
      isChosen(name) ? [] : (known.get(nameKey(name)) ?? []),
    );
    const listed = [...added, ...others.filter(({ archived }) => !archived)];
    await onAdded?.(listed.map(({ playerId }) => playerId));
    showToast(added.length === 1 ? '1 player added' : `${added.length} players added`);
  };

  const chips = (label: string, hint: string, names: string[]): ReactElement | null =>
    names.length === 0 ? null : (
      <Labelled label={`${label} · ${names.length}`} hint={hint}>
        <View className="flex-row flex-wrap gap-2">
          {names.map((name) => (
            <Chip
              key={name}
              label={known.get(nameKey(name))?.archived ? `${name} · No longer here` : name}
              checked={isChosen(name)}
              onPress={() => setChoices(new Map(choices).set(name, !isChosen(name)))}
            />
          ))}
        </View>
      </Labelled>
    );

  return (
    <FormDialog
      open
      needsConnection
      title="Add players"
      submitLabel="Add"
      schema={z.object({ names: nameListSchema(isChosen) })}
      defaultValues={{ names: '' }}
      onSubmit={add}
      onClose={onClose}
    >
      {({ control, watch }) => {
        const names = readNameList(watch('names')).slice(0, PLAYER_LIMITS.namesPerList);
        const taken = names.filter((name) => !isNew(name));
        return (
          <>
            <FormField
              control={control}
              name="names"
              label="Names"
              hint="Type a name, or paste a list from a chat or a spreadsheet. Nobody needs an account."
              multiline
              autoFocus
              autoCapitalize="words"
              autoCorrect={false}
              className="max-h-48"
            />
            {chips('Players already', 'Tap one to add another person of that name.', taken)}
            {names.length > 1 && chips('New', 'Tap one to leave it out.', names.filter(isNew))}
          </>
        );
      }}
    </FormDialog>
  );
}
