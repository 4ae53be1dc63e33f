import { LIMITS } from '@club-scoreboard/core';
import { type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui';

import { Labelled, type LabelledProps } from './Labelled';
import { NumberInput } from './NumberInput';

interface StepperProps extends LabelledProps {
  value: number;
  /** A typed number comes as typed, in range or not, and as NaN if it is none: the form says why. */
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  testID?: string;
}

export function Stepper({
  value,
  onChange,
  min = 0,
  max = LIMITS.score,
  testID,
  ...labelled
}: StepperProps): ReactElement {
  const step = (by: number): void => onChange(Math.min(max, Math.max(min, (value || 0) + by)));
  const { label, error } = labelled;

  return (
    <Labelled {...labelled}>
      <View className="flex-row items-center gap-2">
        <IconButton
          repeatable
          icon="remove"
          label={`Decrease ${label}`}
          className="bg-chip"
          disabled={value <= min}
          onPress={() => step(-1)}
        />
        <NumberInput
          testID={testID}
          aria-label={label}
          invalid={Boolean(error)}
          value={value}
          onChange={onChange}
          className="w-20 shrink px-1 py-1 text-center font-score text-[24px]"
        />
        <IconButton
          repeatable
          icon="add"
          label={`Increase ${label}`}
          className="bg-chip"
          disabled={value >= max}
          onPress={() => step(1)}
        />
      </View>
    </Labelled>
  );
}
