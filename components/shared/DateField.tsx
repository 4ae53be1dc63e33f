import { nightLabel } from '@club-scoreboard/core';
import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui';
import { colors } from '@/constants/theme';

import { Labelled } from './Labelled';

/** Dates are ISO dates. A browser gives an empty one while it is half typed. */
export interface DateFieldProps {
  label: string;
  value: string;
  onChange: (date: string) => void;
  max?: string;
  error?: string;
}

export function DateField({ label, value, onChange, max, error }: DateFieldProps): ReactElement {
  const [picking, setPicking] = useState(false);
  const shown = value ? nightLabel(value) : 'Choose a date';
  return (
    <Labelled label={label} error={error}>
      <Button
        variant="outline"
        icon="event"
        label={shown}
        aria-label={`${label}: ${shown}`}
        onPress={() => setPicking(!picking)}
      />
      {picking && (
        <DateTimePicker
          testID="date-picker"
          value={value ? parseISO(value) : new Date()}
          maximumDate={max ? parseISO(max) : undefined}
          display={Platform.select({ ios: 'inline' })}
          themeVariant="light"
          accentColor={colors.primary.DEFAULT}
          onChange={({ type }, date) => {
            // Android's picker is a dialog that has now closed. iOS's stays, and reports each turn.
            if (Platform.OS === 'android') setPicking(false);
            if (type === 'set' && date) onChange(format(date, 'yyyy-MM-dd'));
          }}
        />
      )}
    </Labelled>
  );
}
