import { api, unnumbered, type Player } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { FormDialog, FormField } from '@/components/shared';
import { savePlayer } from '@/hooks/players/actions';

interface RenameDialogProps {
  clubId: string;
  player: Player;
  onClose: () => void;
}

export function RenameDialog({ clubId, player, onClose }: RenameDialogProps): ReactElement {
  const [lastSeenAs, setLastSeenAs] = useState<string | undefined>(player.name);
  const rename = async (name: string): Promise<void> => {
    try {
      setLastSeenAs((await savePlayer(clubId, player.playerId, name, lastSeenAs)).name);
    } catch (failure) {
      // The message gives the other name, so a second Save is meant to replace it.
      if ((failure as { code?: string }).code === 'changed_elsewhere') setLastSeenAs(undefined);
      throw failure;
    }
  };
  return (
    <FormDialog
      open
      needsConnection
      title={`Rename ${player.name}`}
      submitLabel="Save"
      schema={api.savePlayer.body}
      defaultValues={{ name: unnumbered(player.name) }}
      onSubmit={({ name }) => rename(name)}
      onClose={onClose}
    >
      {({ control, submit }) => (
        <FormField
          control={control}
          name="name"
          label="Name"
          autoFocus
          autoCapitalize="words"
          onSubmitEditing={submit}
        />
      )}
    </FormDialog>
  );
}
