import { LIMITS, numberIn } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, Input } from '@/components/ui';

import { Labelled, type LabelledProps } from './Labelled';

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
  const [typed, setTyped] = useState<string | null>(null);
  const step = (by: number): void => {
    setTyped(null);
    onChange(Math.min(max, Math.max(min, (value || 0) + by)));
  };
  const type = (text: string): void => {
    setTyped(text);
    onChange(numberIn(text));
  };
  const plain = Number.isNaN(value) ? '' : String(value);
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
        <Input
          testID={testID}
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          invalid={Boolean(error)}
          value={typed !== null && Object.is(numberIn(typed), value) ? typed : plain}
          onChangeText={type}
          maxFontSizeMultiplier={1.3}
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
