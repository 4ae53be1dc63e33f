import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { colors } from '@/constants/theme';

import { SELECT_ON_FOCUS } from './selectOnFocus';

const inputStyle = tva({
  // No line height: iOS would draw the text off centre.
  base: 'min-h-12 min-w-0 rounded-lg border bg-surface px-3 py-2 text-[16px] text-ink web:outline-primary web:placeholder:text-muted web:placeholder-shown:text-muted',
  variants: {
    invalid: { true: 'border-danger', false: 'border-field focus:border-primary' },
    multiline: { true: 'min-h-36 py-3' },
  },
});

export interface InputProps extends TextInputProps {
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({
  invalid = false,
  selectTextOnFocus,
  className,
  ...props
}: InputProps): ReactElement {
  return (
    <TextInput
      aria-invalid={invalid}
      placeholderTextColor={colors.muted}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={inputStyle({ invalid, multiline: props.multiline, class: className })}
      {...(selectTextOnFocus && SELECT_ON_FOCUS)}
      {...props}
    />
  );
}
