import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Input, type InputProps } from '@/components/ui';

import { Labelled, type LabelledProps } from './Labelled';

interface FormFieldProps<Values extends FieldValues, Parsed>
  extends InputProps, Omit<LabelledProps, 'error'> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hideLabel,
  hint,
  ...input
}: FormFieldProps<Values, Parsed>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Labelled label={label} hideLabel={hideLabel} hint={hint} error={error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        invalid={Boolean(error)}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        {...input}
      />
    </Labelled>
  );
}
