import { api } from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { FormDialog, FormField } from '@/components/shared';
import { joinWithCode } from '@/hooks/club/actions';

export function JoinClubDialog({
  open,
  onClose,
}: {
  open: boolean;
  onClose: () => void;
}): ReactElement {
  return (
    <FormDialog
      open={open}
      title="Join a club"
      submitLabel="Join"
      schema={api.joinClub.body}
      defaultValues={{ code: '' }}
      needsConnection
      onSubmit={({ code }) => joinWithCode(code)}
      onClose={onClose}
    >
      {({ control, submit }) => (
        <FormField
          control={control}
          name="code"
          label="Invitation code"
          hint="8 characters, from the club's staff"
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={submit}
          className="font-score text-[20px]"
        />
      )}
    </FormDialog>
  );
}
