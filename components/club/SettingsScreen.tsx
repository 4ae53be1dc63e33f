import { WINNER_STAYS_SECONDS, type Club, type ClubSettings } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { ScreensSection } from '@/components/clubScreens/ScreensSection';
import { Card, Screen } from '@/components/layout';
import { Banner, ConfirmDialog, DiscardDialog, FormField, Segmented } from '@/components/shared';
import { Button, Switch } from '@/components/ui';
import { deleteClubAndLeave } from '@/hooks/club/actions';
import { useSettingsForm } from '@/hooks/club/useSettingsForm';
import { useLeaveGuard } from '@/hooks/shared/useLeaveGuard';

import { StationFields } from './StationFields';

const SWITCHES = {
  autoApprove: { label: 'Auto-approve', hint: 'Anyone with the code joins at once.' },
  winnerStays: {
    label: 'Winner Stays',
    hint: `The winners face the next team in the queue, after ${WINNER_STAYS_SECONDS} seconds.`,
  },
  rejoinQueue: {
    label: 'Those who come off rejoin Up Next',
    hint: 'They go to the back of the queue, losers first.',
  },
};

const CAPS = [
  { value: 0, label: 'No limit' },
  { value: 2, label: '2 wins' },
  { value: 3, label: '3 wins' },
] as const;

interface FieldProps {
  control: Control<ClubSettings>;
}

function SwitchField({
  control,
  name,
}: FieldProps & { name: keyof typeof SWITCHES }): ReactElement {
  const { field } = useController({ control, name });
  return <Switch {...SWITCHES[name]} value={field.value} onChange={field.onChange} />;
}

function WinnerStaysFields({ control }: FieldProps): ReactElement {
  const on = useWatch({ control, name: 'winnerStays' });
  const cap = useController({ control, name: 'winnerStaysCap' }).field;
  return (
    <>
      <SwitchField control={control} name="winnerStays" />
      {on && (
        <>
          <Segmented
            label="Winners come off after"
            options={CAPS}
            value={cap.value ?? 0}
            onChange={(wins) => cap.onChange(wins || null)}
          />
          <SwitchField control={control} name="rejoinQueue" />
        </>
      )}
    </>
  );
}

function DeleteClub({ club }: { club: Club }): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="dangerOutline"
        icon="delete-outline"
        label="Delete club"
        className="mt-4"
        needsConnection
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        open={asking}
        danger
        needsConnection
        title={`Delete ${club.name}?`}
        message="Only a club with no results can be deleted. Its members, players, nights and announcements go with it. This cannot be undone."
        confirmLabel="Delete for good"
        onConfirm={() => deleteClubAndLeave(club.id)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function SettingsScreen({ club }: { club: Club }): ReactElement {
  const { control, formState, submit, busy, failure } = useSettingsForm(club);
  const guard = useLeaveGuard(formState.isDirty);

  return (
    <Screen
      title="Club settings"
      subtitle={club.name}
      back="/club"
      footer={
        <>
          <Banner tone="error" text={failure} />
          <Button label="Save" needsConnection busy={busy} onPress={submit} />
        </>
      }
    >
      <Card>
        <FormField control={control} name="name" label="Club name" autoCapitalize="words" />
        <SwitchField control={control} name="autoApprove" />
        <WinnerStaysFields control={control} />
      </Card>
      <StationFields club={club} control={control} />
      <ScreensSection club={club} />
      {club.myRole === 'owner' && <DeleteClub club={club} />}
      <DiscardDialog {...guard} />
    </Screen>
  );
}
