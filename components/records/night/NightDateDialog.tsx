import { localDateOf, nightDateSchema } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { FormDialog } from '@/components/shared';
import { DateField } from '@/components/shared/DateField';

const DAY_MS = 24 * 60 * 60_000;

interface NightDateDialogProps {
  title: string;
  submitLabel: string;
  /** Yesterday, unless given. */
  date?: string;
  onSubmit: (date: string) => Promise<unknown>;
  onClose: () => void;
}

export function NightDateDialog({ date, onSubmit, ...dialog }: NightDateDialogProps): ReactElement {
  const [now] = useState(Date.now);
  return (
    <FormDialog
      open
      needsConnection
      {...dialog}
      schema={nightDateSchema}
      defaultValues={{ date: date ?? localDateOf(now - DAY_MS) }}
      onSubmit={(values) => onSubmit(values.date)}
    >
      {({ control }) => (
        <Controller
          control={control}
          name="date"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <DateField
              label="Date"
              value={value}
              onChange={onChange}
              max={localDateOf(now)}
              error={error?.message}
            />
          )}
        />
      )}
    </FormDialog>
  );
}
