import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { SCREEN_READER_ONLY } from './screenReaderOnly';

export function LiveText({ text }: { text: string }): ReactElement {
  return (
    <Text testID="score-call" role="status" aria-live="polite" style={SCREEN_READER_ONLY}>
      {text}
    </Text>
  );
}
