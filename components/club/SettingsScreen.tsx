import { clubChangesSchema, WINNER_STAYS_SECONDS, type Club } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { Card, Screen } from '@/components/layout';
import { Banner, DiscardDialog, FormField } from '@/components/shared';
import { Button, Switch } from '@/components/ui';
import { changeClub } from '@/hooks/club/actions';
import { useLeaveGuard } from '@/hooks/shared/useLeaveGuard';
import { useSchemaForm } from '@/hooks/shared/useSchemaForm';
import { showToast } from '@/stores/toast';

import { StationFields, type ClubSettings } from './StationFields';

const schema = clubChangesSchema.omit({ rulesText: true }).required();

const SWITCHES = [
  { name: 'autoApprove', label: 'Auto-approve', hint: 'Anyone with the code joins at once.' },
  {
    name: 'winnerStays',
    label: 'Winner Stays',
    hint: `The winners face the next team in the queue, after ${WINNER_STAYS_SECONDS} seconds.`,
  },
] as const;

function settingsOf({ name, autoApprove, winnerStays, stations }: Club): ClubSettings {
  return { name, autoApprove, winnerStays, stations };
}

/** Only what was edited here is sent, so that another organiser's change stands. */
function edited(before: Record<string, unknown>, after: ClubSettings): Partial<ClubSettings> {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]),
    ),
  );
}

export function SettingsScreen({ club }: { club: Club }): ReactElement {
  const { control, formState, reset, submit, busy, failure } = useSchemaForm({
    schema,
    defaultValues: settingsOf(club),
    onSubmit: async (settings): Promise<void> => {
      reset(settingsOf(await changeClub(club.id, edited(formState.defaultValues ?? {}, settings))));
      showToast('Settings saved');
    },
  });
  const guard = useLeaveGuard(formState.isDirty);

  return (
    <Screen
      title="Club settings"
      subtitle={club.name}
      back="/club"
      footer={
        <>
          <Banner tone="error" text={failure} />
          <Button label="Save" busy={busy} onPress={submit} />
        </>
      }
    >
      <Card>
        <FormField control={control} name="name" label="Club name" autoCapitalize="words" />
        {SWITCHES.map(({ name, ...text }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <Switch {...text} value={field.value} onChange={field.onChange} />
            )}
          />
        ))}
      </Card>
      <StationFields club={club} control={control} />
      <DiscardDialog {...guard} />
    </Screen>
  );
}
