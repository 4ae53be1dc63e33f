import { LIMITS } from '@club-scoreboard/core';
import { type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui';
import { sizes } from '@/constants/theme';

import { Labelled, type LabelledProps } from './Labelled';
import { NumberInput } from './NumberInput';

interface StepperProps extends LabelledProps {
  value: number;
  /** A typed number comes as typed, in range or not, and as NaN if it is none: the form says why. */
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  /** Of its buttons, in dp, where they should be larger than usual. */
  size?: number;
  testID?: string;
}

export function Stepper({
  value,
  onChange,
  min = 0,
  max = LIMITS.score,
  size = sizes.touch,
  testID,
  ...labelled
}: StepperProps): ReactElement {
  const step = (by: number): void => onChange(Math.min(max, Math.max(min, (value || 0) + by)));
  const square = { width: size, height: size };
  const { label, error } = labelled;

  return (
    <Labelled {...labelled}>
      <View className="flex-row items-center gap-2">
        <IconButton
          repeatable
          icon="remove"
          style={square}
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
          className="shrink px-1 py-1 text-center font-score"
          style={{ width: size * 1.7, minHeight: size, fontSize: size / 2 }}
        />
        <IconButton
          repeatable
          icon="add"
          style={square}
          label={`Increase ${label}`}
          className="bg-chip"
          disabled={value >= max}
          onPress={() => step(1)}
        />
      </View>
    </Labelled>
  );
}
