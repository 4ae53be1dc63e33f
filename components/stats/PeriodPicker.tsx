import {
  localDateOf,
  PERIOD_LABELS,
  periodLabel,
  periodNamed,
  periodSchema,
  type Period,
  type PeriodName,
} from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { FormDialog, Menu, type MenuItem } from '@/components/shared';
import { DateField } from '@/components/shared/DateField';
import { Button } from '@/components/ui';

const NAMES = Object.keys(PERIOD_LABELS) as PeriodName[];
const ENDS = [
  { name: 'from', label: 'First night' },
  { name: 'to', label: 'Last night' },
] as const;

interface PeriodPickerProps {
  /** Its date, which stands for today until it closes. */
  openNight?: string;
  value: Period;
  onChange: (period: Period) => void;
}

export function PeriodPicker({ openNight, value, onChange }: PeriodPickerProps): ReactElement {
  const [dialog, setDialog] = useState<'menu' | 'dates' | null>(null);
  const [askedAt, setAskedAt] = useState(Date.now);
  const today = openNight ?? localDateOf(askedAt);
  const onClose = (): void => setDialog(null);
  const chosen = NAMES.find((name) => periodLabel(periodNamed(name, today)) === periodLabel(value));
  const label = chosen ? PERIOD_LABELS[chosen] : periodLabel(value);
  const items = [...NAMES, undefined].map((name): MenuItem => ({
    label: name ? PERIOD_LABELS[name] : 'Two dates',
    icon: name === chosen ? 'radio-button-checked' : 'radio-button-unchecked',
    onPress: () => (name ? onChange(periodNamed(name, today)) : setDialog('dates')),
  }));

  return (
    <>
      <Button
        variant="outline"
        icon="date-range"
        label={label}
        aria-label={`Period: ${label}`}
        className="shrink"
        onPress={() => {
          setAskedAt(Date.now());
          setDialog('menu');
        }}
      />
      <Menu open={dialog === 'menu'} title="Period" items={items} onClose={onClose} />
      <FormDialog
        open={dialog === 'dates'}
        title="Two dates"
        submitLabel="Show"
        schema={periodSchema}
        defaultValues={{ ...periodNamed('thisMonth', today), to: today, ...value }}
        onSubmit={(period) => onChange(period)}
        onClose={onClose}
      >
        {({ control }) =>
          ENDS.map(({ name, label: endLabel }) => (
            <Controller
              key={name}
              control={control}
              name={name}
              render={({ field, fieldState: { error } }) => (
                <DateField
                  label={endLabel}
                  value={field.value ?? ''}
                  onChange={field.onChange}
                  error={error?.message}
                />
              )}
            />
          ))
        }
      </FormDialog>
    </>
  );
}
