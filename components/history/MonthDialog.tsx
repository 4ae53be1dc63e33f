import {
  localDateOf,
  PERIOD_LABELS,
  periodLabel,
  periodNamed,
  type Period,
} from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Dialog, Heading, IconButton } from '@/components/ui';

const MONTHS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

interface MonthDialogProps {
  value: Period;
  onChoose: (period: Period) => void;
  onClose: () => void;
}

export function MonthDialog({ value, onChoose, onClose }: MonthDialogProps): ReactElement {
  const [today] = useState(() => localDateOf(Date.now()));
  const [year, setYear] = useState(parseInt(value.from ?? today, 10));
  return (
    <Dialog
      open
      title="Jump to a month"
      onClose={onClose}
      footer={
        <>
          <Button
            variant="outline"
            label={`All of ${year}`}
            onPress={() => onChoose(periodNamed('thisYear', `${year}-01-01`))}
          />
          <Button variant="outline" label={PERIOD_LABELS.allTime} onPress={() => onChoose({})} />
        </>
      }
    >
      <View className="flex-row items-center justify-between">
        <IconButton
          repeatable
          icon="chevron-left"
          label="The year before"
          onPress={() => setYear((shown) => shown - 1)}
        />
        <Heading level={3}>{year}</Heading>
        <IconButton
          repeatable
          icon="chevron-right"
          label="The year after"
          disabled={year >= parseInt(today, 10)}
          onPress={() => setYear((shown) => shown + 1)}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {MONTHS.map((number) => {
          const first = `${year}-${number}-01`;
          const month = periodNamed('thisMonth', first);
          const name = periodLabel(month);
          return (
            <Button
              key={number}
              variant={name === periodLabel(value) ? 'primary' : 'outline'}
              className="grow basis-1/4"
              label={name.slice(0, 3)}
              aria-label={name}
              disabled={first > today}
              onPress={() => onChoose(month)}
            />
          );
        })}
      </View>
    </Dialog>
  );
}
