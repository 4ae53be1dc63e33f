import { screenPairingSchema, type Club } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { ChoiceChips, ConfirmDialog, FormDialog, FormField } from '@/components/shared';
import { pairScreen, turnIntoScreen, type ScreenIds } from '@/hooks/clubScreens/actions';
import { useAttemptId } from '@/hooks/night/useAttemptId';

const WALL = 'wall';
const codeSchema = screenPairingSchema.pick({ code: true });

export type NewScreen = 'thisDevice' | 'otherDevice';

interface AddScreenDialogProps {
  club: Club;
  device: NewScreen;
  /** The station to offer first; null for a wall. */
  suggested: string | null;
  onClose: () => void;
}

export function AddScreenDialog({
  club,
  device,
  suggested,
  onClose,
}: AddScreenDialogProps): ReactElement {
  const [stationId, setStationId] = useState(suggested);
  const idFor = useAttemptId();
  const ids = (attempt: string): ScreenIds => ({ clubId: club.id, screenId: idFor(attempt) });
  const places = (
    <ChoiceChips
      label="Where does it stand?"
      options={[
        { value: WALL, label: 'Wall' },
        ...club.stations.map(({ id, label }) => ({ value: id, label })),
      ]}
      value={stationId ?? WALL}
      onChange={(place) => setStationId(place === WALL ? null : place)}
    />
  );

  if (device === 'thisDevice') {
    return (
      <ConfirmDialog
        open
        needsConnection
        title="Make this device a screen?"
        message="You will be signed out here. Anyone can then use it, with none of your powers."
        confirmLabel="Make it a screen"
        onConfirm={() => turnIntoScreen(ids(device), stationId)}
        onClose={onClose}
      >
        {places}
      </ConfirmDialog>
    );
  }
  return (
    <FormDialog
      open
      needsConnection
      title="Add a screen"
      submitLabel="Add"
      schema={codeSchema}
      defaultValues={{ code: '' }}
      onSubmit={({ code }) => pairScreen(ids(code), { code, stationId })}
      onClose={onClose}
    >
      {({ control, submit }) => (
        <>
          <FormField
            control={control}
            name="code"
            label="Code"
            hint="On that device, tap “Use as a club screen” below the sign-in form."
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={submit}
            className="font-score text-[20px]"
          />
          {places}
        </>
      )}
    </FormDialog>
  );
}
