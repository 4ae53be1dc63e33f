import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Text } from 'react-native';

import { SCREEN_READER_ONLY } from './screenReaderOnly';

/** Text for screen readers only: spoken when it changes, and there to be read again. */
export function LiveText({ text }: { text: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <Text testID="score-call" style={SCREEN_READER_ONLY}>
      {text}
    </Text>
  );
}
