import type { ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, useWindowDimensions, type ViewProps } from 'react-native';
import { create } from 'zustand';

import { sizes } from '@/constants/theme';

export const useKeyboardOpen = create(() => false);

Keyboard.addListener('keyboardWillShow', () => useKeyboardOpen.setState(true));
Keyboard.addListener('keyboardDidShow', () => useKeyboardOpen.setState(true));
Keyboard.addListener('keyboardDidHide', () => useKeyboardOpen.setState(false));

/** Whether the keyboard leaves room for a field and little else. */
export function useCramped(): boolean {
  const { height } = useWindowDimensions();
  return useKeyboardOpen() && height < sizes.short;
}

interface AboveKeyboardProps extends ViewProps {
  /** How much of the content's foot is padding for the home bar, which the keyboard may cover. */
  inset: number;
}

/** Keeps its content above the keyboard. Its parent must start at the top of the window. */
export function AboveKeyboard({ inset, style, ...props }: AboveKeyboardProps): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Android puts a closed keyboard's edge too high by both system bars, which would leave a gap.
      enabled={useKeyboardOpen()}
      keyboardVerticalOffset={-inset}
      style={[{ flex: 1 }, style]}
      {...props}
    />
  );
}
