import { numberIn } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { Input, type InputProps } from '@/components/ui';

interface NumberInputProps extends Omit<InputProps, 'value' | 'onChange'> {
  value: number;
  /** A typed number comes as typed, in range or not, and as NaN if it is none: the form says why. */
  onChange: (value: number) => void;
}

export function NumberInput({ value, onChange, ...input }: NumberInputProps): ReactElement {
  const [typed, setTyped] = useState('');
  const plain = Number.isNaN(value) ? '' : String(value);
  return (
    <Input
      inputMode="numeric"
      selectTextOnFocus
      maxFontSizeMultiplier={1.3}
      value={Object.is(numberIn(typed), value) ? typed : plain}
      onChangeText={(text) => {
        setTyped(text);
        onChange(numberIn(text));
      }}
      {...input}
    />
  );
}
