import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Text } from 'react-native';

import { SCREEN_READER_ONLY } from './screenReaderOnly';

export interface LiveTextProps {
  text: string;
  /** The app speaks the same news itself, unless it can tell that a screen reader is on. */
  saidAloud?: boolean;
}

/** Text for screen readers only: spoken when it changes, and there to be read again. */
export function LiveText({ text }: LiveTextProps): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <Text testID="score-call" style={SCREEN_READER_ONLY}>
      {text}
    </Text>
  );
}
